import { formatMetres, formatPence } from '../format/amounts.js';
import { sayMetres, sayPence } from '../format/speech.js';
import { capitalise } from '../format/words.js';
import { londonClock } from '../time/london.js';
import { assessZone } from '../zones/assessZone.js';
import { chargingDay, isOperatingAt } from '../zones/hours.js';
import { describeStatus, hoursLines } from '../zones/hoursWording.js';
import { paymentTerms } from '../zones/payment.js';
import { bySeriousness } from '../zones/seriousness.js';
import { opensSoonAt } from './stays.js';

/** For each kind of alert: the banner's lead, and the sentence that is spoken. */
const SITUATIONS = {
  approach: (name, { distanceM }) => [
    formatMetres(distanceM),
    `${name} in ${sayMetres(distanceM)}`,
  ],
  entry: (name, { startedInside }) =>
    startedInside
      ? ['In the zone', `You are in the ${name}`]
      : ['Entered', `You have entered the ${name}`],
  'possible-entry': name => [
    'You may have entered',
    `You may have entered the ${name}`,
  ],
  'hours-soon': name => ['Starts soon', `The ${name} starts operating soon`],
  'hours-begin': name => ['Now operating', `The ${name} is now operating`],
  'new-day': name => ['New day', `It is a new day in the ${name}`],
  uncovered: name => ['Watch for signs', `The ${name} is nearby`],
};

const NOT_COVERED = {
  note: 'Not covered: we have no boundary to warn you with',
  said: "It isn't covered, so watch for signs",
};

// The car may be standing, and then it owes nothing yet.
const mayBeParked = ({ kind, startedInside }) =>
  startedInside || kind === 'hours-begin' || kind === 'new-day';

function describeBan({ penaltyPence, isUnconfirmed }, alert) {
  const isAhead = ['approach', 'uncovered'].includes(alert.kind);
  const ruling = `your vehicle ${isUnconfirmed ? 'may be' : 'is'} banned`;
  return {
    cost: isAhead ? 'Do not enter' : 'Banned',
    notes: [penaltyPence && `${formatPence(penaltyPence)} penalty`],
    said: [
      isAhead && !isUnconfirmed ? 'do not enter' : ruling,
      penaltyPence && `the penalty is ${sayPence(penaltyPence)}`,
    ],
  };
}

function describeCharge({ pence, isUnconfirmed }, alert, opensAt, isAutoPaid) {
  const today = mayBeParked(alert) ? 'if you drive today' : 'today';
  const when = [
    opensAt ? `from ${londonClock(opensAt)}` : today,
    isAutoPaid && 'on Auto Pay',
  ]
    .filter(Boolean)
    .join(', ');
  return {
    cost: formatPence(pence),
    notes: [`Estimate ${when === 'today' ? 'for today' : when}`],
    said: [`${isUnconfirmed ? 'it may cost ' : ''}${sayPence(pence)} ${when}`],
  };
}

// An entry is confirmed a little late, perhaps after the zone has shut.
const pricingTime = ({ zone, crossedAt }, now) =>
  isOperatingAt(zone, now) ? now : (crossedAt ?? now);

function describeCost(alert, { vehicle, now, isPaid }) {
  const { zone } = alert;
  const opensAt = opensSoonAt(zone, now);
  const at = opensAt ?? pricingTime(alert, now);
  const assessment = assessZone(zone, vehicle, at);
  const { outcome, pence, isUnconfirmed } = assessment;
  const calm = { outcome: 'free', pence: 0, notes: [] };
  if (outcome === 'free') {
    return {
      ...calm,
      isQuiet: true,
      cost: 'No charge',
      said: ['nothing to pay'],
    };
  }
  if (outcome === 'charge' && isPaid(zone.id, chargingDay(zone, at))) {
    return { ...calm, cost: 'Paid', said: ['already paid today'] };
  }
  const { isAutoPaid } = paymentTerms(zone, vehicle, at);
  const words =
    outcome === 'ban'
      ? describeBan(assessment, alert)
      : describeCharge(assessment, alert, opensAt, isAutoPaid);
  if (isUnconfirmed) words.notes.push('vehicle not confirmed');
  return { outcome, pence, ...words };
}

function describeAlert(alert, context) {
  const { zone, kind } = alert;
  const [lead, situation] = SITUATIONS[kind](zone.spokenName, alert);
  const {
    notes,
    said,
    isQuiet = false,
    ...cost
  } = describeCost(alert, context);
  const gap = kind === 'uncovered' ? NOT_COVERED : {};
  return {
    ...alert,
    ...cost,
    isQuiet,
    lead,
    note: capitalise([...notes, gap.note].filter(Boolean).join(' · ')),
    status: describeStatus(zone, context.now),
    hours: hoursLines(zone),
    speech: [situation, gap.said, ...said]
      .filter(Boolean)
      .map(sentence => `${capitalise(sentence)}.`)
      .join(' '),
  };
}

// Midnight is no news to a vehicle that the zone never charges.
const isWorthTelling = ({ kind, isQuiet }) =>
  !(isQuiet && (kind === 'new-day' || kind === 'hours-soon'));

const canBeAvoided = ({ kind }) => Number(kind === 'approach');

/**
 * Words for the drive machine's alerts, the most serious first. `context` is
 * `{ zones, vehicle, now, isPaid(zoneId, day) }`.
 */
export const describeAlerts = (alerts, context) =>
  alerts
    .flatMap(alert => {
      const zone = context.zones.find(({ id }) => id === alert.zoneId);
      return zone ? describeAlert({ ...alert, zone }, context) : [];
    })
    .filter(isWorthTelling)
    .sort(
      (a, b) =>
        bySeriousness(a, b) ||
        canBeAvoided(b) - canBeAvoided(a) ||
        b.time - a.time ||
        b.pence - a.pence,
    );

const headline = ({ zone, lead, cost }) =>
  `${zone.shortName}: ${lead} · ${cost}`;

/** One notification's text for described alerts that came together. */
export const notificationFor = ([first, ...others]) => ({
  title: headline(first),
  body: [
    first.note,
    first.status,
    first.hours.join(', '),
    ...others.map(headline),
  ]
    .filter(Boolean)
    .map(sentence => `${sentence}.`)
    .join(' '),
});
