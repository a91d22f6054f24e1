import {createAppState} from './standIns/appState';
import {createAudioSession} from './standIns/audioSession';
import {createBluetooth} from './standIns/bluetooth';
import {createNetwork} from './standIns/network';
import {createKeyValueStorage, createSecureStorage} from './standIns/storage';
import {createWebrtc} from './standIns/webrtc';

/** The browser's counterpart of the phone's `createNativePlatform`. */
export const createBrowserPlatform = ({
  deviceId,
  hardware,
  indicators,
  audioGraph,
}) => {
  const checkMicrophone = async () => hardware.getState().hasMicrophoneAccess;
  return {
    isDebugBuild: true,
    playVibration: () =>
      indicators.setState(({vibrationCount}) => ({
        vibrationCount: vibrationCount + 1,
      })),
    webrtc: createWebrtc({audioGraph, hardware}),
    secureStorage: createSecureStorage(`${deviceId}/secure`),
    keyValueStorage: createKeyValueStorage(`${deviceId}/app`),
    network: createNetwork(hardware),
    appState: createAppState(hardware),
    permissions: {
      checkMicrophone,
      requestMicrophone: checkMicrophone,
      openSettings: () => indicators.setState({areSystemSettingsOpen: true}),
    },
    audioSession: createAudioSession(hardware),
    backgroundService: {
      showStatus: async notification => indicators.setState({notification}),
      stop: async () => indicators.setState({notification: null}),
    },
    bluetooth: createBluetooth(hardware),
    crashReporter: {
      addConnectionBreadcrumb: state => console.debug('Connection:', state),
      captureError: error => reportError(error),
    },
  };
};
