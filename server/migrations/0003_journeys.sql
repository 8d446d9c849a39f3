CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Every published version is kept; the highest publication_order is current.
CREATE TABLE trail_versions (
  version text PRIMARY KEY,
  segments jsonb NOT NULL,
  publication_order bigserial NOT NULL
);

CREATE TABLE journeys (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The user's team at started_at.
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  month text NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
  source text NOT NULL CHECK (source IN ('manual', 'auto')),
  total_meters integer NOT NULL,
  trail_meters integer NOT NULL CHECK (trail_meters BETWEEN 0 AND total_meters),
  start_place text,
  end_place text,
  status text NOT NULL CHECK (status IN ('synced', 'rejected')),
  reject_reason text CHECK ((reject_reason IS NOT NULL) = (status = 'rejected')),
  polyline text NOT NULL,
  trail_version text NOT NULL,
  is_late_upload boolean NOT NULL,
  uploaded_at timestamptz NOT NULL,
  EXCLUDE USING gist (user_id WITH =, tstzrange(started_at, ended_at) WITH &&)
    WHERE (status = 'synced')
);
CREATE INDEX ON journeys (user_id, started_at DESC, id DESC);
CREATE INDEX ON journeys (team_id) WHERE team_id IS NOT NULL;

CREATE TABLE journey_tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  journey_id uuid NOT NULL,
  PRIMARY KEY (user_id, journey_id)
);
