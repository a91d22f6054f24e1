import {RTCPeerConnection, mediaDevices} from 'react-native-webrtc';

/** Returns a linear peak from 0 to 1. The report of a closed connection is empty. */
async function readAudioLevel(senderOrReceiver, statsType) {
  const report = await senderOrReceiver.getStats();
  const stats = [...report.values()].find(({type}) => type === statsType);
  return stats?.audioLevel ?? 0;
}

export const webrtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),

  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({audio: true});
    const [track] = stream.getAudioTracks();
    track.enabled = false;
    // Frees the native stream and keeps its track.
    stream.release(false);
    return track;
  },

  closeMicrophone(track) {
    track.stop();
    track.release();
  },

  // libwebrtc measures media-source before it applies track.enabled, which VOX depends on.
  getInputLevel: sender => readAudioLevel(sender, 'media-source'),

  createOutput(receiver) {
    // _setVolume is the library's documented gain control. A remote track starts at gain 1.
    const setGain = gain => receiver.track._setVolume(gain);
    setGain(0);
    return {
      setGain,
      getLevel: () => readAudioLevel(receiver, 'inbound-rtp'),
      close: () => setGain(0),
    };
  },
};
