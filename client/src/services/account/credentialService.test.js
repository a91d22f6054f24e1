import {ErrorCode, ProtocolError} from '@cuedial/protocol';
import {createFakePlatform} from '../../../testing/fakePlatform';
import {createCredentialService} from './credentialService';

const SERVER_PROFILE = {baseUrl: 'https://studio.test'};
const UNAUTHORIZED_ERROR = new ProtocolError(ErrorCode.UNAUTHORIZED, 'Expired');

let platform;
let accountRequests;
let onSessionRefused;
let credentials;

const recoverGrant = (grant = credentials.getGrant()) =>
  grant.recoverFromRefusal(UNAUTHORIZED_ERROR, {canRefresh: true});

beforeEach(async () => {
  platform = createFakePlatform();
  accountRequests = {
    createSession: async () => ({
      accessToken: 'first',
      refreshToken: 'refresh',
      user: {id: 'user'},
    }),
    refreshSession: jest.fn(async () => ({accessToken: 'second'})),
  };
  onSessionRefused = jest.fn();
  credentials = createCredentialService({
    platform,
    accountRequests,
    onSessionRefused,
  });
  await credentials.createSession(SERVER_PROFILE, {});
});

test('simultaneous and late refusals of one token share one refresh', async () => {
  const lateGrant = credentials.getGrant();
  expect(await Promise.all([recoverGrant(), recoverGrant()])).toEqual([
    true,
    true,
  ]);
  expect(await recoverGrant(lateGrant)).toBe(true);
  expect(accountRequests.refreshSession).toHaveBeenCalledTimes(1);
  expect(await platform.secureStorage.loadSession()).toMatchObject({
    accessToken: 'second',
  });
});

test.each([
  [ErrorCode.UNAVAILABLE, 0],
  [ErrorCode.UNAUTHORIZED, 1],
  [ErrorCode.DISABLED, 1],
])(
  'a refresh that fails with %s ends the session %i times',
  async (code, expectedCount) => {
    accountRequests.refreshSession.mockRejectedValue(
      new ProtocolError(code, 'Failed'),
    );
    await expect(recoverGrant()).rejects.toMatchObject({code});
    expect(onSessionRefused).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a late refusal of one account's request is not retried under the next account", async () => {
  const previousGrant = credentials.getGrant();
  await credentials.createSession(SERVER_PROFILE, {});
  expect(await recoverGrant(previousGrant)).toBe(false);
  expect(onSessionRefused).not.toHaveBeenCalled();
});

test('a refresh that ends after sign-out stores nothing', async () => {
  const recovery = recoverGrant();
  credentials.clearSession();
  expect(await recovery).toBe(false);
  expect(await platform.secureStorage.loadSession()).toBeNull();
});

test.each([null, {baseUrl: 'https://other.test'}])(
  'stored tokens are discarded for the profile %j',
  async profile => {
    expect(await credentials.restoreSession(profile)).toBeNull();
    expect(await platform.secureStorage.loadSession()).toBeNull();
  },
);

test('a sign-out during a slow keychain write leaves no stored session', async () => {
  jest.useFakeTimers();
  const {saveSession} = platform.secureStorage;
  platform.secureStorage.saveSession = async session => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await saveSession(session);
  };
  recoverGrant();
  await jest.advanceTimersByTimeAsync(0);
  credentials.clearSession();
  await jest.runAllTimersAsync();
  expect(await platform.secureStorage.loadSession()).toBeNull();
});
