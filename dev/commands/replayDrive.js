import { createZoneTracker } from '@zoneahead/core/drive/zoneTracker';
import { SECOND_MS } from '@zoneahead/core/time/units';

export const DEFAULT_ALERT_DISTANCE_M = 500;

/** A recorded drive's `[seconds, lat, lng, accuracy, speed, heading]` rows. */
export function fixesOf({ startsAt, fixes }) {
  const start = Date.parse(startsAt);
  return fixes.map(([atS, lat, lng, accuracyM, speedMps, headingDeg]) => ({
    time: start + atS * SECOND_MS,
    lat,
    lng,
    accuracyM,
    speedMps,
    headingDeg,
  }));
}

/** The events of a drive from a fresh start, as the phone would raise them. */
export function replayDrive(index, fixes) {
  const tracker = createZoneTracker(index);
  const events = [];
  let now = -Infinity;
  for (const fix of fixes) {
    // A fix recorded out of order arrived late; the clock did not go back.
    now = Math.max(now, fix.time);
    events.push(
      ...tracker.onTick(now),
      ...tracker.onFix(fix, { alertDistanceM: DEFAULT_ALERT_DISTANCE_M, now }),
    );
  }
  return [...events, ...tracker.finish(now)];
}
