import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { USUAL_PARKING_RADIUS_M } from '@zoneahead/core/parking/carParks';
import { nearbyRules } from '@zoneahead/core/schemas/nearby';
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
  @Bind(ValidBody(nearbyRules(USUAL_PARKING_RADIUS_M)))
  search(search) {
    return this.parking.around(search);
  }
}
