import {
  ErrorCode,
  ProtocolError,
  SessionRevokedReason,
} from '@cuedial/protocol';
import * as sessionRepository from '../repositories/sessionRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import {generateToken, hashToken, verifyPassword} from './credentials.js';
import {BusEvent} from './eventBus.js';
import {createLoginLimiter} from './loginLimiter.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

/** How long a session lasts after its latest refresh. */
const SESSION_LIFETIME_MS = {app: 90 * DAY_MS, console: 7 * DAY_MS};

const getSessionExpiry = client =>
  new Date(Date.now() + SESSION_LIFETIME_MS[client]);

const createCredentialsError = () =>
  new ProtocolError(
    ErrorCode.INVALID_CREDENTIALS,
    'Wrong username or password',
  );

const createUnauthorizedError = () =>
  new ProtocolError(ErrorCode.UNAUTHORIZED, 'Sign in to continue');

function assertEnabled(user) {
  if (user?.disabled) {
    throw new ProtocolError(ErrorCode.DISABLED, 'Account disabled');
  }
}

export function assertAdministrator(user) {
  if (user.role !== 'admin') {
    throw new ProtocolError(
      ErrorCode.FORBIDDEN,
      'This account is not an administrator',
    );
  }
}

/** Returns `{id, client, user}` for a stored session that may be used, and throws otherwise. */
function requireActiveSession(storedSession) {
  assertEnabled(storedSession?.user);
  if (storedSession?.revokedReason) {
    throw new ProtocolError(
      ErrorCode.SESSION_REVOKED,
      'This session has ended. Sign in again.',
      {reason: storedSession.revokedReason},
    );
  }
  if (!storedSession?.user || storedSession.expiresAt <= new Date()) {
    throw createUnauthorizedError();
  }
  const {id, client, user} = storedSession;
  return {id, client, user};
}

async function issueTokens(database, {sessionId, generation, user}) {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const expiresAt = new Date(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
  await sessionRepository.insertTokens(database, {
    sessionId,
    generation,
    accessTokenHash: hashToken(accessToken),
    refreshTokenHash: hashToken(refreshToken),
    expiresAt,
  });
  return {accessToken, refreshToken, expiresAt: expiresAt.toISOString(), user};
}

/** Revokes the sessions that match `filter` (see the repository) and announces them. */
export async function revokeSessions({database, queueEvent}, filter, reason) {
  const sessionIds = await sessionRepository.revokeSessions(
    database,
    filter,
    reason,
  );
  if (sessionIds.length > 0) {
    queueEvent(BusEvent.SESSIONS_REVOKED, {sessionIds, reason});
  }
}

export function createSessionService({pool, bus}) {
  const loginLimiter = createLoginLimiter();
  // A single statement commits by itself, so its event needs no queue.
  const autocommitChange = {
    database: pool,
    queueEvent: (name, payload) => bus.emit(name, payload),
  };

  async function signIn({username, password, client, address}) {
    const account = await userRepository.findAccount(pool, username);
    await loginLimiter.countAttempt({username, address});
    if (!(await verifyPassword(account?.passwordHash, password))) {
      throw createCredentialsError();
    }
    await loginLimiter.clearAttempts({username, address});

    const {passwordHash, ...user} = account;
    assertEnabled(user);
    if (client === 'console') {
      assertAdministrator(user);
    }
    await sessionRepository.deleteExpiredSessions(pool, new Date());
    return pool.runTransaction(async database => {
      const sessionId = await sessionRepository.insertSession(database, {
        userId: user.id,
        passwordHash,
        client,
        expiresAt: getSessionExpiry(client),
      });
      if (!sessionId) {
        throw createCredentialsError();
      }
      return issueTokens(database, {sessionId, generation: 0, user});
    });
  }

  /**
   * Issues the next generation of tokens. `refreshToken` stays valid until a token of that
   * generation is itself refreshed, so a client whose response was lost can repeat the request.
   */
  const refreshSession = refreshToken =>
    pool.runTransaction(async database => {
      const storedSession = await sessionRepository.findByRefreshToken(
        database,
        hashToken(refreshToken),
      );
      const {id: sessionId, client, user} = requireActiveSession(storedSession);
      const {generation} = storedSession;
      await sessionRepository.extendSession(
        database,
        sessionId,
        getSessionExpiry(client),
      );
      await sessionRepository.deleteSupersededTokens(
        database,
        sessionId,
        generation,
      );
      return issueTokens(database, {
        sessionId,
        generation: generation + 1,
        user,
      });
    });

  /** `accessToken` is unvalidated input of any type. */
  const findByAccessToken = accessToken =>
    typeof accessToken === 'string'
      ? sessionRepository.findByAccessToken(pool, hashToken(accessToken))
      : undefined;

  /** Accepts an expired token, so that signing out needs no refresh first. Safe to repeat. */
  async function signOut(accessToken) {
    const storedSession = await findByAccessToken(accessToken);
    if (!storedSession?.user) {
      throw createUnauthorizedError();
    }
    await revokeSessions(
      autocommitChange,
      {userId: storedSession.user.id, sessionId: storedSession.id},
      SessionRevokedReason.SIGNED_OUT,
    );
  }

  return {
    signIn,
    signOut,
    refreshSession,

    authenticateToken: async accessToken =>
      requireActiveSession(await findByAccessToken(accessToken)),

    getActiveSession: async sessionId =>
      requireActiveSession(await sessionRepository.findById(pool, sessionId)),

    listRevocations: sessionIds =>
      sessionRepository.listRevocations(pool, sessionIds),

    /** Makes `session` the user's only app session by revoking those created before it. */
    claimAppSession: session =>
      revokeSessions(
        autocommitChange,
        {userId: session.user.id, client: 'app', beforeSessionId: session.id},
        SessionRevokedReason.REPLACED,
      ),
  };
}
