import { MINUTE_MS } from '@zoneahead/core/time/units';
import { toastProblem } from '../../utils/toasts';
import { driveEnded, driveStarted, syncDue } from '../lifecycle';
import { changeTrip, refreshTrips, selectTrip } from '../slices/trips';

const WELL_AHEAD_MS = 15 * MINUTE_MS;

/** Trying Start drive on a later trip, and going nowhere, must not use it up. */
const changesAfterDrive = (trip, { hasMoved, at, summary }) =>
  !hasMoved && trip?.departAt > at + WELL_AHEAD_MS
    ? { status: 'planned' }
    : { status: 'completed', departAt: summary?.startedAt ?? at };

export function watchTrips({ listen, store }) {
  const change = (tripId, changes) =>
    store
      .dispatch(changeTrip(tripId, changes))
      .catch(fault => toastProblem(fault.message));

  listen({
    actionCreator: syncDue,
    // The held trips stay, and the list reports the fault if it is opened.
    effect: () => store.dispatch(refreshTrips()).catch(() => {}),
  });
  listen({
    actionCreator: driveStarted,
    effect: ({ payload }) => change(payload.tripId, { status: 'driving' }),
  });
  listen({
    actionCreator: driveEnded,
    effect({ payload }) {
      const trip = selectTrip(store.getState(), payload.tripId);
      return change(payload.tripId, changesAfterDrive(trip, payload));
    },
  });
}
