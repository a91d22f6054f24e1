import {ErrorCode, ProtocolError, ServerEvent} from '@cuedial/protocol';
import * as messageRepository from '../repositories/messageRepository.js';
import * as panelRepository from '../repositories/panelRepository.js';
import * as threadRepository from '../repositories/threadRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import {requireRecord} from './requireRecord.js';

const describeMessage = ({sentAt, ...message}, {threadKind, threadId}) => ({
  ...message,
  threadKind,
  threadId,
  sentAt: sentAt.toISOString(),
  status: 'sent',
});

/** A `reference` is `{threadKind, threadId}` as `user` sees it: a direct thread has the other's id. */
export function createChatService({pool, live}) {
  /** Returns the thread with its `memberIds`, or throws if `user` is not a member. */
  async function authorizeThread(user, reference) {
    const {threadKind, threadId} = reference;
    const thread = threadRepository.identifyThread(user.id, reference);
    if (threadKind === 'channel') {
      const memberIds = await panelRepository.listOwnersTargetingChannel(
        pool,
        threadId,
      );
      if (!memberIds.includes(user.id)) {
        throw new ProtocolError(
          ErrorCode.FORBIDDEN,
          'You have no key for this channel',
        );
      }
      return {...thread, memberIds};
    }
    if (threadId === user.id) {
      throw new ProtocolError(
        ErrorCode.INVALID_TARGET,
        'A one-to-one chat needs another person',
      );
    }
    requireRecord(await userRepository.findUser(pool, threadId), 'user');
    return {...thread, memberIds: thread.userIds};
  }

  function publishMessage(message, memberIds) {
    const {threadKind, threadId, senderId} = message;
    if (threadKind === 'channel') {
      live.emitToUsers(memberIds, ServerEvent.CHAT_MESSAGE, message);
    } else {
      live.emitToUsers([senderId], ServerEvent.CHAT_MESSAGE, message);
      live.emitToUsers([threadId], ServerEvent.CHAT_MESSAGE, {
        ...message,
        threadId: senderId,
      });
    }
  }

  return {
    async listThreads(user) {
      const threads = await threadRepository.listThreads(pool, user.id);
      const lastMessages = await messageRepository.findMessages(
        pool,
        threads.map(thread => thread.lastMessageId),
      );
      const messagesById = new Map(
        lastMessages.map(message => [message.id, message]),
      );
      return threads.map(({lastMessageId, ...thread}) => ({
        ...thread,
        lastMessage: messagesById.has(lastMessageId)
          ? describeMessage(messagesById.get(lastMessageId), thread)
          : null,
      }));
    },

    async listMessages(user, reference, query) {
      const thread = await authorizeThread(user, reference);
      const messages = await messageRepository.listMessages(
        pool,
        thread,
        query,
      );
      return messages.map(message => describeMessage(message, reference));
    },

    async saveReadMarker(user, reference, sequence) {
      const thread = await authorizeThread(user, reference);
      await threadRepository.advanceReadMarker(pool, thread, user.id, sequence);
    },

    /** Resolves after the commit. A resend returns the stored message and publishes nothing. */
    async sendMessage(user, {id, body, ...reference}) {
      const thread = await authorizeThread(user, reference);
      const input = {id, sender: user, body};
      const newMessage = await messageRepository.insertMessage(
        pool,
        thread,
        input,
      );
      if (newMessage) {
        const message = describeMessage(newMessage, reference);
        publishMessage(message, thread.memberIds);
        return message;
      }
      const sentMessage = await messageRepository.findSentMessage(
        pool,
        thread,
        input,
      );
      if (!sentMessage) {
        throw new ProtocolError(
          ErrorCode.CONFLICT,
          `Cannot store message ${id}: the id is in use, or the thread was deleted`,
        );
      }
      return describeMessage(sentMessage, reference);
    },
  };
}
