/** A `subscribe` function as the platform adapters have, with `emitEvent` to drive it. */
export const createEventSource = () => {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: event => [...listeners].forEach(listener => listener(event)),
  };
};
