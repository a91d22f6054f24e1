import {
  applyMessage,
  applyReadMarker,
  getLastSequence,
  getThreadKey,
  isAccessError,
} from '../../domain/chatThreads';

/** Keeps the thread list, its unread counts and the server's read markers consistent. */
export const createThreadList = ({store, requests, userId, onFailure}) => {
  const markersByKey = new Map();
  // A response can predate the updates made while it was in flight, so they are applied to it again.
  let concurrentUpdates = null;
  let isRefreshRequested = false;

  const applyUpdate = (threadsByKey, {threadKey, transformThread}) =>
    threadsByKey[threadKey]
      ? {...threadsByKey, [threadKey]: transformThread(threadsByKey[threadKey])}
      : threadsByKey;

  const updateThread = (threadKey, transformThread) => {
    const update = {threadKey, transformThread};
    concurrentUpdates?.push(update);
    store.setState(({threadsByKey}) => ({
      threadsByKey: applyUpdate(threadsByKey, update),
    }));
  };

  const saveMarker = async marker => {
    try {
      await requests.saveReadMarker(marker.thread, marker.sequence);
      marker.isSettled = true;
    } catch (error) {
      marker.isSettled = isAccessError(error);
      onFailure(error);
    }
  };

  const loadThreads = async () => {
    await Promise.all(
      [...markersByKey.values()]
        .filter(marker => !marker.isSettled)
        .map(saveMarker),
    );
    const threads = await requests.fetchThreads();
    store.setState({
      threadsByKey: concurrentUpdates.reduce(
        applyUpdate,
        Object.fromEntries(
          threads.map(thread => [getThreadKey(thread), thread]),
        ),
      ),
      isListLoaded: true,
      hasListLoadFailed: false,
    });
  };

  /** Calls made during a refresh result in one more refresh. */
  const refreshThreads = async () => {
    isRefreshRequested = true;
    while (isRefreshRequested && concurrentUpdates === null) {
      isRefreshRequested = false;
      concurrentUpdates = [];
      try {
        await loadThreads();
      } catch (error) {
        store.setState({hasListLoadFailed: true});
        onFailure(error);
      }
      concurrentUpdates = null;
    }
  };

  return {
    refreshThreads,

    /** Returns false if the list missed the thread of `message` or an earlier message. */
    addMessage(message) {
      const threadKey = getThreadKey(message);
      const knownThread = store.getState().threadsByKey[threadKey];
      updateThread(threadKey, thread => applyMessage(thread, message, userId));
      return (
        knownThread !== undefined &&
        message.sequence <= getLastSequence(knownThread) + 1
      );
    },

    advanceReadMarker(thread, sequence) {
      const threadKey = getThreadKey(thread);
      if (sequence > (markersByKey.get(threadKey)?.sequence ?? 0)) {
        const marker = {thread, sequence, isSettled: false};
        markersByKey.set(threadKey, marker);
        updateThread(threadKey, listedThread =>
          applyReadMarker(listedThread, sequence),
        );
        saveMarker(marker);
      }
    },
  };
};
