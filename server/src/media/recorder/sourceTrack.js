import {Decoder} from '@evan/opus';
import {
  SAMPLE_RATE_HZ,
  SAMPLES_PER_FRAME,
  SAMPLES_PER_MS,
} from '../rtp/rtpPacket.js';

/** The longest Opus packet. A gap of up to this length is concealed; a longer one is a pause. */
const MAX_PACKET_SAMPLES = 120 * SAMPLES_PER_MS;
const MAX_REORDER_SAMPLES = 1000 * SAMPLES_PER_MS;
/** How far behind its arrival time a packet may be played. */
const MAX_DELAY_SAMPLES = 1000 * SAMPLES_PER_MS;
/** A packet with one empty 20 ms frame, which the decoder treats as lost and conceals. */
const LOST_PACKET = Uint8Array.of(0xf8);

/**
 * The jitter buffer and decoder of one talker or feed. A position is a sample index in the mix.
 * Each talk spurt starts at its arrival time; within it, RTP timestamps position the packets.
 */
export function createSourceTrack() {
  const decoder = new Decoder({channels: 1, sample_rate: SAMPLE_RATE_HZ});
  const queuedPackets = [];
  let decodedChunks = [];
  let decodedEnd = -Infinity;
  let newestPacket = null;

  function decodePayload(payload) {
    try {
      return new Int16Array(decoder.decode(payload).slice().buffer);
    } catch {
      // A malformed packet counts as lost.
      return new Int16Array(0);
    }
  }

  /** Returns the position at which to play a packet, or null to drop it. */
  function assignPosition(timestamp, arrivalPosition, mixPosition) {
    const timestampDelta = newestPacket
      ? (timestamp - newestPacket.timestamp) | 0
      : Infinity;
    const newestPosition = newestPacket?.position ?? -Infinity;
    let position = newestPosition + timestampDelta;
    if (timestampDelta <= 0 && timestampDelta >= -MAX_REORDER_SAMPLES) {
      return position;
    }
    const isContinuous =
      timestampDelta > 0 &&
      timestampDelta <= MAX_PACKET_SAMPLES &&
      position >= mixPosition;
    if (!isContinuous) {
      position = Math.max(
        arrivalPosition,
        mixPosition,
        newestPosition + SAMPLES_PER_FRAME,
      );
    }
    // Dropping a packet keeps a sender with a fast clock aligned with clock time.
    const isDropped = position - arrivalPosition > MAX_DELAY_SAMPLES;
    newestPacket = {timestamp, position: isDropped ? newestPosition : position};
    return isDropped ? null : position;
  }

  function addChunk(position, samples) {
    decodedChunks.push({position, samples});
    decodedEnd = position + samples.length;
  }

  function concealGap(gapEnd) {
    for (
      let position = decodedEnd;
      position < gapEnd;
      position += SAMPLES_PER_FRAME
    ) {
      addChunk(
        position,
        decodePayload(LOST_PACKET).subarray(0, gapEnd - position),
      );
    }
  }

  function decodeRange(start, end) {
    while (queuedPackets.length > 0) {
      const {position, payload} = queuedPackets[0];
      if (
        decodedEnd >= start &&
        decodedEnd < end &&
        position - decodedEnd <= MAX_PACKET_SAMPLES
      ) {
        concealGap(position);
      }
      if (position >= end) {
        return;
      }
      queuedPackets.shift();
      // An earlier position marks a duplicate, or a packet that arrived after its concealment.
      if (position >= decodedEnd) {
        addChunk(position, decodePayload(payload));
      }
    }
  }

  return {
    /** `mixPosition` is the first position that has not been mixed yet. */
    addPacket({timestamp, payload}, arrivalPosition, mixPosition) {
      const position = assignPosition(timestamp, arrivalPosition, mixPosition);
      if (position !== null) {
        const previousIndex = queuedPackets.findLastIndex(
          packet => packet.position <= position,
        );
        queuedPackets.splice(previousIndex + 1, 0, {position, payload});
      }
    },

    /** Adds this source's samples from position `start` on to the array `sums`. */
    addSamples(sums, start) {
      const end = start + sums.length;
      decodeRange(start, end);
      for (const {position, samples} of decodedChunks) {
        const overlapEnd = Math.min(end, position + samples.length);
        for (
          let index = Math.max(start, position);
          index < overlapEnd;
          index++
        ) {
          sums[index - start] += samples[index - position];
        }
      }
      decodedChunks = decodedChunks.filter(
        ({position, samples}) => position + samples.length > end,
      );
    },

    /** Returns a position up to which this source has audio. */
    getEndPosition: () =>
      Math.max(decodedEnd, (queuedPackets.at(-1)?.position ?? -Infinity) + 1),
  };
}
