import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { zonesAffecting } from '@zoneahead/core/vehicles/zonesAffecting';
import { selectZones } from '../store/slices/zoneTable';
import { useMinute } from './useMinute';

/** Where a vehicle pays or is banned. It needs no outline, so builds no index. */
export function useZonesAffecting(vehicle) {
  const zones = useSelector(selectZones);
  const now = useMinute();
  return useMemo(
    () => zonesAffecting(zones, vehicle, now),
    [zones, vehicle, now],
  );
}
