CREATE TABLE teams (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  -- The name in the form used for uniqueness, computed by the server.
  name_key text NOT NULL UNIQUE,
  join_code text NOT NULL UNIQUE,
  -- Always a current member, maintained under the team's lock. A foreign key would lock the
  -- successor's user row after the team, and deadlock with the deletion of their account.
  captain_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);

-- Half-open intervals [joined_at, left_at).
CREATE TABLE memberships (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  left_at timestamptz
);
CREATE UNIQUE INDEX ON memberships (user_id) WHERE left_at IS NULL;
CREATE INDEX ON memberships (user_id, joined_at);
CREATE INDEX ON memberships (team_id, left_at);
