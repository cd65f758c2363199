import { dueId } from '../dues/dues.js';
import { formatPence } from '../format/amounts.js';
import { formatMoment } from '../format/dates.js';
import { londonClock } from '../time/london.js';
import { DAY_MS } from '../time/units.js';
import { assessZone } from '../zones/assessZone.js';
import { operatingStatus } from '../zones/hours.js';

/** Sorts a finished drive's zones into its `dues`, `bans` and `free` zones. */
export function reckonDrive({ passages, vehicleId }, { zones, vehicle, dues }) {
  const ids = passages.map(({ zoneId, day }) => dueId(vehicleId, zoneId, day));
  const owed = dues.filter(({ id }) => ids.includes(id));
  const bans = [];
  const free = [];
  for (const zone of zones) {
    const judged = passages
      .filter(({ zoneId }) => zoneId === zone.id)
      .map(passage => ({
        ...passage,
        ...assessZone(zone, vehicle, passage.at),
      }));
    const ban = judged.find(({ outcome }) => outcome === 'ban');
    if (ban) bans.push({ zone, ...ban });
    else if (
      judged.length &&
      judged.every(({ outcome }) => outcome === 'free')
    ) {
      free.push({ zone, ...judged[0] });
    }
  }
  return { dues: owed, bans, free };
}

/** What moving off again will mean for a car parked in a zone. */
export function adviseParked(zone, vehicle, now) {
  const { isOperating, changesAt } = operatingStatus(zone, now);
  const next = assessZone(
    zone,
    vehicle,
    isOperating ? now : (changesAt ?? now),
  );
  if (next.outcome === 'free') return 'Nothing to pay for this vehicle';
  const cost = next.outcome === 'ban' ? 'banned' : formatPence(next.pence);
  if (!isOperating) {
    return `Free to leave until ${formatMoment(changesAt, now)}, then ${cost}`;
  }
  if (changesAt !== null && changesAt - now < DAY_MS) {
    return `Free to leave after ${londonClock(changesAt)}`;
  }
  return next.outcome === 'ban'
    ? 'No penalty while parked, but driving out can bring one'
    : `Free while parked, and ${cost} on each day you drive`;
}
