import { isWithin, readNumber, readTime } from './values.js';

const POSSIBLE_PENCE = { least: 80, most: 400 };
const PLACEHOLDER = /^(999(\.9+)?|1|1000)$/;

const UNITS = [
  { pence: 1 },
  { pence: 100, mending: 'price given in pounds' },
  { pence: 0.1, mending: 'price given in tenths of a penny' },
];

export const hasPrice = ({ price }) => (price ?? '') !== '';

/** Gives each price in tenths of a penny, and its time in epoch milliseconds. */
export function readOffers(offers, tally) {
  function leaveOut(reason) {
    tally.drop(reason);
    return [];
  }
  return offers.filter(hasPrice).flatMap(({ grade, price, pricedAt: time }) => {
    const amount = readNumber(price);
    if (Number.isNaN(amount)) return leaveOut('price that is not a number');
    const unit =
      !PLACEHOLDER.test(amount) &&
      UNITS.find(({ pence }) => isWithin(amount * pence, POSSIBLE_PENCE));
    if (!unit) return leaveOut('placeholder in place of a price');
    const pricedAt = readTime(time);
    if (!pricedAt) {
      return leaveOut('price without a time written like 2027-01-12 10:00');
    }
    if (unit.mending) tally.mend(unit.mending);
    return { grade, price: Math.round(amount * unit.pence * 10), pricedAt };
  });
}
