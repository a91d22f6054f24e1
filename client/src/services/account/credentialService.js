import {ErrorCode} from '@cuedial/protocol';

const SESSION_REFUSAL_CODES = [
  ErrorCode.UNAUTHORIZED,
  ErrorCode.SESSION_REVOKED,
  ErrorCode.DISABLED,
];

/**
 * Holds the session's tokens, in memory and in secure storage only.
 * `onSessionRefused(error)` is called when the server no longer accepts the session.
 */
export const createCredentialService = ({
  platform,
  accountRequests,
  onSessionRefused,
}) => {
  const {secureStorage, crashReporter} = platform;
  /** `{session, pendingRefresh}`: one object per sign-in, so that late replies can be told apart. */
  let currentLogin = null;
  let pendingWrite = Promise.resolve();

  // Android's keychain module runs a deletion at once, ahead of a save that is still encrypting.
  const enqueueWrite = writeStorage =>
    (pendingWrite = pendingWrite
      .then(writeStorage)
      .catch(crashReporter.captureError));

  const saveSession = session =>
    enqueueWrite(() => secureStorage.saveSession(session));

  const reportRefusal = (login, error) => {
    if (login === currentLogin && SESSION_REFUSAL_CODES.includes(error.code)) {
      onSessionRefused(error);
    }
  };

  const refreshTokens = async login => {
    try {
      const tokens = await accountRequests.refreshSession(
        login.session.refreshToken,
      );
      login.session = {...login.session, ...tokens};
      if (login === currentLogin) {
        await saveSession(login.session);
      }
    } catch (error) {
      reportRefusal(login, error);
      throw error;
    } finally {
      login.pendingRefresh = null;
    }
  };

  /** Returns the access token for one request or handshake, with the handler for its refusal. */
  const getGrant = () => {
    const login = currentLogin;
    const accessToken = login?.session.accessToken;

    /** Resolves to true if a newer token is available, and rejects if the refresh failed. */
    const recoverFromRefusal = async (error, {canRefresh}) => {
      if (!login || login !== currentLogin) {
        return false;
      }
      // The refusal of a token that has since been replaced says nothing about the session.
      const isCurrentToken = login.session.accessToken === accessToken;
      if (
        error.code !== ErrorCode.UNAUTHORIZED ||
        (isCurrentToken && !canRefresh)
      ) {
        reportRefusal(login, error);
        return false;
      }
      if (isCurrentToken) {
        await (login.pendingRefresh ??= refreshTokens(login));
      }
      return login === currentLogin;
    };

    return {accessToken, recoverFromRefusal};
  };

  const clearSession = () => {
    currentLogin = null;
    enqueueWrite(() => secureStorage.clearSession());
  };

  return {
    getGrant,
    clearSession,

    /** Signs in and resolves to the user. */
    async createSession(serverProfile, loginRequest) {
      const tokens = await accountRequests.createSession(loginRequest);
      currentLogin = {session: {...tokens, baseUrl: serverProfile.baseUrl}};
      await saveSession(currentLogin.session);
      return tokens.user;
    },

    /** Resolves to the user of the stored session, or null if `serverProfile` has none. */
    async restoreSession(serverProfile) {
      const session = await secureStorage.loadSession();
      if (!session) {
        return null;
      }
      // The iOS keychain outlives an uninstall, and tokens must only go to their own server.
      if (session.baseUrl !== serverProfile?.baseUrl) {
        clearSession();
        return null;
      }
      currentLogin = {session};
      return session.user;
    },

    /** Tells the server to end the session. Without a network the session is left to expire. */
    revokeSession() {
      accountRequests
        .deleteSession(currentLogin.session.accessToken)
        .catch(() => {});
    },
  };
};
