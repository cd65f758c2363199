import CheapRuler from 'cheap-ruler';
import { boxAround } from './box.js';
import { lengthOf } from './distance.js';
import { createEdgeTree } from './edgeTree.js';

/**
 * Answers questions about one GeoJSON Polygon or MultiPolygon. Its edges are
 * indexed when first needed, so a zone that the car never nears costs nothing.
 */
export function createBoundary({ type, coordinates }) {
  const parts = type === 'Polygon' ? [coordinates] : coordinates;
  const { west, south, east, north } = boxAround(parts);
  const ruler = new CheapRuler((south + north) / 2, 'meters');
  const { kx, ky } = ruler;
  let edgeTree;
  const edges = () => (edgeTree ??= createEdgeTree(parts, ruler));

  /** Never more than the distance to the zone itself, and far cheaper. */
  function metresToBox({ lat, lng }) {
    const eastM = Math.max(west - lng, 0, lng - east) * kx;
    const northM = Math.max(south - lat, 0, lat - north) * ky;
    return lengthOf(eastM, northM);
  }

  const missesBox = (from, to) =>
    (from.lat < south && to.lat < south) ||
    (from.lat > north && to.lat > north) ||
    (from.lng < west && to.lng < west) ||
    (from.lng > east && to.lng > east);

  return {
    metresToBox,
    contains: point =>
      !missesBox(point, point) &&
      edges().contains(point.lng * kx, point.lat * ky),
    /** `{ distanceM, eastM, northM }` from the point to the nearest edge. */
    nearestEdge: ({ lat, lng }) => edges().nearest(lng * kx, lat * ky),
    /** Where a straight line meets the edge, as rising shares of its length. */
    crossings: (from, to) =>
      missesBox(from, to)
        ? []
        : edges().crossings(
            from.lng * kx,
            from.lat * ky,
            to.lng * kx,
            to.lat * ky,
          ),
  };
}
