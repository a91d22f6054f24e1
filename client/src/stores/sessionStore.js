import {create} from 'zustand';

/** `ONLINE` means that both the socket and media are connected. */
export const SessionState = Object.freeze({
  SIGNED_OUT: 'signedOut',
  CONNECTING: 'connecting',
  ONLINE: 'online',
  RECONNECTING: 'reconnecting',
  REVOKED: 'revoked',
});

export const useSessionStore = create(() => ({
  /** False until the saved server profile and session have been read. */
  isRestored: false,
  /** `{id, baseUrl, name, lastUsedAt}` */
  serverProfile: null,
  isChangingServer: false,
  /** Null while signed out. */
  user: null,
  state: SessionState.SIGNED_OUT,
  isSocketConnected: false,
  /** True if the socket is connected but the server's media UDP port does not answer. */
  isMediaBlocked: false,
  /** Why the server ended the last session, worded for the sign-in screen. */
  signOutMessage: null,
}));

export const selectIsOnline = session => session.state === SessionState.ONLINE;
