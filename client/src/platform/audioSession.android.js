import {DeviceEventEmitter} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {AudioRoute} from '../domain/audioRoute';
import {requestBluetoothHeadsetAccess} from './permissions';

const DEVICE_BY_ROUTE = {
  [AudioRoute.SPEAKER]: 'SPEAKER_PHONE',
  [AudioRoute.WIRED]: 'WIRED_HEADSET',
  [AudioRoute.BLUETOOTH]: 'BLUETOOTH',
};
const ROUTES = Object.keys(DEVICE_BY_ROUTE);

// AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK is a notification sound, not an interruption.
const EVENT_BY_FOCUS_CHANGE = {
  AUDIOFOCUS_GAIN: {type: 'interruptionEnded'},
  AUDIOFOCUS_LOSS: {type: 'interruptionBegan'},
  AUDIOFOCUS_LOSS_TRANSIENT: {type: 'interruptionBegan', isEndReported: true},
};

// 'audio' would select the earpiece and blank the screen on proximity.
const START_OPTIONS = {media: 'video'};

function parseDeviceStatus({availableAudioDeviceList, selectedAudioDevice}) {
  const devices = JSON.parse(availableAudioDeviceList);
  return {
    type: 'routeChanged',
    route:
      ROUTES.find(route => DEVICE_BY_ROUTE[route] === selectedAudioDevice) ??
      AudioRoute.SPEAKER,
    availableRoutes: ROUTES.filter(route =>
      devices.includes(DEVICE_BY_ROUTE[route]),
    ),
  };
}

const requestFocus = async () =>
  (await InCallManager.requestAudioFocus()) === 'AUDIOFOCUS_REQUEST_GRANTED';

export function createAudioSession() {
  const listeners = new Set();
  let isStarted = false;

  const emitEvent = event => listeners.forEach(listener => listener(event));

  DeviceEventEmitter.addListener('onAudioDeviceChanged', status =>
    emitEvent(parseDeviceStatus(status)),
  );
  DeviceEventEmitter.addListener('onAudioFocusChange', ({eventText}) => {
    if (eventText in EVENT_BY_FOCUS_CHANGE) {
      emitEvent(EVENT_BY_FOCUS_CHANGE[eventText]);
    }
  });

  return {
    async start() {
      isStarted = true;
      // The library checks the permission only in start().
      await requestBluetoothHeadsetAccess();
      if (!isStarted) {
        return;
      }
      InCallManager.start(START_OPTIONS);
      // start() discards the result of its own focus request, which fails during a phone call.
      if (!(await requestFocus())) {
        emitEvent({type: 'interruptionBegan'});
      }
    },

    stop() {
      isStarted = false;
      InCallManager.stop();
      // stop() does not release the focus that requestAudioFocus() acquired.
      InCallManager.abandonAudioFocus();
    },

    async selectRoute(route) {
      await InCallManager.chooseAudioRoute(DEVICE_BY_ROUTE[route]);
    },

    async reactivateSession() {
      if (!(await requestFocus()) || !isStarted) {
        return false;
      }
      // A repeated start() restores neither the audio mode nor the Bluetooth link.
      InCallManager.stop();
      InCallManager.start(START_OPTIONS);
      // Queued behind the restart, so it resolves after the restart's route event.
      return requestFocus();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
