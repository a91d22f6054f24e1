import {
  advanceTime,
  startDeviceService,
} from '../../../testing/deviceServiceHarness';
import {SILENCE_DB, convertDbToGain} from '../../domain/decibels';
import {useAudioStore} from '../../stores/audioStore';
import {useTalkStore} from '../../stores/talkStore';
import {createVoxService} from './voxService';

const POLL_INTERVAL_MS = 60;

let harness;
let media;

const getOpenKeyIds = () => useTalkStore.getState().openKeyIds;

const supplyLevel = (levelDb, durationMs = POLL_INTERVAL_MS) => {
  media.getInputLevel.mockResolvedValue(convertDbToGain(levelDb));
  return advanceTime(durationMs);
};

beforeEach(async () => {
  media = {getInputLevel: jest.fn(async () => 0)};
  harness = await startDeviceService(createVoxService, {
    media,
    settings: {vadEnabled: true},
  });
});

test('a saved VOX setting starts suspended and reads no level', async () => {
  await supplyLevel(-10, 1000);
  expect(media.getInputLevel).not.toHaveBeenCalled();
  expect(harness.isMicrophoneOpen()).toBe(false);
});

test('the meter shows the level without opening the microphone', async () => {
  const stopObserving = harness.service.observeInputLevel();
  await supplyLevel(-20);
  expect(useAudioStore.getState().inputLevelDb).toBeCloseTo(-20);
  expect(harness.isMicrophoneOpen()).toBe(false);

  stopObserving();
  await advanceTime(1000);
  expect(useAudioStore.getState().inputLevelDb).toBe(SILENCE_DB);
  expect(media.getInputLevel).toHaveBeenCalledTimes(1);
});

test('in the background the level is read for VOX but not for the meter', async () => {
  harness.service.observeInputLevel();
  harness.platform.appState.emitEvent({isActive: false});
  await supplyLevel(-20, 1000);
  expect(media.getInputLevel).not.toHaveBeenCalled();

  harness.service.setEnabled(true);
  await supplyLevel(-20);
  expect(harness.isMicrophoneOpen()).toBe(true);

  harness.platform.appState.emitEvent({isActive: true});
  await supplyLevel(-20);
  expect(useAudioStore.getState().inputLevelDb).toBeCloseTo(-20);
});

test('speech opens the armed keys only above the threshold', async () => {
  harness.service.setEnabled(true);
  await supplyLevel(-40);
  expect(harness.isMicrophoneOpen()).toBe(false);
  harness.service.setThreshold(-45);
  await supplyLevel(-40);
  expect(getOpenKeyIds()).toEqual(['PROD']);
  expect(harness.isMicrophoneOpen()).toBe(true);
});

describe('while VOX is open', () => {
  beforeEach(async () => {
    harness.service.setEnabled(true);
    await supplyLevel(-20);
  });

  test('silence closes it after the hang time', async () => {
    await supplyLevel(-60, 799);
    expect(harness.isMicrophoneOpen()).toBe(true);
    await advanceTime(1);
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Connection is closed'))],
    ['stops answering', () => new Promise(() => {})],
  ])('it closes if the level source %s', async (_name, getInputLevel) => {
    media.getInputLevel.mockImplementation(getInputLevel);
    await advanceTime(800);
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test('switching it off closes the microphone at once', () => {
    harness.service.setEnabled(false);
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test('a held key overrides it, and speech on that key leaves no hang time', async () => {
    harness.talk.pressControl('CAMS');
    await supplyLevel(-20, 600);
    expect(getOpenKeyIds()).toEqual(['CAMS']);
    harness.talk.releaseControl('CAMS');
    await supplyLevel(-60);
    expect(getOpenKeyIds()).toEqual([]);
  });

  test('after a connection loss it stays closed until it is resumed', async () => {
    harness.setOnline(false);
    harness.setOnline(true);
    await supplyLevel(-20, 1000);
    expect(harness.isMicrophoneOpen()).toBe(false);

    harness.talk.resumeVox();
    await supplyLevel(-20);
    expect(harness.isMicrophoneOpen()).toBe(true);
  });
});
