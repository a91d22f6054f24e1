import {compareNames, foldName} from '../names.js';

const IDENTITY_COLUMNS =
  'id, username, display_name AS "displayName", role, disabled';

const USER_COLUMNS = `${IDENTITY_COLUMNS}, duck_db AS "duckDb",
  location_label AS "locationLabel", last_seen_at AS "lastSeenAt",
  (SELECT count(*)::integer FROM keys
   WHERE panel_id = (SELECT id FROM panels WHERE user_id = users.id)) AS "keyCount"`;

const mapUser = row => ({
  ...row,
  lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
});

const listFieldValues = user => [
  user.username,
  foldName(user.username),
  user.displayName,
  user.role,
  user.disabled,
  user.duckDb,
  user.passwordHash,
];

export async function listUsers(database) {
  const {rows} = await database.query(
    `SELECT ${USER_COLUMNS} FROM users ORDER BY folded_username`,
  );
  return rows
    .map(mapUser)
    .sort((user, otherUser) =>
      compareNames(user.displayName, otherUser.displayName),
    );
}

export async function findUser(database, userId) {
  const {rows} = await database.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
  return rows.map(mapUser)[0];
}

/** Returns the identity and `passwordHash` of the user with `username` in any letter case. */
export async function findAccount(database, username) {
  const {rows} = await database.query(
    `SELECT ${IDENTITY_COLUMNS}, password_hash AS "passwordHash"
     FROM users WHERE folded_username = $1`,
    [foldName(username)],
  );
  return rows[0];
}

export async function findExistingIds(database, userIds) {
  const {rows} = await database.query(
    'SELECT id FROM users WHERE id = ANY($1)',
    [userIds],
  );
  return new Set(rows.map(row => row.id));
}

export async function hasAdministrator(database) {
  const {rowCount} = await database.query(
    "SELECT FROM users WHERE role = 'admin' AND NOT disabled LIMIT 1",
  );
  return rowCount > 0;
}

/** Returns the new user's id. */
export async function insertUser(database, user) {
  const {rows} = await database.query(
    `INSERT INTO users
       (username, folded_username, display_name, role, disabled, duck_db, password_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    listFieldValues(user),
  );
  return rows[0].id;
}

/** Keeps the stored password unless `user` has a `passwordHash`. */
export async function updateUser(database, user) {
  const {rows} = await database.query(
    `UPDATE users SET username = $1, folded_username = $2, display_name = $3, role = $4,
       disabled = $5, duck_db = $6, password_hash = coalesce($7, password_hash)
     WHERE id = $8 RETURNING ${USER_COLUMNS}`,
    [...listFieldValues(user), user.id],
  );
  return mapUser(rows[0]);
}

export async function updateLocationLabel(database, userId, locationLabel) {
  await database.query('UPDATE users SET location_label = $2 WHERE id = $1', [
    userId,
    locationLabel,
  ]);
}

export async function updateLastSeen(database, userId, lastSeenAt) {
  await database.query(
    'UPDATE users SET last_seen_at = greatest(last_seen_at, $2) WHERE id = $1',
    [userId, lastSeenAt],
  );
}

/** Waits for the user's sign-ins in progress, and blocks later ones until the transaction ends. */
export async function lockUser(database, userId) {
  await database.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
