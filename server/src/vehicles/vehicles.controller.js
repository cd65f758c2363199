import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import {
  newVehicleRules,
  plateRules,
  vehicleChangeRules,
} from '@zoneahead/core/schemas/vehicle';
import { RateLimit, UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody, ValidId, ValidQuery } from '../http/input.js';
import { GarageService } from './garage.service.js';

// Enough to fill a garage in one sitting, but not to drain the shared DVSA quota.
const LOOKUP_LIMIT = { name: 'mot-lookup', tries: 200, seconds: 3600 };

@Controller('vehicles')
@Dependencies(GarageService)
export class VehiclesController {
  constructor(garage) {
    this.garage = garage;
  }

  @Get()
  @Bind(UserId())
  async list(userId) {
    return { vehicles: await this.garage.list(userId) };
  }

  @Get('lookup')
  @RateLimit(LOOKUP_LIMIT)
  @Bind(UserId(), ValidQuery(plateRules))
  lookUp(userId, { reg }) {
    return this.garage.lookUp(userId, reg);
  }

  @Post()
  @ExactlyOnce()
  @Bind(UserId(), ValidBody(newVehicleRules))
  add(userId, details) {
    return this.garage.add(userId, details);
  }

  @Get(':id')
  @Bind(UserId(), ValidId())
  read(userId, id) {
    return this.garage.read(userId, id);
  }

  @Patch(':id')
  @ExactlyOnce()
  @Bind(UserId(), ValidId(), ValidBody(vehicleChangeRules))
  change(userId, id, changes) {
    return this.garage.change(userId, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @ExactlyOnce()
  @Bind(UserId(), ValidId())
  remove(userId, id) {
    return this.garage.remove(userId, id);
  }

  @Post(':id/refresh')
  @HttpCode(200)
  @RateLimit(LOOKUP_LIMIT)
  @Bind(UserId(), ValidId())
  refresh(userId, id) {
    return this.garage.refresh(userId, id);
  }

  @Get(':id/reminders')
  @Bind(UserId(), ValidId())
  async reminders(userId, id) {
    return { reminders: await this.garage.reminders(userId, id) };
  }
}
