import { formatPence } from '@zoneahead/core/format/amounts';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { OUTCOME_LOOKS } from './outcomeLooks';

export const NOT_COVERED = {
  tone: 'neutral',
  icon: 'map-marker-off',
  badge: 'Not covered',
};

function wordsFor(zone, { outcome, applies, dailyPence, penaltyPence }) {
  const price = formatPence(dailyPence);
  if (outcome === 'ban') {
    return {
      badge: 'No entry',
      headline: 'Do not enter',
      subline: penaltyPence
        ? `${formatPence(penaltyPence)} penalty`
        : 'You cannot pay to go in',
    };
  }
  if (outcome === 'charge') {
    return { badge: price, headline: price, subline: 'Estimate for the day' };
  }
  if (!applies) {
    return {
      badge: 'Free',
      headline: 'Nothing to pay',
      subline: 'Does not apply to this vehicle',
    };
  }
  return {
    badge: 'Free now',
    headline: 'Free right now',
    subline: zone.prohibits
      ? 'No entry during its hours'
      : `${price} estimate during its hours`,
  };
}

/** A zone's assessment, with the tone, icon and words that show it. */
export function zoneVerdict(zone, vehicle, now) {
  const assessment = assessZone(zone, vehicle, now);
  return {
    ...assessment,
    ...OUTCOME_LOOKS[assessment.outcome],
    ...wordsFor(zone, assessment),
  };
}
