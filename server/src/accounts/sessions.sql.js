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
  db.row('DELETE FROM sessions WHERE refresh_hash = $1 RETURNING user_id', [
    refreshHash,
  ]);

export const deleteSessionsOf = (db, userId, keptId) =>
  db.query(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, keptId],
  );

export const deleteExpiredSessions = (db, now) =>
  db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
