import {NativeModules} from 'react-native';

// The library's JavaScript runs. Its native module resolves to false for a missing entry.
const entriesByService = new Map();
NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: jest.fn(
    async ({service}, username, password) => {
      entriesByService.set(service, {
        service,
        username,
        password,
        storage: 'keychain',
      });
      return {service, storage: 'keychain'};
    },
  ),
  getGenericPasswordForOptions: async ({service}) =>
    entriesByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) =>
    entriesByService.delete(service),
};
const {secureStorage} = require('./secureStorage');

const SESSION = {accessToken: 'access', refreshToken: 'refresh'};

test('saves, loads and clears the session', async () => {
  await secureStorage.saveSession(SESSION);
  expect(await secureStorage.loadSession()).toEqual(SESSION);
  await secureStorage.clearSession();
  expect(await secureStorage.loadSession()).toBeNull();
});

test('the session is usable while locked and stays on this device', async () => {
  await secureStorage.saveSession(SESSION);
  const [options] =
    NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
