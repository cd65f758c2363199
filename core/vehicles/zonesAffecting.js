import { countOf } from '../format/amounts.js';
import { assessZone } from '../zones/assessZone.js';
import { judgeCompliance } from './compliance.js';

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
  return {
    listed,
    bans,
    charges: liable.length - bans,
    types: [...new Set(liable.map(zone => zone.type))],
    isConfirmed: judgeCompliance(vehicle).isCompliant !== null,
  };
}

/** `{ outcome, label }` for charges, then bans; hedged until emissions are known. */
export function wordTally({ charges, bans, isConfirmed }) {
  const [pays, banned] = isConfirmed
    ? ['Pays in', 'Banned from']
    : ['May pay in', 'May be banned from'];
  return [
    charges > 0 && {
      outcome: 'charge',
      label: `${pays} ${countOf(charges, 'zone')}`,
    },
    bans > 0 && {
      outcome: 'ban',
      label: `${banned} ${charges ? bans : countOf(bans, 'zone')}`,
    },
  ].filter(Boolean);
}
