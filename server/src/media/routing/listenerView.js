import {getTargetUserIds, REPLY_KEY_ID} from '@cuedial/protocol';
import {createLabel} from './slots.js';

/**
 * Lists the sources that `listener` hears as `{sourceId, label}`, each source once.
 * `getTalkerIds(targetId)` returns the set of users who talk to a channel or a user.
 */
export const listSources = ({userId, routes}, getTalkerIds) => {
  const labelsBySourceId = new Map(routes.programLabels);
  const addTalker = (talkerId, label) => {
    if (talkerId === userId || label === null) {
      return;
    }
    const previous = labelsBySourceId.get(talkerId);
    labelsBySourceId.set(
      talkerId,
      previous
        ? createLabel(previous.kind, [...previous.keyIds, ...label.keyIds])
        : label,
    );
  };

  // Direct talk is added first, so that its kind prevails for a talker who is also on a partyline.
  for (const talkerId of getTalkerIds(userId)) {
    addTalker(talkerId, routes.getDirectLabel(talkerId));
  }
  for (const [channelId, label] of routes.partylineLabels) {
    for (const talkerId of getTalkerIds(channelId)) {
      addTalker(talkerId, label);
    }
  }
  return Array.from(labelsBySourceId, ([sourceId, label]) => ({
    sourceId,
    label,
  }));
};

/**
 * Lists `{keyId, talkerIds, ifbInUse, hasSignal}` for each key of `listener` that is not idle.
 * Tally is independent of the listen set, and never includes the listener's own talk.
 */
export const listTally = ({userId, panelIndex}, getTalkerIds, hasSignal) => {
  const listOtherTalkers = targetIds => {
    const talkerIds = [];
    for (const targetId of targetIds) {
      for (const talkerId of getTalkerIds(targetId)) {
        if (talkerId !== userId) {
          talkerIds.push(talkerId);
        }
      }
    }
    return targetIds.length > 1 ? [...new Set(talkerIds)] : talkerIds;
  };
  const directTalkerIds = listOtherTalkers([userId]);

  return [
    ...panelIndex.keys.map(key => ({
      keyId: key.id,
      talkerIds:
        key.type === 'direct'
          ? directTalkerIds.filter(talkerId => talkerId === key.targetUserId)
          : listOtherTalkers(key.targetChannelIds),
      ifbInUse:
        listOtherTalkers(
          getTargetUserIds(key).filter(id => panelIndex.talentIds.has(id)),
        ).length > 0,
      hasSignal: key.type === 'program' && hasSignal(key.targetChannelIds[0]),
    })),
    {
      keyId: REPLY_KEY_ID,
      talkerIds: directTalkerIds,
      ifbInUse: false,
      hasSignal: false,
    },
  ].filter(
    tally => tally.talkerIds.length > 0 || tally.ifbInUse || tally.hasSignal,
  );
};
