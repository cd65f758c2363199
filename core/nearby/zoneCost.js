import { formatPence } from '../format/amounts.js';
import { listOf } from '../format/words.js';
import { assessZone } from '../zones/assessZone.js';
import { worstOutcome } from '../zones/seriousness.js';

/**
 * What it means to drive to a place inside all of `zones` at `time`, as
 * `{ outcome, zoneNames, verdict }`, or null when it costs nothing.
 */
export function costOfEntering(zones, vehicle, time) {
  const assessed = zones.map(zone => ({
    zone,
    ...assessZone(zone, vehicle, time),
  }));
  const outcome = worstOutcome(assessed);
  if (outcome === 'free') return null;

  const worst = assessed.filter(each => each.outcome === outcome);
  const isUnconfirmed = worst.some(each => each.isUnconfirmed);
  const total = formatPence(worst.reduce((sum, each) => sum + each.pence, 0));
  const verdicts = isUnconfirmed
    ? { ban: 'You may be banned', charge: `Up to ${total} estimate` }
    : { ban: 'Do not enter', charge: `${total} estimate` };
  return {
    outcome,
    zoneNames: listOf(worst.map(({ zone }) => zone.shortName)),
    verdict: verdicts[outcome],
  };
}

/**
 * Given the zones round each of some places, those worth keeping out of: any
 * that bans the vehicle, and any that charges it but leaves a place outside.
 */
export const zonesWorthAvoiding = (zonesByPlace, vehicle, time) =>
  [...new Set(zonesByPlace.flat())].filter(zone => {
    const { outcome } = assessZone(zone, vehicle, time);
    const isEverywhere = zonesByPlace.every(zones => zones.includes(zone));
    return outcome === 'ban' || (outcome === 'charge' && !isEverywhere);
  });
