// What the car's time inside zones amounts to. Nothing here depends on the
// vehicle, so a drive can be priced again when the driver corrects it.
import { chargingDay, isOperatingAt, operatingStatus } from '../zones/hours.js';
import { MINUTE_MS } from '../time/units.js';

const SOON_MS = 10 * MINUTE_MS;

/** When a shut zone opens, if that is near enough to matter now; else null. */
export function opensSoonAt(zone, now) {
  const { isOperating, changesAt } = operatingStatus(zone, now);
  return !isOperating && changesAt !== null && changesAt - now <= SOON_MS
    ? changesAt
    : null;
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

/** Movement in a zone. Its `day` is null outside the zone's hours. */
export const passageAt = (zone, at, isPossible) => ({
  zoneId: zone.id,
  day: isOperatingAt(zone, at) ? chargingDay(zone, at) : null,
  at,
  isPossible,
});

/** Keeps one passage for each zone and day, a certain one where there is one. */
export function withPassage(passages, passage) {
  const known = passages.find(
    ({ zoneId, day }) => zoneId === passage.zoneId && day === passage.day,
  );
  if (!known) return [...passages, passage];
  return known.isPossible && !passage.isPossible
    ? passages.map(each => (each === known ? passage : each))
    : passages;
}
