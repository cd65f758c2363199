import { Refusal } from '../http/refusal.js';
import {
  newReferralCode,
  requireReferrer,
} from '../referrals/referralCodes.js';
import { insertReferral } from '../referrals/referrals.sql.js';
import { holdCredentialsByEmail, insertUser } from './accounts.sql.js';

export const emailTaken = () =>
  Refusal.ofField(
    409,
    'email-taken',
    'email',
    'This email already has an account.',
  );

async function insertWithFreeCode(db, details) {
  const user = await insertUser(db, {
    ...details,
    referralCode: newReferralCode(),
  });
  if (user) return user;
  if (await holdCredentialsByEmail(db, details.email)) throw emailTaken();
  return insertWithFreeCode(db, details);
}

/** Takes `{ email, name, passwordHash, referralCode }`, the code a friend's. */
export const createAccount = (db, newcomer, now) =>
  db.transaction(async () => {
    const createdAt = new Date(now);
    const referrer = await requireReferrer(db, newcomer);
    const user = await insertWithFreeCode(db, { ...newcomer, createdAt });
    if (referrer) {
      await insertReferral(db, {
        referrerId: referrer.id,
        refereeId: user.id,
        createdAt,
      });
    }
    return user;
  });
