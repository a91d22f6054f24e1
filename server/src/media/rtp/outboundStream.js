import {
  FRAME_DURATION_MS,
  OPUS_SILENCE_FRAME,
  SAMPLES_PER_FRAME,
  allocateRtpPacket,
  writeRtpHeader,
} from './rtpPacket.js';

const silencePacket = allocateRtpPacket(OPUS_SILENCE_FRAME);

/**
 * Joins segments from any number of senders into one RTP stream with the given `ssrc`.
 * `sendPacket(buffer)` must not keep `buffer`, whose header is overwritten for the next listener.
 */
export function createOutboundStream({ssrc, sendPacket}) {
  let highestIndex = 0;
  let highestTimestamp = 0;
  let lastSentAtMs = null;
  let isSegmentStarted = false;
  let firstInputIndex = 0;
  let indexOffset = 0;
  let timestampOffset = 0;

  // The timestamp skips the pause. A jitter buffer takes contiguous timestamps after a pause for
  // network delay, and answers with up to a second of buffering.
  function startSegment(frame, nowMs) {
    const pauseMs = nowMs - (lastSentAtMs ?? nowMs);
    const frameCount = Math.max(1, Math.round(pauseMs / FRAME_DURATION_MS));
    isSegmentStarted = true;
    firstInputIndex = frame.index;
    indexOffset = highestIndex + 1 - frame.index;
    timestampOffset =
      (highestTimestamp + frameCount * SAMPLES_PER_FRAME - frame.timestamp) | 0;
  }

  function sendBuffer(buffer, index, timestamp, hasMarker, nowMs) {
    if (index > highestIndex) {
      highestIndex = index;
      highestTimestamp = timestamp | 0;
      lastSentAtMs = nowMs;
    }
    writeRtpHeader(buffer, ssrc, index, timestamp, hasMarker);
    sendPacket(buffer);
  }

  return {
    /** Sends a frame of `createInboundStream`, preserving gaps and order within a segment. */
    sendFrame(frame, nowMs) {
      const isFirstFrame = !isSegmentStarted || frame.isDiscontinuity;
      // A late frame from before the segment was captured before this listener was entitled to it.
      if (frame.isLate && (isFirstFrame || frame.index < firstInputIndex)) {
        return;
      }
      if (isFirstFrame) {
        startSegment(frame, nowMs);
      }
      sendBuffer(
        frame.buffer,
        frame.index + indexOffset,
        frame.timestamp + timestampOffset,
        isFirstFrame || frame.hasMarker,
        nowMs,
      );
    },

    /** Makes the next frame start a segment. Returns whether the ended segment had any frame. */
    endSegment() {
      const hadFrames = isSegmentStarted;
      isSegmentStarted = false;
      return hadFrames;
    },

    /** Appends a frame of silence to the ended segment, unless the next one has started. */
    sendSilence() {
      if (!isSegmentStarted) {
        sendBuffer(
          silencePacket,
          highestIndex + 1,
          highestTimestamp + SAMPLES_PER_FRAME,
          false,
          // The time the frame is due, not the time it is sent: the caller's tick is up to a frame
          // early, which would make the next segment look late and grow the jitter buffer.
          lastSentAtMs + FRAME_DURATION_MS,
        );
      }
    },
  };
}
