CREATE TABLE images (
  id uuid PRIMARY KEY,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE guide_entries (
  id uuid PRIMARY KEY,
  section text NOT NULL CHECK (section IN ('route', 'wildlife', 'history')),
  title text NOT NULL,
  body text NOT NULL,
  image_id uuid REFERENCES images,
  sort_order integer NOT NULL,
  updated_at timestamptz NOT NULL
);

-- Its single row outlives the starter entries, so that deleted ones are not installed again.
CREATE TABLE starter_guide_installation (
  is_installed boolean PRIMARY KEY CHECK (is_installed)
);
