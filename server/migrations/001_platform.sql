-- Up Migration
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
-- A key ends with its caller's hash, by which a deleted account's counts are found.
CREATE INDEX ON rate_limits (right(key, 43));

-- Down Migration
DROP TABLE rate_limits;
