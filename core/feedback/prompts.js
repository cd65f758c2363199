// When the app may ask a driver for an opinion.
import { DAY_MS } from '../time/units.js';

const QUIET_MS = 90 * DAY_MS;
const TRIPS_BEFORE_OFFER = 3;
const STARS_FOR_REVIEW = 4;

const hasRested = (since, now) => since === null || now - since >= QUIET_MS;

/** Drive mode switched on and off again on the spot is no trip. */
export const isCompletedTrip = ({ tripId, hasMoved }) =>
  Boolean(tripId || hasMoved);

/** Asked as a trip ends. A dismissal or an answer sets `quietSince`. */
export const isOfferDue = ({ completedTrips, quietSince }, now) =>
  completedTrips >= TRIPS_BEFORE_OFFER && hasRested(quietSince, now);

export const isReviewDue = ({ rating, reviewAskedAt }, now) =>
  rating >= STARS_FOR_REVIEW && hasRested(reviewAskedAt, now);
