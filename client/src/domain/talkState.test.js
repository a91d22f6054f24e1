import {REPLY_KEY_ID} from '@cuedial/protocol';
import {createKey, createPanel} from '../../testing/panelFixtures';
import {
  CENTRE_CONTROL_ID,
  INITIAL_TALK_STATE,
  isUnsafePanelChange,
  reduceTalkState,
} from './talkState';

const PANEL = createPanel([
  createKey('PROD'),
  createKey('CAMS'),
  createKey('MOMENTARY', {talkMode: 'momentary'}),
  createKey('LATCHING', {talkMode: 'latching'}),
  createKey('MONITOR', {canTalk: false}),
  createKey('GROUP', {
    type: 'group',
    targetChannelIds: ['channel-PROD', 'channel-CAMS'],
  }),
]);

let state;
let context;

const applyAction = action => (state = reduceTalkState(state, action, context));
const pressControl = controlId =>
  applyAction({type: 'press', controlId, timeMs: 0});
const releaseControl = (controlId, timeMs) =>
  applyAction({type: 'release', controlId, timeMs});
const tapControl = controlId =>
  pressControl(controlId) && releaseControl(controlId, 50);
const updateContext = changes => {
  context = {...context, ...changes};
  applyAction({type: 'updateContext'});
};

beforeEach(() => {
  state = INITIAL_TALK_STATE;
  context = {
    isAvailable: true,
    panel: PANEL,
    armedKeyIds: ['PROD', 'CAMS'],
    replyUserId: null,
  };
});

test.each([
  ['PROD', 300, ['PROD']],
  ['PROD', 301, []],
  ['MOMENTARY', 10, []],
  ['LATCHING', 5000, ['LATCHING']],
])(
  '%s opens on the press, and a release after %i ms leaves %j open',
  (keyId, timeMs, expected) => {
    expect(pressControl(keyId).openKeyIds).toEqual([keyId]);
    expect(releaseControl(keyId, timeMs).openKeyIds).toEqual(expected);
  },
);

test.each(['PROD', 'LATCHING', CENTRE_CONTROL_ID])(
  'a second tap on %s unlatches',
  controlId => {
    expect(tapControl(controlId).openKeyIds).not.toEqual([]);
    expect(tapControl(controlId).openKeyIds).toEqual([]);
  },
);

test('a cancelled touch never latches', () => {
  pressControl('LATCHING');
  applyAction({type: 'cancel', controlId: 'LATCHING'});
  expect(releaseControl('LATCHING', 10).openKeyIds).toEqual([]);
});

test.each(['MONITOR', 'UNKNOWN', REPLY_KEY_ID])(
  '%s has no target and opens nothing',
  controlId => {
    expect(pressControl(controlId)).toEqual(INITIAL_TALK_STATE);
  },
);

test('releasing a group key leaves a latched member open', () => {
  tapControl('PROD');
  expect(pressControl('GROUP').openKeyIds).toEqual(['PROD', 'GROUP']);
  expect(releaseControl('GROUP', 900).openKeyIds).toEqual(['PROD']);
});

test('cancelling all holds keeps latches', () => {
  tapControl('PROD');
  pressControl('CAMS');
  expect(applyAction({type: 'cancelHolds'}).openKeyIds).toEqual(['PROD']);
});

test('a centre latch follows arming and ends with the last armed key', () => {
  tapControl(CENTRE_CONTROL_ID);
  updateContext({armedKeyIds: ['CAMS', 'MOMENTARY']});
  expect(state.openKeyIds).toEqual(['CAMS', 'MOMENTARY']);
  updateContext({armedKeyIds: []});
  updateContext({armedKeyIds: ['PROD']});
  expect(state.openKeyIds).toEqual([]);
});

test('a tap on the centre with nothing armed does not open a key that is armed later', () => {
  updateContext({armedKeyIds: []});
  tapControl(CENTRE_CONTROL_ID);
  updateContext({armedKeyIds: ['PROD']});
  expect(state.openKeyIds).toEqual([]);
});

test('a reply is momentary and keeps its target when someone else talks', () => {
  updateContext({replyUserId: 'producer'});
  pressControl(REPLY_KEY_ID);
  updateContext({replyUserId: 'host'});
  expect(state.holds[REPLY_KEY_ID].replyUserId).toBe('producer');
  expect(releaseControl(REPLY_KEY_ID, 10).openKeyIds).toEqual([]);
});

test('VOX starts suspended, opens the armed keys once resumed, and yields to a held key', () => {
  expect(
    applyAction({type: 'setVoiceActive', isActive: true}).openKeyIds,
  ).toEqual([]);
  expect(applyAction({type: 'resumeVox'}).openKeyIds).toEqual(['PROD', 'CAMS']);
  expect(pressControl('MOMENTARY').openKeyIds).toEqual(['MOMENTARY']);
});

test.each(['PROD', 'MOMENTARY'])(
  'screen reader activations open and close %s',
  controlId => {
    expect(
      applyAction({type: 'toggle', controlId, timeMs: 0}).openKeyIds,
    ).toEqual([controlId]);
    expect(
      applyAction({type: 'toggle', controlId, timeMs: 9000}).openKeyIds,
    ).toEqual([]);
  },
);

describe('isUnsafePanelChange while GROUP is latched', () => {
  const editKey = (keyId, changes) =>
    PANEL.keys.map(key => (key.id === keyId ? {...key, ...changes} : key));

  test.each([
    ['an added key', false, [...PANEL.keys, createKey('NEW')]],
    ['reordered keys', false, [...PANEL.keys].reverse()],
    ['a renamed key', false, editKey('GROUP', {label: 'ALL'})],
    [
      'reordered targets',
      false,
      editKey('GROUP', {targetChannelIds: ['channel-CAMS', 'channel-PROD']}),
    ],
    [
      'a target added to a closed key',
      false,
      editKey('CAMS', {targetUserIds: ['host']}),
    ],
    [
      'a target added to the open key',
      true,
      editKey('GROUP', {targetUserIds: ['host']}),
    ],
    [
      'a removed target',
      true,
      editKey('GROUP', {targetChannelIds: ['channel-PROD']}),
    ],
    ['a removed key', true, PANEL.keys.slice(1)],
    ['a removed canTalk', true, editKey('CAMS', {canTalk: false})],
    [
      'a mode that cannot latch',
      true,
      editKey('GROUP', {talkMode: 'momentary'}),
    ],
  ])('%s gives %s', (_description, expected, keys) => {
    expect(
      isUnsafePanelChange(tapControl('GROUP'), PANEL, createPanel(keys)),
    ).toBe(expected);
  });
});
