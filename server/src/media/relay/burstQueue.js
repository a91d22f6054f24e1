const MAX_QUEUE_LENGTH = 15;

/**
 * Passes on one item per turn of the event loop: at once if it is the first, otherwise later.
 * The addon delivers one sender's whole burst without yielding, and sending each packet of it to
 * hundreds of listeners would hold up every other talker. A full queue drops its oldest item.
 *
 * @param {object} parameters
 * @param {(callback: (nowMs: number) => void) => void} parameters.requestTurn
 * @param {(item: object, nowMs: number) => void} parameters.onItem
 */
export function createBurstQueue({requestTurn, onItem}) {
  const items = [];
  let isTurnRequested = false;

  function processNextItem(nowMs) {
    isTurnRequested = items.length > 0;
    if (isTurnRequested) {
      requestTurn(processNextItem);
      onItem(items.shift(), nowMs);
    }
  }

  return {
    addItem(item, nowMs) {
      if (items.push(item) > MAX_QUEUE_LENGTH) {
        items.shift();
      }
      if (!isTurnRequested) {
        processNextItem(nowMs);
      }
    },

    flushItems(nowMs) {
      while (items.length > 0) {
        onItem(items.shift(), nowMs);
      }
    },

    discardItems() {
      items.length = 0;
    },
  };
}
