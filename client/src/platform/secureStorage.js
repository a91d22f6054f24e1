import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.cuedial.intercom.session';

export const secureStorage = {
  async loadSession() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveSession(session) {
    await setGenericPassword('session', JSON.stringify(session), {
      service: KEYCHAIN_SERVICE,
      // Both options let a token refresh be saved while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSession() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
