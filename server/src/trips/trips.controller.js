import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { boolean, object, string } from 'yup';
import {
  newTripRules,
  planRules,
  tripChangeRules,
} from '@zoneahead/core/schemas/trip';
import {
  planToWire,
  tripFromWire,
  tripToWire,
} from '@zoneahead/core/trips/tripWire';
import { RateLimit, UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody, ValidId, ValidQuery } from '../http/input.js';
import { PlannerService } from './planner.service.js';
import { TripsService } from './trips.service.js';

const CURSOR = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const listRules = object({
  list: string().oneOf(['upcoming', 'past']).default('upcoming'),
  after: string().matches(CURSOR, 'Use the "next" of the page before'),
  withRoutes: boolean().default(false),
});

const toCursor = ({ departAt, id }) => `${departAt}_${id}`;

function fromCursor(cursor) {
  const [, departAt, id] = CURSOR.exec(cursor);
  return { departAt: Number(departAt), id };
}

@Controller('trips')
@Dependencies(PlannerService, TripsService)
export class TripsController {
  constructor(planner, trips) {
    Object.assign(this, { planner, trips });
  }

  @Post('plan')
  @HttpCode(200)
  @RateLimit({ name: 'plan', tries: 60, seconds: 300 })
  @Bind(ValidBody(planRules))
  async plan(journey) {
    return planToWire(await this.planner.plan(tripFromWire(journey)));
  }

  @Post()
  @ExactlyOnce()
  @Bind(UserId(), ValidBody(newTripRules))
  async save(userId, trip) {
    return tripToWire(await this.trips.save(userId, tripFromWire(trip)));
  }

  @Get()
  @Bind(UserId(), ValidQuery(listRules))
  async list(userId, { after, ...query }) {
    const { trips, hasMore } = await this.trips.page(userId, {
      ...query,
      after: after && fromCursor(after),
    });
    return {
      trips: trips.map(tripToWire),
      next: hasMore ? toCursor(trips.at(-1)) : null,
    };
  }

  @Get(':id')
  @Bind(UserId(), ValidId())
  async read(userId, id) {
    return tripToWire(await this.trips.read(userId, id));
  }

  @Patch(':id')
  @ExactlyOnce()
  @Bind(UserId(), ValidId(), ValidBody(tripChangeRules))
  async change(userId, id, changes) {
    return tripToWire(
      await this.trips.change(userId, id, tripFromWire(changes)),
    );
  }
}
