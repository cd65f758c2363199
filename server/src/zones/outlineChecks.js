import { formatCount } from '@zoneahead/core/format/amounts';
import { createBoundary } from '@zoneahead/core/geometry/boundary';
import { boxAround, boxHolds } from '@zoneahead/core/geometry/box';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';

const MOST_POINTS = 100_000;
const MOST_CROSSINGS = 10_000;

/** A fault in a boundary, worded for whoever supplied it. */
export class OutlineFault extends Error {}

const isListOf = (isItem, least) => list =>
  Array.isArray(list) && list.length >= least && list.every(isItem);
const isPosition = at =>
  Array.isArray(at) && Number.isFinite(at[0]) && Number.isFinite(at[1]);
const isPolygon = isListOf(isListOf(isPosition, 4), 1);

function findPolygons(geoJson) {
  if (Array.isArray(geoJson)) return geoJson.flatMap(findPolygons);
  if (geoJson?.type === 'Polygon') return [geoJson.coordinates];
  if (geoJson?.type === 'MultiPolygon') return [geoJson.coordinates].flat();
  const inner = geoJson?.features ?? geoJson?.geometries ?? geoJson?.geometry;
  return inner ? findPolygons(inner) : [];
}

export const mapPositions = (parts, change) =>
  parts.map(rings => rings.map(ring => ring.map(at => change(at))));

/** The rings of every polygon in any GeoJSON, without heights. */
export function polygonsIn(geoJson) {
  const found = findPolygons(geoJson);
  if (!found.length) {
    throw new OutlineFault('It holds no GeoJSON Polygon or MultiPolygon');
  }
  if (!found.every(isPolygon)) {
    throw new OutlineFault('Each ring needs four or more pairs of numbers');
  }
  if (found.flat(2).length > MOST_POINTS) {
    throw new OutlineFault(`It has over ${formatCount(MOST_POINTS)} points`);
  }
  const parts = mapPositions(found, ([x, y]) => [x, y]);
  if (parts.flat().some(ring => String(ring[0]) !== String(ring.at(-1)))) {
    throw new OutlineFault('Each ring must end at its first point');
  }
  return parts;
}

export function requireInUk(parts) {
  const stray = parts.flat(2).find(([lng, lat]) => !isInUkBounds({ lat, lng }));
  if (!stray) return;
  const [lat, lng] = stray;
  throw new OutlineFault(
    isInUkBounds({ lat, lng })
      ? 'Its points are latitude first; GeoJSON puts longitude first'
      : `The point [${stray.join(', ')}] is outside the UK; check that it was saved in WGS84`,
  );
}

/** Untying points that are out of order would use up the server's memory. */
export function requireUntangled(parts) {
  const boundary = createBoundary({ type: 'MultiPolygon', coordinates: parts });
  const rings = mapPositions(parts, ([lng, lat]) => ({ lat, lng })).flat();
  const isMidEdge = share => share > 0.001 && share < 0.999;
  let crossings = 0;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const shares = boundary.crossings(ring[i - 1], ring[i]);
      crossings += shares.filter(isMidEdge).length;
      if (crossings > MOST_CROSSINGS) {
        throw new OutlineFault('It is tangled; check the order of its points');
      }
    }
  }
}

export const boundsHold = (outline, point) =>
  boxHolds(boxAround(outline.coordinates), point);
