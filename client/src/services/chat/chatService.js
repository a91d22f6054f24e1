import {getThreadKey} from '../../domain/chatThreads';
import {useChatStore} from '../../stores/chatStore';
import {resetStore} from '../../stores/resetStore';
import {createAccountChat} from './accountChat';

/** A `thread` parameter is `{threadKind, threadId}`; `sendMessage` also needs its `name`. */
export const createChatService = ({platform, http, realtime}) => {
  const draftsByKey = new Map();
  let accountChat = null;

  return {
    async start(account) {
      accountChat = createAccountChat({account, platform, http, realtime});
      await accountChat.queue.loadMessages();
    },

    stop() {
      accountChat?.close();
      draftsByKey.clear();
      resetStore(useChatStore);
    },

    /** Reloads the thread list and the open thread. */
    syncThreads: () => accountChat.syncThreads(),

    /** Loads `thread` and marks its messages as read until the returned function is called. */
    openThread: thread => accountChat.openThread(thread),

    loadOlderMessages: thread => accountChat.loadOlderMessages(thread),

    /** Resolves once the message is in the persistent queue. */
    sendMessage: (thread, body) => accountChat.sendMessage(thread, body),

    retryMessage: id => accountChat.queue.retryMessage(id),

    discardMessage: id => accountChat.queue.removeMessages([id]),

    getDraft: thread => draftsByKey.get(getThreadKey(thread)) ?? '',

    /** Keeps unsent text in memory until sign-out. */
    saveDraft: (thread, body) => draftsByKey.set(getThreadKey(thread), body),
  };
};
