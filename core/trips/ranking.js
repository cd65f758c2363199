import { bySeriousness } from '../zones/seriousness.js';
import { durationOf } from './timedRoute.js';

/** The zones that ban or charge this vehicle on a priced trip, worst first. */
export const costlyHits = ({ zoneHits }) =>
  zoneHits
    .filter(hit => hit.outcome !== 'free')
    .sort((a, b) => bySeriousness(a, b) || b.chargePence - a.chargePence);

const compareBans = (a, b) => a.prohibited.length - b.prohibited.length;

/** Negative when price `a` is better: fewer bans, or as many for less money. */
export const comparePrices = (a, b) =>
  compareBans(a, b) || a.totalPence - b.totalPence;

const compareRoutes = (a, b) =>
  compareBans(a, b) ||
  costlyHits(a).length - costlyHits(b).length ||
  a.totalPence - b.totalPence ||
  durationOf(a) - durationOf(b);

/** The best of the routes that escape a ban or save money, or null. */
export const bestWayRound = (direct, candidates) =>
  candidates
    .filter(route => comparePrices(route, direct) < 0)
    .sort(compareRoutes)[0] ?? null;

/** The ids of a trip's costly zones, by where on the route they lie. */
export function unavoidedZones(trip) {
  const groups = { atStart: [], atEnd: [], between: [] };
  for (const { zoneId } of costlyHits(trip)) {
    const stays = trip.visits.filter(visit => visit.zoneId === zoneId);
    if (stays[0].enterS === 0) groups.atStart.push(zoneId);
    else if (stays.pop().exitS === durationOf(trip)) groups.atEnd.push(zoneId);
    else groups.between.push(zoneId);
  }
  return groups;
}
