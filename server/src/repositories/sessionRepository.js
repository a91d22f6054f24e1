/** Bounds the rows that repeated refreshes with one token can add. */
const MAX_UNUSED_TOKEN_PAIRS = 16;

const SESSION_COLUMNS = `sessions.id, client, revoked_reason AS "revokedReason",
  (SELECT json_build_object('id', id, 'username', username, 'displayName', display_name,
     'role', role, 'disabled', disabled)
   FROM users WHERE users.id = sessions.user_id) AS "user"`;

export async function findById(database, sessionId) {
  const {rows} = await database.query(
    `SELECT ${SESSION_COLUMNS}, expires_at AS "expiresAt" FROM sessions WHERE id = $1`,
    [sessionId],
  );
  return rows[0];
}

export async function findByAccessToken(database, tokenHash) {
  const {rows} = await database.query(
    `SELECT ${SESSION_COLUMNS}, access_expires_at AS "expiresAt"
     FROM session_tokens JOIN sessions ON sessions.id = session_id
     WHERE access_token_hash = $1`,
    [tokenHash],
  );
  return rows[0];
}

export async function findByRefreshToken(database, tokenHash) {
  const {rows} = await database.query(
    `SELECT ${SESSION_COLUMNS}, expires_at AS "expiresAt", generation
     FROM session_tokens JOIN sessions ON sessions.id = session_id
     WHERE refresh_token_hash = $1`,
    [tokenHash],
  );
  return rows[0];
}

/**
 * Returns the new session's id, or undefined if the account was disabled, deleted or given
 * another password since `passwordHash` was verified. The row lock makes such a change either
 * precede the insert or see the new session and revoke it.
 */
export async function insertSession(
  database,
  {userId, passwordHash, client, expiresAt},
) {
  const {rows} = await database.query(
    `INSERT INTO sessions (user_id, client, expires_at)
     SELECT id, $3, $4 FROM users
     WHERE id = $1 AND password_hash = $2 AND NOT disabled FOR SHARE
     RETURNING id`,
    [userId, passwordHash, client, expiresAt],
  );
  return rows[0]?.id;
}

export async function extendSession(database, sessionId, expiresAt) {
  await database.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

/** Revokes the sessions of `userId` that match every other given filter, and returns their ids. */
export async function revokeSessions(
  database,
  {userId, client, sessionId, beforeSessionId},
  reason,
) {
  const {rows} = await database.query(
    `UPDATE sessions SET revoked_reason = $1
     WHERE user_id = $2 AND revoked_reason IS NULL
       AND ($3::text IS NULL OR client = $3)
       AND ($4::uuid IS NULL OR id = $4)
       AND ($5::uuid IS NULL OR sequence < (SELECT sequence FROM sessions WHERE id = $5))
     RETURNING id`,
    [reason, userId, client, sessionId, beforeSessionId],
  );
  return rows.map(row => row.id);
}

/** Returns `{sessionIds, reason}` for each reason for which any of `sessionIds` was revoked. */
export async function listRevocations(database, sessionIds) {
  const {rows} = await database.query(
    `SELECT array_agg(id) AS "sessionIds", revoked_reason AS reason FROM sessions
     WHERE id = ANY($1) AND revoked_reason IS NOT NULL GROUP BY revoked_reason`,
    [sessionIds],
  );
  return rows;
}

export async function deleteExpiredSessions(database, now) {
  await database.query('DELETE FROM sessions WHERE expires_at < $1', [now]);
}

export async function insertTokens(
  database,
  {sessionId, generation, accessTokenHash, refreshTokenHash, expiresAt},
) {
  await database.query(
    `INSERT INTO session_tokens
       (session_id, generation, access_token_hash, refresh_token_hash, access_expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [sessionId, generation, accessTokenHash, refreshTokenHash, expiresAt],
  );
}

/** Deletes the tokens older than `generation`, and the oldest of too many newer ones. */
export async function deleteSupersededTokens(database, sessionId, generation) {
  await database.query(
    `DELETE FROM session_tokens
     WHERE session_id = $1 AND (generation < $2 OR access_token_hash IN (
       SELECT access_token_hash FROM session_tokens WHERE session_id = $1 AND generation > $2
       ORDER BY access_expires_at DESC OFFSET $3))`,
    [sessionId, generation, MAX_UNUSED_TOKEN_PAIRS],
  );
}
