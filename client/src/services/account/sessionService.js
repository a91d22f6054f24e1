import {ErrorCode, ServerEvent, SessionRevokedReason} from '@cuedial/protocol';
import {SessionState, useSessionStore} from '../../stores/sessionStore';

const EXPIRED_MESSAGE = 'Your session has ended. Sign in again.';

const MESSAGE_BY_REVOCATION_REASON = {
  [SessionRevokedReason.DISABLED]: 'Account disabled',
  [SessionRevokedReason.DELETED]: 'Your account was removed',
  [SessionRevokedReason.PASSWORD_RESET]:
    'Your password was changed. Sign in again.',
  [SessionRevokedReason.REPLACED]: 'This account signed in on another device',
};

const MESSAGE_BY_SIGN_IN_ERROR = {
  [ErrorCode.INVALID_CREDENTIALS]: 'Wrong username or password',
  [ErrorCode.DISABLED]:
    MESSAGE_BY_REVOCATION_REASON[SessionRevokedReason.DISABLED],
};

/** Signs in and out, and starts and stops the other services accordingly. */
export const createSessionService = ({
  platform,
  credentials,
  serverProfiles,
  lifecycle,
  realtime,
}) => {
  let isClosed = false;

  const beginSession = user => {
    if (isClosed) {
      return;
    }
    const {serverProfile} = useSessionStore.getState();
    useSessionStore.setState({
      user,
      state: SessionState.CONNECTING,
      signOutMessage: null,
    });
    lifecycle.startServices({
      serverProfile,
      user,
      storagePrefix: `${serverProfile.id}/${user.id}/`,
    });
  };

  const endSession = (state, signOutMessage) => {
    // Leaving the online state closes the microphone, so it precedes every other step.
    useSessionStore.setState({state, signOutMessage});
    lifecycle.stopServices();
    credentials.clearSession();
    useSessionStore.setState({user: null});
  };

  const handleRevocation = ({code, reason}) =>
    endSession(
      SessionState.REVOKED,
      MESSAGE_BY_REVOCATION_REASON[reason] ??
        MESSAGE_BY_SIGN_IN_ERROR[code] ??
        EXPIRED_MESSAGE,
    );

  const signOut = () => {
    if (useSessionStore.getState().user) {
      credentials.revokeSession();
    }
    endSession(SessionState.SIGNED_OUT, null);
  };

  realtime.subscribe(ServerEvent.SESSION_REVOKED, handleRevocation);

  return {
    handleRevocation,
    signOut,

    async restoreSession() {
      isClosed = false;
      try {
        const serverProfile = await serverProfiles.loadProfile();
        useSessionStore.setState({serverProfile});
        const user = await credentials.restoreSession(serverProfile);
        if (user) {
          beginSession(user);
        }
      } catch (error) {
        platform.crashReporter.captureError(error);
      }
      useSessionStore.setState({isRestored: true});
    },

    /** Rejects with an error whose message is for the user. */
    async connectServer(addressText) {
      await serverProfiles.selectServer(addressText);
      useSessionStore.setState({isChangingServer: false});
    },

    /** Rejects with an error whose message is for the user. */
    async signIn(loginRequest) {
      useSessionStore.setState({signOutMessage: null});
      const {serverProfile} = useSessionStore.getState();
      const user = await credentials
        .createSession(serverProfile, loginRequest)
        .catch(error => {
          throw new Error(
            MESSAGE_BY_SIGN_IN_ERROR[error.code] ?? error.message,
          );
        });
      beginSession(user);
    },

    changeServer() {
      signOut();
      useSessionStore.setState({isChangingServer: true});
    },

    cancelServerChange: () =>
      useSessionStore.setState({isChangingServer: false}),

    /** Ends all activity when the app's root unmounts. The stored session is kept. */
    close() {
      isClosed = true;
      useSessionStore.setState({state: SessionState.SIGNED_OUT});
      lifecycle.stopServices();
      useSessionStore.setState({user: null, isRestored: false});
    },
  };
};
