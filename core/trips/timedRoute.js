// A route's `timing` lists `[point number, seconds from departure]` for the end
// of each turn-to-turn stretch. Within a stretch the speed is taken as even.
import { distancesAlong } from '../geometry/distance.js';
import { decodeRoute } from '../geometry/routeLine.js';
import { MINUTE_MS } from '../time/units.js';

export const durationOf = ({ timing }) => timing[timing.length - 1][1];

/** Rounded once, so that arrivals and differences agree with the times shown. */
export const minutesOf = trip => Math.round(durationOf(trip) / 60);

export const arrivalOf = trip => trip.departAt + minutesOf(trip) * MINUTE_MS;

/** The route as `[{ lat, lng, atS }]`. */
export function timedRoute({ routePolyline, timing }) {
  const points = decodeRoute(routePolyline);
  const along = distancesAlong(points);
  const timed = [{ ...points[0], atS: 0 }];
  timing.forEach(([last, endS], stretch) => {
    const [first, startS] = timing[stretch - 1] ?? [0, 0];
    const lengthM = along[last] - along[first];
    for (let i = first + 1; i <= last; i++) {
      const share = lengthM ? (along[i] - along[first]) / lengthM : 1;
      const { lat, lng } = points[i];
      timed.push({ lat, lng, atS: startS + share * (endS - startS) });
    }
  });
  return timed;
}
