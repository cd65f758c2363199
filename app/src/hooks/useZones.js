import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  refreshZoneTable,
  selectZoneIndex,
  selectZones,
} from '../store/slices/zoneTable';
import { useRemote } from './useRemote';
import { useTask } from './useTask';

export function useZones() {
  const zones = useSelector(selectZones);
  const index = useSelector(selectZoneIndex);
  return useMemo(() => {
    const zoneById = id => zones.find(zone => zone.id === id);
    return {
      zones,
      index,
      zoneById,
      zonesAt: point => index.zonesAt(point).map(zoneById),
      isLoaded: zones.length > 0,
    };
  }, [zones, index]);
}

/** Fetches the table, for a screen that opens before the phone has one. */
export function useAwaitedZones() {
  const { isLoaded } = useZones();
  return { isLoaded, ...useRemote(refreshZoneTable, isLoaded ? null : {}) };
}

export const useZoneDownload = () => useTask(refreshZoneTable);
