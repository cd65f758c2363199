import { useCallback } from 'react';
import { costOfEntering } from '@zoneahead/core/parking/zoneCost';
import { useZones } from './useZones';

/** Gives a function from a place to what driving `vehicle` there now means. */
export function useZoneCost(vehicle, now) {
  const { index, zoneById } = useZones();
  return useCallback(
    place => costOfEntering(index.zonesAt(place).map(zoneById), vehicle, now),
    [index, zoneById, vehicle, now],
  );
}
