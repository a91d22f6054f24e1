export const SILENCE_DB = -100;

const METER_FLOOR_DB = -60;

export const convertDbToGain = db => 10 ** (db / 20);

export const convertGainToDb = gain =>
  Math.max(SILENCE_DB, 20 * Math.log10(gain));

/** Maps -60 to 0 dBFS onto a meter position from 0 to 1. */
export const getMeterPosition = db =>
  Math.min(1, Math.max(0, 1 - db / METER_FLOOR_DB));
