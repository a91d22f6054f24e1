const STALL_THRESHOLD_MS = 250;
const DRAIN_TICK_COUNT = 5;

/**
 * Tells when received packets are stale. The addon queues packets without limit and without an
 * arrival time, but a packet has waited no longer than the event loop took to come round. So after
 * a late timer tick, caused by overload or a frozen process, packets are stale until several ticks
 * in a row were punctual, by which time the socket buffer is empty too.
 */
export function createStallDetector(startMs) {
  let lastTickAtMs = startMs;
  let remainingTickCount = 0;

  const isTickOverdue = nowMs => nowMs - lastTickAtMs > STALL_THRESHOLD_MS;

  return {
    recordTick(nowMs) {
      remainingTickCount = isTickOverdue(nowMs)
        ? DRAIN_TICK_COUNT
        : Math.max(0, remainingTickCount - 1);
      lastTickAtMs = nowMs;
    },

    hasBacklog: nowMs => remainingTickCount > 0 || isTickOverdue(nowMs),
  };
}
