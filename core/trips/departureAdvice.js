// Travel times hold no traffic, so a price is trusted only if it survives
// running this much early or late.
import { MINUTE_MS } from '../time/units.js';
import { priceTrip } from '../zones/priceTrip.js';
import { comparePrices } from './ranking.js';

export const MARGIN_MINUTES = 20;
const MARGIN_MS = MARGIN_MINUTES * MINUTE_MS;
const REACH_MS = 180 * MINUTE_MS;
const STEP_MS = 5 * MINUTE_MS;

function stepsWithin(first, last, stepMs) {
  const count = Math.floor((last - first) / stepMs) + 1;
  return Array.from({ length: count }, (_, step) => first + step * stepMs);
}

// Minute by minute, since a short stay spans midnight only for as long as it lasts.
const marginAround = time =>
  stepsWithin(time - MARGIN_MS, time + MARGIN_MS, MINUTE_MS);

function pricerFor({ visits }, zones, vehicle) {
  const prices = new Map();
  return departAt => {
    if (!prices.has(departAt)) {
      const price = priceTrip({ zones, visits, vehicle, departAt });
      prices.set(departAt, { ...price, departAt });
    }
    return prices.get(departAt);
  };
}

function findCloseCall(trip, priceAt, now) {
  const spread = marginAround(trip.departAt).map(priceAt).sort(comparePrices);
  const worst = spread[spread.length - 1];
  if (comparePrices(worst, trip) > 0) return worst;
  const isBetter = price => comparePrices(price, trip) < 0;
  return spread.find(price => isBetter(price) && price.departAt >= now) ?? null;
}

function findCheaper(trip, priceAt, now) {
  const earliest = Math.max(now, trip.departAt - REACH_MS);
  const firstStep = Math.ceil(earliest / STEP_MS) * STEP_MS;
  const gap = ({ departAt }) => Math.abs(departAt - trip.departAt);
  const isSteady = price =>
    marginAround(price.departAt).every(
      time => !comparePrices(priceAt(time), price),
    );
  const cheapest = stepsWithin(firstStep, trip.departAt + REACH_MS, STEP_MS)
    .map(priceAt)
    .filter(price => comparePrices(price, trip) < 0)
    .sort((a, b) => comparePrices(a, b) || gap(a) - gap(b))
    .find(isSteady);
  return cheapest ?? null;
}

/**
 * For a priced trip: `closeCall` is another price within the margin, a worse one
 * if there is any, and `cheaper` is the nearest best departure within three
 * hours. Each is `{ departAt, totalPence, prohibited }` or null.
 */
export function adviseOnDeparture(trip, { zones, vehicle, now }) {
  const priceAt = pricerFor(trip, zones, vehicle);
  return {
    closeCall: findCloseCall(trip, priceAt, now),
    cheaper: findCheaper(trip, priceAt, now),
  };
}
