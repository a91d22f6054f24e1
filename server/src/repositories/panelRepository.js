import {getTargetUserIds} from '@cuedial/protocol';

// One statement, so that a panel's version and contents come from the same snapshot.
const SELECT_PANELS = `
  SELECT panels.id, layout, version,
    json_build_object('id', owner.id, 'displayName', owner.display_name, 'role', owner.role) AS owner,
    to_json(ARRAY(
      SELECT json_build_object('id', keys.id, 'label', label, 'type', type,
        'talkMode', talk_mode, 'canTalk', can_talk, 'canListen', can_listen,
        'channels', ARRAY(
          SELECT (SELECT json_build_object('id', id, 'name', name, 'kind', kind, 'recording', recording)
                  FROM channels WHERE id = key_channels.channel_id)
          FROM key_channels WHERE key_id = keys.id ORDER BY key_channels.position),
        'users', ARRAY(
          SELECT (SELECT json_build_object('id', id, 'displayName', display_name, 'role', role)
                  FROM users WHERE id = key_users.user_id)
          FROM key_users WHERE key_id = keys.id ORDER BY key_users.position))
      FROM keys WHERE panel_id = panels.id ORDER BY keys.position)) AS keys
  FROM panels JOIN users AS owner ON owner.id = panels.user_id
  WHERE panels.user_id = ANY($1)`;

const INSERT_KEYS = `
  WITH input AS (
    SELECT * FROM json_to_recordset($1) AS key (id uuid, "panelId" uuid, position integer,
      label text, type text, "talkMode" text, "canTalk" boolean, "canListen" boolean,
      "targetChannelIds" uuid[], "targetUserIds" uuid[])
  ), inserted_keys AS (
    INSERT INTO keys (id, panel_id, position, label, type, talk_mode, can_talk, can_listen)
    SELECT id, "panelId", position, label, type, "talkMode", "canTalk", "canListen" FROM input
  ), inserted_channels AS (
    INSERT INTO key_channels (key_id, channel_id, position)
    SELECT input.id, target.* FROM input, unnest("targetChannelIds") WITH ORDINALITY AS target
  )
  INSERT INTO key_users (key_id, user_id, position)
  SELECT input.id, target.* FROM input, unnest("targetUserIds") WITH ORDINALITY AS target`;

const listIds = records => records.map(record => record.id);

const removeDuplicates = records => [
  ...new Map(records.map(record => [record.id, record])).values(),
];

const mapPanel = ({owner, keys, ...panel}) => ({
  ...panel,
  userId: owner.id,
  keys: keys.map(({channels, users, ...key}, position) => ({
    ...key,
    panelId: panel.id,
    position,
    targetChannelIds: listIds(channels),
    targetUserId: key.type === 'direct' ? users[0].id : null,
    targetUserIds: key.type === 'direct' ? [] : listIds(users),
  })),
  channels: removeDuplicates(keys.flatMap(key => key.channels)),
  users: removeDuplicates([owner, ...keys.flatMap(key => key.users)]),
});

export async function listPanels(database, ownerIds) {
  const {rows} = await database.query(SELECT_PANELS, [ownerIds]);
  return rows.map(mapPanel);
}

export async function listOwnersTargetingChannel(database, channelId) {
  const {rows} = await database.query(
    `SELECT DISTINCT panels.user_id AS id FROM key_channels
     JOIN keys ON keys.id = key_id JOIN panels ON panels.id = panel_id
     WHERE channel_id = $1`,
    [channelId],
  );
  return listIds(rows);
}

export async function listOwnersTargetingUser(database, userId) {
  const {rows} = await database.query(
    `SELECT DISTINCT panels.user_id AS id FROM key_users
     JOIN keys ON keys.id = key_id JOIN panels ON panels.id = panel_id
     WHERE key_users.user_id = $1`,
    [userId],
  );
  return listIds(rows);
}

export async function findKeyIdsOnOtherPanels(database, panelId, keyIds) {
  const {rows} = await database.query(
    'SELECT id FROM keys WHERE id = ANY($2) AND panel_id <> $1',
    [panelId, keyIds],
  );
  return listIds(rows);
}

export async function insertPanel(database, ownerId) {
  await database.query('INSERT INTO panels (user_id) VALUES ($1)', [ownerId]);
}

/** Stores `layout` and each panel's own `keys` on all `panels`. Needs a transaction. */
export async function replaceContents(database, layout, panels) {
  const panelIds = listIds(panels);
  const keys = panels.flatMap(panel =>
    panel.keys.map((key, position) => ({
      ...key,
      panelId: panel.id,
      position,
      targetUserIds: getTargetUserIds(key),
    })),
  );
  await database.query('UPDATE panels SET layout = $2 WHERE id = ANY($1)', [
    panelIds,
    layout,
  ]);
  await database.query('DELETE FROM keys WHERE panel_id = ANY($1)', [panelIds]);
  await database.query(INSERT_KEYS, [JSON.stringify(keys)]);
}

export async function incrementVersions(database, ownerIds) {
  await database.query(
    'UPDATE panels SET version = version + 1 WHERE user_id = ANY($1)',
    [ownerIds],
  );
}

export async function deleteKeysWithoutTargets(database, ownerIds) {
  await database.query(
    `DELETE FROM keys USING panels
     WHERE panels.id = panel_id AND panels.user_id = ANY($1)
       AND NOT EXISTS (SELECT FROM key_channels WHERE key_id = keys.id)
       AND NOT EXISTS (SELECT FROM key_users WHERE key_id = keys.id)`,
    [ownerIds],
  );
}
