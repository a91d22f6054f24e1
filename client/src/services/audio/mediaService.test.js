import {createFakePlatform} from '../../../testing/fakePlatform';
import {createFakeRealtime} from '../../../testing/fakeRealtime';
import {SessionState, useSessionStore} from '../../stores/sessionStore';
import {createMediaService} from './mediaService';

let realtime;
let media;
let peerConnections;

const createPeerConnection = () => {
  const peerConnection = {
    addTrack: jest.fn(),
    addEventListener: (_eventName, listener) =>
      (peerConnection.notifyStateChange = listener),
    setRemoteDescription: jest.fn(async () => {}),
    getTransceivers: () => [{}, {receiver: {}}],
    createAnswer: async () => ({sdp: 'answer'}),
    setLocalDescription: jest.fn(async () => {}),
    close: jest.fn(),
  };
  peerConnections.push(peerConnection);
  return peerConnection;
};

const sendOffer = async () => {
  realtime.pendingRequests.pop().resolve({sdp: 'offer'});
  await jest.advanceTimersByTimeAsync(0);
  return peerConnections.at(-1);
};

const completeConnection = peerConnection => {
  peerConnection.connectionState = 'connected';
  peerConnection.notifyStateChange();
};

const getCallOrder = mock => mock.mock.invocationCallOrder[0];

beforeEach(() => {
  jest.useFakeTimers();
  peerConnections = [];
  realtime = createFakeRealtime();
  const platform = createFakePlatform();
  platform.webrtc.createPeerConnection.mockImplementation(createPeerConnection);
  const microphone = {getTrack: () => ({enabled: false})};
  media = createMediaService({
    platform,
    realtime,
    microphone,
    mixer: {setOutputs: jest.fn()},
  });
  useSessionStore.setState({state: SessionState.CONNECTING});
  media.start();
  realtime.setConnected(true);
});

afterEach(() => media.stop());

test('the disabled microphone track is attached before any description is applied', async () => {
  const {addTrack, setRemoteDescription} = await sendOffer();
  expect(addTrack).toHaveBeenCalledWith({enabled: false});
  expect(getCallOrder(addTrack)).toBeLessThan(
    getCallOrder(setRemoteDescription),
  );
});

test('a lost connection stays open until its replacement has applied the answer', async () => {
  const lostConnection = await sendOffer();
  completeConnection(lostConnection);
  realtime.setConnected(false);
  expect(useSessionStore.getState().state).toBe(SessionState.RECONNECTING);
  realtime.setConnected(true);
  const replacement = await sendOffer();
  expect(getCallOrder(lostConnection.close)).toBeGreaterThan(
    getCallOrder(replacement.setLocalDescription),
  );
});

test('an unreachable media port is reported and retried with at most two open connections', async () => {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await sendOffer();
    await jest.advanceTimersToNextTimerAsync();
  }
  expect(useSessionStore.getState()).toMatchObject({
    state: SessionState.CONNECTING,
    isMediaBlocked: true,
  });
  expect(
    peerConnections.filter(({close}) => close.mock.calls.length === 0).length,
  ).toBeLessThanOrEqual(2);
  completeConnection(await sendOffer());
  expect(useSessionStore.getState()).toMatchObject({
    state: SessionState.ONLINE,
    isMediaBlocked: false,
  });
});
