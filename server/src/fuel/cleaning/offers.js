import { GRADES } from '@zoneahead/core/fuel/prices';
import { median, readNumber, readTime } from './values.js';

const POSSIBLE_PENCE = { least: 80, most: 400 };
const PLACEHOLDER = /^(999(\.9+)?|1|1000)$/;

// Against the grade's median. Warehouse clubs sell up to a seventh below it, and
// small islands at over half as much again. E5 is usually the dear grade, but is
// the ordinary petrol in remote places.
const BELIEVABLE = {
  E10: { least: 0.83, most: 1.7 },
  E5: { least: 0.75, most: 1.7 },
  B7: { least: 0.83, most: 1.7 },
};
const FEWEST_FOR_A_MEDIAN = 5;

const UNITS = [
  { pence: 1 },
  { pence: 100, mending: 'price given in pounds' },
  { pence: 0.1, mending: 'price given in tenths of a penny' },
];

const isWithin = (value, { least, most }) => value >= least && value <= most;

/** Gives each price in tenths of a penny, and its time in epoch milliseconds. */
export function readOffers(offers, tally) {
  return offers.flatMap(({ grade, price, pricedAt: time }) => {
    if ((price ?? '') === '') return [];
    const amount = readNumber(price);
    const unit =
      !PLACEHOLDER.test(amount) &&
      UNITS.find(({ pence }) => isWithin(amount * pence, POSSIBLE_PENCE));
    const pricedAt = readTime(time);
    if (!unit || !pricedAt) {
      tally.drop(
        unit
          ? 'price without a time written like 2027-01-12 10:00'
          : 'placeholder in place of a price',
      );
      return [];
    }
    if (unit.mending) tally.mend(unit.mending);
    return { grade, price: Math.round(amount * unit.pence * 10), pricedAt };
  });
}

/** Gives a test of whether an offer is in step with all the `offers`. */
export function believableAmong(offers) {
  const medians = {};
  for (const grade of GRADES) {
    const prices = offers.filter(o => o.grade === grade).map(o => o.price);
    if (prices.length >= FEWEST_FOR_A_MEDIAN) medians[grade] = median(prices);
  }
  return ({ grade, price }) =>
    !medians[grade] || isWithin(price / medians[grade], BELIEVABLE[grade]);
}
