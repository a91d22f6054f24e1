import {createNativeConnection} from '../src/media/nativeConnection.js';
import {
  FRAME_DURATION_MS,
  MUTED_AUDIO_LEVEL,
  OPUS_SILENCE_FRAME,
  parseRtpPacket,
} from '../src/media/rtp/rtpPacket.js';
import {FIRST_SLOT_SSRC} from '../src/media/rtp/slotSsrc.js';
import {
  readLocalTransport,
  writeNativeSdp,
} from '../src/media/sdp/transportSdp.js';
import {createPacketizer, loadTone, startFrameClock} from './opusTone.js';
import {createToneMeter} from './toneMeter.js';
import {waitUntil} from './waitUntil.js';

// The packet rate of a disabled microphone track with DTX.
const MUTED_PACKET_INTERVAL_MS = 200;

/** The media side of an app, without a browser, on loopback. It sends muted frames while idle. */
export function createMediaClient() {
  const createdAtMs = performance.now();
  const toneMeter = createToneMeter();
  const buildPacket = createPacketizer();
  let state = 'connecting';
  let mutedTimer;
  let packetListener;
  let frameClock = null;
  let lastFrameIndex = 0;
  let receivedPacketCount = 0;

  const connection = createNativeConnection({
    configuration: {bindAddress: '127.0.0.1'},
    onOpen() {
      state = 'connected';
      mutedTimer = setInterval(sendMutedFrame, MUTED_PACKET_INTERVAL_MS);
      sendMutedFrame();
    },
    onMessage(message) {
      receivedPacketCount += 1;
      const packet = parseRtpPacket(message);
      if (packet) {
        toneMeter.addPacket(packet);
        packetListener?.(packet, packet.ssrc - FIRST_SLOT_SSRC);
      }
    },
    onEnd: close,
  });

  const getNextFrameIndex = () =>
    Math.max(
      lastFrameIndex + 1,
      Math.round((performance.now() - createdAtMs) / FRAME_DURATION_MS),
    );

  function sendFrame(payload, frameIndex, audioLevel) {
    lastFrameIndex = frameIndex;
    connection.sendPacket(buildPacket(payload, frameIndex, audioLevel));
  }

  function sendMutedFrame() {
    if (frameClock === null) {
      sendFrame(OPUS_SILENCE_FRAME, getNextFrameIndex(), MUTED_AUDIO_LEVEL);
    }
  }

  function startPayloads(getPayload) {
    frameClock?.close();
    if (state !== 'closed') {
      const firstIndex = getNextFrameIndex();
      frameClock = startFrameClock(index =>
        sendFrame(getPayload(firstIndex + index), firstIndex + index),
      );
    }
  }

  function stopTone() {
    frameClock?.close();
    frameClock = null;
    sendMutedFrame();
  }

  function close() {
    state = 'closed';
    clearInterval(mutedTimer);
    frameClock?.close();
    connection.close();
  }

  return {
    // The relay is made the DTLS client. As the server, libdatachannel 0.24.6 fails about one
    // handshake in several thousand (a race fixed in 0.24.7); an app retries, but this client cannot.
    answerOffer: sdp =>
      connection.answerOffer(
        writeNativeSdp({...readLocalTransport(sdp), setup: 'active'}),
      ),

    async waitUntilConnected() {
      await waitUntil(() => state !== 'connecting', {
        description: 'the media connection to open',
      });
      if (state === 'closed') {
        throw new Error('The media connection is closed');
      }
    },

    isConnected: () => state === 'connected',
    /** Counts RTCP too, so it grows while the connection is alive and silent. */
    getReceivedPacketCount: () => receivedPacketCount,
    startTone: frequencyHz => startPayloads(loadTone(frequencyHz)),
    /** Sends `getPayload(frameIndex)` every 20 ms until `stopTone()`. */
    startPayloads,
    stopTone,
    /** Encrypts and sends any bytes, for tests of malformed packets and floods. */
    sendPacket: connection.sendPacket,
    /** `listener(packet, slotIndex)` receives each downlink packet as `parseRtpPacket` returns it. */
    setPacketListener(listener) {
      packetListener = listener;
    },
    measureToneDb: toneMeter.measureToneDb,
    close,
  };
}
