import { metresBetween } from '@zoneahead/core/geometry/distance';
import { groupBy } from '../../platform/groupBy.js';
import { nameKey } from '../nameWords.js';
import { ukTowns } from './ukTowns.js';

const LEAST_HUB_POPULATION = 20_000;
const HUB_REACH_DEGREES = { lat: 0.3, lng: 0.5 };
const SAME_TOWN_M = 8000;
const SETTLEMENTS = ['town', 'district'];

/** The larger town that people would say this one is near. */
function hubOf(town, hubs) {
  const pull = hub => hub.population / metresBetween(town, hub) ** 1.5;
  return hubs
    .filter(
      hub =>
        hub.nation === town.nation &&
        hub.population > 2 * town.population &&
        Math.abs(hub.lat - town.lat) < HUB_REACH_DEGREES.lat &&
        Math.abs(hub.lng - town.lng) < HUB_REACH_DEGREES.lng,
    )
    .map(hub => ({ name: hub.name, pull: pull(hub) }))
    .sort((a, b) => b.pull - a.pull)[0];
}

function townPlaces() {
  const towns = ukTowns();
  const large = towns.filter(town => town.population >= LEAST_HUB_POPULATION);
  const hubs = large.filter(town => !hubOf(town, large));
  return towns.map((town, rank) => {
    const hub = hubOf(town, hubs) ?? hubOf(town, towns);
    return {
      id: `town-${rank}`,
      kind: 'town',
      name: town.name,
      areas: [hub && `Near ${hub.name}`, town.nation],
      lat: town.lat,
      lng: town.lng,
      fame: Math.log10(Math.max(town.population, 1000)),
    };
  });
}

/**
 * Adds the GeoNames towns that `places` lacks, which is how Northern Ireland is
 * covered. A town in both is listed once, ranked by GeoNames' population.
 */
export async function* withTowns(places) {
  const unmatched = groupBy(townPlaces(), town => nameKey(town.name));
  function takeTwin(place) {
    const namesakes = unmatched.get(nameKey(place.name)) ?? [];
    const position = namesakes.findIndex(
      town => metresBetween(town, place) < SAME_TOWN_M,
    );
    return position < 0 ? null : namesakes.splice(position, 1)[0];
  }

  for await (const place of places) {
    const twin = SETTLEMENTS.includes(place.kind) && takeTwin(place);
    yield twin ? { ...place, fame: twin.fame } : place;
  }
  yield* [...unmatched.values()].flat();
}
