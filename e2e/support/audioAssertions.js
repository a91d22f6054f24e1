import {median} from 'simple-statistics';

/** Test tones are at -20 dBFS; a ducked program at a low level is still above this. */
const AUDIBLE_DB = -50;
const SILENT_DB = -60;

const TIMEOUT_MS = 20_000;
const STEADY_RANGE_DB = 0.4;

/**
 * Measures `frequencyHz` until `runLength` consecutive levels satisfy `isExpectedRun`, and returns
 * those levels. A listener is a device or a headless peer.
 */
const waitForLevels = async (
  listener,
  frequencyHz,
  {description, runLength, isExpectedRun, timeoutMs = TIMEOUT_MS},
) => {
  const deadline = Date.now() + timeoutMs;
  const levelsDb = [];
  while (Date.now() < deadline) {
    levelsDb.push(await listener.measureToneDb(frequencyHz));
    const run = levelsDb.slice(-runLength);
    if ((await isExpectedRun(run)) && run.length === runLength) {
      return run;
    }
  }
  const lastLevels = levelsDb.slice(-8).map(levelDb => levelDb.toFixed(1));
  throw new Error(
    `Expected ${description} at ${frequencyHz} Hz within ${timeoutMs} ms; ` +
      `the last levels were ${lastLevels.join(', ')} dBFS`,
  );
};

/** Waits until `listener` hears the tone. */
export const expectTone = async (listener, frequencyHz) => {
  await waitForLevels(listener, frequencyHz, {
    description: 'a tone',
    runLength: 1,
    isExpectedRun: ([levelDb]) => levelDb > AUDIBLE_DB,
  });
};

/**
 * Waits until `listener` has not heard the tone for 600 ms of audio during which packets from the
 * relay kept arriving, so that a stalled connection does not count as silence.
 * Set `isDisconnected` for a listener that is meant to be offline or signed out.
 */
export const expectSilence = async (
  listener,
  frequencyHz,
  {isDisconnected = false, timeoutMs} = {},
) => {
  let initialPacketCount = await listener.media.getReceivedPacketCount();
  await waitForLevels(listener, frequencyHz, {
    description: isDisconnected
      ? 'silence'
      : 'silence on a live media connection',
    timeoutMs,
    runLength: 3,
    isExpectedRun: async run => {
      const packetCount = await listener.media.getReceivedPacketCount();
      if (run.at(-1) >= SILENT_DB || packetCount < initialPacketCount) {
        initialPacketCount = packetCount;
      }
      return (
        Math.max(...run) < SILENT_DB &&
        (isDisconnected || packetCount > initialPacketCount)
      );
    },
  });
};

/** Resolves to the tone's level in dBFS, once it is audible and gain ramps have ended. */
export const measureSteadyToneDb = async (listener, frequencyHz) =>
  median(
    await waitForLevels(listener, frequencyHz, {
      description: `a tone steady within ${STEADY_RANGE_DB} dB`,
      runLength: 3,
      isExpectedRun: run =>
        Math.min(...run) > AUDIBLE_DB &&
        Math.max(...run) - Math.min(...run) <= STEADY_RANGE_DB,
    }),
  );
