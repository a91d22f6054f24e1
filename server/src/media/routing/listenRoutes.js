import {LIMITS, REPLY_KEY_ID, SlotKind} from '@cuedial/protocol';
import {createLabel} from './slots.js';

const labelKeys = (kind, keys) =>
  createLabel(
    kind,
    keys.map(key => key.id),
  );

/**
 * Derives what one listener can hear from their panel and listen set, by default every key.
 *
 * @returns `programLabels` and `partylineLabels` by channel id; `getDirectLabel(talkerId)`, which
 *   is null if that person is not heard; and `expectedLabels`, the labels that a new source can arrive
 *   with, most important first.
 */
export const createListenRoutes = (panelIndex, listenKeyIds) => {
  const {keysByTargetId, isTalent} = panelIndex;
  const isListening = key =>
    key.canListen && (listenKeyIds?.has(key.id) ?? true);
  const directKind = isTalent ? SlotKind.IFB : SlotKind.DIRECT;
  const replyLabel = createLabel(directKind, [REPLY_KEY_ID]);
  const programLabels = new Map();
  const partylineLabels = new Map();
  const directLabels = new Map();
  // A feed that is switched off keeps a slot, so that it never starts at another source's gain.
  const idleProgramLabels = [];

  for (const [targetId, keys] of keysByTargetId) {
    const directKeys = panelIndex.listDirectKeys(targetId);
    const channelKeys = keys.filter(
      key => isListening(key) && key.targetChannelIds.includes(targetId),
    );
    if (directKeys.length > 0) {
      // Talent cannot switch IFB talk off.
      const heardKeys = isTalent ? directKeys : directKeys.filter(isListening);
      directLabels.set(
        targetId,
        heardKeys.length > 0 ? labelKeys(directKind, heardKeys) : null,
      );
    } else if (keys[0].type === 'program') {
      if (
        channelKeys.length > 0 &&
        programLabels.size < LIMITS.maxProgramFeedsHeard
      ) {
        programLabels.set(targetId, labelKeys(SlotKind.PROGRAM, channelKeys));
      } else {
        idleProgramLabels.push(labelKeys(SlotKind.PROGRAM, keys));
      }
    } else if (channelKeys.length > 0) {
      partylineLabels.set(targetId, labelKeys(SlotKind.PARTYLINE, channelKeys));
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
      ...idleProgramLabels,
    ].filter(label => label !== null),
  };
};
