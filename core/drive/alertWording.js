import { formatMetres } from '../format/amounts.js';
import { sayMetres } from '../format/speech.js';
import { capitalise, dotted } from '../format/words.js';
import { chargingDay, windowsOn } from '../zones/hours.js';
import {
  describeStatus,
  describeWindows,
  hoursLines,
} from '../zones/hoursWording.js';
import { bySeriousness } from '../zones/seriousness.js';
import { describeCost } from './costWording.js';

// An entry takes a few fixes to confirm, and until then "0 m" would mislead.
const LEAST_SHOWN_M = 10;

/** For each kind of alert: the banner's lead, and the sentence that is spoken. */
const SITUATIONS = {
  approach: (name, { distanceM }) => [
    formatMetres(Math.max(distanceM, LEAST_SHOWN_M)),
    `${name} in ${sayMetres(distanceM)}`,
  ],
  entry: (name, { startedInside }) =>
    startedInside
      ? ['In the zone', `You are in the ${name}`]
      : ['Entered', `You have entered the ${name}`],
  'possible-entry': (name, { startedInside }) =>
    startedInside
      ? ['You may be inside', `You may be in the ${name}`]
      : ['You may have entered', `You may have entered the ${name}`],
  'hours-soon': name => ['Starts soon', `The ${name} starts operating soon`],
  'hours-begin': name => ['Now operating', `The ${name} is now operating`],
  'new-day': name => ['New day', `It is a new day in the ${name}`],
  uncovered: name => ['Watch for signs', `The ${name} is nearby`],
};

const NOT_COVERED = {
  note: "we can't warn you at its edge",
  said: "we can't warn you at its edge, so watch for signs",
};

const asSentence = words => capitalise(words).replace(/\.?$/, '.');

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
    note: capitalise(dotted(...notes, gap.note)),
    status: describeStatus(zone, context.now),
    hours: hoursLines(zone),
    hoursToday: describeWindows(
      windowsOn(zone, chargingDay(zone, context.now)),
    ),
    speech: [situation, gap.said, ...said]
      .filter(Boolean)
      .map(asSentence)
      .join(' '),
  };
}

// Midnight is no news to a vehicle that the zone never charges.
const isWorthTelling = ({ kind, isQuiet }) =>
  !(isQuiet && (kind === 'new-day' || kind === 'hours-soon'));

const canBeAvoided = ({ kind }) => Number(kind === 'approach');

/**
 * Words for the drive machine's alerts, the most serious first. `context` is
 * `{ zones, vehicle, now, dueOn(zoneId, day) }`.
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
    .map(asSentence)
    .join(' '),
});
