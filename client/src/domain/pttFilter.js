/** Buttons replay a stale state after a connection, so presses in this window are discarded. */
const CONNECT_IGNORE_MS = 500;
const MIN_PRESS_MS = 50;

export const ButtonEdge = Object.freeze({PRESS: 'press', RELEASE: 'release'});

/** The filter of a disconnected button, which accepts no press. */
export const DISCONNECTED_FILTER = Object.freeze({
  ignoreUntilMs: Infinity,
  pressedAtMs: null,
});

export function createConnectedFilter(nowMs) {
  return {ignoreUntilMs: nowMs + CONNECT_IGNORE_MS, pressedAtMs: null};
}

/** A release always applies. `edge` is null for a notification that changes nothing. */
export function applyButtonEdge(filter, edge, nowMs) {
  if (edge === ButtonEdge.RELEASE) {
    return {...filter, pressedAtMs: null};
  }
  if (edge === ButtonEdge.PRESS && nowMs >= filter.ignoreUntilMs) {
    return {...filter, pressedAtMs: filter.pressedAtMs ?? nowMs};
  }
  return filter;
}

/** Time until the current press counts: 0 when it does, null when there is no press. */
export function getPressDelayMs({pressedAtMs}, nowMs) {
  return pressedAtMs === null
    ? null
    : Math.max(0, pressedAtMs + MIN_PRESS_MS - nowMs);
}
