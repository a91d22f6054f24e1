import assert from 'node:assert/strict';
import {test} from 'node:test';
import {REPLY_KEY_ID, SLOT_COUNT} from '@cuedial/protocol';
import fc from 'fast-check';
import {assignSlots} from './slotAssignment.js';
import {labelIdleSlots} from './slotPrediction.js';
import {
  createLabel,
  createSlots,
  RELEASE_TAIL_MS,
  RESERVED_IFB_SLOT_COUNT,
} from './slots.js';

const KINDS_BY_PRIORITY = ['ifb', 'program', 'direct', 'partyline'];

const createPartylineLabel = index => createLabel('partyline', [`key${index}`]);
const createTalkers = (count, label, prefix = label.kind) =>
  Array.from({length: count}, (_, index) => ({
    sourceId: `${prefix}${index}`,
    label,
  }));

/** A listener with `keyCount` partyline keys. `setSources` returns the slots before and after. */
const createListener = ({keyCount, isTalent = false}) => {
  const directLabel = createLabel(isTalent ? 'ifb' : 'direct', [REPLY_KEY_ID]);
  const expectedLabels = [
    directLabel,
    ...Array.from({length: keyCount}, (_, index) =>
      createPartylineLabel(index),
    ),
  ];
  let slots = createSlots();
  let now = 0;
  const setSources = (sources, elapsedMs = 1000) => {
    const previousSlots = slots;
    now += elapsedMs;
    const demand = {sources, expectedLabels, isTalent};
    slots = assignSlots(slots, demand, now);
    labelIdleSlots(slots, demand, now);
    const findIndex = sourceId =>
      slots.findIndex(slot => slot.sourceId === sourceId);
    return {previousSlots, slots, findIndex, now};
  };
  setSources([]);
  return {directLabel, setSources};
};

const assertPrelabelled = ({previousSlots, findIndex}, {sourceId, label}) =>
  assert.equal(previousSlots[findIndex(sourceId)].label.id, label.id);

test('each of eight talkers on one partyline gets a slot that already had its gain', () => {
  const listener = createListener({keyCount: 6});
  const talkers = createTalkers(8, createPartylineLabel(5));
  talkers.forEach((talker, index) =>
    assertPrelabelled(
      listener.setSources(talkers.slice(0, index + 1), 10),
      talker,
    ),
  );
});

test('two talkers who start together both get a slot that already had its gain', () => {
  const talkers = createTalkers(2, createPartylineLabel(3));
  const result = createListener({keyCount: 4}).setSources(talkers);
  talkers.forEach(talker => assertPrelabelled(result, talker));
});

test('on a 64-key panel, the recently used keys keep their slots', () => {
  const listener = createListener({keyCount: 64});
  const labels = [40, 50, 60].map(createPartylineLabel);
  labels.push(createLabel('partyline', ['key40', 'key50']));
  labels.forEach(label =>
    listener.setSources(createTalkers(1, label, label.id)),
  );
  for (const label of labels) {
    listener.setSources([]);
    const [talker] = createTalkers(1, label, 'answer');
    assertPrelabelled(listener.setSources([talker]), talker);
  }
});

test('a talker who presses again during their release tail resumes in the same slot', () => {
  const listener = createListener({keyCount: 1});
  const [first, second] = createTalkers(2, createPartylineLabel(0));
  const slotIndex = listener
    .setSources([first, second])
    .findIndex(second.sourceId);
  listener.setSources([second]);
  listener.setSources([]);
  assert.equal(
    listener.setSources([second], 20).findIndex(second.sourceId),
    slotIndex,
  );
});

test('IFB talk starts at gain 1 and evicts nobody when a partyline fills the other slots', () => {
  const listener = createListener({keyCount: 1, isTalent: true});
  const crew = createTalkers(20, createPartylineLabel(0));
  const directors = createTalkers(
    RESERVED_IFB_SLOT_COUNT,
    listener.directLabel,
  );
  listener.setSources(crew);
  const result = listener.setSources([...crew, ...directors]);
  directors.forEach(director => assertPrelabelled(result, director));
});

const assertSlotInvariants = (
  {previousSlots, slots, findIndex, now},
  sources,
  isTalent,
) => {
  const getRank = ({label}) => KINDS_BY_PRIORITY.indexOf(label.kind);
  const heardSources = sources.filter(({sourceId}) => findIndex(sourceId) >= 0);
  const droppedSources = sources.filter(
    ({sourceId}) => findIndex(sourceId) < 0,
  );
  const idleSlots = slots.filter(slot => slot.sourceId === null);
  const reservedCount = isTalent ? RESERVED_IFB_SLOT_COUNT : 0;
  const isFree = slot => now - slot.releasedAt >= RELEASE_TAIL_MS;

  assert.equal(heardSources.length + idleSlots.length, SLOT_COUNT);
  assert.ok(
    slots.filter(slot => slot.label.kind === 'ifb').length >= reservedCount,
  );
  for (const dropped of droppedSources) {
    assert.ok(
      idleSlots.length <= reservedCount,
      'a source was dropped although a slot is idle',
    );
    assert.ok(
      heardSources.every(source => getRank(source) <= getRank(dropped)),
    );
  }
  for (const {sourceId, label} of heardSources) {
    const index = findIndex(sourceId);
    const previousSlot = previousSlots[index];
    assert.deepEqual(slots[index].label, label);
    if (previousSlots.some(slot => slot.sourceId === sourceId)) {
      assert.equal(
        previousSlot.sourceId,
        sourceId,
        'a source moved to another slot',
      );
    } else if (idleSlots.filter(isFree).length > reservedCount) {
      assert.ok(
        previousSlot.sourceId === null &&
          (isFree(previousSlot) || previousSlot.lastSourceId === sourceId),
        'a release tail was cut although a slot is free',
      );
    }
  }
};

test('slots are sticky, follow the priority of kinds, and spare release tails', () => {
  const stepArbitrary = fc.record({
    elapsedMs: fc.nat(2 * RELEASE_TAIL_MS),
    talkers: fc.uniqueArray(
      fc.record({index: fc.nat(24), labelIndex: fc.nat(7)}),
      {
        selector: talker => talker.index,
        maxLength: 22,
        size: 'max',
      },
    ),
  });
  fc.assert(
    fc.property(
      fc.boolean(),
      fc.array(stepArbitrary, {minLength: 10}),
      (isTalent, steps) => {
        const listener = createListener({keyCount: 8, isTalent});
        const specialLabels = [
          listener.directLabel,
          createLabel('program', ['feed']),
        ];
        for (const {elapsedMs, talkers} of steps) {
          const sources = talkers.map(({index, labelIndex}) => ({
            sourceId: `source${index}`,
            label:
              specialLabels[labelIndex] ?? createPartylineLabel(labelIndex),
          }));
          assertSlotInvariants(
            listener.setSources(sources, elapsedMs),
            sources,
            isTalent,
          );
        }
      },
    ),
    {seed: 20270107, numRuns: 150},
  );
});
