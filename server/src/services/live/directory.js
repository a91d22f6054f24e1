/** The in-memory copy of the enabled users, the partylines and the server's duck depth. */
export const createDirectory = () => {
  const usersById = new Map();
  const partylinesById = new Map();
  let serverDuckDb;

  return {
    getUser: userId => usersById.get(userId),
    listUserIds: () => [...usersById.keys()],
    removeUser: userId => usersById.delete(userId),

    /** Stores the fields that administrators edit; the others are newer here than in `user`. */
    setUser(user) {
      const {id, displayName, role, duckDb = null} = user;
      const {locationLabel = '', lastSeenAt = null} = usersById.get(id) ?? user;
      usersById.set(id, {displayName, role, duckDb, locationLabel, lastSeenAt});
    },

    updateUser(userId, changes) {
      if (usersById.has(userId)) {
        Object.assign(usersById.get(userId), changes);
      }
    },

    getDuckDb: userId => usersById.get(userId)?.duckDb ?? serverDuckDb,
    setSettings({duckDb}) {
      serverDuckDb = duckDb;
    },

    isPartyline: channelId => partylinesById.has(channelId),
    listPartylines: () => [...partylinesById.values()],
    removeChannel: channelId => partylinesById.delete(channelId),
    setChannel({id, name, kind}) {
      if (kind === 'partyline') {
        partylinesById.set(id, {id, name});
      }
    },
  };
};
