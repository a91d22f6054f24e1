import {SAMPLES_PER_FRAME, SAMPLES_PER_MS} from '../rtp/rtpPacket.js';
import {createSourceTrack} from './sourceTrack.js';

const IDLE_TRACK_SAMPLES = 2000 * SAMPLES_PER_MS;
const MAX_SAMPLE = 32767;

/** Mixes the tap packets of one channel on a timeline that starts at `startMs`. Has no I/O and no clock. */
export function createMixer(startMs) {
  const tracksBySourceId = new Map();
  let mixPosition = 0;

  return {
    addPacket(packet) {
      if (!tracksBySourceId.has(packet.sourceId)) {
        tracksBySourceId.set(packet.sourceId, createSourceTrack());
      }
      const arrivalPosition = Math.round(
        (packet.receivedAt - startMs) * SAMPLES_PER_MS,
      );
      tracksBySourceId
        .get(packet.sourceId)
        .addPacket(packet, arrivalPosition, mixPosition);
    },

    /** Returns the next 20 ms as 16-bit samples, which are zero while nobody talks. */
    mixFrame() {
      const sums = new Int32Array(SAMPLES_PER_FRAME);
      for (const [sourceId, track] of tracksBySourceId) {
        track.addSamples(sums, mixPosition);
        if (track.getEndPosition() < mixPosition - IDLE_TRACK_SAMPLES) {
          tracksBySourceId.delete(sourceId);
        }
      }
      mixPosition += SAMPLES_PER_FRAME;
      return new Int16Array(
        sums.map(sum => Math.max(-MAX_SAMPLE, Math.min(MAX_SAMPLE, sum))),
      );
    },

    /** Returns the clock time at which the next frame starts. */
    getTimeMs: () => startMs + mixPosition / SAMPLES_PER_MS,

    hasPendingAudio: () =>
      [...tracksBySourceId.values()].some(
        track => track.getEndPosition() > mixPosition,
      ),
  };
}
