import { countOf, formatPence } from '../format/amounts.js';
import { formatDay } from '../format/dates.js';
import { formatRegistration } from '../format/registration.js';
import { londonDate, londonTime } from '../time/london.js';
import { HOUR_MS } from '../time/units.js';
import { describePayBy } from '../zones/payment.js';
import { describeTotal, isInDoubt, priceAt } from './dues.js';

const LAST_CALL_MS = 3 * HOUR_MS;
const MOST_LISTED = 3;

const URGINGS = {
  'after-drive': 'Remember to pay',
  rise: 'Goes up at midnight',
  'last-day': 'Last day to pay',
  'last-call': 'Three hours left to pay',
};

function momentsFor({ bill: { rise, payBy }, enteredAt, remindAt }) {
  const lastCall = payBy + 1 - LAST_CALL_MS;
  const lastMorning = londonTime(londonDate(payBy), '09:00');
  return Object.entries({
    'after-drive': remindAt,
    rise: rise && rise.at - LAST_CALL_MS,
    'last-day': Math.abs(lastCall - lastMorning) > HOUR_MS && lastMorning,
    'last-call': lastCall,
  }).filter(([, fireAt]) => fireAt > enteredAt && fireAt < payBy);
}

function explain({ registration, doubt, day, bill }, time) {
  const who = registration ? formatRegistration(registration) : 'Your vehicle';
  const was = doubt ? 'may have been' : 'was';
  const penalty = bill.penaltyPence
    ? ` The penalty for not paying is ${formatPence(bill.penaltyPence)}.`
    : '';
  return `${who} ${was} in the zone on ${formatDay(day)}. ${describePayBy(bill, time)}.${penalty}`;
}

const itemOf = ({ zoneName, bill }, time) =>
  `${zoneName}, ${formatPence(priceAt(bill, time))}`;

function wordReminder({ name, fireAt, dues }) {
  const urging =
    name === 'after-drive' && dues.every(isInDoubt)
      ? 'You may owe'
      : URGINGS[name];
  if (dues.length === 1) {
    return {
      title: `${urging}: ${itemOf(dues[0], fireAt)}`,
      body: explain(dues[0], fireAt),
    };
  }
  const total = describeTotal(dues, fireAt).toLowerCase();
  const lineFor = due =>
    `${itemOf(due, fireAt)}${isInDoubt(due) ? ' if owed' : ''} for ${formatDay(due.day)}. ${describePayBy(due.bill, fireAt)}.`;
  const lines = dues.slice(0, MOST_LISTED).map(lineFor);
  if (dues.length > MOST_LISTED) {
    lines.push(`And ${dues.length - MOST_LISTED} more.`);
  }
  return {
    title: `${urging}: ${countOf(dues.length, 'charge')}, ${total}`,
    body: lines.join('\n'),
  };
}

/**
 * `{ id, fireAt, title, body }` for after the drive (a due's `remindAt`), before
 * the price rises, on the last morning and in the last hours. Dues that share a
 * moment share a reminder, since a phone holds only so many.
 */
export function remindersFor(dues) {
  const moments = new Map();
  for (const due of dues) {
    for (const [name, fireAt] of momentsFor(due)) {
      const key = `${name}/${fireAt}`;
      if (!moments.has(key)) moments.set(key, { name, fireAt, dues: [] });
      moments.get(key).dues.push(due);
    }
  }
  return [...moments.values()].map(moment => ({
    id: `${moment.dues[0].id}/${moment.name}`,
    fireAt: moment.fireAt,
    ...wordReminder(moment),
  }));
}
