import { pointToLineDistance } from '@turf/turf';
import fc from 'fast-check';
import { pointOffset } from './distance.js';
import { detailLevel, dwarfsScreen, outlineAt } from './outlineDetail.js';

const CENTRE = { lat: 51.5, lng: -0.12 };
const EQUATOR_M = 40_075_000;

function ringOf(radiiM) {
  const ring = radiiM.map((radiusM, position) => {
    const angle = (2 * Math.PI * position) / radiiM.length;
    const { lat, lng } = pointOffset(
      CENTRE,
      radiusM * Math.cos(angle),
      radiusM * Math.sin(angle),
    );
    return [lng, lat];
  });
  return [...ring, ring[0]];
}

const outlineOf = (...polygons) => ({
  type: 'MultiPolygon',
  coordinates: polygons,
});

test('a simplified outline is closed, and within a dp of the true one at any zoom', () => {
  const radii = fc.array(fc.integer({ min: 3000, max: 3300 }), {
    minLength: 30,
    maxLength: 60,
  });
  fc.assert(
    fc.property(radii, fc.integer({ min: 8, max: 16 }), (radiiM, zoom) => {
      const ring = ringOf(radiiM);
      const [[drawn]] = outlineAt(
        outlineOf([ring]),
        detailLevel(zoom),
      ).coordinates;
      const gapsM = ring.map(corner =>
        pointToLineDistance(corner, drawn, { units: 'meters' }),
      );
      expect(drawn.at(-1)).toEqual(drawn[0]);
      expect(Math.max(...gapsM)).toBeLessThan(EQUATOR_M / (256 * 2 ** zoom));
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('parts and holes too small to see are left out until the map is close', () => {
  const [large, small] = [5000, 20].map(m => ringOf(Array(200).fill(m)));
  const outline = outlineOf([large, small], [small]);
  const ringCounts = level =>
    outlineAt(outline, level).coordinates.map(rings => rings.length);
  expect(ringCounts(8)).toEqual([1]);
  expect(ringCounts(16)).toEqual([2, 1]);
  expect(outlineAt(outline, 8).coordinates[0][0].length).toBeLessThan(30);
});

test('only a city-wide zone dwarfs the screen, and only from close by', () => {
  const [city, centre] = [25_000, 3000].map(m =>
    outlineOf([ringOf(Array(40).fill(m))]),
  );
  expect(dwarfsScreen(city, 14)).toBe(true);
  expect(dwarfsScreen(city, 10)).toBe(false);
  expect(dwarfsScreen(centre, 16)).toBe(false);
});
