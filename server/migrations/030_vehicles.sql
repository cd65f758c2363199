-- Up Migration
CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  registration text NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  colour text,
  fuel_type text NOT NULL,
  hybrid_fuel text,
  first_used_date date,
  mot_expiry date,
  first_mot_due date,
  has_recall boolean NOT NULL,
  category text NOT NULL,
  nickname text,
  insurance_expiry date,
  euro_standard integer,
  zone_compliant boolean,
  auto_pay boolean NOT NULL,
  historic_tax_class boolean NOT NULL,
  exempt_zone_ids text[] NOT NULL,
  mot_reminders boolean NOT NULL,
  insurance_reminders boolean NOT NULL,
  lookup_status text NOT NULL
    CHECK (lookup_status IN ('pending', 'ok', 'notFound', 'manual')),
  -- The facts that the driver typed, which a refresh leaves alone.
  typed_facts text[] NOT NULL,
  last_refreshed_at timestamptz,
  next_refresh_at timestamptz NOT NULL,
  refresh_attempts integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  added_order bigint GENERATED ALWAYS AS IDENTITY,
  deleted_at timestamptz
);
CREATE INDEX ON vehicles (user_id);
CREATE UNIQUE INDEX ON vehicles (user_id, registration) WHERE deleted_at IS NULL;
CREATE INDEX ON vehicles (next_refresh_at)
  WHERE deleted_at IS NULL AND lookup_status = 'pending';
CREATE INDEX ON vehicles (next_refresh_at)
  WHERE deleted_at IS NULL AND lookup_status <> 'pending';

CREATE TABLE mot_tests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  completed_date timestamptz,
  result text NOT NULL CHECK (result IN ('PASSED', 'FAILED')),
  expiry_date date,
  odometer_value integer,
  odometer_unit text,
  defects jsonb NOT NULL
);
CREATE INDEX ON mot_tests (vehicle_id);

-- A driver's latest lookup, so that adding that vehicle needs no second call.
CREATE TABLE mot_lookups (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  registration text NOT NULL,
  record jsonb NOT NULL,
  fetched_at timestamptz NOT NULL
);

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('mot', 'insurance')),
  due_date date NOT NULL,
  lead_days integer NOT NULL,
  fire_at timestamptz NOT NULL,
  state text NOT NULL
    CHECK (state IN ('scheduled', 'sent', 'dismissed', 'obsolete')),
  UNIQUE (vehicle_id, kind, due_date, lead_days)
);
CREATE INDEX ON reminders (state, fire_at);

-- Down Migration
DROP TABLE reminders, mot_lookups, mot_tests, vehicles;
