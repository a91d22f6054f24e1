import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {requestBluetoothHeadsetAccess} from './permissions';

jest.mock('./permissions', () => ({requestBluetoothHeadsetAccess: jest.fn()}));

// The library's JavaScript runs. Methods and payloads are those of InCallManagerModule.java.
const nativeModule = {
  start: jest.fn(),
  stop: jest.fn(),
  chooseAudioRoute: jest.fn(),
  requestAudioFocusJS: jest.fn(),
  abandonAudioFocusJS: jest.fn(),
};
NativeModules.InCallManager = nativeModule;
Platform.OS = 'android';
const audioSession = require('./audioSession.android').createAudioSession();
const listener = jest.fn();
audioSession.subscribe(listener);

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.requestAudioFocusJS.mockResolvedValue(
    'AUDIOFOCUS_REQUEST_GRANTED',
  );
});

test('starts in video mode, and only after the Bluetooth prompt', async () => {
  const started = audioSession.start();
  expect(requestBluetoothHeadsetAccess).toHaveBeenCalled();
  expect(nativeModule.start).not.toHaveBeenCalled();
  await started;
  expect(nativeModule.start).toHaveBeenCalledWith('video', true, '');
  expect(listener).not.toHaveBeenCalled();
});

test('a stop during the prompt cancels the start and releases the focus', async () => {
  const started = audioSession.start();
  audioSession.stop();
  await started;
  expect(nativeModule.start).not.toHaveBeenCalled();
  expect(nativeModule.abandonAudioFocusJS).toHaveBeenCalled();
});

test('a start during a phone call reports an interruption', async () => {
  nativeModule.requestAudioFocusJS.mockResolvedValue(
    'AUDIOFOCUS_REQUEST_FAILED',
  );
  await audioSession.start();
  expect(listener.mock.calls).toEqual([[{type: 'interruptionBegan'}]]);
});

test.each([
  ['AUDIOFOCUS_GAIN', 1, [{type: 'interruptionEnded'}]],
  ['AUDIOFOCUS_LOSS', -1, [{type: 'interruptionBegan'}]],
  [
    'AUDIOFOCUS_LOSS_TRANSIENT',
    -2,
    [{type: 'interruptionBegan', isEndReported: true}],
  ],
  ['AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK', -3, []],
])('translates %s', (eventText, eventCode, expectedEvents) => {
  DeviceEventEmitter.emit('onAudioFocusChange', {eventText, eventCode});
  expect(listener.mock.calls.flat()).toEqual(expectedEvents);
});

test.each([
  ['["EARPIECE","SPEAKER_PHONE"]', 'SPEAKER_PHONE', 'speaker', ['speaker']],
  [
    '["WIRED_HEADSET","SPEAKER_PHONE"]',
    'WIRED_HEADSET',
    'wired',
    ['speaker', 'wired'],
  ],
  [
    '["BLUETOOTH","EARPIECE","SPEAKER_PHONE"]',
    'BLUETOOTH',
    'bluetooth',
    ['speaker', 'bluetooth'],
  ],
  ['["SPEAKER_PHONE"]', 'NONE', 'speaker', ['speaker']],
])(
  'parses the device list %s with %s',
  (availableAudioDeviceList, selectedAudioDevice, route, availableRoutes) => {
    DeviceEventEmitter.emit('onAudioDeviceChanged', {
      availableAudioDeviceList,
      selectedAudioDevice,
    });
    expect(listener).toHaveBeenCalledWith({
      type: 'routeChanged',
      route,
      availableRoutes,
    });
  },
);

test('selects a route by its device name', async () => {
  await audioSession.selectRoute('wired');
  expect(nativeModule.chooseAudioRoute).toHaveBeenCalledWith('WIRED_HEADSET');
});

test('reactivation restarts the library only once the focus is granted', async () => {
  await audioSession.start();
  nativeModule.requestAudioFocusJS.mockResolvedValueOnce(
    'AUDIOFOCUS_REQUEST_FAILED',
  );
  expect(await audioSession.reactivateSession()).toBe(false);
  expect(nativeModule.stop).not.toHaveBeenCalled();

  expect(await audioSession.reactivateSession()).toBe(true);
  expect(nativeModule.stop.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.start.mock.invocationCallOrder[1],
  );
});
