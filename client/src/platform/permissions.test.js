import {Platform} from 'react-native';
import {
  check,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {
  permissions,
  requestBluetoothButtonAccess,
  requestBluetoothHeadsetAccess,
  requestNotificationAccess,
} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const setPlatform = (name, version) => {
  Platform.OS = name;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  ['ios', '18.0', ['MICROPHONE'], ['BLUETOOTH']],
  ['android', 30, ['RECORD_AUDIO'], ['ACCESS_FINE_LOCATION']],
  ['android', 31, ['RECORD_AUDIO'], ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])(
  'requests the permissions of %s %s',
  async (platformName, version, ...expectedNames) => {
    setPlatform(platformName, version);
    expect(await permissions.requestMicrophone()).toBe(true);
    expect(await requestBluetoothButtonAccess()).toBe(true);
    expect(requestMultiple.mock.calls.flat()).toEqual(
      expectedNames.map(names =>
        names.map(name => `${platformName}.permission.${name}`),
      ),
    );
  },
);

test.each([
  [30, []],
  [31, ['android.permission.BLUETOOTH_CONNECT']],
])(
  'a Bluetooth headset on API level %i needs %j',
  async (version, expectedNames) => {
    setPlatform('android', version);
    await requestBluetoothHeadsetAccess();
    expect(requestMultiple.mock.calls.flat(2)).toEqual(expectedNames);
  },
);

test.each(['granted', 'denied', 'blocked', 'unavailable'])(
  'translates the microphone status %s',
  async status => {
    check.mockResolvedValueOnce(status);
    requestMultiple.mockImplementationOnce(async ([name]) => ({
      [name]: status,
    }));
    expect(await permissions.checkMicrophone()).toBe(status === 'granted');
    expect(await permissions.requestMicrophone()).toBe(status === 'granted');
  },
);

test('a prompt waits for the previous one, even if that fails', async () => {
  let rejectPrompt;
  requestMultiple.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectPrompt = reject)),
  );
  const results = Promise.allSettled([
    permissions.requestMicrophone(),
    requestNotificationAccess(),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  expect(requestNotifications).not.toHaveBeenCalled();

  rejectPrompt(new Error('E_INVALID_ACTIVITY'));
  await results;
  expect(requestNotifications).toHaveBeenCalled();
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
