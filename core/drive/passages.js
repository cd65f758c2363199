// A passage is movement in a zone. Nothing here depends on the vehicle, so a
// drive can be priced again when the driver corrects it.
import { MINUTE_MS } from '../time/units.js';
import { chargingDay, isOperatingAt } from '../zones/hours.js';

// Through a tunnel, a car goes no more than this much faster than its average.
const SPURT = 3;

/**
 * `day` is null outside the zone's hours. `doubt` is null, or why the charge
 * may not be owed: "edge" (GPS could not tell the side), "gap" (the hours
 * changed while the car was unseen) or "pace" (the driver may be on foot).
 */
export const passageAt = (zone, at, doubt) => ({
  zoneId: zone.id,
  day: isOperatingAt(zone, at) ? chargingDay(zone, at) : null,
  at,
  doubt,
});

export function doubtAbout({ isPossible }, lastDroveAt, at) {
  if (isPossible) return 'edge';
  return lastDroveAt === null || at - lastDroveAt > MINUTE_MS ? 'pace' : null;
}

/** The part of a gap in the fixes in which an estimated crossing must lie. */
export const narrowGap = ({ from, until }, crossedAt) =>
  crossedAt === until
    ? { from, until }
    : {
        from: Math.round(from + (crossedAt - from) / SPURT),
        until: Math.round(until - (until - crossedAt) / SPURT),
      };

/** For an edge that was crossed at some unseen moment of a gap. */
export function passagesInGap(zone, { from, until }, doubt) {
  const ends = [from, until].map(at => passageAt(zone, at, doubt));
  return ends[0].day === ends[1].day
    ? [ends[0]]
    : ends.map(passage => ({
        ...passage,
        doubt: doubt === 'edge' ? doubt : 'gap',
      }));
}

/** Keeps one passage for each zone and day, a certain one where there is one. */
export function withPassage(passages, passage) {
  const known = passages.find(
    ({ zoneId, day }) => zoneId === passage.zoneId && day === passage.day,
  );
  if (!known) return [...passages, passage];
  return known.doubt && !passage.doubt
    ? passages.map(each => (each === known ? passage : each))
    : passages;
}
