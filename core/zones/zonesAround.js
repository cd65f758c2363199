import { metresBetween } from '../geometry/distance.js';

export const NEARBY_M = 10_000;

/**
 * `{ zone, isInside, distanceM }` for the zones at or near a point, the nearest
 * first. A zone with no boundary is measured to its centre.
 */
export function zonesAround({ zones, index }, point) {
  const measured = index.near(point, NEARBY_M);
  return zones
    .flatMap(zone => {
      const { isInside = false, distanceM } = zone.polygon
        ? (measured.find(({ zoneId }) => zoneId === zone.id) ?? {})
        : { distanceM: metresBetween(point, zone.centre) };
      return isInside || distanceM <= NEARBY_M
        ? { zone, isInside, distanceM: isInside ? 0 : distanceM }
        : [];
    })
    .sort((a, b) => a.distanceM - b.distanceM);
}
