import CheapRuler from 'cheap-ruler';

const rulerBetween = (a, b) => new CheapRuler((a.lat + b.lat) / 2, 'meters');

export const metresBetween = (a, b) =>
  rulerBetween(a, b).distance([a.lng, a.lat], [b.lng, b.lat]);

/** Math.hypot guards against overflow, at several times the cost. */
export const lengthOf = (east, north) => Math.sqrt(east * east + north * north);

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingBetween = (a, b) =>
  (rulerBetween(a, b).bearing([a.lng, a.lat], [b.lng, b.lat]) + 360) % 360;

export function pointOffset(point, eastM, northM) {
  const { kx, ky } = rulerBetween(point, point);
  return { lat: point.lat + northM / ky, lng: point.lng + eastM / kx };
}

/** The point that is `share` (0 to 1) of the way from `a` to `b`. */
export const pointAlong = (a, b, share) => ({
  lat: a.lat + share * (b.lat - a.lat),
  lng: a.lng + share * (b.lng - a.lng),
});

/** Metres from the start to each point. */
export function distancesAlong(points) {
  let metres = 0;
  return points.map((point, i) =>
    i ? (metres += metresBetween(points[i - 1], point)) : 0,
  );
}
