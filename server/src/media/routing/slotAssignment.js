import {REPLY_KEY_ID, SLOT_COUNT, SlotKind} from '@cuedial/protocol';
import {createLabel} from './listenRoutes.js';

/** How long a released slot can still be audible: the relay's release tail plus a jitter buffer. */
export const RELEASE_TAIL_MS = 250;

/** Slots that a talent keeps for IFB talk, so that it starts at gain 1 however busy the panel is. */
export const RESERVED_IFB_SLOT_COUNT = 2;

const KINDS_BY_PRIORITY = Object.values(SlotKind);
const EMPTY_LABEL = createLabel(null, []);
const RESERVED_LABEL = createLabel(SlotKind.IFB, [REPLY_KEY_ID]);

const createIdleSlot = (index, label) => ({
  index,
  label,
  sourceId: null,
  lastSourceId: null,
  releasedAt: Number.MIN_SAFE_INTEGER,
});

export const createSlots = () =>
  Array.from({length: SLOT_COUNT}, (_, index) =>
    createIdleSlot(index, EMPTY_LABEL),
  );

const isIdle = slot => slot.sourceId === null;
const isIfb = ({label}) => label.kind === SlotKind.IFB;
const isInReleaseTail = (slot, now) => now - slot.releasedAt < RELEASE_TAIL_MS;

/** Returns the sources that fit: by kind, and within a kind those that already have a slot. */
const selectSources = (slots, sources, reservedCount) => {
  const assignedIds = new Set(slots.map(slot => slot.sourceId));
  const getRank = ({sourceId, label}) =>
    2 * KINDS_BY_PRIORITY.indexOf(label.kind) +
    (assignedIds.has(sourceId) ? 0 : 1);
  const unusedReservedCount = Math.max(
    0,
    reservedCount - sources.filter(isIfb).length,
  );
  return sources
    .toSorted((first, second) => getRank(first) - getRank(second))
    .slice(0, SLOT_COUNT - unusedReservedCount);
};

/** Ranks how wrong the gain of `slotLabel` is for packets that arrive before `media:slots`. */
const getGainError = (slotLabel, label) => {
  if (slotLabel.kind === label.kind) {
    if (slotLabel.id === label.id || label.kind === SlotKind.IFB) {
      return 0;
    }
    if (slotLabel.keyIds.every(keyId => label.keyIds.includes(keyId))) {
      return 1;
    }
  }
  return 2;
};

const FOREIGN_TAIL_COST = 3;

const getAssignmentCost = (slot, source, now) => {
  if (!isInReleaseTail(slot, now)) {
    return getGainError(slot.label, source.label);
  }
  // A source resumes in its own tail; in another slot it would briefly be heard twice.
  return slot.lastSourceId === source.sourceId ? -1 : FOREIGN_TAIL_COST;
};

/** Lists the labels that need a free slot: those in use, then recently used, then the others. */
const predictLabels = (slots, expectedLabels, now) => {
  const expectedKeyIds = new Set();
  for (const label of expectedLabels) {
    label.keyIds.forEach(keyId => expectedKeyIds.add(keyId));
  }
  const isPossible = ({kind, keyIds}) =>
    keyIds.every(keyId => expectedKeyIds.has(keyId)) &&
    expectedLabels.some(label => label.kind === kind);
  const getUsedAt = slot => (isIdle(slot) ? slot.releasedAt : now);
  const usedLabels = slots
    .filter(slot => slot.lastSourceId !== null && isPossible(slot.label))
    .sort((first, second) => getUsedAt(second) - getUsedAt(first))
    .map(slot => slot.label);
  return new Map(
    [...usedLabels, ...expectedLabels].map(label => [label.id, label]),
  );
};

/** Gives each predicted label a free slot, and relabels as few slots as possible. */
const labelFreeSlots = (slots, freeSlots, predictedLabelsById) => {
  const predictedLabels = [...predictedLabelsById.values()];
  const spareSlots = [...freeSlots];
  const missingLabels = [];
  for (const label of predictedLabels.slice(0, freeSlots.length)) {
    const spareIndex = spareSlots.findIndex(slot => slot.label.id === label.id);
    if (spareIndex === -1) {
      missingLabels.push(label);
    } else {
      spareSlots.splice(spareIndex, 1);
    }
  }
  spareSlots.forEach(({index, label}, spareIndex) => {
    if (spareIndex < missingLabels.length) {
      slots[index] = createIdleSlot(index, missingLabels[spareIndex]);
    } else if (!predictedLabelsById.has(label.id)) {
      // Duplicates serve talkers who start at the same moment.
      slots[index] = createIdleSlot(
        index,
        predictedLabels[spareIndex % predictedLabels.length],
      );
    }
  });
};

/**
 * Returns a listener's next slots. A source keeps its slot for as long as it is heard. RTP can
 * reach the client before `media:slots`, so a new source gets a slot that already has its label,
 * and free slots are labelled in advance.
 *
 * @param previousSlots The result of `createSlots` or of the previous call; not modified.
 * @param demand The routing graph's `getSlotDemand` result.
 * @param {number} now Monotonic time in milliseconds.
 */
export const assignSlots = (
  previousSlots,
  {sources, expectedLabels, isTalent},
  now,
) => {
  const reservedCount = isTalent ? RESERVED_IFB_SLOT_COUNT : 0;
  const pendingSourcesById = new Map(
    selectSources(previousSlots, sources, reservedCount).map(source => [
      source.sourceId,
      source,
    ]),
  );

  const slots = previousSlots.map(slot => {
    if (isIdle(slot)) {
      return slot;
    }
    const source = pendingSourcesById.get(slot.sourceId);
    pendingSourcesById.delete(slot.sourceId);
    return source
      ? {...slot, label: source.label}
      : {...slot, sourceId: null, releasedAt: now};
  });

  const listReservedSlots = () => {
    const activeCount = slots.filter(
      slot => !isIdle(slot) && isIfb(slot),
    ).length;
    const getRank = slot =>
      isIfb(slot) ? 0 : 1 + Number(isInReleaseTail(slot, now));
    return activeCount >= reservedCount
      ? []
      : slots
          .filter(isIdle)
          .sort((first, second) => getRank(first) - getRank(second))
          .slice(0, reservedCount - activeCount);
  };

  for (const source of pendingSourcesById.values()) {
    const excludedSlots = isIfb(source) ? [] : listReservedSlots();
    const getCost = slot => getAssignmentCost(slot, source, now);
    const slot = slots
      .filter(
        candidate => isIdle(candidate) && !excludedSlots.includes(candidate),
      )
      .reduce((best, candidate) =>
        getCost(candidate) < getCost(best) ? candidate : best,
      );
    slots[slot.index] = {...slot, ...source, lastSourceId: source.sourceId};
  }

  const reservedSlots = listReservedSlots();
  const freeSlots = slots.filter(
    slot =>
      isIdle(slot) &&
      !isInReleaseTail(slot, now) &&
      !reservedSlots.includes(slot),
  );
  for (const {index} of reservedSlots.filter(slot => !isIfb(slot))) {
    slots[index] = createIdleSlot(index, RESERVED_LABEL);
  }
  labelFreeSlots(slots, freeSlots, predictLabels(slots, expectedLabels, now));
  return slots;
};
