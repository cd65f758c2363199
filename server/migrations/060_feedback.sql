-- Up Migration
CREATE TABLE feedback (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON feedback (user_id);

-- Down Migration
DROP TABLE feedback;
