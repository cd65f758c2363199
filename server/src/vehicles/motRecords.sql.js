/** Newest first. A fail and its pass can share a second; the pass came later. */
export const listTests = (db, vehicleIds) =>
  db.rows(
    `SELECT id, vehicle_id, completed_date, result, expiry_date, odometer_value,
       odometer_unit, defects
     FROM mot_tests WHERE vehicle_id = ANY($1)
     ORDER BY completed_date DESC NULLS LAST, result DESC`,
    [vehicleIds],
  );

export const deleteTests = (db, vehicleId) =>
  db.query('DELETE FROM mot_tests WHERE vehicle_id = $1', [vehicleId]);

export async function replaceTests(db, vehicleId, tests) {
  await deleteTests(db, vehicleId);
  await db.query(
    `INSERT INTO mot_tests (vehicle_id, completed_date, result, expiry_date,
       odometer_value, odometer_unit, defects)
     SELECT $1, test.* FROM jsonb_to_recordset($2) AS test(
       "completedDate" timestamptz, result text, "expiryDate" date,
       "odometerValue" integer, "odometerUnit" text, defects jsonb)`,
    [vehicleId, JSON.stringify(tests)],
  );
}

export const keepLookup = (db, { userId, registration, record, fetchedAt }) =>
  db.query(
    `INSERT INTO mot_lookups (user_id, registration, record, fetched_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT (user_id)
     DO UPDATE SET (registration, record, fetched_at) = ($2, $3, $4)`,
    [userId, registration, record, fetchedAt],
  );

export const takeLookup = (db, { userId, registration }) =>
  db.row(
    `DELETE FROM mot_lookups WHERE user_id = $1 AND registration = $2
     RETURNING record, fetched_at`,
    [userId, registration],
  );
