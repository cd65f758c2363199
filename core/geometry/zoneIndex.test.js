import { box, place, zoneOf } from '../test/testTown.js';
import { createZoneIndex } from './zoneIndex.js';

const outer = zoneOf('outer', box(0, -5000, 9000, 5000));
const index = createZoneIndex([
  zoneOf('inner', box(1000, -500, 2000, 500)),
  outer,
  { ...outer, id: 'twin' },
  { id: 'uncovered', polygon: null },
]);

test.each([
  [[-10, 0], []],
  [
    [10, 0],
    ['outer', 'twin'],
  ],
  [
    [1010, 0],
    ['inner', 'outer', 'twin'],
  ],
])('the zones at %j are %j', (at, zoneIds) => {
  expect(index.zonesAt(place(at))).toEqual(zoneIds);
});

test('the zones that hold a point come before those within reach of it', () => {
  const holding = ['outer', 'twin'].map(zoneId => ({
    zoneId,
    isInside: true,
    distanceM: expect.closeTo(800, 0),
  }));
  expect(index.near(place([800, 0]), 190)).toEqual(holding);
  expect(index.near(place([800, 0]), 210)).toEqual([
    ...holding,
    { zoneId: 'inner', isInside: false, distanceM: expect.closeTo(200, 0) },
  ]);
});
