import { useMemo } from 'react';
import { clusterZones } from '@zoneahead/core/geometry/zoneClusters';
import { worstOutcome } from '@zoneahead/core/zones/seriousness';
import { useZoneOutcomes } from './useZoneAreas';
import { useZones } from './useZones';

/** The zoomed-out map's `{ id, lat, lng, zones, outcome }` markers. */
export function useZoneClusters({ vehicle, time, zoom }) {
  const { zones } = useZones();
  const outcomes = useZoneOutcomes(vehicle, time);
  const clustersAt = useMemo(() => clusterZones(zones), [zones]);
  return useMemo(
    () =>
      clustersAt(zoom).map(cluster => ({
        ...cluster,
        outcome: worstOutcome(
          cluster.zones.map(({ id }) => ({ outcome: outcomes[id] })),
        ),
      })),
    [clustersAt, outcomes, zoom],
  );
}
