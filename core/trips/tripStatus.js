import { HOUR_MS } from '../time/units.js';

export const TRIP_STATUSES = ['planned', 'driving', 'completed', 'cancelled'];

/** People leave late, so a planned trip stays upcoming this long. */
export const LATE_START_MS = 2 * HOUR_MS;

/** A completed or cancelled trip is history, and never changes. */
export const isOpen = ({ status }) =>
  status === 'planned' || status === 'driving';

export const isUpcoming = ({ status, departAt }, now) =>
  status === 'driving' ||
  (status === 'planned' && departAt >= now - LATE_START_MS);

export const isMissed = (trip, now) => isOpen(trip) && !isUpcoming(trip, now);

/** As far as the app knows, the trip never happened, so nothing is owed. */
export const isUndriven = (trip, now) =>
  trip.status === 'cancelled' || isMissed(trip, now);
