/** A synchronous rate limiter: `refillPerSecond` tokens on average, and `capacity` at once. */
export function createTokenBucket({capacity, refillPerSecond}) {
  let tokenCount = capacity;
  let refilledAtMs = -Infinity;

  return {
    /** Takes `cost` tokens and returns true, or returns false if too few are left. */
    takeTokens(cost = 1, nowMs = performance.now()) {
      const refillCount = ((nowMs - refilledAtMs) * refillPerSecond) / 1000;
      tokenCount = Math.min(capacity, tokenCount + refillCount);
      refilledAtMs = nowMs;
      if (tokenCount < cost) {
        return false;
      }
      tokenCount -= cost;
      return true;
    },
  };
}
