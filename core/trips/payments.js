import { londonTime } from '../time/london.js';
import { chargingDay } from '../zones/hours.js';
import { paymentTerms } from '../zones/payment.js';

/** The payment terms for each `day` that a trip's zone hit is charged. */
export function paymentsFor({ outcome, days, enterAt }, zone, vehicle) {
  if (outcome !== 'charge') return [];
  const momentOn = day =>
    day === chargingDay(zone, enterAt) ? enterAt : londonTime(day, '12:00');
  return days
    .map(day => ({ day, ...paymentTerms(zone, vehicle, momentOn(day)) }))
    .filter(({ pence }) => pence > 0);
}
