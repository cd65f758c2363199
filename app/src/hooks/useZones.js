import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  refreshZoneTable,
  selectZoneIndex,
  selectZones,
} from '../store/slices/zoneTable';
import { useRemote } from './useRemote';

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

/** Asks for the table now, for a screen that has none to show. */
export const useZoneDownload = () => useRemote(refreshZoneTable);
