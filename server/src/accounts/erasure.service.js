import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { Jobs } from '../platform/jobs.js';
import { RateLimits } from '../platform/rateLimits.js';
import { deleteUser } from './accounts.sql.js';
import { PasswordsService } from './passwords.service.js';
import { deleteExpiredProofs, deleteProofsOf } from './proofs.sql.js';
import { SessionsService } from './sessions.service.js';
import { deleteExpiredSessions } from './sessions.sql.js';

/** Removes what is no longer ours to keep. */
@Injectable()
@Dependencies(
  Database,
  CLOCK,
  Jobs,
  RateLimits,
  SessionsService,
  PasswordsService,
)
export class ErasureService {
  constructor(db, clock, jobs, rateLimits, sessions, passwords) {
    Object.assign(this, { db, clock, jobs, rateLimits, sessions, passwords });
  }

  onModuleInit() {
    return this.jobs.define(
      'erase-expired-sign-ins',
      () => this.eraseExpired(),
      { cron: '20 3 * * *' },
    );
  }

  async eraseExpired() {
    const now = new Date(this.clock.now());
    await deleteExpiredProofs(this.db, now);
    await deleteExpiredSessions(this.db, now);
  }

  async eraseAccount(caller, { currentPassword }) {
    await this.passwords.requireCurrent(caller.userId, currentPassword);
    await this.sessions.whileOpen(caller, async user => {
      await deleteProofsOf(this.db, user);
      await deleteUser(this.db, user.id);
      await this.rateLimits.forget([user.id, user.email]);
    });
  }
}
