const CREDENTIALS = 'users.id, email, is_email_proved, password_hash';

/** Gives null when the email or the referral code is taken. */
export const insertUser = (db, user) =>
  db.row(
    `INSERT INTO users (email, name, password_hash, referral_code, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING
     RETURNING ${CREDENTIALS}`,
    [
      user.email,
      user.name,
      user.passwordHash,
      user.referralCode,
      user.createdAt,
    ],
  );

// referredBy is the code that was entered, which names nobody.
export const findProfile = (db, userId) =>
  db.row(
    `SELECT id, email, is_email_proved, name, postcode, referral_code,
       created_at, alert_distance_m, voice_alerts, mot_lead_days,
       insurance_lead_days, push_token,
       password_hash IS NOT NULL AS has_password,
       (SELECT referral_code FROM referrals JOIN users ON users.id = referrer_id
        WHERE referee_id = $1) AS referred_by
     FROM users WHERE id = $1`,
    [userId],
  );

// In a transaction, these two hold the row, so that changes to who may enter
// an account happen one after another.
export const holdCredentialsByEmail = (db, email) =>
  db.row(
    `SELECT ${CREDENTIALS} FROM users WHERE email = $1 FOR NO KEY UPDATE`,
    [email],
  );

export const holdCredentials = (db, userId) =>
  db.row(`SELECT ${CREDENTIALS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);

export const setPasswordHash = (db, userId, passwordHash) =>
  db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);

export const setProvedEmail = (db, userId, email) =>
  db.query(
    'UPDATE users SET email = $2, is_email_proved = true WHERE id = $1',
    [userId, email],
  );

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

/** A token names a phone, so it leaves whoever used that phone before. */
export const releasePushToken = (db, pushToken) =>
  db.query('UPDATE users SET push_token = NULL WHERE push_token = $1', [
    pushToken,
  ]);

/** Every table that holds a driver's data cascades from this row. */
export const deleteUser = (db, userId) =>
  db.query('DELETE FROM users WHERE id = $1', [userId]);
