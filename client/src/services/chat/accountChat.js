import {ServerEvent} from '@cuedial/protocol';
import {v4 as createUuid} from 'uuid';
import {
  findContiguousSequence,
  isHistoryLoaded,
} from '../../domain/chatMessages';
import {isAccessError} from '../../domain/chatThreads';
import {useChatStore} from '../../stores/chatStore';
import {createChatRequests} from '../api/chatRequests';
import {createMessageHistory} from './messageHistory';
import {createMessageQueue} from './messageQueue';
import {createThreadList} from './threadList';

const SYNC_RETRY_DELAY_MS = 5000;

/** The chat of one signed-in account. After `close()` it neither sends nor writes the store. */
export const createAccountChat = ({account, platform, http, realtime}) => {
  const abortController = new AbortController();
  const {signal} = abortController;
  const requests = createChatRequests(http, signal);
  const store = {
    getState: useChatStore.getState,
    setState: update => {
      if (!signal.aborted) {
        useChatStore.setState(update);
      }
    },
  };
  let visibleThread = null;
  let isAppActive = true;
  let retryTimer = null;

  const scheduleSync = error => {
    if (!signal.aborted && !isAccessError(error) && realtime.isConnected()) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(syncThreads, SYNC_RETRY_DELAY_MS);
    }
  };

  const threadList = createThreadList({
    store,
    requests,
    userId: account.user.id,
    onFailure: scheduleSync,
  });

  const history = createMessageHistory({
    store,
    requests,
    onChange: storedMessages => {
      queue.removeMessages(storedMessages.map(message => message.id));
      markVisibleThreadRead();
    },
    onFailure: scheduleSync,
  });

  const addMessage = message => {
    const isContiguous = threadList.addMessage(message);
    history.addMessage(message);
    if (!isContiguous) {
      syncThreads();
    }
  };

  const queue = createMessageQueue({
    storage: platform.keyValueStorage,
    storageKey: `${account.storagePrefix}chatQueue`,
    realtime,
    onChange: queuedMessages => store.setState({queuedMessages}),
    onSent: addMessage,
    onStorageError: error => platform.crashReporter.captureError(error),
  });

  const markVisibleThreadRead = () => {
    if (visibleThread && isAppActive) {
      const visibleHistory = history.getHistory(visibleThread);
      if (isHistoryLoaded(visibleHistory)) {
        threadList.advanceReadMarker(
          visibleThread,
          findContiguousSequence(visibleHistory),
        );
      }
    }
  };

  const syncThreads = () =>
    Promise.all([
      threadList.refreshThreads(),
      visibleThread && history.loadNewMessages(visibleThread),
    ]);

  const subscriptions = [
    realtime.subscribe('connect', () => {
      queue.flushMessages();
      syncThreads();
    }),
    realtime.subscribe(ServerEvent.CHAT_MESSAGE, addMessage),
    realtime.subscribe(ServerEvent.PANEL_VERSION, syncThreads),
    realtime.subscribe(ServerEvent.PRESENCE_UPDATE, ({removedUserIds}) => {
      if (removedUserIds.length > 0) {
        syncThreads();
      }
    }),
    platform.appState.subscribe(({isActive}) => {
      isAppActive = isActive;
      markVisibleThreadRead();
    }),
  ];

  return {
    queue,
    syncThreads,
    loadOlderMessages: history.loadOlderMessages,

    openThread(thread) {
      visibleThread = thread;
      markVisibleThreadRead();
      history.loadNewMessages(thread);
      return () => {
        if (visibleThread === thread) {
          visibleThread = null;
        }
      };
    },

    sendMessage: ({threadKind, threadId, name}, body) =>
      queue.enqueueMessage({
        id: createUuid(),
        threadKind,
        threadId,
        threadName: name,
        senderId: account.user.id,
        senderName: account.user.displayName,
        body,
        sentAt: new Date().toISOString(),
      }),

    close() {
      abortController.abort();
      clearTimeout(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      queue.close();
    },
  };
};
