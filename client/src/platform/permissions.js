import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

/** Android 12, which replaced the location permission for Bluetooth with "Nearby devices". */
const NEARBY_DEVICES_API_LEVEL = 31;

let lastPrompt = Promise.resolve();

/** Android denies a request that is made while another one's prompt is showing. */
function enqueuePrompt(showPrompt) {
  lastPrompt = lastPrompt.then(showPrompt, showPrompt);
  return lastPrompt;
}

async function requestPermissions(names) {
  const statuses = await enqueuePrompt(() => requestMultiple(names));
  return names.every(name => statuses[name] === RESULTS.GRANTED);
}

const getMicrophonePermission = () =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export function requestBluetoothButtonAccess() {
  if (Platform.OS === 'ios') {
    return requestPermissions([PERMISSIONS.IOS.BLUETOOTH]);
  }
  const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
    PERMISSIONS.ANDROID;
  return requestPermissions(
    Platform.Version >= NEARBY_DEVICES_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
}

/** Android only. After a refusal the Bluetooth route is not offered. */
export async function requestBluetoothHeadsetAccess() {
  if (Platform.Version >= NEARBY_DEVICES_API_LEVEL) {
    await requestPermissions([PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]);
  }
}

/** Android only. After a refusal the foreground service runs with its notification hidden. */
export async function requestNotificationAccess() {
  await enqueuePrompt(() => requestNotifications());
}

export const permissions = {
  checkMicrophone: async () =>
    (await check(getMicrophonePermission())) === RESULTS.GRANTED,
  requestMicrophone: () => requestPermissions([getMicrophonePermission()]),
  openSettings: () => openSettings('application'),
};
