-- Up Migration
CREATE TABLE trips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
  origin jsonb NOT NULL,
  destination jsonb NOT NULL,
  depart_at timestamptz NOT NULL,
  status text NOT NULL
    CHECK (status IN ('planned', 'driving', 'completed', 'cancelled')),
  route_polyline text NOT NULL,
  timing jsonb NOT NULL,
  distance_m integer NOT NULL,
  via text[] NOT NULL,
  tolls text[] NOT NULL,
  has_ferry boolean NOT NULL,
  visits jsonb NOT NULL,
  zone_table_version integer NOT NULL,
  zone_hits jsonb NOT NULL,
  total_pence integer NOT NULL,
  prohibited text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON trips (user_id, status, depart_at, id);
CREATE INDEX ON trips (vehicle_id);

-- Down Migration
DROP TABLE trips;
