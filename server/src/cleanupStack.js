/**
 * Collects cleanup functions and runs them once, last added first, like the AsyncDisposableStack
 * that Node 20 lacks. A failing function does not skip the remaining ones.
 */
export function createCleanupStack() {
  const cleanups = [];
  let closePromise;

  async function runRemaining() {
    if (cleanups.length === 0) {
      return;
    }
    try {
      await cleanups.pop()();
    } finally {
      await runRemaining();
    }
  }

  return {
    addCleanup: cleanup => cleanups.push(cleanup),
    /** Adds `resource.close()` and returns `resource`. */
    addResource(resource) {
      cleanups.push(() => resource.close());
      return resource;
    },
    close: () => (closePromise ??= runRemaining()),
  };
}
