import { routeVisits } from '../geometry/routeVisits.js';
import { priceTrip } from '../zones/priceTrip.js';
import { timedRoute } from './timedRoute.js';

function visitsUnder({ version, zones, index }, trip) {
  if (trip.visits && trip.zoneTableVersion === version) return {};
  if (trip.routePolyline) {
    const visits = routeVisits(index, timedRoute(trip));
    return { visits, zoneTableVersion: version };
  }
  const stillExists = ({ zoneId }) => zones.some(({ id }) => id === zoneId);
  return { visits: trip.visits.filter(stillExists) };
}

/**
 * The trip with its `visits`, `zoneHits`, `totalPence` and `prohibited` brought
 * up to date for a `{ version, zones, index }` table and a vehicle. The route
 * is walked again only when the table has changed.
 */
export function quoteTrip(trip, table, vehicle) {
  const visited = { ...trip, ...visitsUnder(table, trip) };
  const { visits, departAt } = visited;
  return {
    ...visited,
    ...priceTrip({ zones: table.zones, visits, vehicle, departAt }),
  };
}
