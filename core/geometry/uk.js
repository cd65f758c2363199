/** Scilly to Shetland, and St Kilda to Lowestoft. */
export const UK_BOUNDS = { west: -8.7, south: 49.8, east: 1.8, north: 60.9 };

export const isInUkBounds = ({ lat, lng }) =>
  lat >= UK_BOUNDS.south &&
  lat <= UK_BOUNDS.north &&
  lng >= UK_BOUNDS.west &&
  lng <= UK_BOUNDS.east;
