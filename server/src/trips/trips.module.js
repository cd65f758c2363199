import { Module } from '@nestjs/common';
import { ZonesModule } from '../zones/zones.module.js';
import { PlannerService } from './planner.service.js';
import { TripsController } from './trips.controller.js';
import { TripsService } from './trips.service.js';

@Module({
  imports: [ZonesModule],
  controllers: [TripsController],
  providers: [PlannerService, TripsService],
})
export class TripsModule {}
