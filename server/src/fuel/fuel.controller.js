import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { FUEL_RADIUS_M } from '@zoneahead/core/nearby/radii';
import { nearbyRules } from '@zoneahead/core/schemas/nearby';
import { ValidBody } from '../http/input.js';
import { FuelService } from './fuel.service.js';

@Controller('fuel')
@Dependencies(FuelService)
export class FuelController {
  constructor(fuel) {
    this.fuel = fuel;
  }

  @Post('search')
  @HttpCode(200)
  @Bind(ValidBody(nearbyRules(FUEL_RADIUS_M)))
  search(search) {
    return this.fuel.around(search);
  }
}
