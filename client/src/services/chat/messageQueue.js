import {ClientEvent, ErrorCode} from '@cuedial/protocol';
import {MessageStatus} from '../../domain/chatMessages';

const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 1000;

const INITIAL_DELIVERY_STATE = Object.freeze({
  status: MessageStatus.PENDING,
  failureCount: 0,
  errorMessage: null,
});

/**
 * The persistent queue of one account's unsent messages. One message is in flight at a time, so
 * the server stores them in the order of writing. A failed message does not block later ones.
 */
export const createMessageQueue = ({
  storage,
  storageKey,
  realtime,
  onChange,
  onSent,
  onStorageError,
}) => {
  let messages = [];
  let isSending = false;
  let isClosed = false;
  let retryTimer = null;

  const saveMessages = async nextMessages => {
    if (!isClosed) {
      messages = nextMessages;
      onChange(messages);
      await storage.setItem(storageKey, JSON.stringify(messages));
    }
  };

  // If one of these two writes fails, the stale entry is resent after a restart, which is idempotent.
  const updateMessage = (id, changes) =>
    saveMessages(
      messages.map(message =>
        message.id === id ? {...message, ...changes} : message,
      ),
    ).catch(onStorageError);

  const removeMessages = ids => {
    const remainingMessages = messages.filter(({id}) => !ids.includes(id));
    if (remainingMessages.length < messages.length) {
      saveMessages(remainingMessages).catch(onStorageError);
    }
  };

  const recordFailure = (message, error) => {
    // Neither a lost connection nor the rate limit, which a long queue reaches, is a fault of the message.
    if (realtime.isConnected() && error.code !== ErrorCode.RATE_LIMITED) {
      const failureCount = message.failureCount + 1;
      updateMessage(message.id, {
        failureCount,
        errorMessage: error.message,
        status:
          failureCount < MAX_FAILURE_COUNT
            ? MessageStatus.PENDING
            : MessageStatus.FAILED,
      });
    }
  };

  const flushMessages = async () => {
    const message = messages.find(
      ({status}) => status === MessageStatus.PENDING,
    );
    const isBusy = isSending || retryTimer !== null;
    if (!message || isBusy || isClosed || !realtime.isConnected()) {
      return;
    }
    const {id, threadKind, threadId, body} = message;
    isSending = true;
    const {message: storedMessage, error} = await realtime
      .sendRequest(ClientEvent.CHAT_SEND, {id, threadKind, threadId, body})
      .catch(requestError => ({error: requestError}));
    isSending = false;
    if (isClosed) {
      return;
    }
    if (error) {
      recordFailure(message, error);
      retryTimer = setTimeout(() => {
        retryTimer = null;
        flushMessages();
      }, RETRY_DELAY_MS);
    } else {
      onSent(storedMessage);
      removeMessages([id]);
      flushMessages();
    }
  };

  return {
    flushMessages,
    removeMessages,

    async loadMessages() {
      const json = await storage.getItem(storageKey);
      if (json && !isClosed) {
        messages = JSON.parse(json);
        onChange(messages);
      }
    },

    /** Resolves once `message` is in storage. If it rejects, the message is not in the queue. */
    async enqueueMessage(message) {
      try {
        await saveMessages([
          ...messages,
          {...message, ...INITIAL_DELIVERY_STATE},
        ]);
      } catch (error) {
        removeMessages([message.id]);
        throw error;
      }
      flushMessages();
    },

    retryMessage(id) {
      updateMessage(id, INITIAL_DELIVERY_STATE);
      flushMessages();
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
};
