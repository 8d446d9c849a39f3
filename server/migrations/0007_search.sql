CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Removes the differences that a search ignores: case, accents, styled letters and curly apostrophes.
CREATE FUNCTION fold_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$
    SELECT translate(lower(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f]', '', 'g')), '‘’', '''''')
  $$;

-- A query has no line breaks, so it never matches across two fields.
ALTER TABLE users ADD COLUMN search_text text GENERATED ALWAYS AS (
  fold_search_text(coalesce(display_name || E'\n', '') || auth_subject || E'\n' || email)
) STORED;
CREATE INDEX ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX ON users (search_text COLLATE "C", id);

ALTER TABLE teams ADD COLUMN search_text text GENERATED ALWAYS AS (fold_search_text(name)) STORED;
CREATE INDEX ON teams USING gin (search_text gin_trgm_ops);
CREATE INDEX ON teams (search_text COLLATE "C", id);
