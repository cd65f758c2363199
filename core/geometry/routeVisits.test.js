import fc from 'fast-check';
import { CENTRE, place, townIndex } from '../test/testTown.js';
import { routeVisits } from './routeVisits.js';
import { createZoneIndex } from './zoneIndex.js';

const LEG_S = 100;

const routeOf = stops =>
  stops.map((stop, i) => ({ ...place(stop), atS: i * LEG_S }));
const visitsAlong = (...stops) => routeVisits(townIndex, routeOf(stops));
const visit = (zoneId, enterS, exitS) => ({
  zoneId,
  enterS: expect.closeTo(enterS, 1),
  exitS: expect.closeTo(exitS, 1),
});

test('a visit is timed from the crossings, however the route is cut into points', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40)), cuts => {
      const route = [0, ...cuts.sort((a, b) => a - b), 40].map(atS => ({
        ...place([100 * atS - 1000, 0]),
        atS,
      }));
      expect(routeVisits(townIndex, route)).toEqual([visit('centre', 10, 30)]);
    }),
    { seed: 4 },
  );
});

test('a graze is no visit: along the edge, or across a corner', () => {
  expect(visitsAlong([-50, 0], [3, 100], [3, 2000], [-50, 2100])).toEqual([]);
  expect(visitsAlong([-100, 2890], [110, 3100])).toEqual([]);
});

test('a turn in a side street, 15 m in, is a visit', () => {
  expect(visitsAlong([-85, 0], [15, 0], [-85, 0])).toEqual([
    visit('centre', 85, 115),
  ]);
});

test('a run along a charged spur is a visit, and a bridge over it is not', () => {
  expect(visitsAlong([-200, 10000], [800, 10000])).toEqual([
    visit('spur', 20, 80),
  ]);
  expect(visitsAlong([300, 9000], [300, 11000])).toEqual([]);
});

test('a route that starts, ends or stays just inside is a visit', () => {
  expect(visitsAlong([5, 0], [-95, 0])).toEqual([visit('centre', 0, 5)]);
  expect(visitsAlong([-95, 0], [5, 0])).toEqual([visit('centre', 95, 100)]);
  expect(visitsAlong([5, 0])).toEqual([visit('centre', 0, 0)]);
});

test('a return is a second visit, but a few metres outside are not', () => {
  expect(visitsAlong([100, 0], [-100, 0], [100, 0])).toEqual([
    visit('centre', 0, 50),
    visit('centre', 150, 200),
  ]);
  expect(visitsAlong([100, 0], [-5, 0], [100, 0])).toEqual([
    visit('centre', 0, 200),
  ]);
});

test('visits come in order of entry, for each zone that shares an outline', () => {
  const zoneIds = visits => visits.map(({ zoneId }) => zoneId);
  expect(zoneIds(visitsAlong([-200, 10000], [800, 10000], [800, 0]))).toEqual([
    'spur',
    'centre',
  ]);
  const twins = createZoneIndex([CENTRE, { ...CENTRE, id: 'twin' }]);
  expect(zoneIds(routeVisits(twins, routeOf([[500, 0]])))).toEqual([
    'centre',
    'twin',
  ]);
});

test('an empty route has no visits', () => {
  expect(visitsAlong()).toEqual([]);
});
