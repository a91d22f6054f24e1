import {
  ErrorCode,
  ProtocolError,
  REPLY_KEY_ID,
  ServerEvent,
} from '@cuedial/protocol';

/**
 * Applies changes of a connection's talk gate to routing, ducking, Reply keys and presence.
 * State changes synchronously; the returned promises resolve once the relay has applied it.
 */
export const createTalk = ({graph, publisher, ducking, replies, presence}) => {
  const applyGate = (connection, {immediate}) => {
    const {channelIds, userIds} = connection.gate.getTargets();
    const changedTargetIds = graph.setTalkTargets(connection.userId, [
      ...channelIds,
      ...userIds,
    ]);
    if (changedTargetIds.length > 0) {
      replies.recordDirectTalk(connection.userId, userIds);
      changedTargetIds.forEach(replies.updateReplyUser);
      changedTargetIds.forEach(ducking.updateDucking);
      presence.setTalkTargets(connection.userId, {channelIds, userIds});
      publisher.markListeners(graph.findListenerIds(changedTargetIds));
      publisher.markTaps(changedTargetIds);
    }
    if (changedTargetIds.length > 0 || immediate) {
      publisher.markSource(connection, {immediate});
    }
    return publisher.waitUntilApplied();
  };

  const stopTalk = (connection, {keyIds, immediate}) => {
    connection.gate.closeKeys(keyIds);
    return applyGate(connection, {immediate});
  };

  const closeAllKeys = connection =>
    stopTalk(connection, {
      keyIds: connection.gate.listOpenKeyIds(),
      immediate: true,
    });

  const authorizeReply = ({userId}, {keyIds, replyUserId}) => {
    if (
      keyIds.includes(REPLY_KEY_ID) &&
      !replies.canReply(userId, replyUserId)
    ) {
      throw new ProtocolError(
        ErrorCode.INVALID_TARGET,
        'You can reply only to someone who has talked to you',
      );
    }
  };

  return {
    stopTalk,
    closeAllKeys,

    startTalk(connection, request) {
      try {
        authorizeReply(connection, request);
        connection.gate.openKeys(request);
      } catch (error) {
        // Speech for the refused key must not reach the next key through the relay's pre-roll.
        publisher.markSource(connection, {immediate: true});
        throw error;
      }
      return applyGate(connection, {immediate: false});
    },

    /** Ends all talk of `connection` and tells the client `reason`, a `TalkRevokedReason`. */
    revokeTalk(connection, reason) {
      const keyIds = connection.gate.listOpenKeyIds();
      if (keyIds.length > 0) {
        connection.emit(ServerEvent.TALK_REVOKED, {keyIds, reason});
      }
      return closeAllKeys(connection);
    },
  };
};
