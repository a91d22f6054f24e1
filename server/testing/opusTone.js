import {randomInt} from 'node:crypto';
import {Encoder} from '@evan/opus';
import {
  AUDIO_LEVEL_EXTENSION_ID,
  FRAME_DURATION_MS,
  SAMPLES_PER_FRAME,
  SAMPLE_RATE_HZ,
  allocateRtpPacket,
  writeRtpHeader,
} from '../src/media/rtp/rtpPacket.js';

const TONE_AMPLITUDE = 0.1;
const TONE_AUDIO_LEVEL = 20;
const TONE_BITRATE = 32000;
const FRAMES_PER_SECOND = 1000 / FRAME_DURATION_MS;
const MAX_CATCH_UP_FRAME_COUNT = 10;

const toneLoopByFrequency = new Map();

function createFrameEncoder(bitrate) {
  const encoder = new Encoder({channels: 1, sample_rate: SAMPLE_RATE_HZ});
  encoder.bitrate = bitrate;
  encoder.vbr = false;
  encoder.signal = 'music';
  return samples =>
    Buffer.from(
      encoder.encode(
        Int16Array.from(samples, sample =>
          Math.round(32767 * Math.max(-1, Math.min(1, sample))),
        ),
      ),
    );
}

/** Encodes one second of a tone, which loops without a phase jump at a whole `frequencyHz`. */
function encodeToneLoop(frequencyHz) {
  const warmUpFrameCount = 10;
  const encodeFrame = createFrameEncoder(TONE_BITRATE);
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return Array.from(
    {length: warmUpFrameCount + FRAMES_PER_SECOND},
    (_, frameIndex) =>
      encodeFrame(
        new Float32Array(SAMPLES_PER_FRAME).map(
          (_sample, index) =>
            TONE_AMPLITUDE *
            Math.sin(
              radiansPerSample * (frameIndex * SAMPLES_PER_FRAME + index),
            ),
        ),
      ),
  ).slice(warmUpFrameCount);
}

/** Returns `getPayload(frameIndex)` for a -20 dBFS tone, which is encoded once per process. */
export function loadTone(frequencyHz) {
  if (!toneLoopByFrequency.has(frequencyHz)) {
    toneLoopByFrequency.set(frequencyHz, encodeToneLoop(frequencyHz));
  }
  const payloads = toneLoopByFrequency.get(frequencyHz);
  return frameIndex => payloads[frameIndex % payloads.length];
}

/** Builds an Opus RTP packet with the audio level extension, as an app sends it. */
export function buildRtpPacket({
  ssrc = 1,
  sequenceNumber,
  timestamp,
  audioLevel = TONE_AUDIO_LEVEL,
  payload,
}) {
  const extension = Buffer.from([
    0xbe,
    0xde,
    0,
    1,
    AUDIO_LEVEL_EXTENSION_ID << 4,
    audioLevel,
    0,
    0,
  ]);
  const packet = allocateRtpPacket(Buffer.concat([extension, payload]));
  writeRtpHeader(packet, ssrc, sequenceNumber, timestamp, false);
  packet[0] |= 0x10;
  return packet;
}

/** Returns `buildPacket(payload, frameIndex, audioLevel?)` for a new RTP stream. */
export function createPacketizer() {
  const ssrc = randomInt(2 ** 16, 2 ** 32);
  const firstTimestamp = randomInt(2 ** 32);
  let sequenceNumber = randomInt(2 ** 15);
  return (payload, frameIndex, audioLevel) =>
    buildRtpPacket({
      ssrc,
      sequenceNumber: sequenceNumber++,
      timestamp: firstTimestamp + frameIndex * SAMPLES_PER_FRAME,
      audioLevel,
      payload,
    });
}

/**
 * Calls `onFrame(frameIndex)` now and then every 20 ms, without drift. After a long stall it skips
 * frames, as a sound card does.
 */
export function startFrameClock(onFrame) {
  const startMs = performance.now();
  let frameIndex = 0;
  let timer;

  function emitDueFrames() {
    const elapsedMs = performance.now() - startMs;
    const dueIndex = Math.floor(elapsedMs / FRAME_DURATION_MS);
    timer = setTimeout(
      emitDueFrames,
      Math.ceil((dueIndex + 1) * FRAME_DURATION_MS - elapsedMs),
    );
    frameIndex = Math.max(frameIndex, dueIndex - MAX_CATCH_UP_FRAME_COUNT);
    while (frameIndex <= dueIndex) {
      onFrame(frameIndex++);
    }
  }

  emitDueFrames();
  return {close: () => clearTimeout(timer)};
}

/**
 * Encodes generated audio to Opus RTP in real time. Returns `{close()}`.
 *
 * @param {object} parameters
 * @param {(frameIndex: number) => Float32Array} parameters.generateFrame Returns 960 mono samples
 *   at 48 kHz, from -1 to 1.
 * @param {(packet: Buffer) => void} parameters.onPacket
 * @param {number} [parameters.bitrate] In bits per second.
 */
export function startOpusSource({generateFrame, onPacket, bitrate = 64000}) {
  const encodeFrame = createFrameEncoder(bitrate);
  const buildPacket = createPacketizer();
  return startFrameClock(frameIndex =>
    onPacket(buildPacket(encodeFrame(generateFrame(frameIndex)), frameIndex)),
  );
}

/** Emits a -20 dBFS tone as Opus RTP in real time. Returns `{close()}`. */
export function startToneSource({frequencyHz, onPacket}) {
  const getPayload = loadTone(frequencyHz);
  const buildPacket = createPacketizer();
  return startFrameClock(frameIndex =>
    onPacket(buildPacket(getPayload(frameIndex), frameIndex)),
  );
}
