import {
  advanceTime,
  startDeviceService,
} from '../../../testing/deviceServiceHarness';
import {useAudioStore} from '../../stores/audioStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {createAudioRouteService} from './audioRouteService';

let harness;

const isOutputMuted = () => useAudioStore.getState().isOutputMuted;
const getRequestedRoutes = () =>
  harness.platform.audioSession.selectRoute.mock.calls.flat();

const emitRoute = (route, headsets = []) =>
  harness.platform.audioSession.emitEvent({
    type: 'routeChanged',
    route,
    availableRoutes: ['speaker', ...headsets],
  });

const startService = async options => {
  harness = await startDeviceService(createAudioRouteService, options);
};

describe.each(['crew', 'talent'])('for %s', role => {
  beforeEach(async () => {
    await startService({role});
    emitRoute('wired', ['wired']);
    await advanceTime(5000);
    harness.talk.toggleControl('PROD');
  });

  test('a lost headset closes talk and mutes only talent; its return opens nothing', () => {
    emitRoute('speaker');
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(isOutputMuted()).toBe(role === 'talent');

    emitRoute('wired', ['wired']);
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(isOutputMuted()).toBe(false);
  });

  test('selecting the loudspeaker keeps talk and output', () => {
    harness.service.selectRoute('speaker');
    emitRoute('speaker', ['wired']);
    expect(getRequestedRoutes()).toEqual(['speaker']);
    expect(harness.isMicrophoneOpen()).toBe(true);
    expect(isOutputMuted()).toBe(false);
  });

  test('a move to the loudspeaker by the system counts as a loss, and is reverted once', () => {
    emitRoute('speaker', ['wired']);
    emitRoute('speaker', ['wired']);
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(isOutputMuted()).toBe(role === 'talent');
    expect(getRequestedRoutes()).toEqual(['wired']);
  });

  test('a fallback to another headset closes talk and keeps output', () => {
    emitRoute('bluetooth', ['wired', 'bluetooth']);
    expect(harness.isMicrophoneOpen()).toBe(true);
    emitRoute('wired', ['wired']);
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(isOutputMuted()).toBe(false);
  });
});

test('talent who last used a headset start muted until they select the loudspeaker', async () => {
  await startService({role: 'talent', settings: {route: 'wired'}});
  emitRoute('speaker');
  expect(isOutputMuted()).toBe(true);
  harness.service.selectRoute('speaker');
  expect(isOutputMuted()).toBe(false);
});

test.each([
  ['crew', ['speaker']],
  ['talent', []],
])(
  'with a saved loudspeaker and a headset found at launch, %s request %j',
  async (role, expectedRoutes) => {
    await startService({role, settings: {route: 'speaker'}});
    emitRoute('speaker');
    await advanceTime(500);
    emitRoute('bluetooth', ['bluetooth']);
    expect(getRequestedRoutes()).toEqual(expectedRoutes);
  },
);

test('a headset that is connected later replaces the selected loudspeaker', async () => {
  await startService({settings: {route: 'speaker'}});
  emitRoute('speaker');
  await advanceTime(5000);
  emitRoute('speaker', ['wired']);
  expect(getRequestedRoutes()).toEqual(['wired']);
  expect(useSettingsStore.getState().route).toBe('wired');
});

test('the selected route survives a reconnect, and is restored after a call but not during it', async () => {
  await startService({settings: {route: 'speaker'}});
  emitRoute('speaker', ['bluetooth']);
  await advanceTime(5000);
  harness.setOnline(false);
  harness.setOnline(true);

  useAudioStore.setState({isInterrupted: true});
  emitRoute('speaker');
  emitRoute('bluetooth', ['bluetooth']);
  expect(getRequestedRoutes()).toEqual([]);
  useAudioStore.setState({isInterrupted: false});
  expect(getRequestedRoutes()).toEqual(['speaker']);
});
