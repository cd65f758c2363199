import { describeTotal, dueId, isInDoubt, needsPaying } from '../dues/dues.js';
import { formatPence } from '../format/amounts.js';
import { formatMoment } from '../format/dates.js';
import { londonClock } from '../time/london.js';
import { assessZone } from '../zones/assessZone.js';
import { chargingDay, operatingStatus } from '../zones/hours.js';
import { shutsAt } from './phases.js';

function headlineFor({ dues, bans, unwatched }, now) {
  const unpaid = dues.filter(needsPaying);
  const autoPaid = dues.filter(({ status }) => status === 'open');
  if (unpaid.length) return `${describeTotal(unpaid, now)} to pay`;
  if (bans.length) return 'A penalty may follow';
  if (autoPaid.length) return `${describeTotal(autoPaid, now)} by Auto Pay`;
  if (unwatched.length) return 'Check where you drove';
  return dues.length ? 'Nothing left to pay' : 'No zone charges';
}

/** What moving off again will mean for a car parked in a zone. */
export function adviseParked(zone, vehicle, now, todaysDue) {
  const { isOperating, changesAt } = operatingStatus(zone, now);
  const next = assessZone(
    zone,
    vehicle,
    isOperating ? now : (changesAt ?? now),
  );
  if (next.outcome === 'free') return 'Nothing to pay for this vehicle.';
  const isBan = next.outcome === 'ban';
  const cost = `${next.isUnconfirmed ? 'perhaps ' : ''}${isBan ? 'banned' : formatPence(next.pence)}`;
  if (!isOperating) {
    return `Free to leave until ${formatMoment(changesAt, now)}, then ${cost}.`;
  }
  const isCharged =
    todaysDue?.status === 'paid' ||
    (todaysDue?.status === 'open' && !isInDoubt(todaysDue));
  const today = isCharged ? 'No second charge today. ' : '';
  const endsAt = shutsAt(zone, now);
  if (endsAt) return `${today}Free to leave after ${londonClock(endsAt)}.`;
  return isBan
    ? 'No penalty while parked, but driving out can bring one.'
    : `${today}Free while parked, and ${cost} on each day you drive.`;
}

/**
 * A finished drive's `headline`, and its zones sorted into `dues`, `bans`,
 * `free`, `parkedIn`, and `unwatched`: near the route, but with no boundary.
 */
export function reckonDrive(drive, { zones, vehicle, dues, now }) {
  const dueOn = (zoneId, day) =>
    dues.find(({ id }) => id === dueId(vehicle?.id, zoneId, day));
  const owed = drive.passages.map(({ zoneId, day }) => dueOn(zoneId, day));
  const sorted = {
    dues: dues.filter(due => owed.includes(due)),
    bans: [],
    free: [],
    parkedIn: [],
    unwatched: [],
  };
  for (const zone of zones) {
    const judge = at => assessZone(zone, vehicle, at);
    const judged = drive.passages
      .filter(({ zoneId }) => zoneId === zone.id)
      .map(passage => ({ zone, ...passage, ...judge(passage.at) }))
      .sort((a, b) => Boolean(a.doubt) - Boolean(b.doubt));
    const costly = judged.find(({ outcome }) => outcome !== 'free');
    if (costly?.outcome === 'ban') sorted.bans.push(costly);
    if (drive.standingIn.includes(zone.id)) {
      const due = dueOn(zone.id, chargingDay(zone, now));
      const advice = adviseParked(zone, vehicle, now, due);
      sorted.parkedIn.push({ zone, advice });
    } else if (judged.length && !costly) sorted.free.push(judged[0]);
    const wasNear = !zone.polygon && drive.warnedOf.includes(zone.id);
    if (wasNear && judge(drive.endedAt).applies) sorted.unwatched.push(zone);
  }
  return { ...sorted, headline: headlineFor(sorted, now) };
}
