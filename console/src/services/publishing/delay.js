/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export const waitForDelay = (delayMs, signal) =>
  new Promise(resolve => {
    const finishWait = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    };
    const timer = setTimeout(finishWait, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWait);
  });
