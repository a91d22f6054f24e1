import assert from 'node:assert/strict';
import {EventEmitter} from 'node:events';
import {test} from 'node:test';
import {buildPanel} from '../../../testing/routingModel.js';
import {createLiveService} from './index.js';

const PARTYLINE_KEY = {targetChannelIds: ['partyline0']};
const PANELS = {
  user0: buildPanel('user0', [
    {type: 'direct', targetUserId: 'talent0'},
    PARTYLINE_KEY,
  ]),
  talent0: buildPanel('talent0', [PARTYLINE_KEY]),
};
const REQUEST = {keyIds: ['key0'], panelVersion: 1};

/**
 * Connects a director and a talent. `messages` records, in order, what the talent and the relay
 * are sent, which a real network would reorder.
 */
const startService = async () => {
  const messages = [];
  const recordMessage = (name, payload) => {
    messages.push({name, payload});
  };
  const live = await createLiveService({
    bus: new EventEmitter(),
    relay: Object.assign(new EventEmitter(), {
      createPeer: async () => 'offer',
      applyRouting: async changes => recordMessage('applyRouting', changes),
    }),
    sessions: {
      authenticateToken: async id => ({id, client: 'app', user: {id}}),
      claimAppSession: async () => {},
    },
    users: {
      listUsers: async () => Object.keys(PANELS).map(id => ({id})),
      saveLastSeen: async () => {},
    },
    channels: {listChannels: async () => []},
    panels: {getPanel: async userId => PANELS[userId]},
    settings: {getSettings: async () => ({duckDb: -15})},
    feeds: {hasSignal: () => false},
  });
  const connectUser = async (userId, emit) => {
    const connection = live.openApp({
      session: await live.authenticateApp(userId),
      emit,
    });
    await live.connectMedia(connection);
    await live.setListenKeys(connection, {keyIds: ['key0']});
    return connection;
  };
  await connectUser('talent0', recordMessage);
  const director = await connectUser('user0', () => {});
  director.peer.hasSignal = true;
  messages.length = 0;

  const getLastGate = () => {
    const {sources} = messages.findLast(
      ({name}) => name === 'applyRouting',
    ).payload;
    return {isOpen: sources[0].isOpen, immediate: sources[0].immediate};
  };
  return {live, director, messages, getLastGate};
};

test('only duck:start and a change of gain are sent before the relay applies a press', async () => {
  const {live, director, messages} = await startService();
  const listMessages = async keyId => {
    await live.startTalk(director, {...REQUEST, keyIds: [keyId]});
    return messages.splice(0).map(({name}) => name);
  };
  assert.deepEqual(await listMessages('key0'), [
    'duck:start',
    'applyRouting',
    'media:slots',
    'talk:state',
  ]);
  // The talker's slot now carries a second key.
  assert.deepEqual(await listMessages('key1'), [
    'media:slots',
    'applyRouting',
    'talk:state',
  ]);
});

test('a release has a tail, and a safety closure in the same tick removes it', async () => {
  const {live, director, getLastGate} = await startService();
  const releaseKey = () =>
    live.stopTalk(director, {...REQUEST, immediate: false});
  await live.startTalk(director, REQUEST);
  await releaseKey();
  assert.deepEqual(getLastGate(), {isOpen: false, immediate: false});

  await live.startTalk(director, REQUEST);
  await Promise.all([live.closeMicrophone('user0'), releaseKey()]);
  assert.deepEqual(getLastGate(), {isOpen: false, immediate: true});
});

test('a refused start discards the speech that the relay holds as pre-roll', async () => {
  const {live, director, getLastGate} = await startService();
  assert.throws(() => live.startTalk(director, {...REQUEST, panelVersion: 0}), {
    code: 'stale_panel',
  });
  await live.setListenKeys(director, {keyIds: []});
  assert.deepEqual(getLastGate(), {isOpen: false, immediate: true});
});
