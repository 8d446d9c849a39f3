CREATE TABLE donations (
  month text PRIMARY KEY REFERENCES month_challenges,
  amount_gbp numeric(12, 2) NOT NULL CHECK (amount_gbp > 0),
  payment_date date NOT NULL,
  payment_reference text NOT NULL
);

CREATE TABLE prizes (
  id uuid PRIMARY KEY,
  month text NOT NULL,
  draw text NOT NULL CHECK (draw IN ('top20', 'min10km')),
  title text NOT NULL,
  description text NOT NULL,
  winner_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Stays set when the winner deletes their account.
  awarded_at timestamptz,
  creation_order bigserial NOT NULL
);
CREATE INDEX ON prizes (month);
