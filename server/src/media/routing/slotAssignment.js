import {SLOT_COUNT, SlotKind} from '@cuedial/protocol';
import {
  getReservedCount,
  isIdle,
  isIfb,
  isInReleaseTail,
  listReservedSlots,
} from './slots.js';

const KINDS_BY_PRIORITY = Object.values(SlotKind);

/** The cost of giving an idle slot to a source. */
const SlotCost = Object.freeze({
  /** The source's own release tail; in another slot it would briefly be heard twice. */
  OWN_TAIL: 0,
  SAME_GAIN: 1,
  /** Labelled with some of the source's keys, so the first packets are not too loud. */
  PARTIAL_GAIN: 2,
  OTHER_GAIN: 3,
  FOREIGN_TAIL: 4,
});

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

const getSlotCost = (slot, {sourceId, label}, now) => {
  if (isInReleaseTail(slot, now)) {
    return slot.lastSourceId === sourceId
      ? SlotCost.OWN_TAIL
      : SlotCost.FOREIGN_TAIL;
  }
  if (slot.label.kind !== label.kind) {
    return SlotCost.OTHER_GAIN;
  }
  if (slot.label.id === label.id || isIfb(slot)) {
    return SlotCost.SAME_GAIN;
  }
  return slot.label.keyIds.every(keyId => label.keyIds.includes(keyId))
    ? SlotCost.PARTIAL_GAIN
    : SlotCost.OTHER_GAIN;
};

/** Among the cheapest slots, reuses the most recently used one, or relabels the least. */
const chooseSlot = (candidates, source, now) => {
  const costs = candidates.map(slot => getSlotCost(slot, source, now));
  const minCost = Math.min(...costs);
  return candidates
    .filter((_, index) => costs[index] === minCost)
    .sort((first, second) => second.releasedAt - first.releasedAt)
    .at(minCost <= SlotCost.SAME_GAIN ? 0 : -1);
};

/**
 * Returns a listener's next slots. A source keeps its slot for as long as it is heard. RTP can
 * reach the client before `media:slots`, so a new source gets a slot that already has its label.
 * `labelIdleSlots` must then label the free slots of the result in advance.
 *
 * @param previousSlots The result of `createSlots` or of the previous call; not modified.
 * @param demand The routing graph's `getSlotDemand` result.
 * @param {number} now Monotonic time in milliseconds.
 */
export const assignSlots = (previousSlots, demand, now) => {
  const reservedCount = getReservedCount(demand);
  const pendingSourcesById = new Map(
    selectSources(previousSlots, demand.sources, reservedCount).map(source => [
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

  for (const source of pendingSourcesById.values()) {
    const excludedSlots = isIfb(source)
      ? []
      : listReservedSlots(slots, reservedCount, now);
    const candidates = slots.filter(
      slot => isIdle(slot) && !excludedSlots.includes(slot),
    );
    const slot = chooseSlot(candidates, source, now);
    slots[slot.index] = {...slot, ...source, lastSourceId: source.sourceId};
  }
  return slots;
};
