import { SECOND_MS } from '../../time/units.js';

const WORST_ACCURACY_M = 100;
const OLDEST_MS = 15 * SECOND_MS;
const FASTEST_MPS = 90;

const isBetween = (value, least, most) =>
  typeof value === 'number' && value >= least && value <= most;

/** Whether a fix is well formed, fresh and exact enough to act on. */
export const isUsable = (fix, now) =>
  isBetween(fix?.time, now - OLDEST_MS, now + OLDEST_MS) &&
  isBetween(fix.accuracyM, 0, WORST_ACCURACY_M) &&
  isBetween(fix.lat, -90, 90) &&
  isBetween(fix.lng, -180, 180) &&
  // A receiver with no position yet can report zeros.
  (fix.lat !== 0 || fix.lng !== 0);

export const hasSpeed = fix => isBetween(fix.speedMps, 0, FASTEST_MPS);

export const hasHeading = fix => isBetween(fix.headingDeg, 0, 360);
