import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { PARTNER_RADIUS_M } from '@zoneahead/core/nearby/radii';
import {
  bookingReferralRules,
  partnerListRules,
} from '@zoneahead/core/schemas/bookings';
import { nearbyRules } from '@zoneahead/core/schemas/nearby';
import { AdminOnly, UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody } from '../http/input.js';
import { BookingsService } from './bookings.service.js';

@Controller()
@Dependencies(BookingsService)
export class BookingsController {
  constructor(bookings) {
    this.bookings = bookings;
  }

  @Post('partners/search')
  @HttpCode(200)
  @Bind(ValidBody(nearbyRules(PARTNER_RADIUS_M)))
  search(search) {
    return this.bookings.partnersAround(search);
  }

  @Post('admin/partners')
  @HttpCode(200)
  @AdminOnly()
  @Bind(ValidBody(partnerListRules))
  upload({ partners }) {
    return this.bookings.publishPartners(partners);
  }

  @Post('booking-referrals')
  @ExactlyOnce()
  @Bind(UserId(), ValidBody(bookingReferralRules))
  refer(userId, booking) {
    return this.bookings.refer(userId, booking);
  }
}
