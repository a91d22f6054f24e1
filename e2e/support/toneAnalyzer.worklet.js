/* global AudioWorkletProcessor, currentFrame, registerProcessor, sampleRate */

const SILENCE_DB = -120;
/** Side lobes are below -92 dB, so that one tone does not register at another's frequency. */
const BLACKMAN_HARRIS_TERMS = [0.35875, -0.48829, 0.14128, -0.01168];

const countSamples = durationMs => Math.round((durationMs * sampleRate) / 1000);

const createWindowWeights = length =>
  Float32Array.from({length}, (_, index) =>
    BLACKMAN_HARRIS_TERMS.reduce(
      (sum, term, order) =>
        sum + term * Math.cos((2 * Math.PI * order * index) / length),
      0,
    ),
  );

/** Measures the level at fixed frequencies in every window of its input, on the audio thread. */
class ToneAnalyzer extends AudioWorkletProcessor {
  sampleCount = 0;
  windows = [];

  constructor({processorOptions}) {
    super();
    const {frequenciesHz, windowMs, hopMs, durationMs} = processorOptions;
    this.frequenciesHz = frequenciesHz;
    this.ringBuffer = new Float32Array(countSamples(windowMs));
    this.weights = createWindowWeights(this.ringBuffer.length);
    this.hopSampleCount = countSamples(hopMs);
    this.maxSampleCount = countSamples(durationMs);
    this.port.onmessage = () => {
      this.maxSampleCount = 0;
    };
  }

  /** Goertzel's algorithm over the ring buffer; a full-scale sine is 0 dB. */
  measureLevelDb(frequencyHz) {
    const {ringBuffer, weights, sampleCount} = this;
    const {length} = ringBuffer;
    const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
    let latest = 0;
    let previous = 0;
    for (let index = 0; index < length; index++) {
      const sample = ringBuffer[(sampleCount + index) % length];
      const next = sample * weights[index] + coefficient * latest - previous;
      previous = latest;
      latest = next;
    }
    const power = latest ** 2 + previous ** 2 - coefficient * latest * previous;
    const fullScalePower = ((length * BLACKMAN_HARRIS_TERMS[0]) / 2) ** 2;
    return Math.max(SILENCE_DB, 10 * Math.log10(power / fullScalePower));
  }

  process([[samples]], [[{length: blockLength}]]) {
    if (this.sampleCount === 0) {
      this.port.postMessage('started');
    }
    for (let index = 0; index < blockLength; index++) {
      const {length} = this.ringBuffer;
      // An input without an active source has no channels.
      this.ringBuffer[this.sampleCount++ % length] = samples?.[index] ?? 0;
      if (
        this.sampleCount >= length &&
        this.sampleCount % this.hopSampleCount === 0
      ) {
        this.windows.push({
          audioTimeMs: ((currentFrame + index) * 1000) / sampleRate,
          wallTimeMs: Date.now(),
          levelsDb: this.frequenciesHz.map(this.measureLevelDb, this),
        });
      }
    }
    const isFinished = this.sampleCount >= this.maxSampleCount;
    if (isFinished) {
      this.port.postMessage(this.windows);
    }
    return !isFinished;
  }
}

registerProcessor('tone-analyzer', ToneAnalyzer);
