-- Up Migration
-- An emailed link and code. user_id is null for an address with no account.
CREATE TABLE email_proofs (
  email text NOT NULL,
  purpose text NOT NULL
    CHECK (purpose IN ('sign-in', 'reset-password', 'confirm-email')),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  link_hash bytea NOT NULL UNIQUE,
  code_hash bytea NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);
CREATE INDEX ON email_proofs (user_id);

-- Down Migration
DROP TABLE email_proofs;
