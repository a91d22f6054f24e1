import {Vibration} from 'react-native';
import {appState} from './appState';
import {createAudioSession} from './audioSession';
import {createBackgroundService} from './backgroundService';
import {createBluetooth} from './bluetooth';
import {createCrashReporter} from './crashReporter';
import {keyValueStorage} from './keyValueStorage';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {webrtc} from './webrtc';

/** Call once, outside any component: it registers handlers that outlive the React tree. */
export function createNativePlatform({sentryDsn}) {
  return {
    // First, so that it reports a failure in the adapters that follow.
    crashReporter: createCrashReporter({dsn: sentryDsn}),
    isDebugBuild: __DEV__,
    playVibration: patternMs => Vibration.vibrate(patternMs),
    appState,
    audioSession: createAudioSession(),
    backgroundService: createBackgroundService(),
    bluetooth: createBluetooth(),
    keyValueStorage,
    network: createNetwork(),
    permissions,
    secureStorage,
    webrtc,
  };
}
