// Rings of [lng, lat] for Valhalla's exclude_polygons.
import CheapRuler from 'cheap-ruler';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import DouglasPeuckerSimplifier from 'jsts/org/locationtech/jts/simplify/DouglasPeuckerSimplifier.js';
import { pointAlong } from '@zoneahead/core/geometry/distance';
import { timedRoute } from '@zoneahead/core/trips/timedRoute';

/** The exact boundary would also close the free ring road that runs along it. */
export const SHRINK_M = 10;
const SMOOTHING_M = 2;
const CORNER_SEGMENTS = 1;
const ROADBLOCK_M = 2;

const shrunk = new WeakMap();

function shrinkRing(ring) {
  const [originLng, originLat] = ring[0];
  const { kx, ky } = new CheapRuler(originLat, 'meters');
  const inMetres = new GeoJSONReader().read({
    type: 'Polygon',
    coordinates: [
      ring.map(([lng, lat]) => [
        (lng - originLng) * kx,
        (lat - originLat) * ky,
      ]),
    ],
  });
  const smooth = DouglasPeuckerSimplifier.simplify(inMetres, SMOOTHING_M);
  const core = BufferOp.bufferOp(smooth, -SHRINK_M, CORNER_SEGMENTS);
  if (core.isEmpty()) return [];
  return Array.from({ length: core.getNumGeometries() }, (_, part) =>
    core
      .getGeometryN(part)
      .getExteriorRing()
      .getCoordinates()
      .map(({ x, y }) =>
        [originLng + x / kx, originLat + y / ky].map(n => Number(n.toFixed(6))),
      ),
  );
}

/** Closes a zone's roads, except those along its very edge. */
export function zoneClosure(polygon) {
  if (!shrunk.has(polygon)) {
    shrunk.set(
      polygon,
      polygon.coordinates.flatMap(([outer]) => shrinkRing(outer)),
    );
  }
  return shrunk.get(polygon);
}

function positionAt(points, seconds) {
  const next = Math.max(
    1,
    points.findIndex(({ atS }) => atS >= seconds),
  );
  const [from, to] = [points[next - 1], points[next]];
  const share = (seconds - from.atS) / (to.atS - from.atS || 1);
  return pointAlong(from, to, share);
}

/**
 * Closes the road in the middle of each of a route's stays in a zone. Shrinking
 * erases a charged spur that is one road wide, so this shuts it instead.
 */
export function roadblocks(route, zoneId) {
  const points = timedRoute(route);
  return route.visits
    .filter(visit => visit.zoneId === zoneId)
    .map(({ enterS, exitS }) => {
      const { lat, lng } = positionAt(points, (enterS + exitS) / 2);
      const ruler = new CheapRuler(lat, 'meters');
      return [0, 90, 180, 270, 0].map(bearing =>
        ruler.destination([lng, lat], ROADBLOCK_M, bearing),
      );
    });
}
