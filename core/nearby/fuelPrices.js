// Prices are whole tenths of a penny a litre.
import { HOUR_MS } from '../time/units.js';
import { fuelOf } from '../vehicles/kinds.js';

export const GRADES = ['E10', 'E5', 'B7'];

const FRESH_FOR_MS = 48 * HOUR_MS;

/** 137.9p */
export const formatPumpPrice = tenths => `${(tenths / 10).toFixed(1)}p`;

export const mayBeOutOfDate = (pricedAt, now) => now - pricedAt > FRESH_FOR_MS;

/** Often the cheapest for miles, but its pumps need a membership card. */
export const isMembersOnly = ({ brand }) => brand === 'Costco';

export const usualGrade = vehicle =>
  fuelOf(vehicle) === 'diesel' ? 'B7' : 'E10';

const byDistance = (a, b) => a.distanceM - b.distanceM;
const byPrice = (a, b) => a.price - b.price || byDistance(a, b);

/**
 * The stations that sell `grade`, in `order` of price or distance, each with
 * its `price`, `pricedAt` and `isCheapest`. The nearest wins a tie on price.
 */
export function rankStations(stations, grade, order) {
  const ranked = stations
    .filter(station => station.prices[grade])
    .map(station => ({
      ...station,
      price: station.prices[grade],
      pricedAt: Date.parse(station.priceTimes[grade]),
    }))
    .sort(byPrice)
    .map((offer, rank) => ({ ...offer, isCheapest: rank === 0 }));
  return order === 'distance' ? ranked.sort(byDistance) : ranked;
}

/** Of one or more ranked stations. */
export function averagePrice(stations) {
  const total = stations.reduce((sum, { price }) => sum + price, 0);
  return Math.round(total / stations.length);
}
