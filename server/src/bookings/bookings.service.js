import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import {
  findPartners,
  insertBookingReferral,
  replacePartners,
} from './bookings.sql.js';

@Injectable()
@Dependencies(Database, CLOCK)
export class BookingsService {
  constructor(db, clock) {
    Object.assign(this, { db, clock });
  }

  partnersAround(search) {
    return findPartners(this.db, search);
  }

  async publishPartners(partners) {
    return { count: await replacePartners(this.db, partners) };
  }

  async refer(userId, booking) {
    const referral = await insertBookingReferral(this.db, {
      ...booking,
      userId,
      now: new Date(this.clock.now()),
    });
    if (referral) return referral;
    throw new Refusal(404, 'not-found', 'That vehicle is not in your garage.');
  }
}
