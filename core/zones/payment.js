import { countOf, formatPence } from '../format/amounts.js';
import { formatDayFrom, formatMoment } from '../format/dates.js';
import { addDays } from '../time/calendar.js';
import { londonClock, londonDate, londonTime } from '../time/london.js';
import { HOUR_MS } from '../time/units.js';
import { chargingDay } from './hours.js';
import { tariffOn } from './tariff.js';

const NEAR_MIDNIGHTS = {
  yesterday: 'midnight last night',
  today: 'midnight tonight',
  tomorrow: 'midnight tomorrow',
};

const endOf = date => londonTime(date, '24:00');

function deadlineOf({ payWithinHours, payWithinDays }, day, enteredAt) {
  if (payWithinHours) return enteredAt + payWithinHours * HOUR_MS;
  // With no deadline on record, only the day of travel is sure to be in time.
  if (payWithinDays === null) return endOf(londonDate(enteredAt)) - 1;
  return endOf(addDays(day, payWithinDays)) - 1;
}

/**
 * How to pay for the charging day that holds `enteredAt`. `payBy` is the last
 * moment in time, and `rise.at` the first at the higher price. `url` and
 * `penaltyPence` are null where the zone states none.
 */
export function paymentTerms(zone, vehicle, enteredAt) {
  const day = chargingDay(zone, enteredAt);
  const { pence, latePence, penaltyPence } = tariffOn(zone, vehicle, day);
  const isAutoPaid = zone.takesAutoPay && Boolean(vehicle?.autoPay);
  return {
    pence,
    payBy: deadlineOf(zone, day, enteredAt),
    rise:
      latePence && !isAutoPaid ? { at: endOf(day), pence: latePence } : null,
    penaltyPence,
    url: zone.paymentUrl,
    isAutoPaid,
  };
}

function nameDeadline(time, now) {
  if (londonClock(time) !== '23:59') return formatMoment(time, now);
  const day = formatDayFrom(londonDate(time), now);
  return NEAR_MIDNIGHTS[day] ?? `midnight on ${day}`;
}

/** "Pay £18 by midnight tonight, or £21 by midnight on Fri 15 Jan" */
export function describePayBy({ pence, payBy, rise, isAutoPaid }, now) {
  if (isAutoPaid) return 'Auto Pay takes this for you';
  const deadline = nameDeadline(payBy, now);
  if (now > payBy) return `Was due by ${deadline}`;
  if (!rise) return `Pay by ${deadline}`;
  const late = `${formatPence(rise.pence)} by ${deadline}`;
  return now < rise.at
    ? `Pay ${formatPence(pence)} by ${nameDeadline(rise.at - 1, now)}, or ${late}`
    : `Pay ${late}`;
}

/** Only the deadline for today's price: "Pay by midnight tonight" */
export function describeNextDeadline({ rise, ...terms }, now) {
  const payBy = rise && now < rise.at ? rise.at - 1 : terms.payBy;
  return describePayBy({ ...terms, payBy }, now);
}

/** The deadline with no journey in mind, or null where the zone states none. */
export function describePayPeriod({ payWithinHours, payWithinDays }) {
  if (payWithinHours) {
    return `Pay within ${countOf(payWithinHours, 'hour')} of entering`;
  }
  if (payWithinDays === null) return null;
  return payWithinDays
    ? `Pay by midnight ${countOf(payWithinDays, 'day')} after you drive`
    : 'Pay by midnight on the day you drive';
}
