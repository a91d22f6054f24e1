import {randomUUID} from 'node:crypto';
import {
  ErrorCode,
  getTargetUserIds,
  ProtocolError,
  ServerEvent,
} from '@cuedial/protocol';
import {requireKey} from './talkGate.js';

export const createCalls = ({graph, connectionsByUserId}) => {
  /** Returns `{toKeyTarget, keys}` for each connected user that `key` reaches. */
  const findRecipients = (callerId, key) => {
    const recipientsById = new Map();
    const addRecipient = (userId, toKeyTarget, keys) => {
      const recipient = recipientsById.get(userId) ?? {toKeyTarget, keys: []};
      recipient.keys.push(...keys);
      recipientsById.set(userId, recipient);
    };

    for (const userId of getTargetUserIds(key)) {
      if (connectionsByUserId.has(userId)) {
        const keys = graph.getPanelIndex(userId).listDirectKeys(callerId);
        addRecipient(userId, userId, keys);
      }
    }
    for (const channelId of key.targetChannelIds) {
      for (const userId of graph.getHolderIds(channelId)) {
        const keys = graph.getPanelIndex(userId).listKeys(channelId);
        addRecipient(userId, channelId, keys);
      }
    }
    recipientsById.delete(callerId);
    return recipientsById;
  };

  /** Sends one call signal to everyone that the key reaches, whatever their listen set. */
  const sendCall = (connection, {keyId}) => {
    const key = requireKey(connection.gate.getPanel(), keyId);
    if (key.type === 'program') {
      throw new ProtocolError(
        ErrorCode.INVALID_TARGET,
        'A program feed cannot be called',
      );
    }
    const call = {
      id: randomUUID(),
      fromUserId: connection.userId,
      sentAt: new Date().toISOString(),
    };
    const recipientsById = findRecipients(connection.userId, key);
    for (const [userId, {toKeyTarget, keys}] of recipientsById) {
      connectionsByUserId.get(userId).emit(ServerEvent.CALL, {
        ...call,
        toKeyTarget,
        keyIds: [...new Set(keys.map(({id}) => id))],
      });
    }
    return {recipientCount: recipientsById.size};
  };

  return {sendCall};
};
