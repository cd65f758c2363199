import { addDays, addMonths, addYears, daysBetween } from '../time/calendar.js';
import { londonDate } from '../time/london.js';

const FIRST_MOT_YEARS = 3;
const HISTORIC_YEARS = 40;
const RED_DAYS = 7;
const AMBER_DAYS = 30;

/** The day that DVSA last answered for a vehicle, or else the day it was added. */
const knownOn = ({ lastRefreshedAt, createdAt }) =>
  londonDate(new Date(lastRefreshedAt ?? createdAt).getTime());

export const isOfHistoricAge = ({ firstUsedDate }, day) =>
  Boolean(firstUsedDate) && addYears(firstUsedDate, HISTORIC_YEARS) < day;

// Many keepers of classics still test them, so a recent MOT still counts.
function isHistoric(vehicle) {
  const { motExpiry, historicTaxClass } = vehicle;
  const day = knownOn(vehicle);
  if (!isOfHistoricAge(vehicle, day)) return false;
  return !motExpiry || motExpiry < (historicTaxClass ? day : addYears(day, -1));
}

/** The rule in Great Britain, for when DVSA gives no date of its own. */
export const usualFirstMot = firstUsedDate =>
  firstUsedDate && addYears(firstUsedDate, FIRST_MOT_YEARS);

function motDue(vehicle) {
  const { motExpiry, firstMotDue, firstUsedDate } = vehicle;
  if (isHistoric(vehicle)) return { basis: 'historic', dueDate: null };
  if (motExpiry) return { basis: 'expiry', dueDate: motExpiry };
  if (firstMotDue) return { basis: 'first', dueDate: firstMotDue };
  const dueDate = usualFirstMot(firstUsedDate);
  // An older vehicle entered by hand has had tests that we cannot see.
  return dueDate && dueDate >= knownOn(vehicle)
    ? { basis: 'first', dueDate }
    : { basis: 'unknown', dueDate: null };
}

/**
 * The MOT, then the insurance, as `{ kind, basis, dueDate }`. `basis` is expiry
 * or first (a first MOT), or historic or unknown, which have no date.
 */
export const dueDatesOf = vehicle => [
  { kind: 'mot', ...motDue(vehicle) },
  {
    kind: 'insurance',
    basis: vehicle.insuranceExpiry ? 'expiry' : 'unknown',
    dueDate: vehicle.insuranceExpiry ?? null,
  },
];

function levelFor(daysLeft) {
  if (daysLeft === null) return null;
  if (daysLeft <= RED_DAYS) return 'red';
  return daysLeft <= AMBER_DAYS ? 'amber' : 'green';
}

/** Adds `daysLeft`, which is 0 on the last valid day, and its colour `level`. */
export const deadlinesOf = (vehicle, today) =>
  dueDatesOf(vehicle).map(due => {
    const daysLeft = due.dueDate && daysBetween(today, due.dueDate);
    return { ...due, daysLeft, level: levelFor(daysLeft) };
  });

export const isPressing = ({ level }) => level === 'amber' || level === 'red';

export function isMotExempt(vehicle, today) {
  const { basis, dueDate } = motDue(vehicle);
  return basis === 'historic' || (basis === 'first' && dueDate >= today);
}

const UNDATED = Number.MAX_SAFE_INTEGER;
const bySoonest = (a, b) => (a.daysLeft ?? UNDATED) - (b.daysLeft ?? UNDATED);

/** `{ vehicle, deadlines, nearest }` for each vehicle, most urgent first. */
export const byUrgency = (vehicles, today) =>
  vehicles
    .map(vehicle => {
      const deadlines = deadlinesOf(vehicle, today);
      return { vehicle, deadlines, nearest: [...deadlines].sort(bySoonest)[0] };
    })
    .sort((a, b) => bySoonest(a.nearest, b.nearest));

/** Where the usual one-year renewal of a policy that is due would end, or null. */
export function yearRenewal(deadline, today) {
  if (!isPressing(deadline)) return null;
  const renewed = addYears(deadline.dueDate, 1);
  return daysBetween(today, renewed) > AMBER_DAYS ? renewed : null;
}

/** A pass from this day on keeps the anniversary: a month, less a day, early. */
export const earliestRetest = motExpiry => addDays(addMonths(motExpiry, -1), 1);
