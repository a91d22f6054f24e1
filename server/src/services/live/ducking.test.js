import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DUCK_RELEASE_MS} from '@cuedial/protocol';
import {buildPanel} from '../../../testing/routingModel.js';
import {createRoutingGraph} from '../../media/routing/routingGraph.js';
import {createDucking} from './ducking.js';

const createTalent = context => {
  context.mock.timers.enable({apis: ['setTimeout']});
  const eventNames = [];
  const graph = createRoutingGraph();
  graph.setPanel(buildPanel('talent0', []));
  const ducking = createDucking({
    graph,
    directory: {getDuckDb: () => -15},
    connectionsByUserId: new Map([
      ['talent0', {emit: name => eventNames.push(name)}],
    ]),
  });
  const setTalking = (talkerId, isTalking) => {
    graph.setTalkTargets(talkerId, isTalking ? ['talent0'] : []);
    ducking.updateDucking('talent0');
  };
  return {eventNames, setTalking, ducking};
};

test('duck:stop follows the last of two overlapping talkers by the release time', context => {
  const {eventNames, setTalking} = createTalent(context);
  setTalking('user0', true);
  setTalking('user1', true);
  setTalking('user0', false);
  context.mock.timers.tick(10 * DUCK_RELEASE_MS);
  setTalking('user1', false);
  context.mock.timers.tick(DUCK_RELEASE_MS - 1);
  assert.deepEqual(eventNames, ['duck:start']);
  context.mock.timers.tick(1);
  assert.deepEqual(eventNames, ['duck:start', 'duck:stop']);
});

test('a press within the release time continues the duck without an event', context => {
  const {eventNames, setTalking} = createTalent(context);
  setTalking('user0', true);
  setTalking('user0', false);
  context.mock.timers.tick(DUCK_RELEASE_MS - 1);
  setTalking('user1', true);
  context.mock.timers.tick(10 * DUCK_RELEASE_MS);
  assert.deepEqual(eventNames, ['duck:start']);
});

test('the release timer of a closed connection does not end the duck of the next one', context => {
  const {eventNames, setTalking, ducking} = createTalent(context);
  setTalking('user0', true);
  setTalking('user0', false);
  ducking.clearDucking('talent0');
  setTalking('user0', true);
  context.mock.timers.tick(10 * DUCK_RELEASE_MS);
  assert.deepEqual(eventNames, ['duck:start', 'duck:start']);
});
