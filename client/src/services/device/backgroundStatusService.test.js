import {
  advanceTime,
  startDeviceService,
} from '../../../testing/deviceServiceHarness';
import {useAudioStore} from '../../stores/audioStore';
import {createBackgroundStatusService} from './backgroundStatusService';

let harness;
let backgroundService;

const getShownStatus = async () => {
  await advanceTime();
  return backgroundService.showStatus.mock.lastCall[0];
};

beforeEach(async () => {
  harness = await startDeviceService(createBackgroundStatusService);
  backgroundService = harness.platform.backgroundService;
});

test('shows the connection and LIVE state, and keeps running through a reconnect', async () => {
  expect(await getShownStatus()).toEqual({
    title: 'Online',
    text: 'Studio A · Microphone closed',
    isLive: false,
    hasMicrophoneAccess: true,
  });
  ['PROD', 'CAMS'].forEach(harness.talk.toggleControl);
  expect(await getShownStatus()).toMatchObject({
    title: 'LIVE',
    text: 'Talking to PROD, CAMS',
    isLive: true,
  });
  harness.setOnline(false);
  expect(await getShownStatus()).toMatchObject({
    title: 'Reconnecting',
    isLive: false,
  });
  expect(backgroundService.stop).not.toHaveBeenCalled();
});

test.each([
  [{isInterrupted: true}, 'Paused'],
  [{isOutputMuted: true}, 'Muted'],
])('says why nothing is heard with %j', async (audioState, expectedText) => {
  useAudioStore.setState(audioState);
  expect((await getShownStatus()).text).toContain(expectedText);
});

test('unchanged and superseded statuses are skipped, and stop waits for an update in progress', async () => {
  backgroundService.showStatus.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  useAudioStore.setState({inputLevelDb: -20});
  await advanceTime();
  harness.talk.toggleControl('PROD');
  await advanceTime();
  harness.talk.toggleControl('CAMS');
  harness.stopService();
  await advanceTime();
  expect(backgroundService.stop).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(backgroundService.showStatus).toHaveBeenCalledTimes(2);
  expect(backgroundService.stop).toHaveBeenCalledTimes(1);
});

test('a failed update is reported, and repeated when the app becomes active', async () => {
  backgroundService.showStatus.mockRejectedValueOnce(new Error('Not allowed'));
  harness.setOnline(false);
  await advanceTime();
  harness.platform.appState.emitEvent({isActive: true});
  await advanceTime();
  expect(harness.platform.crashReporter.captureError).toHaveBeenCalledTimes(1);
  expect(backgroundService.showStatus).toHaveBeenCalledTimes(3);
});
