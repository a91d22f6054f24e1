import {REPLY_KEY_ID, SlotKind} from '@cuedial/protocol';
import {
  createIdleSlot,
  createLabel,
  getReservedCount,
  isIdle,
  isIfb,
  isInReleaseTail,
  listReservedSlots,
} from './slots.js';

const RESERVED_LABEL = createLabel(SlotKind.IFB, [REPLY_KEY_ID]);

/** Lists the labels that need a free slot: those in use, recently used, then the rest. */
const predictLabels = (slots, expectedLabels, now) => {
  const isPossible = ({kind, keyIds}) =>
    expectedLabels.some(label => label.kind === kind) &&
    keyIds.every(keyId =>
      expectedLabels.some(label => label.keyIds.includes(keyId)),
    );
  const getUsedAt = slot => (isIdle(slot) ? slot.releasedAt : now);
  const usedLabels = slots
    .filter(slot => slot.lastSourceId !== null && isPossible(slot.label))
    .sort((first, second) => getUsedAt(second) - getUsedAt(first))
    .map(slot => slot.label);
  const labelsById = new Map(
    [...usedLabels, ...expectedLabels].map(label => [label.id, label]),
  );
  return [...labelsById.values()];
};

/** Gives each predicted label a free slot of `slots`, in place, relabelling as few as possible. */
export const labelIdleSlots = (slots, demand, now) => {
  const setLabel = ({index}, label) => {
    slots[index] = createIdleSlot(index, label);
  };
  const labels = predictLabels(slots, demand.expectedLabels, now);
  const reservedSlots = listReservedSlots(slots, getReservedCount(demand), now);
  const spareSlots = slots
    .filter(
      slot =>
        isIdle(slot) &&
        !isInReleaseTail(slot, now) &&
        !reservedSlots.includes(slot),
    )
    .sort((first, second) => second.releasedAt - first.releasedAt);

  reservedSlots
    .filter(slot => !isIfb(slot))
    .forEach(slot => setLabel(slot, RESERVED_LABEL));

  // Labels repeat where there is room, for talkers who start at the same moment.
  const requiredLabels = spareSlots.map(
    (_, index) => labels[index % labels.length],
  );
  const missingLabels = [];
  for (const label of requiredLabels) {
    const spareIndex = spareSlots.findIndex(slot => slot.label.id === label.id);
    if (spareIndex === -1) {
      missingLabels.push(label);
    } else {
      spareSlots.splice(spareIndex, 1);
    }
  }
  spareSlots.forEach((slot, index) => setLabel(slot, missingLabels[index]));
};
