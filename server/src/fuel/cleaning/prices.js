// Forecourts type their own prices. Each is checked against its grade's
// national median, and against the same forecourt's other grades.
import { GRADES } from '@zoneahead/core/nearby/fuelPrices';
import { isWithin, median } from './values.js';

// Warehouse clubs sell up to a seventh below the median, and small islands at
// over half as much again. E5 is usually the dear grade, but is the ordinary
// petrol in remote places.
const BELIEVABLE = {
  E10: { least: 0.83, most: 1.7 },
  E5: { least: 0.75, most: 1.7 },
  B7: { least: 0.83, most: 1.7 },
};
const FEWEST_FOR_A_MEDIAN = 5;
const CLEAR_GAP_TENTHS = 50;

const ofGrade = (offers, grade) => offers.filter(o => o.grade === grade);

function mediansOf(offers) {
  const medians = {};
  for (const grade of GRADES) {
    const prices = ofGrade(offers, grade).map(offer => offer.price);
    if (prices.length >= FEWEST_FOR_A_MEDIAN) medians[grade] = median(prices);
  }
  return medians;
}

/** One forecourt in a hundred takes E10, the higher number, for super. */
function withPetrolsInOrder(offers, tally) {
  const [[e10], [e5]] = [ofGrade(offers, 'E10'), ofGrade(offers, 'E5')];
  if (!e10 || !e5 || e10.price - e5.price < CLEAR_GAP_TENTHS) return offers;
  tally.mend('E10 and E5 prices swapped');
  return [
    { ...e5, grade: 'E10' },
    { ...e10, grade: 'E5' },
    ...ofGrade(offers, 'B7'),
  ];
}

/** Petrol's price in diesel's box would be the cheapest diesel for miles. */
function isOtherFuelsPrice({ grade, price }, offers, medians) {
  const [other] = ofGrade(offers, { E10: 'B7', B7: 'E10' }[grade]);
  if (!other) return false;
  const usualGap = medians[grade] - medians[other.grade];
  return (
    usualGap >= CLEAR_GAP_TENTHS &&
    price <= other.price &&
    price < medians[grade] - usualGap / 2
  );
}

/** Gives a function from one station's offers to those that can be trusted. */
export function priceJudge(stations, tally) {
  const medians = mediansOf(stations.flatMap(station => station.offers));

  const isBelievable = ({ grade, price }) =>
    !medians[grade] || isWithin(price / medians[grade], BELIEVABLE[grade]);

  return typed => {
    const believable = withPetrolsInOrder(typed.filter(isBelievable), tally);
    const trusted = believable.filter(
      offer => !isOtherFuelsPrice(offer, believable, medians),
    );
    tally.drop('price far from the rest', typed.length - believable.length);
    tally.drop(
      'petrol and diesel prices mixed up',
      believable.length - trusted.length,
    );
    return trusted;
  };
}
