import {Buffer} from 'node:buffer';
import {NativeModules} from 'react-native';

const SECRET = 'secret-token-or-message';

// The SDK's JavaScript runs, and hands each envelope to this stand-in for its native transport.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  fetchModules: async () => null,
  fetchNativeRelease: async () => ({
    id: 'app.cuedial.intercom',
    version: '1.0',
    build: '1',
  }),
  fetchNativeSdkInfo: async () => null,
  fetchNativeDeviceContexts: async () => ({
    breadcrumbs: [{category: 'http', data: {url: SECRET}}],
  }),
};
NativeModules.RNSentry = {...nativeModule};
// A release build on Hermes: the SDK neither contacts Metro nor replaces Promise.
global.__DEV__ = false;
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker: jest.fn(),
};
jest.useFakeTimers();
const Sentry = require('@sentry/react-native');
const {createCrashReporter} = require('./crashReporter');

const reportError = async (reporter, error) => {
  reporter.addConnectionBreadcrumb('reconnecting');
  reporter.captureError(error);
  await jest.advanceTimersByTimeAsync(1000);
};

beforeEach(() => jest.clearAllMocks());

test('without a DSN the SDK is not started and nothing is sent', async () => {
  await reportError(createCrashReporter({}), new Error('Failure'));
  expect(nativeModule.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeModule.captureEnvelope).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let reporter;
  beforeAll(() => {
    reporter = createCrashReporter({dsn: 'https://key@localhost/1'});
  });

  test.each([
    [
      'an HTTP error',
      Object.assign(new Error('Request failed'), {
        config: {headers: {Authorization: SECRET}, data: SECRET},
      }),
    ],
    ['a thrown object', {body: SECRET}],
  ])(
    'the report of %s has only connection breadcrumbs and no content',
    async (_name, error) => {
      Sentry.addBreadcrumb({category: 'console', message: SECRET});
      await reportError(reporter, error);

      const envelope = Buffer.from(
        nativeModule.captureEnvelope.mock.lastCall[0],
        'base64',
      ).toString();
      const {breadcrumbs} = JSON.parse(envelope.split('\n')[2]);
      expect(new Set(breadcrumbs.map(({message}) => message))).toEqual(
        new Set(['reconnecting']),
      );
      expect(envelope).not.toContain(SECRET);
      expect(
        JSON.stringify(nativeModule.addBreadcrumb.mock.calls),
      ).not.toContain(SECRET);
    },
  );

  test('a failed delivery does not reach the caller', async () => {
    nativeModule.captureEnvelope.mockRejectedValueOnce(
      new Error('Unreachable'),
    );
    await expect(
      reportError(reporter, new Error('Failure')),
    ).resolves.toBeUndefined();
    expect(nativeModule.captureEnvelope).toHaveBeenCalled();
  });
});
