import Flatbush from 'flatbush';
import { toKm } from '../../nearby/flatKm.js';

// A street is known only by one point on it, so this is "near" and not "on".
const NEAR_KM = 0.15;

/** Gives a function from a position to the name of a street near it, if any. */
export function streetFinder({ names, lats, lngs }) {
  if (!names) return () => undefined;
  const index = new Flatbush(names.length);
  lats.forEach((lat, at) => index.add(...toKm({ lat, lng: lngs[at] })));
  index.finish();
  return position => names[index.neighbors(...toKm(position), 1, NEAR_KM)[0]];
}
