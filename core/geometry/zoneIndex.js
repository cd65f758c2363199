import { createBoundary } from './boundary.js';

/**
 * Finds zones by position. A zone with no polygon is left out, and zones that
 * share a polygon object, as the ULEZ and LEZ do, make one area.
 */
export function createZoneIndex(zones) {
  const byPolygon = new Map();
  for (const { id, polygon } of zones) {
    if (!polygon) continue;
    if (!byPolygon.has(polygon)) {
      byPolygon.set(polygon, {
        zoneIds: [],
        boundary: createBoundary(polygon),
      });
    }
    byPolygon.get(polygon).zoneIds.push(id);
  }
  const areas = [...byPolygon.values()];

  const zonesAt = point =>
    areas.flatMap(({ zoneIds, boundary }) =>
      boundary.contains(point) ? zoneIds : [],
    );

  /**
   * The zones that hold the point, then those within reach, nearest first.
   * `distanceM` is to the zone's edge, from inside too.
   */
  const near = (point, withinM) =>
    areas
      .filter(({ boundary }) => boundary.metresToBox(point) <= withinM)
      .flatMap(({ zoneIds, boundary }) => {
        const isInside = boundary.contains(point);
        const { distanceM } = boundary.nearestEdge(point);
        return zoneIds.map(zoneId => ({ zoneId, isInside, distanceM }));
      })
      .filter(({ isInside, distanceM }) => isInside || distanceM <= withinM)
      .sort((a, b) => b.isInside - a.isInside || a.distanceM - b.distanceM);

  return { areas, zonesAt, near };
}
