import { zones } from '../zones/test/catalogue.js';
import { clusterZones, OUTLINE_ZOOM } from './zoneClusters.js';

const markersAt = clusterZones(zones);
const idsOf = list => list.map(({ id }) => id).sort();

test.each([3, 5, 8, 10])('at zoom %i each zone is in one marker', zoom => {
  const members = markersAt(zoom).flatMap(marker => marker.zones);
  expect(idsOf(members)).toEqual(idsOf(zones));
});

test('neighbours part as the map zooms in, and markers give way to outlines', () => {
  const withBath = zoom =>
    idsOf(markersAt(zoom).find(({ id }) => id.includes('bath-caz')).zones);
  expect(withBath(6)).toEqual(['bath-caz', 'bristol-caz']);
  expect(withBath(10)).toEqual(['bath-caz']);
  expect(markersAt(OUTLINE_ZOOM)).toEqual([]);
});
