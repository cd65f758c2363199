import { formatMetres } from '../format/amounts.js';
import { bearingBetween } from '../geometry/distance.js';

const COMPASS = [
  ...['north', 'north-east', 'east', 'south-east'],
  ...['south', 'south-west', 'west', 'north-west'],
];
const ON_THE_SPOT_M = 25;

/** 450 m north-east */
export function whereabouts(place, centre) {
  if (place.distanceM < ON_THE_SPOT_M) return 'Right here';
  const point = Math.round(bearingBetween(centre, place) / 45) % COMPASS.length;
  return `${formatMetres(place.distanceM)} ${COMPASS[point]}`;
}
