const SETTINGS_COLUMNS = 'name, duck_db AS "duckDb"';

export async function getSettings(database) {
  const {rows} = await database.query(
    `SELECT ${SETTINGS_COLUMNS} FROM server_settings`,
  );
  return rows[0];
}

export async function updateSettings(database, {name, duckDb}) {
  const {rows} = await database.query(
    `UPDATE server_settings SET name = coalesce($1, name), duck_db = coalesce($2, duck_db)
     RETURNING ${SETTINGS_COLUMNS}`,
    [name, duckDb],
  );
  return rows[0];
}
