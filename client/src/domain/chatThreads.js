import {ErrorCode} from '@cuedial/protocol';

/** Returns the map key of the thread that a thread, message or route refers to. */
export const getThreadKey = ({threadKind, threadId}) =>
  `${threadKind}:${threadId}`;

/** Whether `error` says that the user's key for the channel, or the other user, no longer exists. */
export const isAccessError = ({code}) =>
  code === ErrorCode.FORBIDDEN || code === ErrorCode.NOT_FOUND;

export const getLastSequence = thread => thread.lastMessage?.sequence ?? 0;

/** Returns `thread` with `message` counted. A message that it already includes has no effect. */
export const applyMessage = (thread, message, ownUserId) =>
  message.sequence <= getLastSequence(thread)
    ? thread
    : {
        ...thread,
        lastMessage: message,
        unreadCount:
          thread.unreadCount + (message.senderId === ownUserId ? 0 : 1),
      };

export const applyReadMarker = (thread, sequence) =>
  sequence >= getLastSequence(thread) ? {...thread, unreadCount: 0} : thread;

const getActivityTime = thread =>
  thread.lastMessage ? Date.parse(thread.lastMessage.sentAt) : 0;

/**
 * Returns the channel threads in the server's order and the direct threads by recency.
 * A queued message is the last message of its thread, and lists a thread that the server does not.
 */
export const groupThreads = (threadsByKey, queuedMessages) => {
  const mergedThreads = {...threadsByKey};
  for (const message of queuedMessages) {
    const {threadKind, threadId, threadName} = message;
    const threadKey = getThreadKey(message);
    mergedThreads[threadKey] = {
      threadKind,
      threadId,
      name: threadName,
      unreadCount: 0,
      ...threadsByKey[threadKey],
      lastMessage: message,
    };
  }
  const filterByKind = threadKind =>
    Object.values(mergedThreads).filter(
      thread => thread.threadKind === threadKind,
    );
  return {
    channelThreads: filterByKind('channel'),
    directThreads: filterByKind('direct').sort(
      (first, second) => getActivityTime(second) - getActivityTime(first),
    ),
  };
};
