-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  is_email_proved boolean NOT NULL DEFAULT false,
  password_hash text,
  name text NOT NULL,
  postcode text,
  referral_code text NOT NULL UNIQUE,
  alert_distance_m integer NOT NULL DEFAULT 500,
  voice_alerts boolean NOT NULL DEFAULT true,
  mot_lead_days integer[] NOT NULL DEFAULT '{30,7,1}',
  insurance_lead_days integer[] NOT NULL DEFAULT '{30,7,1}',
  push_token text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users USING hash (push_token);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Down Migration
DROP TABLE sessions, users;
