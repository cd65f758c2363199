import { formatPence } from '../format/amounts.js';
import { formatDay } from '../format/dates.js';
import { formatRegistration } from '../format/registration.js';
import { londonDate, londonTime } from '../time/london.js';
import { HOUR_MS } from '../time/units.js';
import { describePayBy } from '../zones/payment.js';
import { priceAt } from './dues.js';

const LAST_CALL_MS = 3 * HOUR_MS;

function explain({ registration, isPossible, day, bill }, time) {
  const who = registration ? formatRegistration(registration) : 'Your vehicle';
  const was = isPossible ? 'may have been' : 'was';
  const penalty = bill.penaltyPence
    ? ` The penalty is ${formatPence(bill.penaltyPence)}.`
    : '';
  return `${who} ${was} in the zone on ${formatDay(day)}. ${describePayBy(bill, time)}.${penalty}`;
}

/**
 * `{ name, fireAt, title, body }` for after the drive (the due's `remindAt`),
 * before the price rises, on the last morning and in the last hours.
 */
export function remindersFor(due) {
  const { bill, zoneName, isPossible, enteredAt, remindAt } = due;
  const { rise, payBy } = bill;
  const isInDoubt = isPossible || bill.isUnconfirmed;
  const moments = [
    ['after-drive', remindAt, isInDoubt ? 'You may owe' : 'Remember to pay'],
    ['rise', rise && rise.at - LAST_CALL_MS, 'Goes up at midnight'],
    ['last-day', londonTime(londonDate(payBy), '09:00'), 'Last day to pay'],
    ['last-call', payBy + 1 - LAST_CALL_MS, 'Three hours left to pay'],
  ];
  return moments
    .filter(([, fireAt]) => fireAt > enteredAt && fireAt < payBy)
    .map(([name, fireAt, urging]) => ({
      name,
      fireAt,
      title: `${urging}: ${zoneName}, ${formatPence(priceAt(bill, fireAt))}`,
      body: explain(due, fireAt),
    }));
}
