import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Token checks, gzip and new database connections share Node's four worker
// threads, and would all wait behind a rush of sign-ins.
const inTurn = pLimit(2);

// Keyboards differ in how they spell an accented letter.
const normalised = password => password.normalize('NFKC');

export const hashPassword = password => inTurn(hash, normalised(password));

export async function isPasswordOf(user, password) {
  if (user?.passwordHash) {
    return inTurn(verify, user.passwordHash, normalised(password));
  }
  // The same work as a real check, so the delay does not reveal an account.
  await hashPassword(password);
  return false;
}
