import {LinkedPeerConnection} from './LinkedPeerConnection';
import {createPeakMeter} from './peakMeter';

const createOutput = ({audioContext, outputNode, started}, receiver) => {
  const stream = new MediaStream([receiver.track]);
  // Chromium decodes a remote track only while a media element plays it.
  const element = Object.assign(new Audio(), {muted: true, srcObject: stream});
  // `play` rejects if the output is closed first.
  started.then(() => element.play()).catch(() => {});

  const sourceNode = audioContext.createMediaStreamSource(stream);
  const gainNode = new GainNode(audioContext, {gain: 0});
  sourceNode.connect(gainNode).connect(outputNode);
  const readPeak = createPeakMeter(gainNode);

  return {
    setGain: gain => {
      gainNode.gain.value = gain;
    },
    getLevel: async () => readPeak(),
    close: () => {
      element.srcObject = null;
      sourceNode.disconnect();
      gainNode.disconnect();
    },
  };
};

/** The browser's WebRTC. Tests also read `getPeerConnection` and `isMicrophoneOpen`. */
export const createWebrtc = ({audioGraph, hardware}) => {
  const destinationsByTrack = new Map();
  const readInputPeak = createPeakMeter(audioGraph.inputNode);
  let peerConnection = null;

  return {
    createPeerConnection: configuration => {
      peerConnection = new LinkedPeerConnection(configuration, hardware);
      return peerConnection;
    },
    openMicrophone: async () => {
      if (!hardware.getState().hasMicrophoneAccess) {
        throw new DOMException('Permission denied', 'NotAllowedError');
      }
      const destination = new MediaStreamAudioDestinationNode(
        audioGraph.audioContext,
        {channelCount: 1},
      );
      const [track] = destination.stream.getAudioTracks();
      track.enabled = false;
      audioGraph.inputNode.connect(destination);
      destinationsByTrack.set(track, destination);
      return track;
    },
    closeMicrophone: track => {
      track.stop();
      audioGraph.inputNode.disconnect(destinationsByTrack.get(track));
      destinationsByTrack.delete(track);
    },
    getInputLevel: async () => readInputPeak(),
    createOutput: receiver => createOutput(audioGraph, receiver),
    getPeerConnection: () => peerConnection,
    isMicrophoneOpen: () =>
      [...destinationsByTrack.keys()].some(track => track.enabled),
  };
};
