import {jest} from '@jest/globals';
import {createEventSource} from './createEventSource';

const createAsyncMock = result => jest.fn(async () => result);

const createKeyValueStorage = () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => values.set(key, value)),
    removeItem: async key => values.delete(key),
  };
};

const createSecureStorage = () => {
  let storedSession = null;
  return {
    loadSession: async () => storedSession,
    saveSession: async session => (storedSession = session),
    clearSession: async () => (storedSession = null),
  };
};

/** An in-memory platform. Each adapter with `subscribe` also has `emitEvent`. */
export const createFakePlatform = () => ({
  isDebugBuild: false,
  playVibration: jest.fn(),
  webrtc: {
    createPeerConnection: jest.fn(),
    openMicrophone: jest.fn(async () => ({enabled: false})),
    closeMicrophone: jest.fn(),
    getInputLevel: createAsyncMock(0),
    createOutput: jest.fn(() => ({
      setGain: jest.fn(),
      getLevel: createAsyncMock(0),
      close: jest.fn(),
    })),
  },
  secureStorage: createSecureStorage(),
  keyValueStorage: createKeyValueStorage(),
  network: createEventSource(),
  appState: createEventSource(),
  permissions: {
    checkMicrophone: createAsyncMock(true),
    requestMicrophone: createAsyncMock(true),
    openSettings: jest.fn(),
  },
  audioSession: {
    ...createEventSource(),
    start: createAsyncMock(),
    stop: jest.fn(),
    selectRoute: createAsyncMock(),
    reactivateSession: createAsyncMock(true),
  },
  backgroundService: {showStatus: createAsyncMock(), stop: createAsyncMock()},
  bluetooth: {
    ...createEventSource(),
    start: createAsyncMock(true),
    startScan: createAsyncMock(),
    stopScan: createAsyncMock(),
    connectDevice: createAsyncMock([]),
    startNotifications: createAsyncMock(),
    disconnectDevice: createAsyncMock(),
  },
  crashReporter: {addConnectionBreadcrumb: jest.fn(), captureError: jest.fn()},
});
