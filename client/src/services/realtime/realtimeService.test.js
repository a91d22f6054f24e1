import {ErrorCode} from '@cuedial/protocol';
import {io} from 'socket.io-client';
import {createFakePlatform} from '../../../testing/fakePlatform';
import {createFakeSocket} from '../../../testing/fakeSocket';
import {createCredentialService} from '../account/credentialService';
import {createRealtimeService} from './realtimeService';

jest.mock('socket.io-client', () => ({io: jest.fn()}));

const SERVER_PROFILE = {baseUrl: 'https://studio.test'};

let platform;
let onSessionRefused;
let realtime;
let socket;

const refuseToken = () => {
  socket.refuseHandshake(ErrorCode.UNAUTHORIZED);
  return jest.advanceTimersByTimeAsync(0);
};

beforeEach(async () => {
  jest.useFakeTimers();
  io.mockImplementation((...args) => (socket = createFakeSocket(...args)));
  platform = createFakePlatform();
  onSessionRefused = jest.fn();
  let tokenCount = 0;
  const issueTokens = async () => ({accessToken: `token-${++tokenCount}`});
  const credentials = createCredentialService({
    platform,
    accountRequests: {createSession: issueTokens, refreshSession: issueTokens},
    onSessionRefused,
  });
  await credentials.createSession(SERVER_PROFILE, {});
  realtime = createRealtimeService({platform, credentials});
  realtime.start({serverProfile: SERVER_PROFILE});
  platform.network.emitEvent({isConnected: true, type: 'cellular'});
});

afterEach(() => realtime.stop());

test('the session ends if the server refuses a token that it has just issued', async () => {
  await refuseToken();
  expect(socket.token).toBe('token-2');
  await refuseToken();
  expect(onSessionRefused).toHaveBeenCalledTimes(1);
});

test('a network change during a token refresh does not end the session', async () => {
  const pendingRefresh = refuseToken();
  platform.network.emitEvent({isConnected: true, type: 'wifi'});
  await pendingRefresh;
  expect(socket.token).toBe('token-1');

  await refuseToken();
  expect(onSessionRefused).not.toHaveBeenCalled();
  expect(socket.token).toBe('token-2');
});

test('a refreshed token that expires during a network outage is refreshed again', async () => {
  await refuseToken();
  socket.failTransport();
  await refuseToken();
  expect(onSessionRefused).not.toHaveBeenCalled();
  expect(socket.token).toBe('token-3');
});
