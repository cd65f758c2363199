import { assessZone } from '../zones/assessZone.js';

/**
 * How many zones charge or ban a vehicle at some hour. `listed` has those zones,
 * dearest first, and keeps the ones where the driver has claimed an exemption.
 */
export function zonesAffecting(zones, vehicle, time) {
  const unexempted = { ...vehicle, exemptZoneIds: [] };
  const listed = zones
    .map(zone => ({ zone, ...assessZone(zone, unexempted, time) }))
    .filter(({ applies }) => applies)
    .sort((a, b) => b.dailyPence - a.dailyPence)
    .map(({ zone }) => zone);
  const liable = listed.filter(({ id }) => !vehicle.exemptZoneIds.includes(id));
  const bans = liable.filter(zone => zone.prohibits).length;
  return { listed, bans, charges: liable.length - bans };
}
