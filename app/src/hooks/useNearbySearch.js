import { useState } from 'react';
import { WIDEST_SEARCH_M } from '@zoneahead/core/nearby/radii';
import { searchAround } from '../store/slices/nearby';
import { locateOnce } from '../store/slices/position';
import { useDeviceAccess } from './useDeviceAccess';
import { useRemote } from './useRemote';
import { useIsOnline } from './useSyncStatus';

const WIDER_RADII_M = [2000, 5000, 10_000, 25_000, WIDEST_SEARCH_M];
const OFFLINE = { kind: 'offline' };

/**
 * Searches around `place`, or around the driver when that is null. Widening
 * lasts until the place or the usual radius changes. `at` is a later arrival.
 */
export function useNearbySearch(subject, usualRadiusM, firstPlace, at) {
  const [place, setPlace] = useState(
    Number.isFinite(firstPlace?.lat) ? firstPlace : null,
  );
  const [widened, setWidened] = useState({});
  const isWidened = widened.place === place && widened.from === usualRadiusM;
  const radiusM = isWidened ? widened.to : usualRadiusM;
  const widerRadiusM = WIDER_RADII_M.find(wider => wider > radiusM);

  // `canLocate` is in the query so that a change in Settings tries again.
  const { canLocate } = useDeviceAccess();
  const here = useRemote(locateOnce, place ? null : { canLocate });
  const centre = place ?? (here.isLoading ? null : here.data);
  const found = useRemote(
    searchAround,
    centre ? { subject, lat: centre.lat, lng: centre.lng, radiusM, at } : null,
  );
  const isOnline = useIsOnline();
  const locatingFault = isOnline ? here.fault : OFFLINE;

  return {
    place,
    setPlace,
    radiusM,
    widerRadiusM,
    widen: () => setWidened({ place, from: usualRadiusM, to: widerRadiusM }),
    narrow: () => setWidened({}),
    result: centre && !found.isLoading ? found.data : undefined,
    fault: centre ? found.fault : locatingFault,
    retry() {
      here.retry();
      found.retry();
    },
  };
}
