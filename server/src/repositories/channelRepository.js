import {compareNames, foldName} from '../names.js';

const CHANNEL_COLUMNS = `id, name, kind, recording,
  ingest_token_hash IS NOT NULL AS "hasIngestToken",
  (SELECT count(*)::integer FROM key_channels WHERE channel_id = channels.id) AS "keyCount"`;

export async function listChannels(database) {
  const {rows} = await database.query(
    `SELECT ${CHANNEL_COLUMNS} FROM channels`,
  );
  return rows.sort((channel, otherChannel) =>
    compareNames(channel.name, otherChannel.name),
  );
}

export async function findChannel(database, channelId) {
  const {rows} = await database.query(
    `SELECT ${CHANNEL_COLUMNS} FROM channels WHERE id = $1`,
    [channelId],
  );
  return rows[0];
}

/** Returns the id of the channel with `name` in any letter case. */
export async function findIdByName(database, name) {
  const {rows} = await database.query(
    'SELECT id FROM channels WHERE folded_name = $1',
    [foldName(name)],
  );
  return rows[0]?.id;
}

/** Returns a map from id to kind for those of `channelIds` that exist. */
export async function findKinds(database, channelIds) {
  const {rows} = await database.query(
    'SELECT id, kind FROM channels WHERE id = ANY($1)',
    [channelIds],
  );
  return new Map(rows.map(row => [row.id, row.kind]));
}

export async function matchesIngestToken(database, channelId, tokenHash) {
  const {rowCount} = await database.query(
    'SELECT FROM channels WHERE id = $1 AND ingest_token_hash = $2',
    [channelId, tokenHash],
  );
  return rowCount > 0;
}

export async function insertChannel(database, {name, kind, recording}) {
  const {rows} = await database.query(
    `INSERT INTO channels (name, folded_name, kind, recording) VALUES ($1, $2, $3, $4)
     RETURNING ${CHANNEL_COLUMNS}`,
    [name, foldName(name), kind, recording],
  );
  return rows[0];
}

export async function updateChannel(database, channelId, {name, recording}) {
  const {rows} = await database.query(
    `UPDATE channels SET name = $2, folded_name = $3, recording = $4 WHERE id = $1
     RETURNING ${CHANNEL_COLUMNS}`,
    [channelId, name, foldName(name), recording],
  );
  return rows[0];
}

export async function updateIngestToken(database, channelId, tokenHash) {
  const {rows} = await database.query(
    `UPDATE channels SET ingest_token_hash = $2 WHERE id = $1 RETURNING ${CHANNEL_COLUMNS}`,
    [channelId, tokenHash],
  );
  return rows[0];
}

export async function deleteChannel(database, channelId) {
  await database.query('DELETE FROM channels WHERE id = $1', [channelId]);
}
