import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AccountsModule } from './accounts/accounts.module.js';
import { HealthController } from './health/health.controller.js';
import { AccessGuard } from './http/accessGuard.js';
import { ErrorReplies } from './http/errorReplies.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { FeedbackModule } from './feedback/feedback.module.js';
import { FuelModule } from './fuel/fuel.module.js';
import { LinksModule } from './links/links.module.js';
import { ParkingModule } from './parking/parking.module.js';
import { PlacesModule } from './places/places.module.js';
import { ReferralsModule } from './referrals/referrals.module.js';
import { RemindersModule } from './reminders/reminders.module.js';
import { TripsModule } from './trips/trips.module.js';
import { VehiclesModule } from './vehicles/vehicles.module.js';
import { ZonesModule } from './zones/zones.module.js';

@Module({
  imports: [
    AccountsModule,
    BookingsModule,
    FeedbackModule,
    FuelModule,
    LinksModule,
    ParkingModule,
    PlacesModule,
    ReferralsModule,
    RemindersModule,
    TripsModule,
    VehiclesModule,
    ZonesModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ErrorReplies },
  ],
})
export class RootModule {
  /** Offers each [token, value] pair to every feature. */
  static with(handedIn) {
    return {
      module: RootModule,
      global: true,
      providers: handedIn.map(([provide, useValue]) => ({ provide, useValue })),
      exports: handedIn.map(([token]) => token),
    };
  }
}
