import { DAY_MS } from '../time/units.js';
import { isCompletedTrip, isOfferDue, isReviewDue } from './prompts.js';

const NOW = Date.UTC(2027, 5, 1);
const RESTED = NOW - 90 * DAY_MS;

test.each([
  [3, null, false],
  [4, null, true],
  [5, RESTED + 1, false],
  [5, RESTED, true],
  [3, RESTED, false],
])('a review for %i stars, last asked at %s: %s', (rating, at, isDue) => {
  expect(isReviewDue({ rating, reviewAskedAt: at }, NOW)).toBe(isDue);
});

test.each([
  [2, null, false],
  [3, null, true],
  [9, RESTED + 1, false],
  [9, RESTED, true],
])('an offer after %i trips, quiet since %s: %s', (trips, since, isDue) => {
  expect(isOfferDue({ completedTrips: trips, quietSince: since }, NOW)).toBe(
    isDue,
  );
});

test('a drive is a trip if it was planned or went somewhere', () => {
  expect(isCompletedTrip({ tripId: 'trip', hasMoved: false })).toBe(true);
  expect(isCompletedTrip({ tripId: null, hasMoved: true })).toBe(true);
  expect(isCompletedTrip({ tripId: null, hasMoved: false })).toBe(false);
});
