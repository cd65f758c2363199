import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { crossesMoreThan } from '@zoneahead/core/geometry/routeVisits';
import { quoteTrip } from '@zoneahead/core/trips/quoteTrip';
import {
  isOpen,
  isUpcoming,
  LATE_START_MS,
} from '@zoneahead/core/trips/tripStatus';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { findVehicle } from '../vehicles/vehicles.sql.js';
import { ZonesService } from '../zones/zones.service.js';
import { insertTrip, listTrips, lockTrip, updateTrip } from './trips.sql.js';

const PAGE_SIZE = 15;
const MOST_CROSSINGS = 1000;

/** An upcoming trip is priced afresh whenever it is read or changed. */
@Injectable()
@Dependencies(Database, ZonesService, CLOCK)
export class TripsService {
  constructor(db, zones, clock) {
    Object.assign(this, { db, zones, clock });
  }

  async save(userId, details) {
    const { index } = await this.zones.current();
    const route = decodeRoute(details.routePolyline);
    if (crossesMoreThan(index, route, MOST_CROSSINGS)) {
      const message = `A route may cross zones' edges at most ${MOST_CROSSINGS} times.`;
      throw Refusal.ofField(400, 'invalid', 'routePolyline', message);
    }
    const trip = await this.quote({ ...details, userId, status: 'planned' });
    const saved = await insertTrip(this.db, trip);
    if (!saved) {
      throw new Refusal(409, 'trip-exists', 'This trip is already saved.');
    }
    return saved;
  }

  async change(userId, id, changes) {
    const trip = await this.lock(userId, id);
    if (!isOpen(trip)) {
      throw new Refusal(409, 'trip-closed', `This trip is ${trip.status}.`);
    }
    return updateTrip(this.db, await this.quote({ ...trip, ...changes }));
  }

  read(userId, id) {
    return this.db.transaction(async () => {
      const trip = await this.lock(userId, id);
      if (!(await this.isStale(trip))) return trip;
      const fresh = await this.quote(trip);
      await updateTrip(this.db, fresh);
      return fresh;
    });
  }

  async page(userId, query) {
    const rows = await listTrips(this.db, {
      ...query,
      userId,
      missedBefore: this.clock.now() - LATE_START_MS,
      limit: PAGE_SIZE + 1,
    });
    const trips = [];
    for (const row of rows.slice(0, PAGE_SIZE)) {
      trips.push(
        (await this.isStale(row)) ? await this.read(userId, row.id) : row,
      );
    }
    return { trips, hasMore: rows.length > PAGE_SIZE };
  }

  async lock(userId, id) {
    const trip = await lockTrip(this.db, userId, id);
    if (!trip) {
      throw new Refusal(404, 'no-such-trip', 'This trip was not found.');
    }
    return trip;
  }

  /** A trip outlives its vehicle, and is then priced as if there were none. */
  async quote(trip) {
    const vehicle = await findVehicle(this.db, trip.userId, trip.vehicleId);
    const table = await this.zones.current();
    return quoteTrip(
      { ...trip, vehicleId: vehicle?.id ?? null },
      table,
      vehicle,
    );
  }

  async isStale(trip) {
    if (!isUpcoming(trip, this.clock.now())) return false;
    const { version } = await this.zones.current();
    return (
      trip.zoneTableVersion !== version ||
      !isDeepStrictEqual(await this.quote(trip), trip)
    );
  }
}
