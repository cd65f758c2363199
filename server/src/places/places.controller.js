import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { placeSearchRules, positionRules } from '@zoneahead/core/schemas/place';
import { RateLimit } from '../http/access.js';
import { ValidBody } from '../http/input.js';
import { PlacesService } from './places.service.js';

// These reads are POSTs, to keep positions and search text out of URLs.
@Controller('places')
@RateLimit({ name: 'places', tries: 300, seconds: 60 })
@Dependencies(PlacesService)
export class PlacesController {
  constructor(places) {
    this.places = places;
  }

  @Post('search')
  @HttpCode(200)
  @Bind(ValidBody(placeSearchRules))
  async search(query) {
    return { places: await this.places.search(query) };
  }

  @Post('nearest')
  @HttpCode(200)
  @Bind(ValidBody(positionRules))
  async nearest(position) {
    return { name: await this.places.nameNear(position) };
  }
}
