-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- One row for each way of writing a place's name. Keys hold only a-z and 0-9.
CREATE TABLE place_names (
  key text COLLATE "C" NOT NULL,
  place_id text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  area text NOT NULL,
  area_keys text COLLATE "C" NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  fame real NOT NULL
);

-- Indexed apart, so that millions of addresses never crowd out a town.
CREATE UNIQUE INDEX ON place_names (key, place_id)
  WHERE kind IN ('street', 'postcode');
CREATE UNIQUE INDEX ON place_names (key, place_id)
  WHERE kind NOT IN ('street', 'postcode');

CREATE INDEX ON place_names USING gin (key gin_trgm_ops)
  WITH (fastupdate = off) WHERE kind = 'town';

-- In the UK a degree of longitude is about 0.6 of a degree of latitude.
CREATE INDEX ON place_names USING gist (point(lng * 0.6, lat))
  WHERE kind IN ('town', 'district');

-- Down Migration
DROP TABLE place_names;
