export const createEventChannel = () => {
  const listeners = new Set();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
