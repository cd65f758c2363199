import { randomInt } from 'node:crypto';
import { REFERRAL_CODE_LENGTH } from '@zoneahead/core/schemas/account';
import { Refusal } from '../http/refusal.js';
import { findReferrer } from './referrals.sql.js';

// No look-alikes (0 O, 1 I L), and no vowels to spell a word by chance.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

export const newReferralCode = () =>
  Array.from(
    { length: REFERRAL_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

// name+anything@ reaches the same person as name@.
const mailboxOf = email => email.replace(/\+[^@]*/, '');

const refuse = (code, message) =>
  Refusal.ofField(422, code, 'referralCode', message);

/** The driver whose code a newcomer gave, or null if they gave none. */
export async function requireReferrer(db, { referralCode, email }) {
  if (!referralCode) return null;
  const referrer = await findReferrer(db, referralCode);
  if (!referrer) {
    throw refuse(
      'unknown-referral',
      "We don't know this code. Check it with your friend, or leave it empty.",
    );
  }
  if (mailboxOf(referrer.email) === mailboxOf(email)) {
    throw refuse('self-referral', "You can't use your own referral code.");
  }
  return referrer;
}
