import {
  ErrorCode,
  getTargetUserIds,
  hasSameTargets,
  ProtocolError,
} from '@cuedial/protocol';

function findChannelViolation(key, channelKindsById) {
  const kinds = key.targetChannelIds.map(id => channelKindsById.get(id));
  if (kinds.includes(undefined)) {
    return 'A channel of this key no longer exists';
  }
  if (key.type === 'program') {
    return (
      kinds.includes('partyline') &&
      'A program key needs a program feed, not a partyline'
    );
  }
  return (
    kinds.includes('program') &&
    'Only a program key can have a program feed as its target'
  );
}

function findUserViolation(key, {ownerId, existingUserIds}) {
  const userIds = getTargetUserIds(key);
  if (userIds.includes(ownerId)) {
    return 'A key cannot talk to the owner of its panel';
  }
  return (
    userIds.some(id => !existingUserIds.has(id)) &&
    'A person on this key no longer exists'
  );
}

/** Checks the rules that depend on stored data; `keyInputSchema` has checked the others. */
export function assertValidKeys(
  keys,
  {ownerId, channelKindsById, existingUserIds, otherPanelKeyIds},
) {
  const usedKeyIds = new Set(otherPanelKeyIds);
  keys.forEach((key, index) => {
    const refuseViolation = (code, field, message) => {
      if (message) {
        throw new ProtocolError(code, message, {
          field: `keys.${index}.${field}`,
        });
      }
    };
    refuseViolation(
      ErrorCode.INVALID_REQUEST,
      'id',
      usedKeyIds.has(key.id) && 'Another key already has this id',
    );
    refuseViolation(
      ErrorCode.INVALID_TARGET,
      'targetChannelIds',
      findChannelViolation(key, channelKindsById),
    );
    refuseViolation(
      ErrorCode.INVALID_TARGET,
      key.type === 'direct' ? 'targetUserId' : 'targetUserIds',
      findUserViolation(key, {ownerId, existingUserIds}),
    );
    usedKeyIds.add(key.id);
  });
}

/**
 * Returns `sourceKeys` as they are stored on `targetPanel`. Its owner is removed from the targets,
 * and a key left without a target is omitted. A key equivalent to one already on the panel takes
 * that key's id, so that the owner's volume and open talk survive; other keys have no id.
 */
export function copyKeys(sourceKeys, targetPanel) {
  const unmatchedKeys = new Set(targetPanel.keys);
  return sourceKeys
    .filter(key => key.targetUserId !== targetPanel.userId)
    .map(key => ({
      ...key,
      targetUserIds: key.targetUserIds.filter(id => id !== targetPanel.userId),
    }))
    .filter(
      key => key.targetChannelIds.length + getTargetUserIds(key).length > 0,
    )
    .map(key => {
      const equivalentKey = [...unmatchedKeys].find(
        otherKey => otherKey.type === key.type && hasSameTargets(otherKey, key),
      );
      unmatchedKeys.delete(equivalentKey);
      return {...key, id: equivalentKey?.id};
    });
}
