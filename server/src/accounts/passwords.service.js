import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../http/refusal.js';
import { PASSWORD_CHANGED } from '../mail/letters.js';
import { MailService } from '../mail/mail.service.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { RateLimits } from '../platform/rateLimits.js';
import * as sql from './accounts.sql.js';
import { createAccount } from './createAccount.js';
import { PASSWORDS_PER_EMAIL } from './limits.js';
import { hashPassword, isPasswordOf } from './passwordHashes.js';
import { ProofsService } from './proofs.service.js';
import { deleteProofsOf } from './proofs.sql.js';
import { SessionsService } from './sessions.service.js';

const wrongPassword = () =>
  new Refusal(401, 'wrong-password', 'Wrong email or password.');

@Injectable()
@Dependencies(
  Database,
  CLOCK,
  SessionsService,
  ProofsService,
  MailService,
  RateLimits,
)
export class PasswordsService {
  constructor(db, clock, sessions, proofs, mail, rateLimits) {
    Object.assign(this, { db, clock, sessions, proofs, mail, rateLimits });
  }

  async signUp({ password, ...details }) {
    const newcomer = { ...details, passwordHash: await hashPassword(password) };
    const [session, letter] = await this.db.transaction(async () => {
      const user = await createAccount(this.db, newcomer, this.clock.now());
      return [
        await this.sessions.open(user.id),
        await this.proofs.issue('confirm-email', user.email, user.id),
      ];
    });
    this.mail.sendAside(newcomer.email, letter);
    return { ...session, isNew: true };
  }

  async signIn({ email, password }) {
    await this.rateLimits.spend(PASSWORDS_PER_EMAIL, email);
    const user = await sql.holdCredentialsByEmail(this.db, email);
    if (!(await isPasswordOf(user, password))) throw wrongPassword();
    await this.rateLimits.restore(PASSWORDS_PER_EMAIL, email);
    return this.db.transaction(async () => {
      // The password may have been replaced while it was being checked.
      const latest = await sql.holdCredentials(this.db, user.id);
      if (latest?.passwordHash !== user.passwordHash) throw wrongPassword();
      return this.sessions.open(user.id);
    });
  }

  /** Guards a risky change with the account's password, if it has one. */
  async requireCurrent(userId, currentPassword = '') {
    const user = await sql.holdCredentials(this.db, userId);
    if (user?.passwordHash && !(await isPasswordOf(user, currentPassword))) {
      throw Refusal.ofField(
        403,
        'wrong-password',
        'currentPassword',
        "That isn't your current password.",
      );
    }
  }

  async change(caller, { currentPassword, password }) {
    await this.requireCurrent(caller.userId, currentPassword);
    const passwordHash = await hashPassword(password);
    const profile = await this.sessions.whileOpen(caller, async user => {
      await this.replace(user, passwordHash, { except: caller.sessionId });
      return sql.findProfile(this.db, user.id);
    });
    if (profile.isEmailProved)
      this.mail.sendAside(profile.email, PASSWORD_CHANGED);
    return profile;
  }

  /** Also ends all that the old password gave: sessions and emailed links. */
  async replace(user, passwordHash, keptSession) {
    await sql.setPasswordHash(this.db, user.id, passwordHash);
    await this.sessions.closeAll(user.id, keptSession);
    await deleteProofsOf(this.db, user);
  }
}
