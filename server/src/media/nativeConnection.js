import {Audio, PeerConnection} from 'node-datachannel';
import {OPUS_PAYLOAD_TYPE} from './rtp/rtpPacket.js';
import {FIRST_MID} from './sdp/transportSdp.js';

const ENDED_STATES = new Set(['disconnected', 'failed', 'closed']);

// The addon closes an object when it is garbage-collected, and releases its callbacks only after
// its closed event. So each object is referenced from here until that event.
const retainedObjects = new Set();

/**
 * One ICE, DTLS and SRTP connection. A single native track carries every SSRC in both directions,
 * which costs a third of the CPU of a track per SSRC.
 *
 * @param {object} parameters
 * @param {object} [parameters.configuration] node-datachannel options.
 * @param {() => void} parameters.onOpen
 * @param {(message: Buffer) => void} parameters.onMessage Decrypted RTP or RTCP, not validated.
 * @param {(state: string) => void} parameters.onEnd The connection ended other than by `close()`.
 */
export function createNativeConnection({
  configuration,
  onOpen,
  onMessage,
  onEnd,
}) {
  const connection = new PeerConnection('', {
    iceServers: [],
    disableAutoNegotiation: true,
    ...configuration,
  });
  const media = new Audio(FIRST_MID, 'SendRecv');
  media.addOpusCodec(OPUS_PAYLOAD_TYPE);
  const track = connection.addTrack(media);
  let isOpen = false;
  let isClosed = false;

  function close() {
    if (!isClosed) {
      isClosed = true;
      isOpen = false;
      track.close();
      connection.close();
    }
  }

  // Without ICE servers, candidate gathering completes inside `setLocalDescription`.
  function createLocalSdp(type) {
    connection.setLocalDescription(type);
    return connection.localDescription().sdp;
  }

  retainedObjects.add(track).add(connection);
  track.onClosed(() => retainedObjects.delete(track));
  track.onMessage(onMessage);
  track.onOpen(() => {
    if (!isClosed) {
      isOpen = true;
      onOpen();
    }
  });
  connection.onStateChange(state => {
    if (state === 'closed') {
      retainedObjects.delete(connection);
    }
    if (ENDED_STATES.has(state) && !isClosed) {
      close();
      onEnd(state);
    }
  });

  return {
    // Call either `createOffer` or `answerOffer`, once: in any other signalling state,
    // `setLocalDescription` aborts the process.
    createOffer: () => createLocalSdp('offer'),
    answerOffer(sdp) {
      connection.setRemoteDescription(sdp, 'offer');
      return createLocalSdp('answer');
    },
    acceptAnswer: sdp => connection.setRemoteDescription(sdp, 'answer'),

    /** Encrypts and sends a copy of `packet`. Returns whether it was sent. */
    sendPacket(packet) {
      try {
        return isOpen && track.sendMessageBinary(packet);
      } catch {
        // The native threads close a track before the state change reaches JavaScript.
        return false;
      }
    },

    close,
  };
}
