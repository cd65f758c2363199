import { countOf } from '../format/amounts.js';
import { formatDate, formatDay } from '../format/dates.js';
import { formatRegistration } from '../format/registration.js';
import { addDays } from '../time/calendar.js';
import { earliestRetest } from './deadlines.js';
import { vehicleName } from './kinds.js';
import { EXPIRED_LEAD } from './reminders.js';

export const DEADLINE_NAMES = { mot: 'MOT', insurance: 'Insurance' };

const inDays = days =>
  ['today', 'tomorrow'][days] ?? `in ${countOf(days, 'day')}`;

/** When to have the next test without losing any of the current certificate. */
export function retestAdvice(motExpiry, today) {
  const earliest = earliestRetest(motExpiry);
  return earliest > today
    ? `Test from ${formatDay(earliest)} to keep the same renewal date.`
    : `Test it now: any pass from ${formatDay(earliest)} keeps the same renewal date.`;
}

/** One line on a garage's most urgent vehicle, named only if it needs action. */
export function wordNearest({ vehicle, nearest: { kind, level, daysLeft } }) {
  if (level === 'green') return `Your next deadline is ${inDays(daysLeft)}`;
  const [subject, verb] =
    kind === 'mot' ? ['MOT', 'due'] : ['insurance', 'ends'];
  const news = daysLeft < 0 ? 'has run out' : `${verb} ${inDays(daysLeft)}`;
  return `${vehicleName(vehicle)}: ${subject} ${news}`;
}

function nameWithPlate(vehicle) {
  const name = vehicleName(vehicle);
  const plate = formatRegistration(vehicle.registration);
  return name === plate ? plate : `${name} (${plate})`;
}

/** A reminder's `{ title, body }`. */
export function wordReminder(vehicle, { kind, basis, dueDate, leadDays }) {
  const name = nameWithPlate(vehicle);
  const day = formatDay(dueDate);
  if (leadDays === EXPIRED_LEAD) {
    // The phone may not have heard of a renewal.
    return {
      title: `${DEADLINE_NAMES[kind]} expired, as last checked`,
      body: `${name} was due on ${formatDate(dueDate)}. If you have renewed, tap to update it.`,
    };
  }
  if (kind === 'insurance') {
    return {
      title: `Insurance ends ${inDays(leadDays)}`,
      body: `${name} is insured until ${day}. Once you renew, tap to set the new date.`,
    };
  }
  if (basis === 'first') {
    return {
      title: `First MOT due ${inDays(leadDays)}`,
      body: `${name} needs its first MOT by ${day}.`,
    };
  }
  return {
    title: `MOT due ${inDays(leadDays)}`,
    body: `${name} has an MOT until ${day}. ${retestAdvice(dueDate, addDays(dueDate, -leadDays))}`,
  };
}
