/** A new proof replaces the last one for the same address and purpose. */
export const storeProof = (db, proof) =>
  db.query(
    `INSERT INTO email_proofs
       (email, purpose, user_id, link_hash, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email, purpose) DO UPDATE SET
       user_id = $3, link_hash = $4, code_hash = $5, expires_at = $6,
       wrong_tries = 0`,
    [
      proof.email,
      proof.purpose,
      proof.userId,
      proof.linkHash,
      proof.codeHash,
      proof.expiresAt,
    ],
  );

export const findProofByLink = (db, { purpose, linkHash, now }) =>
  db.row(
    `SELECT email, user_id, link_hash FROM email_proofs
     WHERE link_hash = $1 AND purpose = $2 AND expires_at > $3`,
    [linkHash, purpose, now],
  );

/** Compares and counts in one statement, so parallel guesses gain no tries. */
export const tryCode = (db, { email, purpose, codeHash, now, mostTries }) =>
  db.row(
    `UPDATE email_proofs SET wrong_tries = wrong_tries + (code_hash <> $3)::int
     WHERE email = $1 AND purpose = $2 AND expires_at > $4 AND wrong_tries < $5
     RETURNING email, user_id, link_hash, code_hash = $3 AS is_right`,
    [email, purpose, codeHash, now, mostTries],
  );

export const deleteProof = (db, linkHash) =>
  db.row('DELETE FROM email_proofs WHERE link_hash = $1 RETURNING email', [
    linkHash,
  ]);

export const deleteProofsOf = (db, { id, email }) =>
  db.query('DELETE FROM email_proofs WHERE user_id = $1 OR email = $2', [
    id,
    email,
  ]);

export const deleteExpiredProofs = (db, now) =>
  db.query('DELETE FROM email_proofs WHERE expires_at <= $1', [now]);
