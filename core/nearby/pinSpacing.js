import { WORLD_DP } from '../geometry/units.js';

const PIN_DP = { width: 56, height: 36 };
const REACH_DP = { width: 300, height: 400 };

// Each pin is a native view.
const MOST_PINS = 40;

/**
 * The `spots` that get a pin under a camera of `{ lat, lng, zoom }`: those in
 * view that no earlier one would cover. Zooming in brings out the rest.
 */
export function spacedOut(spots, camera) {
  const dpPerLng = (WORLD_DP * 2 ** camera.zoom) / 360;
  const dpPerLat = dpPerLng / Math.cos((camera.lat * Math.PI) / 180);
  const areWithin = ({ width, height }, a, b) =>
    Math.abs(a.lng - b.lng) * dpPerLng < width &&
    Math.abs(a.lat - b.lat) * dpPerLat < height;

  const pinned = [];
  for (const spot of spots.filter(each => areWithin(REACH_DP, each, camera))) {
    if (!pinned.some(other => areWithin(PIN_DP, spot, other)))
      pinned.push(spot);
  }
  return pinned.slice(0, MOST_PINS);
}
