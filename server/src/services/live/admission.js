import {
  ErrorCode,
  ProtocolError,
  ServerEvent,
  SessionRevokedReason,
} from '@cuedial/protocol';
import {assertAdministrator} from '../sessionService.js';

/** Longer than any handshake: the database timeouts end one well before this. */
const REVOCATION_RETENTION_MS = 120_000;
const REVOCATION_POLL_INTERVAL_MS = 2000;

/**
 * Decides which sockets may connect, and disconnects those whose session is revoked.
 * A client is `{session, emit(event, payload), disconnect()}`.
 */
export const createAdmission = ({
  sessions,
  users,
  panels,
  directory,
  presence,
  logger,
}) => {
  const clients = new Set();
  // A handshake reads the database before its socket is registered. These two maps hold the
  // revocations and panel edits that were committed in between.
  const reasonsByRevokedSessionId = new Map();
  const panelsByUserId = new Map();

  const revokeClient = (client, reason) => {
    client.emit(ServerEvent.SESSION_REVOKED, {reason});
    client.disconnect();
  };

  const revokeSessions = ({sessionIds, reason}) => {
    for (const sessionId of sessionIds) {
      reasonsByRevokedSessionId.set(sessionId, reason);
      setTimeout(
        () => reasonsByRevokedSessionId.delete(sessionId),
        REVOCATION_RETENTION_MS,
      ).unref();
    }
    [...clients]
      .filter(client => sessionIds.includes(client.session.id))
      .forEach(client => revokeClient(client, reason));
  };

  // No bus event announces a revocation by `admin:create`, or one whose commit response was lost.
  const pollRevocations = async () => {
    try {
      const sessionIds = [...clients].map(client => client.session.id);
      (await sessions.listRevocations(sessionIds)).forEach(revokeSessions);
    } catch (error) {
      logger.debug({err: error}, 'Failed to poll for revoked sessions');
    }
  };
  const pollTimer = setInterval(
    pollRevocations,
    REVOCATION_POLL_INTERVAL_MS,
  ).unref();

  /**
   * Returns the token's session with the user's current role. The directory disagrees with the
   * session if the role changed during the query, or if `admin:create` wrote the user from another
   * process, which emits no bus event.
   */
  const authenticateToken = async token => {
    const session = await sessions.authenticateToken(token);
    const {id, role} = session.user;
    if (directory.getUser(id)?.role === role) {
      return session;
    }
    const user = await users.getUser(id);
    if (!user.disabled) {
      directory.setUser(user);
      presence.markUser(id);
    }
    return {...session, user};
  };

  const storePanel = panel => {
    if (panel.version > (panelsByUserId.get(panel.userId)?.version ?? -1)) {
      panelsByUserId.set(panel.userId, panel);
    }
  };

  return {
    revokeSessions,
    storePanel,
    getPanel: userId => panelsByUserId.get(userId),
    removePanel: userId => panelsByUserId.delete(userId),

    /** Returns the session of an app handshake, after revoking the account's earlier ones. */
    async authenticateApp(token) {
      const session = await authenticateToken(token);
      if (session.client !== 'app') {
        throw new ProtocolError(
          ErrorCode.FORBIDDEN,
          'A console session cannot connect as an app',
        );
      }
      await sessions.claimAppSession(session);
      storePanel(await panels.getPanel(session.user.id));
      return session;
    },

    async authenticateConsole(token) {
      const session = await authenticateToken(token);
      assertAdministrator(session.user);
      return session;
    },

    /** Registers `client` and returns true, unless its session was revoked during the handshake. */
    admitClient(client) {
      const reason = reasonsByRevokedSessionId.get(client.session.id);
      if (reason) {
        revokeClient(client, reason);
      } else {
        clients.add(client);
      }
      return !reason;
    },

    removeClient: client => clients.delete(client),

    /** Disconnects a former administrator from the console namespace, app sessions included. */
    revokeConsoleClients(userId) {
      [...clients]
        .filter(client => client.isConsole && client.session.user.id === userId)
        .forEach(client =>
          revokeClient(client, SessionRevokedReason.ROLE_CHANGED),
        );
    },

    close: () => clearInterval(pollTimer),
  };
};
