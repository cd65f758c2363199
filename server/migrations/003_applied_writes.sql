-- Up Migration
-- Kept for the account's life, since a phone may replay a write at any age.
CREATE TABLE applied_writes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  write_id uuid NOT NULL,
  reply json,
  PRIMARY KEY (user_id, write_id)
);

-- Down Migration
DROP TABLE applied_writes;
