-- Up Migration
CREATE TABLE zone_table (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  version integer NOT NULL,
  updated_at timestamptz NOT NULL
);
INSERT INTO zone_table (version, updated_at) VALUES (0, 'epoch');

CREATE TABLE zones (
  id text PRIMARY KEY,
  position integer GENERATED ALWAYS AS IDENTITY,
  -- json, not jsonb: it is only read whole, and keeps the editor's key order.
  details json NOT NULL,
  edited_fields text[] NOT NULL,
  version integer NOT NULL,
  updated_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE zones, zone_table;
