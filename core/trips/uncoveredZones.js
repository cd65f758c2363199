import { metresBetween } from '../geometry/distance.js';
import { decodeRoute } from '../geometry/routeLine.js';
import { assessZone } from '../zones/assessZone.js';

const NEAR_M = 2500;

/** Zones with no boundary that apply to the vehicle and lie near the route. */
export function uncoveredZonesNear(
  { routePolyline, departAt },
  zones,
  vehicle,
) {
  const points = decodeRoute(routePolyline);
  return zones.filter(
    zone =>
      !zone.polygon &&
      assessZone(zone, vehicle, departAt).applies &&
      points.some(point => metresBetween(point, zone.centre) < NEAR_M),
  );
}
