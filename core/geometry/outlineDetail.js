import simplify from 'simplify-js';
import { boxAround } from './box.js';
import { WORLD_DP } from './units.js';

const ZOOM_STEP = 2;
const CLOSEST_LEVEL = 16;
const STREET_LEVEL = 12;
const CITY_WIDE_DEG = 0.3;

const simplified = new WeakMap();

/** Zooms share a level, so that pinching seldom draws the outlines again. */
export const detailLevel = zoom =>
  Math.min(CLOSEST_LEVEL, Math.ceil(zoom / ZOOM_STEP) * ZOOM_STEP);

const thinRing = (ring, tolerance) =>
  simplify(
    ring.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [x, y]);

const hasArea = ring => ring.length > 3;

function thin({ coordinates }, level) {
  const halfADp = 180 / (WORLD_DP * 2 ** level);
  return {
    type: 'MultiPolygon',
    coordinates: coordinates
      .map(rings => rings.map(ring => thinRing(ring, halfADp)))
      .filter(([outer]) => hasArea(outer))
      .map(rings => rings.filter(hasArea)),
  };
}

/** A MultiPolygon without the detail that a map cannot show at `level`. */
export function outlineAt(polygon, level) {
  if (!simplified.has(polygon)) simplified.set(polygon, {});
  return (simplified.get(polygon)[level] ??= thin(polygon, level));
}

/** Whether a map at `level` shows only a corner of a city-wide zone. */
export function dwarfsScreen(polygon, level) {
  const { west, east } = boxAround(outlineAt(polygon, level).coordinates);
  return level >= STREET_LEVEL && east - west > CITY_WIDE_DEG;
}
