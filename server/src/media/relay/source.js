import {MUTED_AUDIO_LEVEL} from '../rtp/rtpPacket.js';
import {createPreRoll} from './preRoll.js';

const RELEASE_TAIL_MS = 60;

/**
 * The gate between one sender and its outputs, closed at first. An output is a listener's slot or
 * a recording tap: `{sendFrame(frame, nowMs), endSegment()}`.
 */
export function createSource() {
  const preRoll = createPreRoll();
  const assignedOutputs = new Set();
  // Equal to `assignedOutputs` while open. While closed, the outputs that get the release tail.
  const activeOutputs = new Set();
  let isOpen = false;
  let isMuted = false;
  let tailEndsAtMs = 0;

  function deactivateOutput(output) {
    if (activeOutputs.delete(output)) {
      output.endSegment();
    }
  }

  const deactivateOutputs = () => activeOutputs.forEach(deactivateOutput);

  function forwardFrame(frame, nowMs) {
    for (const output of activeOutputs) {
      output.sendFrame(frame, nowMs);
    }
  }

  function expireTail(nowMs) {
    if (!isOpen && (isMuted || nowMs >= tailEndsAtMs)) {
      deactivateOutputs();
    }
  }

  return {
    receiveFrame(frame, nowMs) {
      if (!frame.isLate) {
        isMuted = frame.audioLevel === MUTED_AUDIO_LEVEL;
      }
      if (!isOpen) {
        expireTail(nowMs);
        preRoll.addFrame(frame);
      }
      forwardFrame(frame, nowMs);
    },

    assignOutput(output) {
      assignedOutputs.add(output);
      if (isOpen) {
        activeOutputs.add(output);
      }
    },

    /** With `keepTail`, `output` still receives the release tail that is in progress. */
    unassignOutput(output, {keepTail}) {
      assignedOutputs.delete(output);
      if (!keepTail) {
        deactivateOutput(output);
      }
    },

    /** Ends any release tail and sends the pre-roll to the assigned outputs. */
    openGate(nowMs) {
      if (!isOpen) {
        deactivateOutputs();
        isOpen = true;
        assignedOutputs.forEach(output => activeOutputs.add(output));
        preRoll.takeFrames(nowMs).forEach(frame => forwardFrame(frame, nowMs));
      }
    },

    /** Closes after the frames that were captured before the microphone closed have passed. */
    releaseGate(nowMs) {
      isOpen = false;
      tailEndsAtMs = nowMs + RELEASE_TAIL_MS;
      preRoll.discardFrames({isMuted});
      expireTail(nowMs);
    },

    /** Closes at once. */
    closeGate() {
      isOpen = false;
      preRoll.discardFrames({isMuted: false});
      deactivateOutputs();
    },

    expireTail,
    isOpen: () => isOpen,
    hasTail: () => !isOpen && activeOutputs.size > 0,
    hasAssignments: () => assignedOutputs.size > 0,
  };
}
