// What the driver has been told of one zone, and what a new reading adds. Each
// rule gives back the same record when nothing changes, and calls `tell` with
// any event.
import { MINUTE_MS } from '../../time/units.js';
import { REFLECTION_M } from './leaps.js';

const QUIET_MS = 30 * MINUTE_MS;
const TURNED_BACK_M = 100;
const FARTHEST_STEP_M = 50;

export const UNTOLD = {
  side: 'outside',
  warnedAt: null,
  doubtedAt: null,
  isLeftBehind: false,
  // Since the last warning or exit; null once the car has been right away.
  farthestM: null,
  hasParked: false,
};

const isQuiet = (since, now) => since !== null && now - since < QUIET_MS;

// Coarse, so that a record seldom changes and does not place the car.
const coarse = metres =>
  Math.max(0, Math.floor(metres / FARTHEST_STEP_M) * FARTHEST_STEP_M);

export function afterReading(record, gauge, car, now, tell) {
  const { side } = gauge.reading;
  if (side === 'inside') return afterEntry(record, tell);
  if (side === 'perhaps') return afterDoubt(record, now, tell);
  if (record.side !== 'outside' && side !== 'outside') return record;
  const outside = afterExit(record, tell);
  const ranged = withRange(outside, gauge.reading, car);
  return afterApproach(ranged, gauge, car, now, tell);
}

function afterEntry(record, tell) {
  if (record.side === 'inside') return record;
  tell('entry');
  // Having been in, the car is warned afresh when it leaves and comes back.
  return { ...UNTOLD, side: 'inside' };
}

export function afterDoubt(record, now, tell) {
  if (record.side !== 'outside') return record;
  if (isQuiet(record.doubtedAt, now)) return { ...record, side: 'perhaps' };
  tell('possible-entry');
  return { ...record, side: 'perhaps', doubtedAt: now };
}

function afterExit(record, tell) {
  if (record.side === 'outside') return record;
  tell('exit');
  return {
    ...record,
    side: 'outside',
    isLeftBehind: true,
    farthestM: 0,
    hasParked: false,
  };
}

function withRange(record, { distanceM, awayBeyondM }, car) {
  if (record.farthestM === null) return record;
  // After a warning the quiet period guards against a wild fix; after an exit
  // nothing does.
  const doubtM = record.isLeftBehind
    ? car.doubtM
    : Math.min(car.doubtM, REFLECTION_M);
  if (distanceM - doubtM > awayBeyondM) {
    return { ...record, isLeftBehind: false, farthestM: null };
  }
  const farthestM = coarse(distanceM - car.doubtM);
  if (car.isParked) {
    return record.hasParked
      ? record
      : { ...record, farthestM, hasParked: true };
  }
  return farthestM > record.farthestM ? { ...record, farthestM } : record;
}

function afterApproach(record, gauge, car, now, tell) {
  const { isNear, isEntryPending, distanceM } = gauge.reading;
  if (!isNear || isEntryPending || isQuiet(record.warnedAt, now)) return record;
  if (record.farthestM !== null && !isComingBack(record, gauge, car)) {
    return record;
  }
  tell('approach');
  return {
    ...record,
    warnedAt: now,
    isLeftBehind: false,
    farthestM: coarse(distanceM),
    hasParked: false,
  };
}

// A car that has stayed near a zone hears of it again only by making for it.
function isComingBack({ farthestM, hasParked }, gauge, car) {
  if (!car.hasMoved) return false;
  const hasTurnedBack =
    farthestM - gauge.reading.distanceM - car.doubtM >= TURNED_BACK_M;
  return car.isDriving
    ? (hasTurnedBack || hasParked) && gauge.isHeadingIn(car)
    : hasTurnedBack;
}

/** Keeps quiet periods their true length when the clock is set back. */
export function withTimesShifted(record, byMs) {
  const shifted = time => (time === null ? null : time + byMs);
  return {
    ...record,
    warnedAt: shifted(record.warnedAt),
    doubtedAt: shifted(record.doubtedAt),
  };
}
