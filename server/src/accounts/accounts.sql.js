const PROFILE = `id, email, name, postcode, created_at, alert_distance_m,
  voice_alerts, mot_lead_days, insurance_lead_days`;

export const insertUser = (db, { email, name, passwordHash, createdAt }) =>
  db.row(
    `INSERT INTO users (email, name, password_hash, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, name, passwordHash, createdAt],
  );

export const findProfile = (db, userId) =>
  db.row(`SELECT ${PROFILE} FROM users WHERE id = $1`, [userId]);

export const findCredentials = (db, email) =>
  db.row('SELECT id, password_hash FROM users WHERE email = $1', [email]);

export const insertSession = (db, { userId, refreshHash, expiresAt }) =>
  db.row(
    `INSERT INTO sessions (user_id, refresh_hash, expires_at)
     VALUES ($1, $2, $3) RETURNING id, user_id`,
    [userId, refreshHash, expiresAt],
  );

export const extendSession = (db, { refreshHash, now, expiresAt }) =>
  db.row(
    `UPDATE sessions SET expires_at = $3
     WHERE refresh_hash = $1 AND expires_at > $2 RETURNING id, user_id`,
    [refreshHash, now, expiresAt],
  );

export const findSession = (db, id) =>
  db.row('SELECT id AS session_id, user_id FROM sessions WHERE id = $1', [id]);

export const deleteSession = (db, refreshHash) =>
  db.query('DELETE FROM sessions WHERE refresh_hash = $1', [refreshHash]);

/** Changes only the fields that `changes` holds. */
export const updateProfile = (db, userId, changes) =>
  db.query(
    `UPDATE users SET
       name = coalesce($2, name),
       alert_distance_m = coalesce($3, alert_distance_m),
       voice_alerts = coalesce($4, voice_alerts),
       mot_lead_days = coalesce($5, mot_lead_days),
       insurance_lead_days = coalesce($6, insurance_lead_days),
       postcode = CASE WHEN $7 THEN $8 ELSE postcode END,
       push_token = CASE WHEN $9 THEN $10 ELSE push_token END
     WHERE id = $1`,
    [
      userId,
      changes.name,
      changes.alertDistanceM,
      changes.voiceAlerts,
      changes.motLeadDays,
      changes.insuranceLeadDays,
      changes.postcode !== undefined,
      changes.postcode,
      changes.pushToken !== undefined,
      changes.pushToken,
    ],
  );
