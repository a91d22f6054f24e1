import {readFileSync} from 'node:fs';
import {median} from 'simple-statistics';

const WORKLET_SOURCE = readFileSync(
  new URL('toneAnalyzer.worklet.js', import.meta.url),
  'base64',
);

/** Separates tones that are at least 80 Hz apart. */
const DEFAULT_WINDOW_MS = 50;
const MEASUREMENT_DURATION_MS = 200;

/** Runs in the page, and resolves once the analyzer receives samples. */
const attachAnalyzer = async ({workletSource, nodeName, processorOptions}) => {
  const {audioContext, [nodeName]: sourceNode} =
    window.cuedialDevice.audioGraph;
  window.toneAnalyzerModule ??= audioContext.audioWorklet.addModule(
    `data:text/javascript;base64,${workletSource}`,
  );
  await window.toneAnalyzerModule;

  const analyzer = new AudioWorkletNode(audioContext, 'tone-analyzer', {
    processorOptions,
  });
  const receiveMessage = () =>
    new Promise(resolve => {
      analyzer.port.onmessage = event => resolve(event.data);
    });
  // The analyzer's output is silent; the connection makes the context run it.
  sourceNode.connect(analyzer).connect(audioContext.destination);
  await receiveMessage();
  return {
    port: analyzer.port,
    windows: receiveMessage().finally(() => {
      sourceNode.disconnect(analyzer);
      analyzer.disconnect();
    }),
  };
};

/** Measures decoded audio where it leaves the device, after the app's gains. */
export const createAudioProbe = page => {
  /**
   * Analyzes every sample until `stop()`, or for `durationMs` of rendered audio if that is given.
   * `stop()` resolves to `{timeMs, levelsDb}` for each window: the epoch time of its centre, and
   * dBFS in the order of `frequenciesHz`. `nodeName: 'inputNode'` measures the microphone instead.
   */
  const recordTones = async (
    frequenciesHz,
    {
      nodeName = 'outputNode',
      windowMs = DEFAULT_WINDOW_MS,
      hopMs = windowMs / 2,
      durationMs = Infinity,
    } = {},
  ) => {
    const analyzer = await page.evaluateHandle(attachAnalyzer, {
      workletSource: WORKLET_SOURCE,
      nodeName,
      processorOptions: {frequenciesHz, windowMs, hopMs, durationMs},
    });
    const stop = async () => {
      const results = await analyzer.evaluate(
        ({port, windows}, isUnbounded) => {
          if (isUnbounded) {
            port.postMessage('stop');
          }
          return windows;
        },
        durationMs === Infinity,
      );
      await analyzer.dispose();
      // Audio renders in bursts; the median offset maps its clock to wall time without that jitter.
      const clockOffsetMs = median(
        results.map(({wallTimeMs, audioTimeMs}) => wallTimeMs - audioTimeMs),
      );
      return results.map(({audioTimeMs, levelsDb}) => ({
        timeMs: audioTimeMs + clockOffsetMs - windowMs / 2,
        levelsDb,
      }));
    };
    return {stop};
  };

  /** Resolves to the median level at `frequencyHz`, in dBFS, of the next 200 ms of audio. */
  const measureToneDb = async frequencyHz => {
    const recording = await recordTones([frequencyHz], {
      durationMs: MEASUREMENT_DURATION_MS,
    });
    return median((await recording.stop()).map(({levelsDb}) => levelsDb[0]));
  };

  return {recordTones, measureToneDb};
};
