import {create} from 'zustand';

export const ConnectionState = Object.freeze({
  CONNECTING: 'connecting',
  ONLINE: 'online',
  RECONNECTING: 'reconnecting',
});

/** `presenceByUserId` is empty unless the socket is online, so stale tally is never shown. */
export const usePresenceStore = create(() => ({
  connectionState: ConnectionState.CONNECTING,
  presenceByUserId: {},
}));

export const applyPresenceUpdate = ({snapshot, users, removedUserIds}) =>
  usePresenceStore.setState(state => {
    const presenceByUserId = snapshot ? {} : {...state.presenceByUserId};
    for (const presence of users) {
      presenceByUserId[presence.userId] = presence;
    }
    for (const userId of removedUserIds) {
      delete presenceByUserId[userId];
    }
    return {connectionState: ConnectionState.ONLINE, presenceByUserId};
  });

export const clearPresence = connectionState =>
  usePresenceStore.setState({connectionState, presenceByUserId: {}});
