-- Up Migration
CREATE TABLE referrals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  referrer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  referee_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'qualified')),
  created_at timestamptz NOT NULL,
  CHECK (referrer_id <> referee_id)
);
CREATE INDEX ON referrals (referrer_id, state);

-- Down Migration
DROP TABLE referrals;
