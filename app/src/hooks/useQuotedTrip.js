import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { quoteTrip } from '@zoneahead/core/trips/quoteTrip';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import { selectZoneTableVersion } from '../store/slices/zoneTable';
import { useVehicle } from './useVehicle';
import { useZones } from './useZones';

/**
 * An open trip priced for its vehicle and the zones as they are now, with or
 * without a connection. A finished trip keeps its last price.
 */
export function useQuotedTrip(trip) {
  const vehicle = useVehicle(trip?.vehicleId);
  const version = useSelector(selectZoneTableVersion);
  const { zones, index, isLoaded } = useZones();
  return useMemo(
    () =>
      trip && isLoaded && isOpen(trip)
        ? quoteTrip(trip, { version, zones, index }, vehicle)
        : trip,
    [trip, isLoaded, version, zones, index, vehicle],
  );
}
