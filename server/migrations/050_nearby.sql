-- Up Migration
CREATE EXTENSION IF NOT EXISTS cube;

-- Metres from the Earth's centre, so that an index can order by distance.
-- earthdistance has the like, but only a superuser can install it.
CREATE FUNCTION earth_point(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371008.8 * cosd(lat) * cosd(lng),
  6371008.8 * cosd(lat) * sind(lng),
  6371008.8 * sind(lat)
]);

CREATE TABLE car_parks (
  place_id text PRIMARY KEY,
  name text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  point cube GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
  kind text NOT NULL,
  is_customers_only boolean NOT NULL,
  is_free boolean,
  spaces integer,
  max_height_m real,
  -- In OpenStreetMap's notation, here and for fuel stations.
  opening_hours text
);
CREATE INDEX ON car_parks USING gist (point);

CREATE TABLE fuel_stations (
  site_id text PRIMARY KEY,
  brand text NOT NULL,
  address text NOT NULL,
  postcode text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  point cube GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
  is_motorway boolean NOT NULL,
  opening_hours text,
  -- Tenths of a penny a litre, each with the time that it was reported.
  e10 integer,
  e10_at timestamptz,
  e5 integer,
  e5_at timestamptz,
  b7 integer,
  b7_at timestamptz
);
CREATE INDEX ON fuel_stations USING gist (point);

CREATE TABLE partners (
  id text PRIMARY KEY,
  name text NOT NULL,
  address text,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  point cube GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
  booking_url_template text NOT NULL
);
CREATE INDEX ON partners USING gist (point);

CREATE TABLE booking_referrals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  -- No foreign key: a referral outlives its partner's place on the list.
  partner_id text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON booking_referrals (user_id);
CREATE INDEX ON booking_referrals (vehicle_id);

-- Down Migration
DROP TABLE booking_referrals, partners, fuel_stations, car_parks;
DROP FUNCTION earth_point;
