import {setTimeout as delay} from 'node:timers/promises';
import {Decoder} from '@evan/opus';
import {FRAME_DURATION_MS, SAMPLE_RATE_HZ} from '../src/media/rtp/rtpPacket.js';

const SILENCE_DB = -120;
const WINDOW_FRAME_COUNT = 10;
// A new decoder needs several frames before its output level is right.
const WARM_UP_FRAME_COUNT = 6;

/** Returns the amplitude of `frequencyHz` in 16-bit `samples`: one Hann-windowed DFT bin. */
export function computeToneAmplitude(samples, frequencyHz) {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const weight = 1 - Math.cos((2 * Math.PI * index) / samples.length);
    real += weight * samples[index] * Math.cos(radiansPerSample * index);
    imaginary += weight * samples[index] * Math.sin(radiansPerSample * index);
  }
  return (2 * Math.hypot(real, imaginary)) / samples.length / 32768;
}

/** Decodes Opus `payloads` to 16-bit samples. `warmUpPayloads` only prime the decoder. */
export function decodePayloads({payloads, warmUpPayloads = []}) {
  const decoder = new Decoder({channels: 1, sample_rate: SAMPLE_RATE_HZ});
  warmUpPayloads.forEach(payload => decoder.decode(payload));
  const chunks = payloads.map(payload => Buffer.from(decoder.decode(payload)));
  return new Int16Array(new Uint8Array(Buffer.concat(chunks)).buffer);
}

/** Measures tones in Opus streams. It decodes only the packets of a measurement. */
export function createToneMeter() {
  const recentPayloadsBySsrc = new Map();
  const measurements = new Set();

  return {
    addPacket({ssrc, payload}) {
      const recentPayloads = recentPayloadsBySsrc.get(ssrc) ?? [];
      for (const captureBySsrc of measurements) {
        if (!captureBySsrc.has(ssrc)) {
          captureBySsrc.set(ssrc, {
            warmUpPayloads: [...recentPayloads],
            payloads: [],
          });
        }
        captureBySsrc.get(ssrc).payloads.push(payload);
      }
      if (recentPayloads.push(payload) > WARM_UP_FRAME_COUNT) {
        recentPayloads.shift();
      }
      recentPayloadsBySsrc.set(ssrc, recentPayloads);
    },

    /**
     * Resolves to the level of `frequencyHz` over the next 200 ms, in dBFS and at least -120.
     * Amplitudes of all streams add up, so a tone that arrives twice measures 6 dB more.
     */
    async measureToneDb(frequencyHz) {
      const captureBySsrc = new Map();
      measurements.add(captureBySsrc);
      // One timer per frame, so that a stall of this process extends the window.
      for (let index = 0; index < WINDOW_FRAME_COUNT; index++) {
        await delay(FRAME_DURATION_MS);
      }
      measurements.delete(captureBySsrc);
      let amplitude = 0;
      for (const capture of captureBySsrc.values()) {
        amplitude += computeToneAmplitude(decodePayloads(capture), frequencyHz);
      }
      return Math.max(SILENCE_DB, 20 * Math.log10(amplitude));
    },
  };
}
