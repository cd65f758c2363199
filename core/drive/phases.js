// Where a zone stands in its hours.
import { chargingDay, isOperatingAt, operatingStatus } from '../zones/hours.js';
import { DAY_MS, MINUTE_MS } from '../time/units.js';

export const SOON_MS = 10 * MINUTE_MS;

export const minuteOf = time => Math.floor(time / MINUTE_MS);

/** When a shut zone opens, if that is near enough to matter now; else null. */
export function opensSoonAt(zone, now) {
  const { isOperating, changesAt } = operatingStatus(zone, now);
  return !isOperating && changesAt !== null && changesAt - now <= SOON_MS
    ? changesAt
    : null;
}

/** When an operating zone shuts, if that is within a day; else null. */
export function shutsAt(zone, time) {
  const { changesAt } = operatingStatus(zone, time);
  return changesAt !== null && changesAt - time < DAY_MS ? changesAt : null;
}

/** "shut", "soon", or the date that the zone is charging for. */
export function phaseOf(zone, now) {
  if (isOperatingAt(zone, now)) return chargingDay(zone, now);
  return opensSoonAt(zone, now) ? 'soon' : 'shut';
}

/** The alert, if any, for a car that sits through a change of phase. */
export function phaseAlert(before, after) {
  if (after === before || after === 'shut') return null;
  if (after === 'soon') return 'hours-soon';
  return before === 'shut' || before === 'soon' ? 'hours-begin' : 'new-day';
}
