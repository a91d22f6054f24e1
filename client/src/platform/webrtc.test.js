import {NativeModules} from 'react-native';

const TRACK_INFO = {
  id: 'track',
  kind: 'audio',
  enabled: true,
  readyState: 'live',
  remote: false,
};
const RTP_INFO = {
  peerConnectionId: 7,
  id: 'rtp',
  rtpParameters: {codecs: [], headerExtensions: [], encodings: [], rtcp: {}},
};

// The library's JavaScript runs. Methods and payloads are those of WebRTCModule.java.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: async () => true,
  getUserMedia: (_constraints, onSuccess) =>
    onSuccess('stream', [{...TRACK_INFO}]),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackSetVolume: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  receiverGetStats: jest.fn(),
  senderGetStats: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;
// The library logs each new connection.
jest.spyOn(console, 'log').mockImplementation(() => {});
const {
  MediaStreamTrack,
  RTCRtpReceiver,
  RTCRtpSender,
} = require('react-native-webrtc');
const {webrtc} = require('./webrtc');

const serializeReport = entries =>
  JSON.stringify(entries.map(stats => [stats.id, stats]));

beforeEach(() => jest.clearAllMocks());

test('passes the configuration to the native connection', () => {
  const configuration = {iceServers: [], bundlePolicy: 'max-bundle'};
  webrtc.createPeerConnection(configuration);
  expect(nativeModule.peerConnectionInit.mock.lastCall[0]).toEqual(
    configuration,
  );
});

test('the microphone track is disabled natively when opened, and released when closed', async () => {
  const track = await webrtc.openMicrophone();
  expect(nativeModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([
    [-1, 'track', false],
  ]);
  expect(nativeModule.mediaStreamTrackRelease).not.toHaveBeenCalled();

  webrtc.closeMicrophone(track);
  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track');
});

test('the input level is that of the media source, or 0 on a closed connection', async () => {
  const sender = new RTCRtpSender(RTP_INFO);
  nativeModule.senderGetStats
    .mockResolvedValueOnce(
      serializeReport([
        {id: 'OT01A1', type: 'outbound-rtp', packetsSent: 50},
        {id: 'SA1', type: 'media-source', audioLevel: 0.25},
      ]),
    )
    .mockResolvedValueOnce('[]');
  expect(await webrtc.getInputLevel(sender)).toBe(0.25);
  expect(await webrtc.getInputLevel(sender)).toBe(0);
});

test('an output starts and ends silent, and reports its inbound level', async () => {
  const track = new MediaStreamTrack({
    ...TRACK_INFO,
    remote: true,
    peerConnectionId: 7,
  });
  nativeModule.receiverGetStats.mockResolvedValue(
    serializeReport([{id: 'IT01A1', type: 'inbound-rtp', audioLevel: 0.05}]),
  );

  const output = webrtc.createOutput(new RTCRtpReceiver({...RTP_INFO, track}));
  output.setGain(0.5);
  expect(await output.getLevel()).toBe(0.05);
  output.close();
  expect(nativeModule.mediaStreamTrackSetVolume.mock.calls).toEqual(
    [0, 0.5, 0].map(gain => [7, 'track', gain]),
  );
});
