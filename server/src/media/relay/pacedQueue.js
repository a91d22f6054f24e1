import {setTimeout as delay} from 'node:timers/promises';

/** Runs tasks in order, with a pause of `intervalMs` after each. */
export function createPacedQueue(intervalMs) {
  let nextTurn = Promise.resolve();
  const waitInterval = () => delay(intervalMs);

  return {
    /** Resolves to the result of `task`. */
    enqueueTask(task) {
      const result = nextTurn.then(task);
      nextTurn = result.then(waitInterval, waitInterval);
      return result;
    },
  };
}
