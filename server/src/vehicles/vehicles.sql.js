import { BLANK_VEHICLE } from '@zoneahead/core/vehicles/garage';

const FIELDS = Object.keys(BLANK_VEHICLE);
const COLUMNS = FIELDS.map(field =>
  field.replace(/[A-Z]/g, '_$&').toLowerCase(),
).join(', ');
const VEHICLE = `id, user_id, registration, created_at, ${COLUMNS}`;

const slotsFrom = first => FIELDS.map((_, n) => `$${first + n}`).join(', ');
const valuesOf = vehicle => FIELDS.map(field => vehicle[field]);

/** Makes one driver's changes take turns, and gives their reminder lead days. */
export const lockGarage = (db, userId) =>
  db.row(
    `SELECT mot_lead_days, insurance_lead_days FROM users
     WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );

export const listVehicles = (db, userId) =>
  db.rows(
    `SELECT ${VEHICLE} FROM vehicles
     WHERE user_id = $1 AND deleted_at IS NULL ORDER BY added_order`,
    [userId],
  );

/** Null when it is deleted or another driver's. */
export const findVehicle = (db, userId, id) =>
  db.row(
    `SELECT ${VEHICLE} FROM vehicles
     WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [userId, id],
  );

/** Null when the id is taken. A new vehicle is due a refresh at once. */
export const insertVehicle = (db, vehicle) =>
  db.row(
    `INSERT INTO vehicles
       (id, user_id, registration, created_at, next_refresh_at, ${COLUMNS})
     VALUES ($1, $2, $3, $4, $4, ${slotsFrom(5)})
     ON CONFLICT DO NOTHING RETURNING ${VEHICLE}`,
    [
      vehicle.id,
      vehicle.userId,
      vehicle.registration,
      vehicle.createdAt,
      ...valuesOf(vehicle),
    ],
  );

export const saveVehicle = (db, vehicle) =>
  db.row(
    `UPDATE vehicles SET (${COLUMNS}) = (${slotsFrom(2)})
     WHERE id = $1 RETURNING ${VEHICLE}`,
    [vehicle.id, ...valuesOf(vehicle)],
  );

export const markDeleted = (db, userId, id, now) =>
  db.row(
    `UPDATE vehicles SET deleted_at = coalesce(deleted_at, $3)
     WHERE user_id = $1 AND id = $2 RETURNING id`,
    [userId, id, new Date(now)],
  );

export const scheduleRefresh = (db, id, time) =>
  db.query(
    'UPDATE vehicles SET next_refresh_at = $2, refresh_attempts = 0 WHERE id = $1',
    [id, new Date(time)],
  );

/**
 * Takes the vehicle that has been due longest. Its retry is booked first, after
 * a minute that doubles up to 17 hours, so a failure or crash needs no tidying.
 */
export const claimDueVehicle = (db, { isPending, now }) =>
  db.row(
    `UPDATE vehicles SET
       next_refresh_at = $2::timestamptz
         + interval '1 minute' * 2 ^ least(refresh_attempts, 10),
       refresh_attempts = refresh_attempts + 1
     WHERE id = (
       SELECT id FROM vehicles
       WHERE deleted_at IS NULL AND (lookup_status = 'pending') = $1
         AND next_refresh_at <= $2
       ORDER BY next_refresh_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id, user_id, registration`,
    [isPending, new Date(now)],
  );
