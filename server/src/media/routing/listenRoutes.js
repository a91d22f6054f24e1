import {LIMITS, REPLY_KEY_ID, SlotKind} from '@cuedial/protocol';

/**
 * A label is what the client derives a slot's gain from: the kind of source and the listener's
 * keys that carry it. Equal labels have equal ids.
 */
export const createLabel = (kind, keyIds) => {
  const sortedKeyIds = [...new Set(keyIds)].sort();
  return {id: `${kind}:${sortedKeyIds}`, kind, keyIds: sortedKeyIds};
};

const getKeyIds = keys => keys.map(key => key.id);

/**
 * Derives what one listener can hear from their panel and listen set.
 *
 * @returns `programLabels` and `partylineLabels` by channel id; `getDirectLabel(talkerId)`, which
 *   is null if that person is not heard; and `expectedLabels`, the labels that talk can arrive
 *   with, most important first.
 */
export const createListenRoutes = (panelIndex, listenKeyIds) => {
  const {keysByTargetId, isTalent} = panelIndex;
  const isListening = key => key.canListen && listenKeyIds.has(key.id);
  const directKind = isTalent ? SlotKind.IFB : SlotKind.DIRECT;
  const replyLabel = createLabel(directKind, [REPLY_KEY_ID]);
  const programLabels = new Map();
  const partylineLabels = new Map();
  const directLabels = new Map();

  for (const [targetId, keys] of keysByTargetId) {
    const directKeys = keys.filter(key => key.type === 'direct');
    const channelKeys = keys.filter(
      key => isListening(key) && key.targetChannelIds.includes(targetId),
    );
    if (directKeys.length > 0) {
      // Talent cannot switch IFB talk off.
      const keyIds = getKeyIds(
        isTalent ? directKeys : directKeys.filter(isListening),
      );
      directLabels.set(
        targetId,
        keyIds.length > 0 ? createLabel(directKind, keyIds) : null,
      );
    } else if (channelKeys.some(key => key.type !== 'program')) {
      partylineLabels.set(
        targetId,
        createLabel(SlotKind.PARTYLINE, getKeyIds(channelKeys)),
      );
    } else if (
      channelKeys.length > 0 &&
      programLabels.size < LIMITS.maxProgramFeedsHeard
    ) {
      programLabels.set(
        targetId,
        createLabel(SlotKind.PROGRAM, getKeyIds(channelKeys)),
      );
    }
  }

  return {
    programLabels,
    partylineLabels,
    getDirectLabel: talkerId =>
      directLabels.has(talkerId) ? directLabels.get(talkerId) : replyLabel,
    expectedLabels: [
      replyLabel,
      ...partylineLabels.values(),
      ...directLabels.values(),
    ].filter(label => label !== null),
  };
};
