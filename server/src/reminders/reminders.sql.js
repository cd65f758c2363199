export const listReminders = (db, vehicleId) =>
  db.rows(
    `SELECT id, vehicle_id, kind, due_date, lead_days, fire_at, state
     FROM reminders WHERE vehicle_id = $1 ORDER BY fire_at, kind`,
    [vehicleId],
  );

/**
 * Makes `plan` these vehicles' only live reminders. One that `isMissed` is kept
 * if it is already stored, but is never created.
 */
export const storePlan = (db, vehicleIds, plan) =>
  db.query(
    `WITH plan AS (
       SELECT * FROM jsonb_to_recordset($2) AS plan(
         "vehicleId" uuid, kind text, "dueDate" date, "leadDays" integer,
         "fireAt" timestamptz, state text, "isMissed" boolean)
     ), retired AS (
       UPDATE reminders SET state = 'obsolete'
       WHERE vehicle_id = ANY($1) AND state <> 'obsolete'
         AND (vehicle_id, kind, due_date, lead_days) NOT IN
           (SELECT "vehicleId", kind, "dueDate", "leadDays" FROM plan)
     )
     INSERT INTO reminders (vehicle_id, kind, due_date, lead_days, fire_at, state)
     SELECT "vehicleId", kind, "dueDate", "leadDays", "fireAt", state
     FROM plan WHERE NOT "isMissed"
     ON CONFLICT (vehicle_id, kind, due_date, lead_days)
     DO UPDATE SET state = excluded.state
     WHERE reminders.state NOT IN ('sent', excluded.state)`,
    [vehicleIds, JSON.stringify(plan)],
  );

export const markSent = (db, now) =>
  db.query(
    `UPDATE reminders SET state = 'sent'
     WHERE state = 'scheduled' AND fire_at <= $1`,
    [new Date(now)],
  );

export const deleteObsolete = (db, before) =>
  db.query("DELETE FROM reminders WHERE state = 'obsolete' AND fire_at < $1", [
    new Date(before),
  ]);
