import { CAR_PARK_KINDS } from '@zoneahead/core/nearby/carParks';
import { scatterOverTowns } from './scatter.js';

const PEOPLE_PER_CAR_PARK = 7000;
const CITY_POPULATION = 60_000;

const TOWN_KINDS = ['surface', 'surface', 'surface', 'roadside'];
const CITY_KINDS = [
  ...TOWN_KINDS,
  'multi-storey',
  'multi-storey',
  'underground',
];
const HOURS = [
  ...[null, null, '24/7', '24/7', '06:00-22:00'],
  'Mo-Sa 07:00-19:00; Su 10:00-16:00',
  'Mo-Fr 17:30-23:00; Sa,Su 08:00-23:00',
];

const countFor = town => 1 + Math.round(town.population / PEOPLE_PER_CAR_PARK);

export const sampleCarParks = () =>
  scatterOverTowns(1, countFor).map(({ id, lat, lng, street, town, dice }) => {
    const isCity = town.population > CITY_POPULATION;
    const kind = dice.pick(isCity ? CITY_KINDS : TOWN_KINDS);
    const isBuilding = !TOWN_KINDS.includes(kind);
    const isCustomersOnly = kind === 'surface' && dice.oneIn(6);
    const mostSpaces = { roadside: 16, surface: 120 }[kind] ?? 600;
    return {
      placeId: id,
      name: `${street} ${CAR_PARK_KINDS[kind].toLowerCase()}`,
      lat,
      lng,
      kind,
      isCustomersOnly,
      isFree: isCustomersOnly || dice.pick([false, null, !isCity]),
      spaces: mostSpaces - dice.below(mostSpaces * 0.75),
      maxHeightM: isBuilding ? dice.pick([1.9, 2, 2.1]) : null,
      openingHours: dice.pick(HOURS),
    };
  });
