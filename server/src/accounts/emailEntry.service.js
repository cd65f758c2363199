import { Dependencies, Injectable } from '@nestjs/common';
import { newcomerRules } from '@zoneahead/core/schemas/account';
import { checkInput } from '../http/input.js';
import { NO_ACCOUNT, PASSWORD_CHANGED } from '../mail/letters.js';
import { MailService } from '../mail/mail.service.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { RateLimits } from '../platform/rateLimits.js';
import * as sql from './accounts.sql.js';
import { createAccount } from './createAccount.js';
import { lettersPerEmail, PASSWORDS_PER_EMAIL } from './limits.js';
import { hashPassword } from './passwordHashes.js';
import { PasswordsService } from './passwords.service.js';
import { ProofsService } from './proofs.service.js';
import { SessionsService } from './sessions.service.js';

/** The two ways in through an inbox: a sign-in link, and a password reset. */
@Injectable()
@Dependencies(
  Database,
  CLOCK,
  SessionsService,
  PasswordsService,
  ProofsService,
  MailService,
  RateLimits,
)
export class EmailEntryService {
  constructor(db, clock, sessions, passwords, proofs, mail, rateLimits) {
    Object.assign(this, { db, clock, sessions, passwords });
    Object.assign(this, { proofs, mail, rateLimits });
  }

  // Every address gets a letter, so only its reader learns if it has an account.
  async request({ purpose, email }) {
    await this.rateLimits.spend(lettersPerEmail(purpose), email);
    const user = await sql.holdCredentialsByEmail(this.db, email);
    const letter =
      user || purpose === 'sign-in'
        ? await this.proofs.issue(purpose, email, user?.id)
        : NO_ACCOUNT;
    await this.mail.send(email, letter);
  }

  async check({ purpose, ...evidence }) {
    const { email } = await this.proofs.check(purpose, evidence);
    return {
      email,
      isNew: !(await sql.holdCredentialsByEmail(this.db, email)),
    };
  }

  async signIn(form) {
    const proof = await this.proofs.check('sign-in', form);
    return this.db.transaction(async () => {
      const known = await this.redeem(proof);
      const user = known ?? (await this.welcome(proof.email, form));
      // Anyone could have set a password before the address was proved.
      const wasReclaimed = known?.isEmailProved === false;
      if (wasReclaimed) await this.passwords.replace(user, null);
      return { ...(await this.admit(user)), isNew: !known, wasReclaimed };
    });
  }

  async resetPassword({ password, ...evidence }) {
    const proof = await this.proofs.check('reset-password', evidence);
    const passwordHash = await hashPassword(password);
    const session = await this.db.transaction(async () => {
      const user = await this.redeem(proof);
      await this.passwords.replace(user, passwordHash);
      return this.admit(user);
    });
    await this.rateLimits.restore(PASSWORDS_PER_EMAIL, proof.email);
    this.mail.sendAside(proof.email, PASSWORD_CHANGED);
    return session;
  }

  /** Uses the proof up, and gives the account at its address, if any. */
  async redeem(proof) {
    const user = await sql.holdCredentialsByEmail(this.db, proof.email);
    await this.proofs.useUp(proof);
    return user;
  }

  welcome(email, form) {
    const newcomer = { ...checkInput(newcomerRules, form), email };
    return createAccount(this.db, newcomer, this.clock.now());
  }

  async admit({ id, email }) {
    await sql.setProvedEmail(this.db, id, email);
    return this.sessions.open(id);
  }
}
