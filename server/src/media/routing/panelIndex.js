import {getTargetUserIds} from '@cuedial/protocol';

/** Returns the ids of a key's targets. A target is a channel or a user; their ids never collide. */
const getTargetIds = key => [...key.targetChannelIds, ...getTargetUserIds(key)];

/** Precomputes the look-ups that routing makes in `panel` on every key press. */
export const indexPanel = panel => {
  const keysByTargetId = new Map();
  for (const key of panel.keys) {
    for (const targetId of getTargetIds(key)) {
      keysByTargetId.set(targetId, [
        ...(keysByTargetId.get(targetId) ?? []),
        key,
      ]);
    }
  }
  const talentIds = new Set(
    panel.users.filter(user => user.role === 'talent').map(user => user.id),
  );
  const listKeys = targetId => keysByTargetId.get(targetId) ?? [];
  return {
    listKeys,
    listDirectKeys: userId =>
      listKeys(userId).filter(key => key.type === 'direct'),
    programKeys: panel.keys.filter(key => key.type === 'program'),
    keysByTargetId,
    talentIds,
    isTalent: talentIds.has(panel.userId),
  };
};
