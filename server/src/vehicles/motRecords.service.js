import { Dependencies, Injectable } from '@nestjs/common';
import { DAY_MS } from '@zoneahead/core/time/units';
import { BLANK_VEHICLE, withRecord } from '@zoneahead/core/vehicles/garage';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { replanReminders } from '../reminders/replanReminders.js';
import { PacedDvsa } from './dvsa/pacedDvsa.js';
import * as records from './motRecords.sql.js';
import * as sql from './vehicles.sql.js';

const WEEK_MS = 7 * DAY_MS;

const lastTestedAt = tests =>
  Math.max(0, ...tests.map(test => new Date(test.completedDate)));

// A private plate can move to a vehicle with a shorter history.
const isAnotherVehicle = (vehicle, record) =>
  ['make', 'firstUsedDate'].some(
    fact =>
      record[fact] &&
      record[fact] !== vehicle[fact] &&
      !vehicle.typedFacts.includes(fact),
  );

/** Fetches DVSA's records and lays them over stored vehicles. */
@Injectable()
@Dependencies(Database, CLOCK, PacedDvsa)
export class MotRecordsService {
  constructor(db, clock, dvsa) {
    Object.assign(this, { db, clock, dvsa });
  }

  async lookUp(userId, registration) {
    const record = await this.dvsa.lookUp(registration);
    if (!record) {
      throw new Refusal(404, 'unknown-registration', 'Registration not found');
    }
    const fetchedAt = new Date(this.clock.now());
    await records.keepLookup(this.db, {
      userId,
      registration,
      record,
      fetchedAt,
    });
    return {
      ...withRecord(BLANK_VEHICLE, record),
      registration,
      lastRefreshedAt: fetchedAt,
      tests: record.tests,
    };
  }

  /** Gives a new vehicle the record that its driver has just seen, if any. */
  async adoptLookup(vehicle) {
    const lookup = await records.takeLookup(this.db, vehicle);
    if (!lookup || this.clock.now() - lookup.fetchedAt > DAY_MS) return false;
    await this.store(vehicle, lookup);
    return true;
  }

  /** Gives updated, stale or notFound. Only the first changes what is shown. */
  async refresh({ id, userId, registration }, options) {
    const record = await this.dvsa.lookUp(registration, options);
    const now = this.clock.now();
    return this.db.transaction(async () => {
      await sql.lockGarage(this.db, userId);
      // Read now, since the driver may have edited it while DVSA answered.
      const vehicle = await sql.findVehicle(this.db, userId, id);
      if (!vehicle || !record) {
        if (vehicle) await this.noteNotFound(vehicle, now);
        return 'notFound';
      }
      if (await this.isStale(vehicle, record)) {
        await sql.scheduleRefresh(this.db, id, now + DAY_MS);
        return 'stale';
      }
      await this.store(vehicle, { record, fetchedAt: new Date(now) });
      return 'updated';
    });
  }

  async isStale(vehicle, record) {
    const held = await records.listTests(this.db, [vehicle.id]);
    return (
      lastTestedAt(record.tests) < lastTestedAt(held) &&
      !isAnotherVehicle(vehicle, record)
    );
  }

  async noteNotFound(vehicle, now) {
    if (vehicle.lookupStatus === 'pending') {
      const lookupStatus = vehicle.typedFacts.length ? 'manual' : 'notFound';
      await sql.saveVehicle(this.db, { ...vehicle, lookupStatus });
    }
    await sql.scheduleRefresh(this.db, vehicle.id, now + WEEK_MS);
  }

  async store(vehicle, { record, fetchedAt }) {
    const saved = await sql.saveVehicle(this.db, {
      ...withRecord(vehicle, record),
      lastRefreshedAt: fetchedAt,
    });
    await records.replaceTests(this.db, saved.id, record.tests);
    await sql.scheduleRefresh(this.db, saved.id, fetchedAt.getTime() + WEEK_MS);
    await replanReminders(this.db, saved.userId, this.clock.now(), saved);
  }
}
