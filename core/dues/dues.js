// The "To pay" list: one due for each vehicle, zone and day. A due holds no
// position. Its `status` is open, paid or denied ("I didn't enter"), and its
// `doubt` is that of its passage.
import { formatPence } from '../format/amounts.js';
import { DAY_MS } from '../time/units.js';
import { assessZone } from '../zones/assessZone.js';
import { paymentTerms } from '../zones/payment.js';

// A penalty notice can take four weeks, and the driver may want to look back.
const KEPT_PAST_DEADLINE_MS = 42 * DAY_MS;

export const dueId = (vehicleId, zoneId, day) =>
  `${vehicleId ?? 'none'}/${zoneId}/${day}`;

/** What must be paid for moving in a zone at a time, or null. */
function billFor(zone, vehicle, at) {
  const { outcome, isUnconfirmed } = assessZone(zone, vehicle, at);
  return outcome === 'charge'
    ? { ...paymentTerms(zone, vehicle, at), isUnconfirmed }
    : null;
}

export const ownedBy = (due, vehicle) => ({
  ...due,
  id: dueId(vehicle?.id, due.zoneId, due.day),
  vehicleId: vehicle?.id ?? null,
  registration: vehicle?.registration ?? null,
  hadAutoPay: Boolean(vehicle?.autoPay),
});

/** The due for a drive's passage, or null when nothing is owed. */
export function dueFor({ day, at, doubt }, zone, vehicle) {
  const bill = billFor(zone, vehicle, at);
  const due = {
    zoneId: zone.id,
    zoneName: zone.shortName,
    zoneType: zone.type,
    day,
    enteredAt: at,
    doubt,
    status: 'open',
    isWaived: false,
    isPastDeadline: false,
    gainedAutoPay: false,
    bill,
  };
  return bill && ownedBy(due, vehicle);
}

/** Whether a new entry adds to what is known of the same vehicle, zone and day. */
export const supersedes = (due, known) =>
  !known ||
  known.status === 'denied' ||
  (known.status === 'open' && Boolean(known.doubt) && !due.doubt);

export const needsPaying = ({ status, isWaived, bill }) =>
  status === 'open' && !isWaived && !bill.isAutoPaid;

export const isOverdue = (due, now) => needsPaying(due) && now > due.bill.payBy;

/**
 * Follows corrections to the price or the vehicle. One that turns out free is
 * waived, and so can come back. Auto Pay never covers a day before it was set
 * up, and a day that was settled at its deadline stays so.
 */
export function repriced(stored, zone, vehicle, isPastDeadline) {
  const due = { ...stored, isPastDeadline };
  const isOver = isPastDeadline && !needsPaying(due);
  if (due.status !== 'open' || isOver || !zone || !vehicle) return due;
  const hasAutoPay = Boolean(vehicle.autoPay && zone.takesAutoPay);
  const autoPay = hasAutoPay && due.hadAutoPay;
  const bill = billFor(zone, { ...vehicle, autoPay }, due.enteredAt);
  return {
    ...due,
    isWaived: !bill,
    gainedAutoPay: hasAutoPay && !autoPay,
    bill: bill ?? due.bill,
  };
}

export const isInDoubt = ({ doubt, bill }) =>
  Boolean(doubt) || bill.isUnconfirmed;

export const priceAt = ({ pence, rise }, time) =>
  rise && time >= rise.at ? rise.pence : pence;

const totalAt = (dues, time) =>
  dues.reduce((sum, { bill }) => sum + priceAt(bill, time), 0);

/** "£30.50", or "Up to £30.50" when some of it may not be owed. */
export const describeTotal = (dues, time) =>
  (dues.some(isInDoubt) ? 'Up to ' : '') + formatPence(totalAt(dues, time));

/** What can still be paid comes first, so that it is never lost under the rest. */
export const sortDues = (dues, now) => ({
  payable: dues.filter(due => needsPaying(due) && !isOverdue(due, now)),
  overdue: dues.filter(due => isOverdue(due, now)).reverse(),
  settled: dues.filter(due => !needsPaying(due)).reverse(),
});

export const isLongPast = ({ bill }, now) =>
  now > bill.payBy + KEPT_PAST_DEADLINE_MS;
