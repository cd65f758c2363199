import { useCallback, useMemo } from 'react';
import {
  costOfEntering,
  zonesWorthAvoiding,
} from '@zoneahead/core/nearby/zoneCost';
import { useZones } from './useZones';

/** Gives a function from a place to what driving `vehicle` there means. */
export function useZoneCost(vehicle, time) {
  const { zonesAt } = useZones();
  return useCallback(
    place => costOfEntering(zonesAt(place), vehicle, time),
    [zonesAt, vehicle, time],
  );
}

/** The `zones` worth avoiding among `places`, and the places `outside` them. */
export function useAvoidableZones(places, vehicle, time) {
  const { zonesAt } = useZones();
  return useMemo(() => {
    const around = (places ?? []).map(zonesAt);
    const zones = zonesWorthAvoiding(around, vehicle, time);
    const isOutside = (_, nth) =>
      !around[nth].some(zone => zones.includes(zone));
    return { zones, outside: places?.filter(isOutside) };
  }, [zonesAt, places, vehicle, time]);
}
