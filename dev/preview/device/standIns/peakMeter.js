const WINDOW_SAMPLE_COUNT = 4096;

/** Returns a function that reads the linear peak of the last 85 ms of `sourceNode`. */
export const createPeakMeter = sourceNode => {
  const analyser = new AnalyserNode(sourceNode.context, {
    fftSize: WINDOW_SAMPLE_COUNT,
  });
  const samples = new Float32Array(WINDOW_SAMPLE_COUNT);
  sourceNode.connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    let peak = 0;
    for (const sample of samples) {
      peak = Math.max(peak, Math.abs(sample));
    }
    return peak;
  };
};
