const KM_PER_DEGREE = { lat: 111, lng: 66 };

/** The UK as a flat `[x, y]` sheet, true enough for finding neighbours. */
export const toKm = ({ lat, lng }) => [
  lng * KM_PER_DEGREE.lng,
  lat * KM_PER_DEGREE.lat,
];
