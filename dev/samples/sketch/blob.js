import { chanceAt } from './chance.js';
import { rounded, rulerAt } from './shapes.js';

const LOBES = [2, 3, 5, 8, 13, 21];

/** No blob reaches further than this many times its radius. */
export const MOST_REACH = 1.5;

/** How far a blob, `{ centre, radiusM }`, reaches at an angle in radians. */
function reachM({ centre, radiusM }, angle) {
  const swell = LOBES.reduce(
    (sum, lobes) =>
      sum +
      (0.19 / lobes ** 0.6) *
        Math.sin(lobes * angle + chanceAt(centre, lobes) * 2 * Math.PI),
    1,
  );
  return radiusM * swell;
}

/** A ragged closed ring, as a town or a wood has. */
export function blobRing(blob, corners) {
  const ruler = rulerAt(blob.centre);
  const ring = Array.from({ length: corners }, (_, i) => {
    const angle = (2 * Math.PI * i) / corners;
    const reach = reachM(blob, angle);
    return rounded(
      ruler.offset(
        blob.centre,
        reach * Math.cos(angle),
        reach * Math.sin(angle),
      ),
    );
  });
  return [...ring, ring[0]];
}

/** 1 at a blob's centre, 0 at its edge and negative outside it. */
export function depthIn(blob, [lng, lat], { kx, ky }) {
  const east = (lng - blob.centre[0]) * kx;
  const north = (lat - blob.centre[1]) * ky;
  return 1 - Math.hypot(east, north) / reachM(blob, Math.atan2(north, east));
}
