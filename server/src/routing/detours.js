import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { costlyHits } from '@zoneahead/core/trips/ranking';
import { roadblocks, SHRINK_M, zoneClosure } from './closures.js';
import { RoutingFault } from './valhallaClient.js';

const MOST_TRIES = 10;
const MOST_TRIES_A_ZONE = 4;

function zonesAroundEnds(route, index) {
  const points = decodeRoute(route.routePolyline);
  return [points[0], points.at(-1)]
    .flatMap(end => index.near(end, SHRINK_M))
    .filter(({ isInside, distanceM }) => isInside && distanceM > SHRINK_M)
    .map(({ zoneId }) => zoneId);
}

/**
 * Gives priced routes that keep out of more and more of the zones that ban or
 * charge. Zones close one at a time, worst first, so that one with no way round
 * does not spoil the rest. `routeAround(rings)` gives a priced route.
 */
export async function* detours(direct, { zones, index }, routeAround) {
  const hopeless = new Set(zonesAroundEnds(direct, index));
  const closures = new Map();
  let latest = direct;

  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const { zoneId } =
      costlyHits(latest).find(hit => !hopeless.has(hit.zoneId)) ?? {};
    if (!zoneId) return;
    const before = closures.get(zoneId) ?? [];
    const closure = before.length
      ? roadblocks(latest, zoneId)
      : zoneClosure(zones.find(({ id }) => id === zoneId).polygon);
    closures.set(zoneId, [...before, closure]);

    const route =
      before.length < MOST_TRIES_A_ZONE &&
      (await routeAround([...closures.values()].flat(2)).catch(nullIfBlocked));
    if (route) {
      yield (latest = route);
    } else {
      closures.delete(zoneId);
      hopeless.add(zoneId);
    }
  }
}

function nullIfBlocked(fault) {
  if (fault instanceof RoutingFault && fault.reason !== 'down') return null;
  throw fault;
}
