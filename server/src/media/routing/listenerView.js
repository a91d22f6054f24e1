import {REPLY_KEY_ID} from '@cuedial/protocol';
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

export const createIdleTally = keyId => ({
  keyId,
  talkerIds: [],
  ifbInUse: false,
  hasSignal: false,
});

/**
 * Lists `{keyId, talkerIds, ifbInUse, hasSignal}` for each key of `listener` that is not idle.
 * Tally is independent of the listen set, and never includes the listener's own talk.
 */
export const listTally = ({userId, panelIndex}, getTalkerIds, hasSignal) => {
  const {keysByTargetId, talentIds} = panelIndex;
  const talliesByKeyId = new Map();
  const ensureTally = keyId => {
    if (!talliesByKeyId.has(keyId)) {
      talliesByKeyId.set(keyId, createIdleTally(keyId));
    }
    return talliesByKeyId.get(keyId);
  };
  const addTalker = (keyId, talkerId) => {
    const {talkerIds} = ensureTally(keyId);
    if (!talkerIds.includes(talkerId)) {
      talkerIds.push(talkerId);
    }
  };
  const listOtherTalkers = targetId =>
    [...getTalkerIds(targetId)].filter(talkerId => talkerId !== userId);

  const addTargetTalk = (key, targetId) => {
    const talkerIds = listOtherTalkers(targetId);
    if (key.targetChannelIds.includes(targetId)) {
      talkerIds.forEach(talkerId => addTalker(key.id, talkerId));
    } else if (talkerIds.length > 0 && talentIds.has(targetId)) {
      ensureTally(key.id).ifbInUse = true;
    }
  };

  // This runs for every listener of every press, so an idle target costs only one look-up.
  keysByTargetId.forEach((keys, targetId) => {
    if (getTalkerIds(targetId).size > 0) {
      keys.forEach(key => addTargetTalk(key, targetId));
    }
  });
  for (const key of panelIndex.programKeys) {
    if (hasSignal(key.targetChannelIds[0])) {
      ensureTally(key.id).hasSignal = true;
    }
  }
  for (const talkerId of listOtherTalkers(userId)) {
    addTalker(REPLY_KEY_ID, talkerId);
    panelIndex
      .listDirectKeys(talkerId)
      .forEach(key => addTalker(key.id, talkerId));
  }
  return [...talliesByKeyId.values()];
};
