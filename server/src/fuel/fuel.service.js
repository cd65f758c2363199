import { Dependencies, Injectable } from '@nestjs/common';
import { Tally } from '../imports/tally.js';
import { withOpenings } from '../nearby/openingHours.js';
import { Database } from '../platform/database.js';
import { CLIENTS, CLOCK, LOG, SETTINGS } from '../platform/injected.js';
import { Jobs } from '../platform/jobs.js';
import { countStations, findStations } from './fuel.sql.js';
import { loadForecourts } from './loadForecourts.js';

export const REFRESH_JOB = 'refresh-fuel-prices';

@Injectable()
@Dependencies(Database, Jobs, CLIENTS, CLOCK, LOG, SETTINGS)
export class FuelService {
  constructor(db, jobs, { fuelFinder }, clock, log, settings) {
    Object.assign(this, { db, jobs, fuelFinder, clock, log, settings });
  }

  async onModuleInit() {
    const isAutomatic = this.settings.fuelRefresh === 'on';
    await this.jobs.define(REFRESH_JOB, () => this.refresh(), {
      cron: isAutomatic && '*/15 * * * *',
      // One run at a time across instances: Fuel Finder allows no more.
      policy: 'stately',
      // The next run is the retry.
      retryLimit: 0,
    });
    if (isAutomatic) await this.jobs.send(REFRESH_JOB);
  }

  async refresh() {
    const tally = new Tally();
    const stored = await loadForecourts(this.fuelFinder.forecourts(), {
      database: this.db,
      tally,
      // The feed ends in a 404, so a stray 404 would pass for a short list.
      fewest: (await countStations(this.db)) / 2,
    });
    this.log.info({ stored, ...tally }, 'fuel prices refreshed');
  }

  async around(search) {
    const { places, hasMore } = await findStations(this.db, search);
    const now = this.clock.now();
    return { places: places.map(place => withOpenings(place, now)), hasMore };
  }
}
