import CheapRuler from 'cheap-ruler';

const rulerBetween = (a, b) => new CheapRuler((a.lat + b.lat) / 2, 'meters');

export const metresBetween = (a, b) =>
  rulerBetween(a, b).distance([a.lng, a.lat], [b.lng, b.lat]);

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingBetween = (a, b) =>
  (rulerBetween(a, b).bearing([a.lng, a.lat], [b.lng, b.lat]) + 360) % 360;
