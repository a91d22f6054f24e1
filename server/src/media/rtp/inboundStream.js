import {SAMPLES_PER_MS, allocateRtpPacket} from './rtpPacket.js';

const MAX_SEQUENCE_GAP = 500;
const MAX_REORDER_DISTANCE = 50;
const MAX_TIMESTAMP_ERROR_MS = 1000;

/**
 * Orders the packets of one sender. A new SSRC, or a jump in sequence number or timestamp, is
 * reported as a discontinuity and never copied to listeners: it would put their SRTP rollover
 * counter and jitter buffer out of step for every later talker on the same slot.
 */
export function createInboundStream() {
  let newestFrame = null;

  return {
    /**
     * Converts a result of `parseRtpPacket` to a frame for `createOutboundStream`. `index` is the
     * sequence number without wrap-around, and `buffer` is the payload behind a blank header.
     */
    readFrame(packet, nowMs) {
      const {ssrc, sequenceNumber, timestamp} = packet;
      let index = sequenceNumber;
      let isContinuous = false;
      if (newestFrame?.ssrc === ssrc) {
        const sequenceDelta =
          ((sequenceNumber - newestFrame.index) << 16) >> 16;
        const mediaElapsedMs =
          ((timestamp - newestFrame.timestamp) | 0) / SAMPLES_PER_MS;
        const elapsedMs = nowMs - newestFrame.receivedAtMs;
        isContinuous =
          sequenceDelta >= -MAX_REORDER_DISTANCE &&
          sequenceDelta <= MAX_SEQUENCE_GAP &&
          Math.abs(mediaElapsedMs - elapsedMs) <= MAX_TIMESTAMP_ERROR_MS;
        if (isContinuous) {
          index = newestFrame.index + sequenceDelta;
        }
      }
      const frame = {
        ssrc,
        index,
        timestamp,
        hasMarker: packet.hasMarker,
        audioLevel: packet.audioLevel,
        payload: packet.payload,
        buffer: allocateRtpPacket(packet.payload),
        receivedAtMs: nowMs,
        isDiscontinuity: !isContinuous,
        isLate: isContinuous && index <= newestFrame.index,
      };
      if (!frame.isLate) {
        newestFrame = frame;
      }
      return frame;
    },

    getNewestFrame: () => newestFrame,
  };
}
