/** Who each user may answer with the Reply key. The history outlives their connections. */
export const createReplies = ({graph}) => {
  // Each set is ordered by recency, with the Reply key's target last.
  const talkerIdsByUserId = new Map();

  return {
    recordDirectTalk(talkerId, userIds) {
      for (const userId of userIds) {
        const talkerIds = talkerIdsByUserId.get(userId) ?? new Set();
        talkerIdsByUserId.set(userId, talkerIds.add(talkerId));
      }
    },

    /** Points the Reply key of `userId` at the latest starter among the current direct talkers. */
    updateReplyUser(userId) {
      const talkerIds = talkerIdsByUserId.get(userId);
      const latestTalkerId = [...graph.getTalkerIds(userId)].at(-1);
      if (talkerIds?.delete(latestTalkerId)) {
        talkerIds.add(latestTalkerId);
      }
    },

    getReplyUserId: userId =>
      [...(talkerIdsByUserId.get(userId) ?? [])].at(-1) ?? null,

    canReply: (userId, replyUserId) =>
      talkerIdsByUserId.get(userId)?.has(replyUserId) ?? false,

    /** Removes a user from every history, and returns the ids of those who could reply to them. */
    removeUser(removedUserId) {
      talkerIdsByUserId.delete(removedUserId);
      const affectedUserIds = [];
      for (const [userId, talkerIds] of talkerIdsByUserId) {
        if (talkerIds.delete(removedUserId)) {
          affectedUserIds.push(userId);
        }
      }
      return affectedUserIds;
    },
  };
};
