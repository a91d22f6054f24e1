import {
  SAMPLE_RATE_HZ,
  SAMPLES_PER_FRAME,
} from '@cuedial/server/src/media/rtp/rtpPacket.js';

/** An eighth note of 340 ms, in whole frames so that the loop is too. */
const SAMPLES_PER_STEP = 17 * SAMPLES_PER_FRAME;
const ATTACK_SECONDS = 0.008;

// Pitches are MIDI note numbers. The key is A major, like the preview's test tones.
const ARPEGGIO_INDEXES = [0, 1, 2, 3, 2, 1, 2, 1];
const MELODY_STEPS = [0, 3, 6];
const BARS = [
  {bass: 45, chord: [57, 61, 64, 68], melody: [76, 73, 71]},
  {bass: 42, chord: [54, 57, 61, 64], melody: [73, 69]},
  {bass: 38, chord: [54, 57, 61, 66], melody: [78, 76, 73]},
  {bass: 40, chord: [56, 59, 64, 66], melody: [71]},
  {bass: 45, chord: [57, 61, 64, 68], melody: [73, 76, 81]},
  {bass: 37, chord: [56, 59, 61, 64], melody: [80, 76]},
  {bass: 38, chord: [54, 57, 62, 66], melody: [78, 74, 73]},
  {bass: 40, chord: [52, 57, 59, 64], melody: [71, 69]},
];

/** `partials` are the amplitudes of the harmonics, from the fundamental up. */
const BASS = {seconds: 2.8, partials: [0.11, 0.05, 0.015]};
const PIANO = {seconds: 1.6, partials: [0.08, 0.025, 0.008]};
const BELL = {seconds: 2.4, partials: [0.1, 0.012]};

const SAMPLES_PER_BAR = ARPEGGIO_INDEXES.length * SAMPLES_PER_STEP;

/** A note that outlasts the loop continues at its start, so that the loop has no seam. */
const addNote = (samples, {seconds, partials}, pitch, barIndex, step) => {
  const startIndex = barIndex * SAMPLES_PER_BAR + step * SAMPLES_PER_STEP;
  const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
  const sampleCount = seconds * SAMPLE_RATE_HZ;
  partials.forEach((amplitude, partialIndex) => {
    const radiansPerSample =
      (2 * Math.PI * frequencyHz * (partialIndex + 1)) / SAMPLE_RATE_HZ;
    for (let index = 0; index < sampleCount; index++) {
      const attack = Math.min(1, index / (ATTACK_SECONDS * SAMPLE_RATE_HZ));
      const decay = 1 - index / sampleCount;
      samples[(startIndex + index) % samples.length] +=
        amplitude * attack * decay * decay * Math.sin(radiansPerSample * index);
    }
  });
};

/** Renders a 22 s loop twice: the full mix, and the mix minus its melody. */
export const renderProgramLoops = () => {
  const mixMinus = new Float32Array(BARS.length * SAMPLES_PER_BAR);
  BARS.forEach(({bass, chord}, barIndex) => {
    addNote(mixMinus, BASS, bass, barIndex, 0);
    ARPEGGIO_INDEXES.forEach((chordIndex, step) =>
      addNote(mixMinus, PIANO, chord[chordIndex], barIndex, step),
    );
  });
  const fullMix = mixMinus.slice();
  BARS.forEach(({melody}, barIndex) =>
    melody.forEach((pitch, noteIndex) =>
      addNote(fullMix, BELL, pitch, barIndex, MELODY_STEPS[noteIndex]),
    ),
  );
  return {fullMix, mixMinus};
};

export const readLoopFrame = (loop, frameIndex) => {
  const startIndex = (frameIndex * SAMPLES_PER_FRAME) % loop.length;
  return loop.subarray(startIndex, startIndex + SAMPLES_PER_FRAME);
};
