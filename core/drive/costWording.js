// What an alert's zone means for the vehicle, in print and in speech.
import { formatPence } from '../format/amounts.js';
import { sayClock, sayPence } from '../format/speech.js';
import { londonClock } from '../time/london.js';
import { assessZone } from '../zones/assessZone.js';
import { chargingDay, isOperatingAt } from '../zones/hours.js';
import { paymentTerms } from '../zones/payment.js';
import { opensSoonAt, shutsAt, SOON_MS } from './phases.js';

const CALM = { outcome: 'free', pence: 0, notes: [] };

const isAboutHours = ({ kind }) =>
  ['hours-soon', 'hours-begin', 'new-day'].includes(kind);

function describeBan({ penaltyPence, isUnconfirmed }, { kind }) {
  const isAhead = ['approach', 'uncovered'].includes(kind);
  const ruling = `your vehicle ${isUnconfirmed ? 'may be' : 'is'} banned`;
  const verdict = isUnconfirmed ? 'May be banned' : 'Banned';
  return {
    cost: isAhead ? 'Do not enter' : verdict,
    notes: [penaltyPence && `${formatPence(penaltyPence)} penalty`],
    said: [
      isAhead && !isUnconfirmed ? 'do not enter' : ruling,
      penaltyPence && `the penalty is ${sayPence(penaltyPence)}`,
    ],
  };
}

/** When the price for `at` is owed. `name` puts a time into words. */
function describeWhen(alert, at, now, name) {
  const { kind, zone } = alert;
  if (at > now) return `from ${name(at)}`;
  const endsAt = shutsAt(zone, at);
  if (at < now && alert.wasUnseen) {
    return `if you crossed before ${name(endsAt)}`;
  }
  // The car may be standing, and then it owes nothing yet.
  if (alert.startedInside || isAboutHours(alert)) {
    return `if you drive ${endsAt ? `before ${name(endsAt)}` : 'today'}`;
  }
  if (kind === 'uncovered') return 'if you enter';
  if (kind === 'possible-entry') return 'if you entered';
  return kind === 'approach' && endsAt && endsAt - now <= SOON_MS
    ? `until ${name(endsAt)}, then free`
    : 'today';
}

function describeCharge({ pence, isUnconfirmed }, alert, at, { vehicle, now }) {
  const { isAutoPaid } = paymentTerms(alert.zone, vehicle, at);
  const when = name =>
    describeWhen(alert, at, now, name) + (isAutoPaid ? ', on Auto Pay' : '');
  const price = `${isUnconfirmed ? 'it may cost ' : ''}${sayPence(pence)}`;
  return {
    cost: formatPence(pence),
    notes: [`Estimate ${when(londonClock).replace(/^today/, 'for today')}`],
    said: [`${price} ${when(time => sayClock(londonClock(time)))}`],
  };
}

const describeRepeat = ({ pence, isUnconfirmed }) => ({
  cost: formatPence(pence),
  notes: ['Estimate', 'no second charge today'],
  said: [
    'no second charge',
    `${isUnconfirmed ? 'it may still cost' : 'still'} ${sayPence(pence)} today`,
  ],
});

const wasOwedBefore = (due, alert) =>
  due?.status === 'open' &&
  !due.doubt &&
  !alert.isRetold &&
  !isAboutHours(alert) &&
  due.enteredAt < (alert.crossedAt ?? alert.time);

// An entry is confirmed a little late, perhaps after the zone has shut.
const pricingTime = ({ zone, crossedAt, startedInside }, now) =>
  opensSoonAt(zone, now) ??
  (startedInside || isOperatingAt(zone, now) ? now : (crossedAt ?? now));

/** `{ outcome, pence, cost, notes, said, isQuiet }`; the lists may have gaps. */
export function describeCost(alert, context) {
  const { zone } = alert;
  const at = pricingTime(alert, context.now);
  const assessment = assessZone(zone, context.vehicle, at);
  const { outcome, pence, applies, isUnconfirmed } = assessment;
  if (outcome === 'free') {
    const said = [applies ? 'nothing to pay right now' : 'nothing to pay'];
    return { ...CALM, isQuiet: true, cost: 'No charge', said };
  }
  const due =
    outcome === 'charge' && context.dueOn(zone.id, chargingDay(zone, at));
  if (due?.status === 'paid') {
    return { ...CALM, cost: 'Paid', said: ['already paid today'] };
  }
  if (wasOwedBefore(due, alert)) {
    return { outcome, pence, ...describeRepeat(assessment) };
  }
  const words =
    outcome === 'ban'
      ? describeBan(assessment, alert)
      : describeCharge(assessment, alert, at, context);
  if (isUnconfirmed) {
    words.notes.push(
      context.vehicle ? 'vehicle not confirmed' : 'no vehicle added',
    );
  }
  return { outcome, pence, ...words };
}
