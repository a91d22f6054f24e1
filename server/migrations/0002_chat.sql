-- Up Migration

-- A row is created with the thread's first message. lookup_key is the channel id, or both user ids.
CREATE TABLE threads (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  lookup_key text NOT NULL UNIQUE,
  channel_id uuid REFERENCES channels ON DELETE CASCADE,
  first_user_id uuid REFERENCES users ON DELETE CASCADE,
  second_user_id uuid REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL,
  CHECK (num_nulls(first_user_id, second_user_id) = 2 * num_nonnulls(channel_id)),
  CHECK (first_user_id < second_user_id)
);

CREATE INDEX ON threads (channel_id);
CREATE INDEX ON threads (first_user_id);
CREATE INDEX ON threads (second_user_id);

-- sequence counts from 1 within a thread, in commit order and without gaps.
-- sender_name is shown once the sender has been deleted.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  sender_name text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (thread_id, sequence)
);

CREATE INDEX ON messages (sender_id);

-- sent_count counts the user's own messages, and read_count the others' up to read_sequence.
-- The unread count is threads.last_sequence - sent_count - read_count, so it needs no scan.
CREATE TABLE read_markers (
  thread_id bigint REFERENCES threads ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  read_sequence integer NOT NULL DEFAULT 0,
  read_count integer NOT NULL DEFAULT 0,
  sent_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (thread_id, user_id)
);

CREATE INDEX ON read_markers (user_id);
