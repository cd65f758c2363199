import { MINUTE_MS } from '@zoneahead/core/time/units';
import { toastProblem } from '../../utils/toasts';
import { driveEnded, driveStarted, syncDue } from '../lifecycle';
import { changeTrip, refreshTrips, selectTrip } from '../slices/trips';

const WELL_AHEAD_MS = 15 * MINUTE_MS;

/** Trying Start drive on a later trip, and going nowhere, must not use it up. */
const statusAfterDrive = (trip, { hasMoved, at }) =>
  !hasMoved && trip?.departAt > at + WELL_AHEAD_MS ? 'planned' : 'completed';

export function watchTrips({ listen, store }) {
  const setStatus = (tripId, status) =>
    store
      .dispatch(changeTrip(tripId, { status }))
      .catch(fault => toastProblem(fault.message));

  listen({
    actionCreator: syncDue,
    // The held trips stay, and the list reports the fault if it is opened.
    effect: () => store.dispatch(refreshTrips()).catch(() => {}),
  });
  listen({
    actionCreator: driveStarted,
    effect: ({ payload }) => setStatus(payload.tripId, 'driving'),
  });
  listen({
    actionCreator: driveEnded,
    effect({ payload }) {
      const trip = selectTrip(store.getState(), payload.tripId);
      return setStatus(payload.tripId, statusAfterDrive(trip, payload));
    },
  });
}
