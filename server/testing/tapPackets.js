import {
  FRAME_DURATION_MS,
  SAMPLES_PER_FRAME,
} from '../src/media/rtp/rtpPacket.js';
import {loadTone} from './opusTone.js';

/** Returns the tap packets of a test tone that arrives without jitter from `fromMs` to `toMs`. */
export function createTapPackets({
  frequencyHz,
  fromMs,
  toMs,
  sourceId = 'talker',
  firstTimestamp = 0,
}) {
  const getPayload = loadTone(frequencyHz);
  return Array.from(
    {length: (toMs - fromMs) / FRAME_DURATION_MS},
    (_, index) => ({
      sourceId,
      timestamp: (firstTimestamp + index * SAMPLES_PER_FRAME) >>> 0,
      payload: getPayload(index),
      receivedAt: fromMs + index * FRAME_DURATION_MS,
    }),
  );
}
