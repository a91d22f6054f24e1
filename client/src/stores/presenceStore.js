import {create} from 'zustand';

export const usePresenceStore = create(() => ({
  /** The users of `presence:update`. An entry is replaced only when the server sends it. */
  usersById: {},
  /** `{id, name}` of every partyline. */
  channelsById: {},
}));
