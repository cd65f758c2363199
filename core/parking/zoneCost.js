import { formatPence } from '../format/amounts.js';
import { listOf } from '../format/words.js';
import { assessZone } from '../zones/assessZone.js';
import { worstOutcome } from '../zones/seriousness.js';

/**
 * What it means to drive to a place inside all of `zones` at `time`, as
 * `{ outcome, headline, detail }`, or null when it costs nothing.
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
  const names = listOf(worst.map(({ zone }) => zone.shortName));
  if (outcome === 'ban') {
    const headline = isUnconfirmed ? 'You may be banned' : 'Do not enter';
    return { outcome, headline, detail: `inside ${names}` };
  }
  const total = formatPence(worst.reduce((sum, each) => sum + each.pence, 0));
  return {
    outcome,
    // On a car park, a bare price would be read as the price of parking.
    headline: `${isUnconfirmed ? 'Up to ' : ''}${total} zone charge`,
    detail: `${names} estimate`,
  };
}
