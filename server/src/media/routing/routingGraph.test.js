import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS} from '@cuedial/protocol';
import fc from 'fast-check';
import {
  buildPanel,
  computeExpectedSources,
  computeExpectedTally,
  keyArbitrary,
  PARTYLINE_IDS,
  USER_IDS,
} from '../../../testing/routingModel.js';
import {createRoutingGraph} from './routingGraph.js';
import {assignSlots} from './slotAssignment.js';
import {createSlots} from './slots.js';

const KEY_IDS = ['key0', 'key1', 'key2', 'key3', 'key4', 'key5'];

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'panel',
    'panel',
    'listen',
    'listen',
    'talk',
    'talk',
    'talk',
    'disconnect',
  ),
  userId: fc.constantFrom(...USER_IDS),
  keys: fc.array(keyArbitrary, {maxLength: KEY_IDS.length}),
  listenKeyIds: fc.oneof(fc.constant(KEY_IDS), fc.subarray(KEY_IDS)),
  targetIds: fc.subarray([...PARTYLINE_IDS, ...USER_IDS]),
  elapsedMs: fc.nat(400),
});

/** Applies `operation` to the graph and the model, and returns the listeners to recompute. */
const applyOperation = (graph, users, operation) => {
  const {type, userId, keys, listenKeyIds} = operation;
  const user = users.get(userId);
  if (!user || type === 'panel') {
    const panel = buildPanel(userId, keys);
    users.set(userId, {listenKeyIds: KEY_IDS, targetIds: [], ...user, panel});
    graph.setPanel(panel);
    return [userId];
  }
  if (type === 'listen') {
    user.listenKeyIds = listenKeyIds;
    graph.setListenKeys(userId, listenKeyIds);
    return [userId];
  }
  user.targetIds = type === 'talk' ? operation.targetIds : [];
  const changedTargetIds = graph.setTalkTargets(userId, user.targetIds);
  if (type === 'disconnect') {
    users.delete(userId);
    graph.removePanel(userId);
  }
  return graph.findListenerIds(changedTargetIds);
};

/** Calls `assertView` for every listener after each operation, recomputing only affected views. */
const checkViews = assertView =>
  fc.assert(
    fc.property(
      fc.array(operationArbitrary, {minLength: 20, maxLength: 60}),
      operations => {
        const graph = createRoutingGraph();
        const users = new Map();
        const views = new Map();
        let now = 0;
        for (const operation of operations) {
          now += operation.elapsedMs;
          for (const userId of applyOperation(graph, users, operation)) {
            const previousSlots = views.get(userId)?.slots ?? createSlots();
            views.set(userId, {
              slots: assignSlots(
                previousSlots,
                graph.getSlotDemand(userId),
                now,
              ),
              tallies: graph.listTally(userId, () => false),
            });
          }
          for (const userId of users.keys()) {
            assertView({...views.get(userId), users, userId});
          }
        }
      },
    ),
    {seed: 20270107, numRuns: 150},
  );

test('a listener gets every permitted source once, no other source, and never themselves', () => {
  checkViews(({slots, users, userId}) => {
    const activeSlots = slots.filter(slot => slot.sourceId !== null);
    const sourceIds = activeSlots.map(slot => slot.sourceId);
    assert.equal(new Set(sourceIds).size, sourceIds.length);
    assert.ok(!sourceIds.includes(userId));
    assert.deepEqual(
      Object.fromEntries(
        activeSlots.map(({sourceId, label: {kind, keyIds}}) => [
          sourceId,
          {kind, keyIds},
        ]),
      ),
      computeExpectedSources(users, userId),
    );
  });
});

test('incrementally updated tally equals tally computed from scratch', () => {
  checkViews(({tallies, users, userId}) => {
    assert.deepEqual(
      Object.fromEntries(
        tallies.map(({keyId, talkerIds, ifbInUse}) => [
          keyId,
          {talkerIds: talkerIds.toSorted(), ifbInUse},
        ]),
      ),
      computeExpectedTally(users, userId),
    );
  });
});

test('a press affects only the holders of its targets', () => {
  const graph = createRoutingGraph();
  for (let index = 0; index < 100; index++) {
    graph.setPanel(
      buildPanel(`user${index}`, [
        {targetChannelIds: [`partyline${index % 50}`]},
      ]),
    );
  }
  const changedTargetIds = graph.setTalkTargets('user7', ['partyline7']);
  assert.deepEqual(
    [...graph.findListenerIds(changedTargetIds)],
    ['user7', 'user57'],
  );
});

test('a panel edit cannot raise the number of feeds heard above the limit', () => {
  const graph = createRoutingGraph();
  const buildFeedPanel = getChannelId =>
    buildPanel(
      'user0',
      KEY_IDS.map(keyId => ({
        type: 'program',
        targetChannelIds: [getChannelId(keyId)],
      })),
    );
  graph.setPanel(buildFeedPanel(() => 'program0'));
  graph.setListenKeys('user0', KEY_IDS);
  graph.setPanel(buildFeedPanel(keyId => `program-${keyId}`));
  assert.equal(
    graph.getSlotDemand('user0').sources.length,
    LIMITS.maxProgramFeedsHeard,
  );
});

test('a feed that is switched on starts in a slot that was labelled with its key', () => {
  const graph = createRoutingGraph();
  graph.setPanel(
    buildPanel('talent0', [{type: 'program', targetChannelIds: ['program0']}]),
  );
  const idleSlots = assignSlots(
    createSlots(),
    graph.getSlotDemand('talent0'),
    0,
  );
  graph.setListenKeys('talent0', ['key0']);
  const {index, label} = assignSlots(
    idleSlots,
    graph.getSlotDemand('talent0'),
    0,
  ).find(slot => slot.sourceId === 'program0');
  assert.deepEqual(idleSlots[index].label, label);
});
