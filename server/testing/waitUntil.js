import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `predicate`, which may be async, and resolves to its first truthy result. */
export async function waitUntil(
  predicate,
  {timeoutMs = 15_000, description = String(predicate)} = {},
) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await predicate();
    if (result) {
      return result;
    }
    if (performance.now() >= deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for: ${description}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}
