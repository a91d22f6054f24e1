export const MIN_VOX_THRESHOLD_DB = -60;
export const MAX_VOX_THRESHOLD_DB = -10;

export const CLOSED_VOX_GATE = Object.freeze({openUntilMs: -Infinity});

/** A sample above `thresholdDb` holds the gate open for `hangMs`; any other leaves it to expire. */
export function applyInputLevel(gate, {levelDb, thresholdDb, hangMs, nowMs}) {
  return levelDb > thresholdDb ? {openUntilMs: nowMs + hangMs} : gate;
}

/** The gate is open while the result is above 0. */
export function getRemainingHangMs(gate, nowMs) {
  return Math.max(0, gate.openUntilMs - nowMs);
}
