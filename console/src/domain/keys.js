import {getTargetUserIds} from '@cuedial/protocol';

let temporaryKeyCount = 0;

/** Returns the values of the fields that depend on a key's `type`, for a key with no target. */
export const getTypeDefaults = type => ({
  type,
  targetChannelIds: [],
  targetUserId: null,
  targetUserIds: [],
  canTalk: type !== 'program',
  // A listening group key would keep a partyline audible after its own key is switched off.
  canListen: type !== 'group',
});

export const createKey = type => ({
  id: `temporary-${++temporaryKeyCount}`,
  label: '',
  talkMode: 'both',
  ...getTypeDefaults(type),
});

export const listTargetIds = key => [
  ...key.targetChannelIds,
  ...getTargetUserIds(key),
];

export const filterTargets = (key, isKept) => ({
  ...key,
  targetChannelIds: key.targetChannelIds.filter(isKept),
  targetUserId: isKept(key.targetUserId) ? key.targetUserId : null,
  targetUserIds: key.targetUserIds.filter(isKept),
});
