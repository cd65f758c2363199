import { Dependencies, Injectable } from '@nestjs/common';
import { withOpenings } from '../nearby/openingHours.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { findCarParks } from './parking.sql.js';

@Injectable()
@Dependencies(Database, CLOCK)
export class ParkingService {
  constructor(db, clock) {
    Object.assign(this, { db, clock });
  }

  async around(search) {
    const { places, hasMore } = await findCarParks(this.db, search);
    const at = search.at ? Date.parse(search.at) : this.clock.now();
    return { places: places.map(place => withOpenings(place, at)), hasMore };
  }
}
