import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@zoneahead/core/time/units';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { Jobs } from '../platform/jobs.js';
import { deleteObsolete, markSent } from './reminders.sql.js';

const JUST_AFTER_NINE = '1 9 * * *';
const KEEP_OBSOLETE_MS = 90 * DAY_MS;

/** Phones show reminders themselves; this keeps the stored states in step. */
@Injectable()
@Dependencies(Database, CLOCK, Jobs)
export class ReminderRound {
  constructor(db, clock, jobs) {
    Object.assign(this, { db, clock, jobs });
  }

  onModuleInit() {
    return this.jobs.define('reminder-round', () => this.run(), {
      cron: JUST_AFTER_NINE,
    });
  }

  async run() {
    await markSent(this.db, this.clock.now());
    await deleteObsolete(this.db, this.clock.now() - KEEP_OBSOLETE_MS);
  }
}
