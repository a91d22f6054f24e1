/** Allows `ratePerSecond` events on average and `capacity` at once. */
export function createTokenBucket({ratePerSecond, capacity}) {
  let tokenCount = capacity;
  let updatedAtMs = -Infinity;

  return {
    /** Returns whether an event at `nowMs` is within the limit. */
    takeToken(nowMs) {
      const refillCount = ((nowMs - updatedAtMs) * ratePerSecond) / 1000;
      tokenCount = Math.min(capacity, tokenCount + refillCount);
      updatedAtMs = nowMs;
      if (tokenCount < 1) {
        return false;
      }
      tokenCount -= 1;
      return true;
    },
  };
}
