import { Dependencies, Injectable } from '@nestjs/common';
import { ADDRESS_IN_USE, EMAIL_CHANGED } from '../mail/letters.js';
import { MailService } from '../mail/mail.service.js';
import { Database } from '../platform/database.js';
import { RateLimits } from '../platform/rateLimits.js';
import * as sql from './accounts.sql.js';
import { emailTaken } from './createAccount.js';
import { lettersPerEmail } from './limits.js';
import { PasswordsService } from './passwords.service.js';
import { ProofsService } from './proofs.service.js';
import { deleteProofsOf } from './proofs.sql.js';
import { SessionsService } from './sessions.service.js';

const PURPOSE = 'confirm-email';

/** A signed-in driver proves an address: the one they have, or a new one. */
@Injectable()
@Dependencies(
  Database,
  SessionsService,
  PasswordsService,
  ProofsService,
  MailService,
  RateLimits,
)
export class EmailChangeService {
  constructor(db, sessions, passwords, proofs, mail, rateLimits) {
    Object.assign(this, { db, sessions, passwords, proofs, mail, rateLimits });
  }

  async request(caller, { email, currentPassword }) {
    const holder = await sql.holdCredentialsByEmail(this.db, email);
    const isOwn = holder?.id === caller.userId;
    if (!isOwn)
      await this.passwords.requireCurrent(caller.userId, currentPassword);
    await this.rateLimits.spend(lettersPerEmail(PURPOSE), email);
    const letter =
      holder && !isOwn
        ? ADDRESS_IN_USE
        : await this.sessions.whileOpen(caller, () =>
            this.proofs.issue(PURPOSE, email, caller.userId),
          );
    await this.mail.send(email, letter);
  }

  // It takes the inbox and the session together: an owner who taps a letter
  // that a stranger asked for does not confirm the stranger's password.
  async confirm(caller, evidence) {
    const proof = await this.proofs.check(PURPOSE, evidence, caller);
    const before = await this.sessions.whileOpen(caller, async user => {
      const holder = await sql.holdCredentialsByEmail(this.db, proof.email);
      if (holder && holder.id !== user.id) throw emailTaken();
      await this.proofs.useUp(proof);
      await deleteProofsOf(this.db, user);
      await sql.setProvedEmail(this.db, user.id, proof.email);
      return user;
    });
    if (before.isEmailProved && before.email !== proof.email) {
      this.mail.sendAside(before.email, EMAIL_CHANGED);
    }
    return sql.findProfile(this.db, caller.userId);
  }
}
