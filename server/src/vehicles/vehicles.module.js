import { Module } from '@nestjs/common';
import { PacedDvsa } from './dvsa/pacedDvsa.js';
import { GarageService } from './garage.service.js';
import { MotRecordsService } from './motRecords.service.js';
import { RefreshRound } from './refreshRound.js';
import { VehiclesController } from './vehicles.controller.js';

@Module({
  controllers: [VehiclesController],
  providers: [GarageService, MotRecordsService, PacedDvsa, RefreshRound],
})
export class VehiclesModule {}
