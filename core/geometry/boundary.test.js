import {
  booleanPointInPolygon,
  flatten,
  lineIntersect,
  lineString,
  pointToLineDistance,
  polygonToLine,
} from '@turf/turf';
import fc from 'fast-check';
import { box, place, ring } from '../test/testTown.js';
import { createBoundary } from './boundary.js';
import { metresBetween, pointAlong, pointOffset } from './distance.js';

const OPTIONS = { seed: 3, numRuns: 150 };

const star = (min, max) =>
  fc
    .tuple(
      fc.array(fc.integer({ min, max }), {
        minLength: 7,
        maxLength: 90,
        size: 'max',
      }),
      fc.boolean(),
    )
    .map(([radii, isClockwise]) =>
      ring(
        radii.map((radius, i) => {
          const angle = ((isClockwise ? -2 : 2) * Math.PI * i) / radii.length;
          return [radius * Math.cos(angle), radius * Math.sin(angle)];
        }),
      ),
    );

const polygons = fc
  .tuple(star(400, 1000), star(50, 300))
  .map(coordinates => ({ type: 'Polygon', coordinates }));
const metres = fc.noBias(fc.integer({ min: -1100, max: 1100 }));
const points = fc
  .tuple(metres, metres)
  .map(([east, north]) => place([east + 0.3, north]));
const lngLat = ({ lat, lng }) => [lng, lat];

const turfMetresToEdge = (point, polygon) =>
  Math.min(
    ...flatten(polygonToLine(polygon)).features.map(line =>
      pointToLineDistance(lngLat(point), line, { units: 'meters' }),
    ),
  );

describe('a jagged polygon with a hole agrees with Turf on', () => {
  test('what is inside, also level with a corner', () => {
    fc.assert(
      fc.property(polygons, points, fc.nat(6), (polygon, point, corner) => {
        const [, lat] = polygon.coordinates[0][corner];
        for (const at of [point, { ...point, lat }]) {
          expect(createBoundary(polygon).contains(at)).toBe(
            booleanPointInPolygon(lngLat(at), polygon),
          );
        }
      }),
      OPTIONS,
    );
  });

  test('how far away the edge is, and which way', () => {
    fc.assert(
      fc.property(polygons, points, (polygon, point) => {
        const boundary = createBoundary(polygon);
        const { distanceM, eastM, northM } = boundary.nearestEdge(point);
        // Turf's Earth is a sphere, which is up to 0.4% out in Britain.
        expect(
          Math.abs(distanceM - turfMetresToEdge(point, polygon)),
        ).toBeLessThan(0.1 + distanceM * 0.004);
        expect(
          turfMetresToEdge(pointOffset(point, eastM, northM), polygon),
        ).toBeLessThan(0.5);
        expect(boundary.metresToBox(point)).toBeLessThan(distanceM + 1e-6);
      }),
      { ...OPTIONS, numRuns: 60 },
    );
  });

  test('where a line crosses, in order', () => {
    fc.assert(
      fc.property(polygons, points, points, (polygon, from, to) => {
        const expected = lineIntersect(
          lineString([from, to].map(lngLat)),
          polygon,
        )
          .features.map(({ geometry }) => geometry.coordinates)
          .map(([lng, lat]) => metresBetween(from, { lat, lng }))
          .sort((a, b) => a - b);
        const found = createBoundary(polygon)
          .crossings(from, to)
          .map(share => metresBetween(from, pointAlong(from, to, share)));
        expect(found).toEqual(
          expected.map(alongM => expect.closeTo(alongM, 1)),
        );
      }),
      OPTIONS,
    );
  });
});

test('the distance to the edge does not depend on where the car was before', () => {
  const step = fc.integer({ min: -70, max: 70 });
  fc.assert(
    fc.property(
      polygons,
      points,
      step,
      step,
      (polygon, point, eastM, northM) => {
        const boundary = createBoundary(polygon);
        boundary.nearestEdge(pointOffset(point, eastM, northM));
        expect(boundary.nearestEdge(point).distanceM).toBeCloseTo(
          createBoundary(polygon).nearestEdge(point).distanceM,
          6,
        );
      },
    ),
    OPTIONS,
  );
});

test('parts that overlap do not cancel out, and an island in a hole is inside', () => {
  const { contains } = createBoundary({
    type: 'MultiPolygon',
    coordinates: [
      [box(0, 0, 900, 900), box(100, 100, 500, 500)],
      [box(800, 800, 1200, 1200).reverse()],
      [box(200, 200, 300, 300)],
    ],
  });
  const inside = [-50, 50, 150, 250, 850, 1100, 1250].filter(at =>
    contains(place([at, at])),
  );
  expect(inside).toEqual([50, 250, 850, 1100]);
});
