import { useCallback, useMemo } from 'react';
import {
  costOfEntering,
  zonesWorthAvoiding,
} from '@zoneahead/core/nearby/zoneCost';
import { useZones } from './useZones';

const zonesAt = ({ index, zoneById }, place) =>
  index.zonesAt(place).map(zoneById);

/** Gives a function from a place to what driving `vehicle` there means. */
export function useZoneCost(vehicle, time) {
  const table = useZones();
  return useCallback(
    place => costOfEntering(zonesAt(table, place), vehicle, time),
    [table, vehicle, time],
  );
}

/** The `zones` worth avoiding among `places`, and the places `outside` them. */
export function useAvoidableZones(places, vehicle, time) {
  const table = useZones();
  return useMemo(() => {
    const around = (places ?? []).map(place => zonesAt(table, place));
    const zones = zonesWorthAvoiding(around, vehicle, time);
    const isOutside = (_, nth) =>
      !around[nth].some(zone => zones.includes(zone));
    return { zones, outside: places?.filter(isOutside) };
  }, [table, places, vehicle, time]);
}
