/**
 * Calls the async `readValue` repeatedly, `intervalMs` after the previous call settled, and passes
 * each result to `onValue`. A failed read yields `fallbackValue`. Returns a function that stops the
 * polling and discards a read in progress.
 */
export const startPolling = ({
  readValue,
  onValue,
  intervalMs,
  fallbackValue,
}) => {
  let isStopped = false;

  const pollValue = async () => {
    const value = await readValue().catch(() => fallbackValue);
    if (!isStopped) {
      timer = setTimeout(pollValue, intervalMs);
      onValue(value);
    }
  };
  let timer = setTimeout(pollValue, intervalMs);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};
