// What the driver has been told of one zone. Each rule gives back the same
// record when it has nothing to add, and events are the changes to a record.
import { MINUTE_MS } from '../../time/units.js';
import { REFLECTION_M } from './leaps.js';

export const QUIET_MS = 30 * MINUTE_MS;
const TURNED_BACK_M = 100;
const FARTHEST_STEP_M = 50;

export const UNTOLD = {
  side: 'outside',
  isStartingPlace: false,
  isLeftBehind: false,
  warnedAt: null,
  doubtedAt: null,
  // Both are since the car last came near; null once it has been right away.
  farthestM: null,
  hasParked: false,
};

const isQuiet = (since, now) => since !== null && now - since < QUIET_MS;

// Coarse, so that a record seldom changes and does not place the car.
const coarse = metres =>
  Math.max(0, Math.floor(metres / FARTHEST_STEP_M) * FARTHEST_STEP_M);

export function afterReading(record, gauge, car, now) {
  const { reading } = gauge;
  if (reading.side === 'inside') return afterEntry(record);
  if (reading.side === 'perhaps') return afterDoubt(record, now);
  if (record.side !== 'outside' && reading.side !== 'outside') return record;
  const outside = withRange(afterLeaving(record, reading, car), reading, car);
  return afterApproach(outside, gauge, car, now);
}

// Having been in, the car is warned afresh when it leaves and comes back.
const afterEntry = record =>
  record.side === 'inside' ? record : { ...UNTOLD, side: 'inside' };

export function afterDoubt(record, now) {
  if (record.side !== 'outside') return record;
  const doubtedAt = isQuiet(record.doubtedAt, now) ? record.doubtedAt : now;
  return { ...record, side: 'perhaps', doubtedAt };
}

function afterLeaving(record, { side, distanceM }, car) {
  if (record.side !== 'outside') {
    const { warnedAt, doubtedAt } = record;
    return { ...UNTOLD, warnedAt, doubtedAt, isLeftBehind: true, farthestM: 0 };
  }
  const isOut = side === 'outside' || (car.hasMoved && distanceM > 0);
  return record.isStartingPlace && isOut
    ? { ...record, isStartingPlace: false }
    : record;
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

function afterApproach(record, gauge, car, now) {
  const { isNear, isEntryPending, distanceM } = gauge.reading;
  if (!isNear || isEntryPending) return record;
  const hasArrived = record.farthestM === null;
  const mayWarn = !isQuiet(record.warnedAt, now);
  if (!hasArrived && !(mayWarn && isComingBack(record, gauge, car))) {
    return record;
  }
  return {
    ...record,
    warnedAt: mayWarn ? now : record.warnedAt,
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
    ? (hasTurnedBack || hasParked) && gauge.isMakingForZone(car)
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

export function eventsBetween(before, after, { distanceM, crossedAt }) {
  const events = [];
  const crossing = { crossedAt, startedInside: before.isStartingPlace };
  const isNew = name => after[name] !== null && after[name] !== before[name];
  if (isNew('side') && after.side === 'inside') {
    events.push({ kind: 'entry', ...crossing });
  }
  if (isNew('side') && after.side === 'outside') events.push({ kind: 'exit' });
  if (isNew('doubtedAt')) events.push({ kind: 'possible-entry', ...crossing });
  if (isNew('warnedAt')) events.push({ kind: 'approach', distanceM });
  return events;
}
