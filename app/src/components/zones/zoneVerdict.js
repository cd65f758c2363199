import { formatPence } from '@zoneahead/core/format/amounts';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { OUTCOME_LOOKS } from './outcomeLooks';

const NOT_COVERED = {
  tone: 'neutral',
  icon: 'map-marker-off',
  badge: 'Not covered',
  headline: 'Not covered',
};

function describeLiability(zone, { applies, dailyPence }) {
  if (!applies) return 'Does not apply to this vehicle';
  return zone.prohibits
    ? 'No entry during its hours'
    : `${formatPence(dailyPence)} estimate during its hours`;
}

function wordsFor(zone, assessment) {
  const { outcome, applies, pence, penaltyPence } = assessment;
  const subline = describeLiability(zone, assessment);
  if (!zone.polygon) return { ...NOT_COVERED, subline };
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
    const price = formatPence(pence);
    return { badge: price, headline: price, subline: 'Estimate for the day' };
  }
  if (zone.prohibits) {
    return applies
      ? { badge: 'Open now', headline: 'Open right now', subline }
      : { badge: 'Allowed', headline: 'You can enter', subline };
  }
  return applies
    ? { badge: 'Free now', headline: 'Free right now', subline }
    : { badge: 'Free', headline: 'Nothing to pay', subline };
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
