import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isUpcoming } from '@zoneahead/core/trips/tripStatus';
import {
  changeTrip,
  loadMoreTrips,
  loadTrip,
  refreshTrips,
  saveTrip,
  selectAreTripsLoaded,
  selectNextPages,
  selectTrip,
  selectTrips,
} from '../store/slices/trips';
import { useMinute } from './useMinute';
import { useRemote } from './useRemote';
import { useTask } from './useTask';
import { useWrite } from './useWrite';

/** The trips on the phone: `upcoming` soonest first, `past` latest first. */
export function useSavedTrips() {
  const trips = useSelector(selectTrips);
  const now = useMinute();
  return useMemo(
    () => ({
      upcoming: trips.filter(trip => isUpcoming(trip, now)),
      past: trips.filter(trip => !isUpcoming(trip, now)).reverse(),
    }),
    [trips, now],
  );
}

/** The upcoming or past `list`, read from the server a page at a time. */
export function useTripList(list) {
  const { fault, retry } = useRemote(refreshTrips);
  const more = useTask(loadMoreTrips);
  const hasMore = Boolean(useSelector(selectNextPages)[list]);
  return {
    trips: useSavedTrips()[list],
    isLoaded: useSelector(selectAreTripsLoaded),
    fault,
    retry,
    isLoadingMore: more.isBusy,
    loadMore: () => hasMore && !more.isBusy && more.run(list),
  };
}

/** A saved trip or null. It is fetched when `mustExist` and it lacks a route. */
export function useSavedTrip(id, mustExist) {
  const trip = useSelector(state => selectTrip(state, id));
  const isWhole = Boolean(trip?.routePolyline);
  const { fault, retry } = useRemote(
    loadTrip,
    mustExist && !isWhole ? { id } : null,
  );
  return { trip: isWhole ? trip : null, fault, retry };
}

export function useTripWrites() {
  const write = useWrite();
  return {
    save: trip => write(saveTrip(trip)),
    change: (id, changes) => write(changeTrip(id, changes)),
  };
}
