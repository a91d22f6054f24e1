import dayjs from 'dayjs';

export const MessageStatus = Object.freeze({
  PENDING: 'pending',
  SENT: 'sent',
  FAILED: 'failed',
});

/** Returns the union of two lists of stored messages of one thread, in sequence order. */
export const mergeMessages = (messages, otherMessages) =>
  [
    ...new Map(
      [...messages, ...otherMessages].map(message => [message.id, message]),
    ).values(),
  ].sort((first, second) => first.sequence - second.sequence);

export const isHistoryLoaded = history => history.firstSequence !== null;

export const hasOlderMessages = history => history.firstSequence > 1;

/**
 * Returns the sequence up to which a loaded history is complete. The server numbers a thread's
 * messages consecutively from 1, so a gap means that messages were missed.
 */
export const findContiguousSequence = ({messages, firstSequence}) =>
  messages.reduce(
    (lastSequence, {sequence}) =>
      sequence === lastSequence + 1 ? sequence : lastSequence,
    firstSequence - 1,
  );

/** Returns one row for each message, newest first, for an inverted list. */
export const buildMessageRows = (storedMessages, queuedMessages) => {
  const storedIds = new Set(storedMessages.map(message => message.id));
  return [
    ...storedMessages,
    ...queuedMessages.filter(message => !storedIds.has(message.id)),
  ]
    .map((message, index, messages) => {
      const previousMessage = messages[index - 1];
      const isFirstOfDay =
        !previousMessage ||
        !dayjs(message.sentAt).isSame(previousMessage.sentAt, 'day');
      const isFirstOfSender =
        isFirstOfDay ||
        message.senderId !== previousMessage.senderId ||
        message.senderName !== previousMessage.senderName;
      return {message, isFirstOfDay, isFirstOfSender};
    })
    .reverse();
};
