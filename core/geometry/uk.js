import { boxHolds } from './box.js';

/** Scilly to Shetland, and St Kilda to Lowestoft. */
export const UK_BOUNDS = { west: -8.7, south: 49.8, east: 1.8, north: 60.9 };

export const isInUkBounds = point => boxHolds(UK_BOUNDS, point);
