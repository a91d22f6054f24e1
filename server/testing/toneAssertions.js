import {waitUntil} from './waitUntil.js';

const TONE_DB = -20;
const TOLERANCE_DB = 1;
const SILENT_DB = -60;

/** Waits until a headless `listener` decodes the tone once, at the level at which it is sent. */
export const waitForTone = (listener, frequencyHz) =>
  waitUntil(
    async () =>
      Math.abs((await listener.measureToneDb(frequencyHz)) - TONE_DB) <
      TOLERANCE_DB,
    {
      description: `${frequencyHz} Hz at ${TONE_DB} dBFS`,
    },
  );

export const waitForSilence = (listener, frequencyHz) =>
  waitUntil(
    async () => (await listener.measureToneDb(frequencyHz)) < SILENT_DB,
    {
      description: `silence at ${frequencyHz} Hz`,
    },
  );
