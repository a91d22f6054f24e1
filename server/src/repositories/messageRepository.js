const MESSAGE_COLUMNS =
  'messages.id, sequence, body, sent_at AS "sentAt", sender_id AS "senderId"';

const SELECT_MESSAGES = `SELECT ${MESSAGE_COLUMNS},
    coalesce(users.display_name, sender_name) AS "senderName"
  FROM messages
  JOIN threads ON threads.id = messages.thread_id
  LEFT JOIN users ON users.id = messages.sender_id`;

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

export async function findMessages(database, messageIds) {
  const {rows} = await database.query(
    `${SELECT_MESSAGES} WHERE messages.id = ANY($1)`,
    [messageIds],
  );
  return rows;
}

export async function findSentMessage(database, thread, {id, sender}) {
  const {rows} = await database.query(
    `${SELECT_MESSAGES} WHERE messages.id = $1 AND sender_id = $2 AND lookup_key = $3`,
    [id, sender.id, thread.lookupKey],
  );
  return rows[0];
}

/**
 * Lists the `limit` messages that follow the sequence `after`, or without `after` the last `limit`,
 * in sequence order. `before` is an exclusive upper bound.
 */
export async function listMessages(database, thread, {before, after, limit}) {
  // Sequences have no gaps, so a page is a closed range and no plan has to sort the whole thread.
  const {rows} = await database.query(
    `${SELECT_MESSAGES}
     CROSS JOIN LATERAL (
       SELECT least(last_sequence, $2::bigint - 1, $3::bigint + $4::integer) AS last_sequence
     ) AS page
     WHERE lookup_key = $1
       AND sequence > coalesce($3, page.last_sequence - $4) AND sequence <= page.last_sequence
     ORDER BY sequence`,
    [thread.lookupKey, before, after, limit],
  );
  return rows;
}

/**
 * Appends a message to `thread` and returns it. Returns null, and changes nothing, if `id` is in
 * use or if the sender or the thread's target has been deleted.
 */
export async function insertMessage(database, thread, {id, sender, body}) {
  try {
    // The thread's row stays locked until the commit, so sequences become visible in order.
    const {rows} = await database.query(
      `WITH thread AS (
         INSERT INTO threads (lookup_key, channel_id, first_user_id, second_user_id, last_sequence)
         VALUES ($1, $2, $3, $4, 1)
         ON CONFLICT (lookup_key) DO UPDATE SET last_sequence = threads.last_sequence + 1
         RETURNING id, last_sequence
       ), marker AS (
         INSERT INTO read_markers (thread_id, user_id, sent_count) SELECT id, $5, 1 FROM thread
         ON CONFLICT (thread_id, user_id) DO UPDATE SET sent_count = read_markers.sent_count + 1
       )
       INSERT INTO messages (thread_id, sequence, sender_id, sender_name, id, body)
       SELECT id, last_sequence, $5, $6, $7, $8 FROM thread
       RETURNING ${MESSAGE_COLUMNS}, sender_name AS "senderName"`,
      [
        thread.lookupKey,
        thread.channelId,
        ...thread.userIds,
        sender.id,
        sender.displayName,
        id,
        body,
      ],
    );
    return rows[0];
  } catch (error) {
    if ([UNIQUE_VIOLATION, FOREIGN_KEY_VIOLATION].includes(error.code)) {
      return null;
    }
    throw error;
  }
}
