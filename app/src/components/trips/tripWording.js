import {
  countOf,
  formatDuration,
  formatMiles,
  formatPence,
} from '@zoneahead/core/format/amounts';
import { formatMoment } from '@zoneahead/core/format/dates';
import {
  capitalise,
  dottedUnbroken,
  listOf,
} from '@zoneahead/core/format/words';
import {
  formatLondon,
  londonClock,
  londonDate,
} from '@zoneahead/core/time/london';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { durationOf } from '@zoneahead/core/trips/timedRoute';

export const describeDeparture = (trip, now) =>
  capitalise(formatMoment(trip.departAt, now));

export const describeLength = trip =>
  dottedUnbroken(formatDuration(durationOf(trip)), formatMiles(trip.distanceM));

/** "10:24", with the day when it is not that of departure. */
export const clockOnTrip = (time, { departAt }) =>
  londonDate(time) === londonDate(departAt)
    ? londonClock(time)
    : formatLondon(time, 'ddd HH:mm');

export const nameFees = ({ tolls, hasFerry }) =>
  listOf(
    [tolls.length > 0 && 'tolls', hasFerry && 'the ferry'].filter(Boolean),
  );

/** A trip's cost in a word or two, with the `outcome` that colours it. */
export function summariseCost(trip) {
  if (trip.prohibited.length) return { outcome: 'ban', label: 'Do not enter' };
  if (!trip.totalPence && !hasUnpricedFees(trip)) {
    return { outcome: 'free', label: 'No zone charges' };
  }
  const fees = hasUnpricedFees(trip) ? ` + ${nameFees(trip)}` : '';
  return {
    outcome: 'charge',
    label: `${formatPence(trip.totalPence)} estimate${fees}`,
  };
}

/** What `better` gains over `worse`: "save £18", or "avoid the ban". */
export function describeGain(better, worse) {
  const bans = worse.prohibited.length - better.prohibited.length;
  if (!bans) return `save ${formatPence(worse.totalPence - better.totalPence)}`;
  return worse.prohibited.length === 1
    ? 'avoid the ban'
    : `avoid ${countOf(bans, 'ban')}`;
}

/** What would follow if `trip` had the `other` price. */
export function describeEffect(other, trip) {
  const extraBans = other.prohibited.length - trip.prohibited.length;
  return extraBans
    ? `you would ${extraBans > 0 ? 'meet' : 'miss'} a ban`
    : `the estimate would be ${formatPence(other.totalPence)}`;
}
