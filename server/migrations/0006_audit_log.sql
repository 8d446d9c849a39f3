-- Holds no names or addresses, so that deleting an account leaves nothing personal here.
CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  subject_user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
-- Deleting an account clears both foreign keys.
CREATE INDEX ON audit_log (actor_id);
CREATE INDEX ON audit_log (subject_user_id) WHERE subject_user_id IS NOT NULL;
