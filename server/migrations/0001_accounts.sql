CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_subject text NOT NULL UNIQUE,
  display_name text,
  email text NOT NULL,
  weight_kg double precision,
  units text NOT NULL CHECK (units IN ('km', 'mi')),
  tracking_mode text NOT NULL CHECK (tracking_mode IN ('off', 'manual', 'auto')),
  role text NOT NULL CHECK (role IN ('rider', 'admin')),
  created_at timestamptz NOT NULL
);

-- Both hashes are keyed, so the table reveals neither addresses nor codes.
CREATE TABLE one_time_codes (
  subject_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  parent_hash text,
  family_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (family_id);
CREATE INDEX ON refresh_tokens (user_id);

-- rate-limiter-flexible inserts by column position.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
