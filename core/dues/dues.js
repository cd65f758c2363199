// The "To pay" list: one due for each vehicle, zone and day. A due holds no
// position. Its `status` is open, paid or denied ("I didn't enter").
import { DAY_MS } from '../time/units.js';
import { assessZone } from '../zones/assessZone.js';
import { paymentTerms } from '../zones/payment.js';

// A penalty notice can take four weeks, and the driver may want to look back.
const KEPT_PAST_DEADLINE_MS = 42 * DAY_MS;

export const dueId = (vehicleId, zoneId, day) =>
  `${vehicleId ?? 'none'}/${zoneId}/${day}`;

/** What must be paid for moving in a zone at a time, or null. */
export function billFor(zone, vehicle, at) {
  const { outcome, isUnconfirmed } = assessZone(zone, vehicle, at);
  return outcome === 'charge'
    ? { ...paymentTerms(zone, vehicle, at), isUnconfirmed }
    : null;
}

/** The due for a drive's passage, or null when nothing is owed. */
export function dueFor({ day, at, isPossible }, zone, vehicle) {
  const bill = billFor(zone, vehicle, at);
  return (
    bill && {
      id: dueId(vehicle?.id, zone.id, day),
      vehicleId: vehicle?.id ?? null,
      registration: vehicle?.registration ?? null,
      zoneId: zone.id,
      zoneName: zone.shortName,
      zoneType: zone.type,
      day,
      enteredAt: at,
      isPossible,
      status: 'open',
      bill,
    }
  );
}

/** Whether a new entry adds to what is known of the same vehicle, zone and day. */
export const supersedes = (due, known) =>
  !known ||
  known.status === 'denied' ||
  (known.status === 'open' && known.isPossible && !due.isPossible);

/** Follows corrections to the price or the vehicle; null if now nothing is owed. */
export function repriced(due, zone, vehicle) {
  if (due.status !== 'open' || !zone || !vehicle) return due;
  const bill = billFor(zone, vehicle, due.enteredAt);
  return bill && { ...due, bill };
}

export const needsPaying = ({ status, bill }) =>
  status === 'open' && !bill.isAutoPaid;

export const priceAt = ({ pence, rise }, time) =>
  rise && time >= rise.at ? rise.pence : pence;

export const totalAt = (dues, time) =>
  dues.reduce((sum, { bill }) => sum + priceAt(bill, time), 0);

export const isLongPast = ({ bill }, now) =>
  now > bill.payBy + KEPT_PAST_DEADLINE_MS;
