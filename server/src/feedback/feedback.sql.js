export const insertFeedback = (db, { userId, rating, comment, createdAt }) =>
  db.row(
    `INSERT INTO feedback (user_id, rating, comment, created_at)
     VALUES ($1, $2, NULLIF($3, ''), $4)
     RETURNING id, user_id, rating, comment, created_at`,
    [userId, rating, comment, createdAt],
  );

export const listFeedback = (db, { before, limit }) =>
  db.rows(
    `SELECT feedback.id, user_id, email, rating, comment, feedback.created_at
     FROM feedback JOIN users ON users.id = user_id
     WHERE $1::integer IS NULL OR feedback.id < $1
     ORDER BY feedback.id DESC LIMIT $2`,
    [before, limit],
  );
