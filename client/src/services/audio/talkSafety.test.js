import {ClientEvent, ServerEvent, TalkRevokedReason} from '@cuedial/protocol';
import fc from 'fast-check';
import {createKey} from '../../../testing/panelFixtures';
import {startTalkHarness} from '../../../testing/talkHarness';
import {CENTRE_CONTROL_ID} from '../../domain/talkState';
import {useAudioStore} from '../../stores/audioStore';
import {useTalkStore} from '../../stores/talkStore';

const KEY_IDS = ['A', 'B', 'C'];
const INITIAL_KEYS = [
  createKey('A'),
  createKey('B', {talkMode: 'momentary'}),
  createKey('C', {talkMode: 'latching'}),
];

const editKey = async (harness, keyId, getReplacementKeys) => {
  const key = harness.getKeys().find(({id}) => id === keyId);
  await harness.publishKeys(
    harness
      .getKeys()
      .flatMap(other => (other === key ? getReplacementKeys(key) : other)),
  );
  return key;
};

// Each operation resolves to 'opening' if it is a deliberate request to talk, and to 'closure' if
// it must end all talk.
const OPERATIONS = {
  pressControl: ({talk}, {controlId}) =>
    talk.pressControl(controlId) ?? 'opening',
  toggleControl: ({talk}, {controlId}) =>
    talk.toggleControl(controlId) ?? 'opening',
  pressButton: ({talk}) => talk.setButtonPressed(true) ?? 'opening',
  resumeVox: ({talk}) => talk.resumeVox() ?? 'opening',
  releaseControl: ({talk}, {controlId}) => talk.releaseControl(controlId),
  cancelControl: ({talk}, {controlId}) => talk.cancelControl(controlId),
  releaseButton: ({talk}) => talk.setButtonPressed(false),
  setVoice: ({talk}, {flag}) => talk.setVoiceActive(flag),
  toggleArmed: ({panel}, {keyId}) => panel.toggleArmed(keyId),
  setAppActive: ({platform}, {flag}) =>
    platform.appState.emitEvent({isActive: flag}),
  advanceTime: (_harness, {flag}) => jest.advanceTimersByTime(flag ? 400 : 100),
  acknowledgeRequests: harness => harness.acknowledgeRequests(),
  restoreAvailability: harness => {
    useAudioStore.setState({isInterrupted: false});
    return harness.realtime.isConnected() || harness.setOnline(true);
  },
  addKey: (harness, {keyId}) =>
    harness.getKeys().some(({id}) => id === keyId) ||
    harness.publishKeys([createKey(keyId), ...harness.getKeys()]),
  renameKey: (harness, {keyId}) =>
    editKey(harness, keyId, key => ({...key, label: 'RENAMED'})),
  removeKey: async (harness, {keyId}) =>
    (await editKey(harness, keyId, () => [])) && 'closure',
  retargetKey: async (harness, {keyId}) =>
    (await editKey(harness, keyId, key => ({
      ...key,
      targetChannelIds: [`${key.targetChannelIds[0]}+`],
    }))) && 'closure',
  toggleCanTalk: async (harness, {keyId}) =>
    (await editKey(harness, keyId, key => ({...key, canTalk: !key.canTalk})))
      ?.canTalk && 'closure',
  dropConnection: harness => harness.setOnline(false) ?? 'closure',
  interruptAudio: () =>
    useAudioStore.setState({isInterrupted: true}) ?? 'closure',
  stopTalk: ({talk}) => talk.stopTalk() ?? 'closure',
  revokeTalk: ({realtime}) =>
    realtime.emitEvent(ServerEvent.TALK_REVOKED, {
      reason: TalkRevokedReason.ADMINISTRATOR,
    }) ?? 'closure',
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom(
      'pressControl',
      'releaseControl',
      'toggleArmed',
      'acknowledgeRequests',
      'restoreAvailability',
    ),
  ),
  controlId: fc.constantFrom(...KEY_IDS, CENTRE_CONTROL_ID),
  keyId: fc.constantFrom(...KEY_IDS),
  flag: fc.boolean(),
});

/** Applies the talk requests sent so far to `serverKeyIds`, as the server would. */
const applyTalkRequests = (harness, serverKeyIds) => {
  if (!harness.realtime.isConnected()) {
    serverKeyIds.clear();
  }
  for (const {eventName, payload} of harness.getPendingTalkRequests()) {
    payload.keyIds.forEach(id =>
      eventName === ClientEvent.TALK_START
        ? serverKeyIds.add(id)
        : serverKeyIds.delete(id),
    );
  }
};

test('the microphone needs an open key, and talk never follows a closure without a new press', async () => {
  jest.useFakeTimers();
  let liveClosureCount = 0;

  const checkSequence = async steps => {
    const harness = await startTalkHarness(INITIAL_KEYS);
    const serverKeyIds = new Set();
    let hasOpening = false;
    try {
      for (const step of steps) {
        const wasOpen = harness.isMicrophoneOpen();
        const effect = await OPERATIONS[step.name](harness, step);
        await jest.advanceTimersByTimeAsync(0);
        hasOpening =
          effect === 'opening' || (hasOpening && effect !== 'closure');
        liveClosureCount += Number(wasOpen && effect === 'closure');
        applyTalkRequests(harness, serverKeyIds);

        const {openKeyIds} = useTalkStore.getState();
        const mayTalk =
          hasOpening &&
          harness.realtime.isConnected() &&
          !useAudioStore.getState().isInterrupted;
        const allowedKeyIds = harness
          .getKeys()
          .filter(key => mayTalk && key.canTalk)
          .map(key => key.id);
        expect(allowedKeyIds).toEqual(expect.arrayContaining(openKeyIds));
        expect(harness.isMicrophoneOpen() && openKeyIds.length === 0).toBe(
          false,
        );
        expect(serverKeyIds).toEqual(new Set(openKeyIds));
      }
      await harness.acknowledgeRequests();
      expect(harness.isMicrophoneOpen()).toBe(serverKeyIds.size > 0);
    } finally {
      harness.close();
    }
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 50, size: 'max'}),
      checkSequence,
    ),
    {
      seed: 1,
      numRuns: 200,
    },
  );
  expect(liveClosureCount).toBeGreaterThan(100);
}, 60000);
