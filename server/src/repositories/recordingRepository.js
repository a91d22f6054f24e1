const RECORDING_COLUMNS = `id, channel_id AS "channelId", channel_name AS "channelName",
  file_name AS "fileName", started_at AS "startedAt", ended_at AS "endedAt",
  duration_ms AS "durationMs", size_bytes AS "sizeBytes"`;

// Selects the recordings that overlap the interval from $2 to $3.
const RECORDING_FILTER = `($1::uuid IS NULL OR channel_id = $1)
  AND ($2::timestamptz IS NULL OR coalesce(ended_at, now()) >= $2)
  AND ($3::timestamptz IS NULL OR started_at <= $3)`;

const mapRecording = row => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  endedAt: row.endedAt?.toISOString() ?? null,
});

export async function listRecordings(
  database,
  {channelId, from, to, limit, offset},
) {
  const filterValues = [channelId, from && new Date(from), to && new Date(to)];
  const [page, total] = await Promise.all([
    database.query(
      `SELECT ${RECORDING_COLUMNS} FROM recordings WHERE ${RECORDING_FILTER}
       ORDER BY started_at DESC, id LIMIT $4 OFFSET $5`,
      [...filterValues, limit, offset],
    ),
    database.query(
      `SELECT count(*)::integer FROM recordings WHERE ${RECORDING_FILTER}`,
      filterValues,
    ),
  ]);
  return {
    recordings: page.rows.map(mapRecording),
    totalCount: total.rows[0].count,
  };
}

export async function findRecording(database, recordingId) {
  const {rows} = await database.query(
    `SELECT ${RECORDING_COLUMNS} FROM recordings WHERE id = $1`,
    [recordingId],
  );
  return rows.map(mapRecording)[0];
}

/** Returns the files of unfinished rows, and those of `fileNames` that have no row. */
export async function listUnfinishedFileNames(database, fileNames) {
  const {rows} = await database.query(
    `SELECT file_name FROM recordings WHERE ended_at IS NULL
     UNION (SELECT unnest($1::text[]) EXCEPT SELECT file_name FROM recordings)`,
    [fileNames],
  );
  return rows.map(row => row.file_name);
}

/** Inserts or updates the row of `fileName`. `channelName` is used if the channel was deleted. */
export async function saveRecording(
  database,
  {
    fileName,
    channelId,
    channelName = '',
    startedAt,
    endedAt,
    durationMs,
    sizeBytes,
  },
) {
  await database.query(
    `INSERT INTO recordings
       (id, file_name, channel_id, channel_name, started_at, ended_at, duration_ms, size_bytes)
     VALUES (gen_random_uuid(), $1, (SELECT id FROM channels WHERE id = $2),
       coalesce((SELECT name FROM channels WHERE id = $2), $3), $4, $5, $6, $7)
     ON CONFLICT (file_name) DO UPDATE SET ended_at = $5, duration_ms = $6, size_bytes = $7`,
    [
      fileName,
      channelId,
      channelName,
      startedAt,
      endedAt,
      durationMs,
      sizeBytes,
    ],
  );
}

export async function deleteRecording(database, fileName) {
  await database.query('DELETE FROM recordings WHERE file_name = $1', [
    fileName,
  ]);
}
