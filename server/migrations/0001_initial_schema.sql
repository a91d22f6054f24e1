-- Up Migration

CREATE TABLE server_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL,
  duck_db double precision NOT NULL
);

INSERT INTO server_settings (name, duck_db) VALUES ('Cuedial', -15);

-- The server computes the folded_* columns, because lower() depends on the database's locale.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL,
  folded_username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('crew', 'talent', 'admin')),
  disabled boolean NOT NULL DEFAULT false,
  duck_db double precision,
  location_label text NOT NULL DEFAULT '',
  last_seen_at timestamptz
);

-- A revoked session is kept until it expires, so that an offline device learns the reason.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  client text NOT NULL CHECK (client IN ('app', 'console')),
  expires_at timestamptz NOT NULL,
  revoked_reason text
);

CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  access_expires_at timestamptz NOT NULL
);

CREATE INDEX ON session_tokens (session_id);

CREATE TABLE channels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  folded_name text NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('partyline', 'program')),
  recording boolean NOT NULL DEFAULT false,
  ingest_token_hash bytea
);

CREATE TABLE panels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  layout text NOT NULL DEFAULT 'grid' CHECK (layout IN ('dial', 'grid')),
  version integer NOT NULL DEFAULT 1
);

CREATE TABLE keys (
  id uuid PRIMARY KEY,
  panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
  position integer NOT NULL,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('channel', 'group', 'direct', 'program')),
  talk_mode text NOT NULL CHECK (talk_mode IN ('momentary', 'latching', 'both')),
  can_talk boolean NOT NULL,
  can_listen boolean NOT NULL,
  UNIQUE (panel_id, position)
);

CREATE TABLE key_channels (
  key_id uuid REFERENCES keys ON DELETE CASCADE,
  channel_id uuid REFERENCES channels ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (key_id, channel_id)
);

CREATE INDEX ON key_channels (channel_id);

CREATE TABLE key_users (
  key_id uuid REFERENCES keys ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (key_id, user_id)
);

CREATE INDEX ON key_users (user_id);

CREATE TABLE recordings (
  id uuid PRIMARY KEY,
  channel_id uuid REFERENCES channels ON DELETE SET NULL,
  channel_name text NOT NULL,
  file_name text NOT NULL UNIQUE,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  duration_ms integer NOT NULL,
  size_bytes integer NOT NULL
);

CREATE INDEX ON recordings (started_at);
CREATE INDEX ON recordings (channel_id, started_at);
