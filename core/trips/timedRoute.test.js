import { encodeRoute } from '../geometry/routeLine.js';
import { timedRoute } from './timedRoute.js';

test('time is shared by distance within each stretch, not across the route', () => {
  const points = [51, 51.01, 51.04, 51.05, 51.05].map(lat => ({ lat, lng: 0 }));
  const timed = timedRoute({
    routePolyline: encodeRoute(points),
    timing: [
      [2, 100],
      [3, 700],
      [4, 710],
      [4, 710],
    ],
  });
  expect(timed.map(({ atS }) => Math.round(atS))).toEqual([
    0, 25, 100, 700, 710,
  ]);
});
