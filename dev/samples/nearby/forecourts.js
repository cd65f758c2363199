import { HOUR_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { scatterOverTowns } from './scatter.js';

const PEOPLE_PER_FORECOURT = 22_000;

// Made-up brands, so that no real firm is given a made-up price.
const BRANDS = [
  { name: 'Larkfield', extraPence: 0 },
  { name: 'Greenacre', extraPence: 1 },
  { name: 'Northway', extraPence: 4 },
  { name: 'Kestrel', extraPence: 5 },
  { name: 'Milestone', extraPence: 7 },
];
const HOURS = [null, null, ['06:00', '22:00'], ['06:00', '23:00']];

const countFor = town =>
  1 + Math.ceil((town.population - 4000) / PEOPLE_PER_FORECOURT);

/** Each has `pence` by Fuel Finder's fuel code, and their age as `ageMs`. */
export const sampleForecourts = () =>
  scatterOverTowns(2, countFor).map(({ dice, town, ...spot }) => {
    const brand = dice.pick(BRANDS);
    const petrol = 131 + brand.extraPence + dice.below(7);
    const ending = whole => Number(`${whole}.9`);
    return {
      ...spot,
      town: town.name,
      brand: brand.name,
      hours: dice.pick(HOURS),
      ageMs:
        dice.below(dice.oneIn(3) ? 200 : 40) * HOUR_MS +
        dice.below(60) * MINUTE_MS,
      pence: {
        E10: ending(petrol),
        E5: ending(petrol + 16),
        B7_STANDARD: ending(petrol + 5 + dice.below(6)),
      },
    };
  });
