import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.js';
import { CLOCK, LOG } from '../platform/injected.js';
import { Jobs } from '../platform/jobs.js';
import { MotRecordsService } from './motRecords.service.js';
import { claimDueVehicle } from './vehicles.sql.js';

const QUEUE = 'mot-refresh';
const EVERY_MINUTE = '* * * * *';
const VEHICLES_PER_ROUND = 100;
const FAILURES_BEFORE_RESTING = 3;

/**
 * Refreshes whichever vehicles are due: each a week after its last check, so
 * the calls spread over the week, and pending ones before any other.
 */
@Injectable()
@Dependencies(Database, CLOCK, LOG, Jobs, MotRecordsService)
export class RefreshRound {
  constructor(db, clock, log, jobs, motRecords) {
    Object.assign(this, { db, clock, log, jobs, motRecords });
  }

  onModuleInit() {
    // The "short" policy lets only one round wait, however often it is asked for.
    return this.jobs.define(QUEUE, () => this.run(), {
      cron: EVERY_MINUTE,
      policy: 'short',
      retryLimit: 0,
    });
  }

  onModuleDestroy() {
    this.isStopping = true;
  }

  runSoon() {
    return this.jobs.send(QUEUE);
  }

  async run() {
    let failures = 0;
    for (let count = 0; count < VEHICLES_PER_ROUND; count += 1) {
      if (this.isStopping || failures === FAILURES_BEFORE_RESTING) return;
      const vehicle = await this.claimNext();
      if (!vehicle) return;
      try {
        await this.motRecords.refresh(vehicle, { inBackground: true });
      } catch (err) {
        failures += 1;
        this.log.warn({ err }, 'MOT refresh failed');
      }
    }
    await this.runSoon();
  }

  async claimNext() {
    const now = this.clock.now();
    return (
      (await claimDueVehicle(this.db, { isPending: true, now })) ??
      claimDueVehicle(this.db, { isPending: false, now })
    );
  }
}
