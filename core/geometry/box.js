// A box is `{ west, south, east, north }`, in degrees.

/** Around a MultiPolygon's coordinates. */
export function boxAround(parts) {
  const box = { west: 180, south: 90, east: -180, north: -90 };
  for (const [shell] of parts) {
    for (let i = 0; i < shell.length; i++) {
      const lng = shell[i][0];
      const lat = shell[i][1];
      if (lng < box.west) box.west = lng;
      if (lng > box.east) box.east = lng;
      if (lat < box.south) box.south = lat;
      if (lat > box.north) box.north = lat;
    }
  }
  return box;
}

export const boxHolds = ({ west, south, east, north }, { lat, lng }) =>
  west <= lng && lng <= east && south <= lat && lat <= north;

export const middleOf = ({ west, south, east, north }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});
