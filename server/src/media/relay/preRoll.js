import {MUTED_AUDIO_LEVEL} from '../rtp/rtpPacket.js';

const PRE_ROLL_MS = 200;

/**
 * Holds the first frames of a press, which can reach the relay before its `talk:start` does.
 * Only frames that follow a muted frame are held: until the microphone has been seen closed, speech
 * still belongs to the previous press.
 */
export function createPreRoll() {
  let frames = [];
  let hasSeenMute = false;

  const selectRecentFrames = nowMs =>
    frames.filter(frame => nowMs - frame.receivedAtMs < PRE_ROLL_MS);

  function discardFrames({isMuted}) {
    frames.length = 0;
    hasSeenMute = isMuted;
  }

  return {
    addFrame(frame) {
      if (frame.isLate) {
        return;
      }
      if (frame.audioLevel === MUTED_AUDIO_LEVEL) {
        discardFrames({isMuted: true});
      } else if (hasSeenMute) {
        frames = [...selectRecentFrames(frame.receivedAtMs), frame];
      }
    },

    /** Removes and returns the held frames, oldest first. */
    takeFrames(nowMs) {
      const recentFrames = selectRecentFrames(nowMs);
      discardFrames({isMuted: false});
      return recentFrames;
    },

    discardFrames,
  };
}
