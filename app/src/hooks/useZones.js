import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectZoneIndex, selectZones } from '../store/slices/zoneTable';

export function useZones() {
  const zones = useSelector(selectZones);
  const index = useSelector(selectZoneIndex);
  return useMemo(
    () => ({
      zones,
      index,
      zoneById: id => zones.find(zone => zone.id === id),
      isLoaded: zones.length > 0,
    }),
    [zones, index],
  );
}
