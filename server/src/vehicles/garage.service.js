import { Dependencies, Injectable } from '@nestjs/common';
import { londonDate } from '@zoneahead/core/time/london';
import { isMotExempt } from '@zoneahead/core/vehicles/deadlines';
import {
  newVehicle,
  RECORD_FACTS,
  whyNotAdd,
  withChanges,
} from '@zoneahead/core/vehicles/garage';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { qualifyReferral } from '../referrals/referrals.sql.js';
import { listReminders, storePlan } from '../reminders/reminders.sql.js';
import { replanReminders } from '../reminders/replanReminders.js';
import { MotRecordsService } from './motRecords.service.js';
import { deleteTests, listTests } from './motRecords.sql.js';
import { RefreshRound } from './refreshRound.js';
import * as sql from './vehicles.sql.js';

const notInGarage = () =>
  new Refusal(404, 'no-such-vehicle', 'This vehicle is not in your garage.');

@Injectable()
@Dependencies(Database, CLOCK, MotRecordsService, RefreshRound)
export class GarageService {
  constructor(db, clock, motRecords, refreshRound) {
    Object.assign(this, { db, clock, motRecords, refreshRound });
  }

  async list(userId) {
    return this.withTests(await sql.listVehicles(this.db, userId));
  }

  async read(userId, id) {
    const [vehicle] = await this.withTests([await this.require(userId, id)]);
    return vehicle;
  }

  async reminders(userId, id) {
    await this.require(userId, id);
    return listReminders(this.db, id);
  }

  async lookUp(userId, registration) {
    return this.withExemption(
      await this.motRecords.lookUp(userId, registration),
    );
  }

  async add(userId, details) {
    await sql.lockGarage(this.db, userId);
    const garage = await sql.listVehicles(this.db, userId);
    const obstacle = whyNotAdd(garage, details.registration);
    if (obstacle) throw new Refusal(409, obstacle.code, obstacle.message);

    const now = this.clock.now();
    const vehicle = await sql.insertVehicle(
      this.db,
      newVehicle({ ...details, userId, createdAt: new Date(now) }),
    );
    if (!vehicle) throw new Refusal(409, 'id-taken', 'This id is in use.');
    if (!(await this.motRecords.adoptLookup(vehicle))) {
      await replanReminders(this.db, userId, now, vehicle);
      await this.refreshRound.runSoon();
    }
    await qualifyReferral(this.db, userId);
    return this.read(userId, vehicle.id);
  }

  async change(userId, id, changes) {
    await sql.lockGarage(this.db, userId);
    const vehicle = await sql.saveVehicle(
      this.db,
      withChanges(await this.require(userId, id), changes),
    );
    await replanReminders(this.db, userId, this.clock.now(), vehicle);
    const isCleared = fact => fact in changes && !changes[fact];
    if (RECORD_FACTS.some(isCleared)) {
      await sql.scheduleRefresh(this.db, id, this.clock.now());
    }
    return this.withExemption(vehicle);
  }

  async remove(userId, id) {
    await sql.lockGarage(this.db, userId);
    if (!(await sql.markDeleted(this.db, userId, id, this.clock.now()))) {
      throw notInGarage();
    }
    await deleteTests(this.db, id);
    await storePlan(this.db, [id], []);
  }

  async refresh(userId, id) {
    const outcome = await this.motRecords.refresh(
      await this.require(userId, id),
    );
    return { outcome, vehicle: await this.read(userId, id) };
  }

  async require(userId, id) {
    const vehicle = await sql.findVehicle(this.db, userId, id);
    if (!vehicle) throw notInGarage();
    return vehicle;
  }

  withExemption(vehicle) {
    const today = londonDate(this.clock.now());
    return { ...vehicle, motExempt: isMotExempt(vehicle, today) };
  }

  async withTests(vehicles) {
    const histories = new Map(vehicles.map(({ id }) => [id, []]));
    const tests = await listTests(this.db, [...histories.keys()]);
    for (const { vehicleId, ...test } of tests) {
      histories.get(vehicleId).push(test);
    }
    return vehicles.map(vehicle => ({
      ...this.withExemption(vehicle),
      tests: histories.get(vehicle.id),
    }));
  }
}
