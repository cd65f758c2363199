import { pointOffset } from '../geometry/distance.js';
import { spacedOut } from './pinSpacing.js';

const CENTRE = { lat: 53.8, lng: -1.55 };
const [BEST, NEXT_DOOR, ACROSS_TOWN] = [0, 150, 3000].map(eastM =>
  pointOffset(CENTRE, eastM, 0),
);
const SPOTS = [BEST, NEXT_DOOR, ACROSS_TOWN];

test('of two pins that would overlap, the earlier is shown', () => {
  expect(spacedOut(SPOTS, { ...CENTRE, zoom: 12 })).toEqual([
    BEST,
    ACROSS_TOWN,
  ]);
});

test('zooming in brings out the other, and drops what is out of view', () => {
  expect(spacedOut(SPOTS, { ...CENTRE, zoom: 16 })).toEqual([BEST, NEXT_DOOR]);
});
