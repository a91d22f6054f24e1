import assert from 'node:assert/strict';
import {BufferSource, EncodedPacketSink, Input, OGG} from 'mediabunny';
import {SAMPLES_PER_MS} from '../src/media/rtp/rtpPacket.js';
import {computeToneAmplitude, decodePayloads} from './toneMeter.js';

const TONE_LEVEL_DB = -20;
const TONE_TOLERANCE_DB = 3;
const TONE_WINDOW_MS = 100;
const MAX_SILENCE_DB = -55;

/** Wraps 16-bit `samples` in assertions about test tones. Times are clock times, from `startMs` on. */
export function createAudioProbe(samples, startMs = 0) {
  const durationMs = samples.length / SAMPLES_PER_MS;
  const endMs = startMs + durationMs;

  function measureToneDb(frequencyHz, fromMs = startMs, toMs = endMs) {
    assert.ok(
      fromMs >= startMs && toMs <= endMs,
      `${fromMs} to ${toMs} ms is outside the audio from ${startMs} to ${endMs} ms`,
    );
    const range = samples.subarray(
      (fromMs - startMs) * SAMPLES_PER_MS,
      (toMs - startMs) * SAMPLES_PER_MS,
    );
    return 20 * Math.log10(computeToneAmplitude(range, frequencyHz));
  }

  return {
    durationMs,
    startMs,
    endMs,
    measureToneDb,
    /** Uses the median of short windows, because a stalled sender shifts the tone's phase. */
    assertTone(frequencyHz, fromMs = startMs, toMs = endMs) {
      const windowMs = Math.min(TONE_WINDOW_MS, toMs - fromMs);
      const levels = Array.from(
        {length: Math.floor((toMs - fromMs) / windowMs)},
        (_, index) =>
          measureToneDb(
            frequencyHz,
            fromMs + index * windowMs,
            fromMs + (index + 1) * windowMs,
          ),
      ).sort((level, otherLevel) => level - otherLevel);
      const levelDb = levels[Math.floor((levels.length - 1) / 2)];
      assert.ok(
        Math.abs(levelDb - TONE_LEVEL_DB) <= TONE_TOLERANCE_DB,
        `Expected ${frequencyHz} Hz from ${fromMs} to ${toMs} ms, measured ${levelDb} dBFS`,
      );
    },
    assertNoTone(frequencyHz, fromMs, toMs) {
      const levelDb = measureToneDb(frequencyHz, fromMs, toMs);
      assert.ok(
        levelDb <= MAX_SILENCE_DB,
        `Expected no ${frequencyHz} Hz from ${fromMs} to ${toMs} ms, measured ${levelDb} dBFS`,
      );
    },
  };
}

/** Decodes the bytes of an Ogg Opus file to an audio probe. */
export async function decodeOggOpus(bytes, startMs) {
  const input = new Input({formats: [OGG], source: new BufferSource(bytes)});
  const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack());
  const payloads = [];
  for await (const packet of sink.packets()) {
    payloads.push(packet.data);
  }
  return createAudioProbe(decodePayloads({payloads}), startMs);
}
