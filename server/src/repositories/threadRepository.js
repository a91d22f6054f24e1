/** Returns the columns that identify the thread which `userId` refers to by `reference`. */
export function identifyThread(userId, {threadKind, threadId}) {
  if (threadKind === 'channel') {
    return {lookupKey: threadId, channelId: threadId, userIds: [null, null]};
  }
  const userIds = [userId, threadId].sort();
  return {lookupKey: userIds.join(':'), channelId: null, userIds};
}

/** Lists the channels of the user's keys, in panel order, then the user's direct threads. */
export async function listThreads(database, userId) {
  const {rows} = await database.query(
    `WITH accessible_threads AS (
       SELECT 'channel' AS kind, channels.id AS target_id, channels.name, threads.id,
         min(ARRAY[keys.position, key_channels.position]) AS panel_order
       FROM panels
       JOIN keys ON keys.panel_id = panels.id
       JOIN key_channels ON key_channels.key_id = keys.id
       JOIN channels ON channels.id = key_channels.channel_id
       LEFT JOIN threads ON threads.channel_id = channels.id
       WHERE panels.user_id = $1
       GROUP BY channels.id, threads.id
       UNION ALL
       SELECT 'direct', users.id, users.display_name, threads.id, NULL
       FROM threads
       JOIN users ON users.id = CASE first_user_id WHEN $1 THEN second_user_id ELSE first_user_id END
       WHERE $1 IN (first_user_id, second_user_id)
     )
     SELECT kind AS "threadKind", target_id AS "threadId", name,
       coalesce(last_sequence, 0) - coalesce(sent_count + read_count, 0) AS "unreadCount",
       (SELECT id FROM messages WHERE thread_id = threads.id AND sequence = last_sequence)
         AS "lastMessageId"
     FROM accessible_threads
     LEFT JOIN threads USING (id)
     LEFT JOIN read_markers ON read_markers.thread_id = threads.id AND read_markers.user_id = $1
     ORDER BY panel_order NULLS LAST, name`,
    [userId],
  );
  return rows;
}

/** Moves the user's marker forward to `sequence`, at most to the thread's last message. */
export async function advanceReadMarker(database, thread, userId, sequence) {
  // Only messages after the new marker are counted, and a reader normally leaves none there.
  await database.query(
    `INSERT INTO read_markers AS stored (thread_id, user_id, read_sequence, read_count)
     SELECT threads.id, $2, target.sequence,
       target.sequence - coalesce(sent_count, 0) + (
         SELECT count(*) FILTER (WHERE sender_id = $2) FROM messages
         WHERE thread_id = threads.id AND sequence > target.sequence AND sequence <= last_sequence
       )
     FROM threads
     CROSS JOIN LATERAL (SELECT least($3::bigint, last_sequence) AS sequence) AS target
     LEFT JOIN read_markers ON read_markers.thread_id = threads.id AND read_markers.user_id = $2
     WHERE lookup_key = $1
     ON CONFLICT (thread_id, user_id) DO UPDATE
       SET read_sequence = excluded.read_sequence, read_count = excluded.read_count
       WHERE excluded.read_sequence > stored.read_sequence`,
    [thread.lookupKey, userId, sequence],
  );
}
