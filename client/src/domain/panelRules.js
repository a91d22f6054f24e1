import {getTargetUserIds} from '@cuedial/protocol';

export const isProgramKey = key => key.type === 'program';

export const findKey = (panel, keyId) =>
  panel?.keys.find(key => key.id === keyId);

/** Returns the number of distinct program channels that `keys` target. */
export const countProgramFeeds = keys =>
  new Set(keys.filter(isProgramKey).map(key => key.targetChannelIds[0])).size;

/** Whether `key` carries the panel's only feed, whose slider is `programLevel`. */
export const isOnlyProgramFeed = (panel, key) =>
  isProgramKey(key) && countProgramFeeds(panel.keys) === 1;

const getTargetIds = key => [...key.targetChannelIds, ...getTargetUserIds(key)];

/** Whether an edit removed `previousKey`, one of its targets or its `canTalk`. */
export const hasLostAccess = (previousKey, nextKey) => {
  if (!nextKey || (previousKey.canTalk && !nextKey.canTalk)) {
    return true;
  }
  const nextTargetIds = getTargetIds(nextKey);
  return getTargetIds(previousKey).some(id => !nextTargetIds.includes(id));
};
