import {watchDownlink} from './downlinkWatchdog';
import {createRampedOutput} from './rampedOutput';

const CONNECT_TIMEOUT_MS = 4000;

/**
 * One WebRTC connection to the relay: an uplink for `microphoneTrack`, which is null without
 * microphone access, and one output per slot.
 *
 * `onFailed({isUnreachable})` reports a connection that was lost, or that never got an answer from
 * the relay's UDP port. Neither callback is called after `retireConnection()` or `close()`.
 */
export const createMediaConnection = ({
  webrtc,
  microphoneTrack,
  onConnected,
  onFailed,
}) => {
  const peerConnection = webrtc.createPeerConnection({
    iceServers: [],
    bundlePolicy: 'max-bundle',
  });
  // A native sender without a track transmits the live microphone, so the send direction is only
  // ever negotiated through `addTrack`.
  const sender = microphoneTrack && peerConnection.addTrack(microphoneTrack);
  let outputs = [];
  let isRetired = false;
  let connectTimer = null;
  let stopWatchdog = null;

  peerConnection.addEventListener('connectionstatechange', () => {
    if (isRetired) {
      return;
    }
    if (peerConnection.connectionState === 'connected' && !stopWatchdog) {
      clearTimeout(connectTimer);
      stopWatchdog = watchDownlink(peerConnection, () =>
        onFailed({isUnreachable: false}),
      );
      onConnected();
    } else if (['failed', 'closed'].includes(peerConnection.connectionState)) {
      onFailed({isUnreachable: !stopWatchdog});
    }
  });

  /** Silences the connection for good but leaves it open. */
  const retireConnection = () => {
    isRetired = true;
    clearTimeout(connectTimer);
    stopWatchdog?.();
    outputs.forEach(output => output.setGain(0));
  };

  return {
    retireConnection,
    getOutputs: () => outputs,
    getInputLevel: async () => (sender ? webrtc.getInputLevel(sender) : 0),

    /** Resolves to the answer's SDP. The relay needs no ICE candidates from the client. */
    async answerOffer(sdp) {
      await peerConnection.setRemoteDescription({type: 'offer', sdp});
      if (isRetired) {
        throw new Error(
          'The media connection was retired while it applied the offer',
        );
      }
      const [, ...slotTransceivers] = peerConnection.getTransceivers();
      outputs = slotTransceivers.map(({receiver}) =>
        createRampedOutput(webrtc.createOutput(receiver)),
      );
      connectTimer = setTimeout(
        () => onFailed({isUnreachable: true}),
        CONNECT_TIMEOUT_MS,
      );
      const answer = await peerConnection.createAnswer();
      await peerConnection.setLocalDescription(answer);
      return answer.sdp;
    },

    close() {
      retireConnection();
      outputs.splice(0).forEach(output => output.close());
      peerConnection.close();
    },
  };
};
