import {
  advanceTime,
  startDeviceService,
} from '../../../testing/deviceServiceHarness';
import {useAudioStore} from '../../stores/audioStore';
import {createAudioSessionService} from './audioSessionService';

const isInterrupted = () => useAudioStore.getState().isInterrupted;

let harness;
let audioSession;
let media;

beforeEach(async () => {
  media = {start: jest.fn(), stop: jest.fn(), reconnectMedia: jest.fn()};
  harness = await startDeviceService(createAudioSessionService, {media});
  audioSession = harness.platform.audioSession;
  harness.talk.toggleControl('PROD');
});

test('an interruption closes latched talk, which stays closed after it', async () => {
  expect(harness.isMicrophoneOpen()).toBe(true);
  audioSession.emitEvent({type: 'interruptionBegan'});
  expect(isInterrupted()).toBe(true);
  expect(harness.isMicrophoneOpen()).toBe(false);

  audioSession.emitEvent({type: 'interruptionEnded'});
  await advanceTime();
  expect(isInterrupted()).toBe(false);
  expect(harness.isMicrophoneOpen()).toBe(false);
});

test('without an end event, reactivation is retried every second until it succeeds', async () => {
  audioSession.reactivateSession
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('Session is busy'));
  audioSession.emitEvent({type: 'interruptionBegan'});
  await advanceTime(2999);
  expect(isInterrupted()).toBe(true);
  await advanceTime(5000);
  expect(isInterrupted()).toBe(false);
  expect(audioSession.reactivateSession).toHaveBeenCalledTimes(3);
});

test('an interruption whose end will be reported is cut short only by a return to the app', async () => {
  audioSession.emitEvent({type: 'interruptionBegan', isEndReported: true});
  await advanceTime(60000);
  expect(audioSession.reactivateSession).not.toHaveBeenCalled();

  harness.platform.appState.emitEvent({isActive: true});
  await advanceTime();
  expect(isInterrupted()).toBe(false);
});

test('a late reactivation does not end a newer interruption', async () => {
  audioSession.emitEvent({type: 'interruptionBegan'});
  audioSession.emitEvent({type: 'interruptionEnded'});
  audioSession.emitEvent({type: 'interruptionBegan'});
  await advanceTime();
  expect(isInterrupted()).toBe(true);
});

test('an end event without an interruption, which iOS sends on every unlock, keeps the latch', async () => {
  audioSession.emitEvent({type: 'interruptionEnded'});
  await advanceTime();
  expect(audioSession.reactivateSession).not.toHaveBeenCalled();
  expect(harness.isMicrophoneOpen()).toBe(true);
});

test('a media reset closes talk and rebuilds the session and the connection', () => {
  audioSession.emitEvent({type: 'mediaReset'});
  expect(harness.isMicrophoneOpen()).toBe(false);
  expect(audioSession.start).toHaveBeenCalledTimes(2);
  expect(media.stop.mock.invocationCallOrder[0]).toBeLessThan(
    media.reconnectMedia.mock.invocationCallOrder[0],
  );
});

test('stopping ends the session and the retries', async () => {
  audioSession.emitEvent({type: 'interruptionBegan'});
  harness.stopService();
  await advanceTime(5000);
  expect(audioSession.stop).toHaveBeenCalled();
  expect(audioSession.reactivateSession).not.toHaveBeenCalled();
  expect(isInterrupted()).toBe(false);
});
