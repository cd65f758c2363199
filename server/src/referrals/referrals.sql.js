export const findReferrer = (db, referralCode) =>
  db.row('SELECT id, email FROM users WHERE referral_code = $1', [
    referralCode,
  ]);

export const insertReferral = (db, { referrerId, refereeId, createdAt }) =>
  db.query(
    `INSERT INTO referrals (referrer_id, referee_id, created_at)
     VALUES ($1, $2, $3)`,
    [referrerId, refereeId, createdAt],
  );

/** Called for each vehicle that a driver adds; only the first changes anything. */
export const qualifyReferral = (db, userId) =>
  db.query(
    `UPDATE referrals SET state = 'qualified'
     WHERE referee_id = $1 AND state = 'pending'`,
    [userId],
  );

export const tallyReferrals = (db, userId) =>
  db.row(
    `SELECT referral_code AS code,
       count(*) FILTER (WHERE state = 'qualified')::int AS qualified_count,
       count(*) FILTER (WHERE state = 'pending')::int AS pending_count
     FROM users LEFT JOIN referrals ON referrer_id = users.id
     WHERE users.id = $1 GROUP BY users.id`,
    [userId],
  );
