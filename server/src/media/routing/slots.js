import {SLOT_COUNT, SlotKind} from '@cuedial/protocol';

/** How long a released slot can still be audible: the relay's release tail plus a jitter buffer. */
export const RELEASE_TAIL_MS = 250;

/** Slots that a talent keeps for IFB talk, so that it starts at gain 1 however busy the panel is. */
export const RESERVED_IFB_SLOT_COUNT = 2;

export const getReservedCount = ({isTalent}) =>
  isTalent ? RESERVED_IFB_SLOT_COUNT : 0;

/**
 * A label is what the client derives a slot's gain from: the kind of source and the listener's
 * keys that carry it. Equal labels have equal ids.
 */
export const createLabel = (kind, keyIds) => {
  const sortedKeyIds = [...new Set(keyIds)].sort();
  return {id: `${kind}:${sortedKeyIds}`, kind, keyIds: sortedKeyIds};
};

export const createIdleSlot = (index, label) => ({
  index,
  label,
  sourceId: null,
  lastSourceId: null,
  releasedAt: Number.MIN_SAFE_INTEGER,
});

export const createSlots = () =>
  Array.from({length: SLOT_COUNT}, (_, index) =>
    createIdleSlot(index, createLabel(null, [])),
  );

export const isIdle = slot => slot.sourceId === null;

export const isIfb = ({label}) => label.kind === SlotKind.IFB;

export const isInReleaseTail = (slot, now) =>
  now - slot.releasedAt < RELEASE_TAIL_MS;

/** Lists the idle slots that, with those carrying IFB talk, make up `reservedCount`. */
export const listReservedSlots = (slots, reservedCount, now) => {
  const missingCount =
    reservedCount - slots.filter(slot => !isIdle(slot) && isIfb(slot)).length;
  if (missingCount <= 0) {
    return [];
  }
  const getRank = slot =>
    isIfb(slot) ? 0 : 1 + Number(isInReleaseTail(slot, now));
  return slots
    .filter(isIdle)
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, missingCount);
};
