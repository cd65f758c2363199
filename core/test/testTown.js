// A flat town for tests, where places are [metres east, metres north].
import { createZoneTracker } from '../drive/zoneTracker.js';
import { pointOffset } from '../geometry/distance.js';
import { createZoneIndex } from '../geometry/zoneIndex.js';
import { SECOND_MS } from '../time/units.js';
import { DRIVE_START, fixesAlong, truePath } from './simulatedDrive.js';

const ORIGIN = { lat: 52, lng: -1 };

export const place = ([eastM, northM]) => pointOffset(ORIGIN, eastM, northM);

export const ring = corners =>
  [...corners, corners[0]].map(place).map(({ lat, lng }) => [lng, lat]);

export const box = (west, south, east, north) =>
  ring([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);

export const zoneOf = (id, ...rings) => ({
  id,
  polygon: { type: 'Polygon', coordinates: rings },
});

/** Its west edge runs north through the origin, so metres east are depth. */
export const CENTRE = zoneOf('centre', box(0, -3000, 2000, 3000));

/** A charged road, 14 m wide, that runs east along 10,000 m north. */
export const SPUR = zoneOf('spur', box(0, 9993, 600, 10007));

export const townIndex = createZoneIndex([CENTRE, SPUR]);

export const timeAt = seconds => DRIVE_START + seconds * SECOND_MS;
export const secondsAt = time => (time - DRIVE_START) / SECOND_MS;

/** Fixes along `[east, north, waitS?]` stops. */
export function driveThrough(stops, { speedMps, sky, seed } = {}) {
  const points = stops.map(stop => ({ ...place(stop), waitS: stop[2] }));
  return fixesAlong(truePath(points, speedMps), sky, seed);
}

export const fixAt = (seconds, where, changes) => ({
  time: timeAt(seconds),
  ...place(where),
  accuracyM: 5,
  speedMps: null,
  headingDeg: null,
  ...changes,
});

/** The car put down somewhere, and reported there once a second. */
export const heldAt = (fromS, where, forS = 6) =>
  Array.from({ length: forS }, (_, s) => fixAt(fromS + s, where));

export const withoutVelocity = fixes =>
  fixes.map(fix => ({ ...fix, speedMps: null, headingDeg: null }));

export const feed = (tracker, fixes, alertDistanceM = 500) =>
  fixes.flatMap(fix => tracker.onFix(fix, { alertDistanceM, now: fix.time }));

/** Runs fixes through a new tracker. */
export function tracked(fixes, { index = townIndex, alertDistanceM } = {}) {
  const tracker = createZoneTracker(index);
  const events = feed(tracker, fixes, alertDistanceM);
  return { tracker, events, kinds: kindsOf(events) };
}

export const kindsOf = events => events.map(({ kind }) => kind);
