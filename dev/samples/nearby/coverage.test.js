import Flatbush from 'flatbush';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import {
  FUEL_RADIUS_M,
  PARTNER_RADIUS_M,
  USUAL_PARKING_RADIUS_M,
} from '@zoneahead/core/nearby/radii';
import { ukTowns } from '../../../server/src/places/import/ukTowns.js';
import { sampleCarParks } from './carParks.js';
import { sampleForecourts } from './forecourts.js';
import { samplePartners } from './partners.js';

const towns = ukTowns();
const britishTowns = towns.filter(town => town.nation !== 'Northern Ireland');

test.each([
  ['a car park', sampleCarParks, USUAL_PARKING_RADIUS_M, towns],
  ['a fuel station', sampleForecourts, FUEL_RADIUS_M, towns],
  ['a partner garage', samplePartners, PARTNER_RADIUS_M, britishTowns],
])(
  'every town has %s within the usual radius',
  (_, sample, radiusM, served) => {
    const places = sample();
    const index = new Flatbush(places.length);
    places.forEach(({ lat, lng }) => index.add(lng, lat));
    index.finish();
    const lacksOne = town =>
      index
        .neighbors(town.lng, town.lat, 5)
        .every(at => metresBetween(town, places[at]) > radiusM);
    expect(served.filter(lacksOne)).toEqual([]);
  },
);
