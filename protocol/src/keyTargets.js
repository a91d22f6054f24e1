/** Returns the ids of the users that a direct or group key talks to. */
export const getTargetUserIds = key =>
  key.targetUserId ? [key.targetUserId] : key.targetUserIds;

/** Returns a string that is equal for keys with the same targets, in any order. */
export const serializeTargets = key =>
  [...key.targetChannelIds, ...getTargetUserIds(key)].sort().join();

/** Whether two versions of a key reach the same channels and users, in any order. */
export const hasSameTargets = (key, otherKey) =>
  serializeTargets(key) === serializeTargets(otherKey);

/**
 * Whether talk on `previousKey` may continue after a panel edit.
 * `nextKey` is undefined if the edit removed the key.
 */
export const canContinueTalk = (previousKey, nextKey) =>
  nextKey !== undefined &&
  nextKey.canTalk &&
  hasSameTargets(previousKey, nextKey);
