import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  detailLevel,
  dwarfsScreen,
  outlineAt,
} from '@zoneahead/core/geometry/outlineDetail';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { bySeriousness } from '@zoneahead/core/zones/seriousness';
import { ZONE_PAINTS } from '../config/zonePaints';
import { selectZones } from '../store/slices/zoneTable';
import { usePalette } from './usePalette';

/** Each zone's outcome by id: the same object until one of them changes. */
export function useZoneOutcomes(vehicle, time) {
  const zones = useSelector(selectZones);
  const outcomes = useMemo(
    () =>
      Object.fromEntries(
        zones.map(zone => [zone.id, assessZone(zone, vehicle, time).outcome]),
      ),
    [zones, vehicle, time],
  );
  return useSelector(() => outcomes, shallowEqual);
}

/** Zones that share an outline are drawn once, as the most serious of them. */
function paintAreas(judged, level, paints) {
  const worstFirst = judged.sort(bySeriousness);
  return worstFirst
    .filter(zone => zone === worstFirst.find(z => z.polygon === zone.polygon))
    .reverse()
    .map(({ id, polygon, outcome }) => {
      const { fill, faintFill, ...edge } = paints[outcome];
      return {
        id,
        polygon: outlineAt(polygon, level),
        fill: dwarfsScreen(polygon, level) ? faintFill : fill,
        ...edge,
      };
    });
}

/**
 * MapCanvas's `areas`, coloured by what they mean for a vehicle at a time. A
 * trip meets each zone at a different time, so it gives `ownOutcomes` by id.
 */
export function useZoneAreas({ vehicle, time, zoom, zoneIds, ownOutcomes }) {
  const zones = useSelector(selectZones);
  const outcomesAtTime = useZoneOutcomes(vehicle, time);
  const outcomes = ownOutcomes ?? outcomesAtTime;
  const paints = ZONE_PAINTS[usePalette().isNight ? 'night' : 'day'];
  const level = detailLevel(zoom);
  const wanted = zoneIds?.join();
  return useMemo(() => {
    const judged = zones
      .filter(
        ({ id, polygon }) =>
          polygon && (wanted?.split(',').includes(id) ?? true),
      )
      .map(({ id, polygon }) => ({ id, polygon, outcome: outcomes[id] }));
    return paintAreas(judged, level, paints);
  }, [zones, outcomes, level, paints, wanted]);
}
