import {DUCK_RELEASE_MS, ServerEvent} from '@cuedial/protocol';

/** Sends `duck:start` and `duck:stop` to connected talent. */
export const createDucking = ({graph, directory, connectionsByUserId}) => {
  const ducksByUserId = new Map();

  /** Forgets the duck without an event; a client resets its own when it disconnects. */
  const clearDucking = userId => {
    clearTimeout(ducksByUserId.get(userId)?.releaseTimer);
    ducksByUserId.delete(userId);
  };

  /** Call after a change of the talkers, role or duck depth of `userId`. Other ids are ignored. */
  const updateDucking = userId => {
    const connection = connectionsByUserId.get(userId);
    if (!connection) {
      return;
    }
    const duck = ducksByUserId.get(userId);
    const hasIfbTalk =
      graph.getPanelIndex(userId).isTalent &&
      graph.getTalkerIds(userId).size > 0;

    if (hasIfbTalk) {
      const duckDb = directory.getDuckDb(userId);
      clearDucking(userId);
      ducksByUserId.set(userId, {duckDb});
      if (duck?.duckDb !== duckDb) {
        connection.emit(ServerEvent.DUCK_START, {duckDb});
      }
    } else if (duck) {
      duck.releaseTimer ??= setTimeout(() => {
        ducksByUserId.delete(userId);
        connection.emit(ServerEvent.DUCK_STOP, {});
      }, DUCK_RELEASE_MS);
    }
  };

  return {updateDucking, clearDucking};
};
