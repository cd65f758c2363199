import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { parkingRules } from '@zoneahead/core/schemas/nearby';
import { ValidBody } from '../http/input.js';
import { ParkingService } from './parking.service.js';

@Controller('parking')
@Dependencies(ParkingService)
export class ParkingController {
  constructor(parking) {
    this.parking = parking;
  }

  @Post('search')
  @HttpCode(200)
  @Bind(ValidBody(parkingRules))
  search(search) {
    return this.parking.around(search);
  }
}
