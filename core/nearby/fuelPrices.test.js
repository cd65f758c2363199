import { HOUR_MS } from '../time/units.js';
import {
  averagePrice,
  formatPumpPrice,
  mayBeOutOfDate,
  rankStations,
  usualGrade,
} from './fuelPrices.js';

const station = (siteId, distanceM, prices) => ({
  siteId,
  distanceM,
  prices,
  priceTimes: { E10: '2027-01-12T08:00:00Z', B7: '2027-01-02T08:00:00Z' },
});
const STATIONS = [
  station('near', 100, { E10: 1359, B7: 1499 }),
  station('petrol only', 200, { E10: 1299, B7: null }),
  station('far', 900, { E10: 1379, B7: 1429 }),
  station('middle', 500, { E10: 1389, B7: 1429 }),
];

const ranked = (grade, order) =>
  rankStations(STATIONS, grade, order).map(
    ({ siteId, isCheapest }) => siteId + (isCheapest ? '*' : ''),
  );

test('by price, the nearer of two equal stations is the cheapest', () => {
  expect(ranked('B7', 'price')).toEqual(['middle*', 'far', 'near']);
});

test('by distance, the cheapest keeps its badge', () => {
  expect(ranked('E10', 'distance')).toEqual([
    'near',
    'petrol only*',
    'middle',
    'far',
  ]);
});

test("an old diesel price is not freshened by petrol's time", () => {
  const [{ pricedAt }] = rankStations(STATIONS, 'B7', 'price');
  expect(pricedAt).toBe(Date.parse('2027-01-02T08:00:00Z'));
});

test('the average counts only the stations that sell the grade', () => {
  expect(averagePrice(rankStations(STATIONS, 'B7', 'distance'))).toBe(1452);
});

test('a price may be out of date only after 48 hours', () => {
  expect(mayBeOutOfDate(0, 48 * HOUR_MS)).toBe(false);
  expect(mayBeOutOfDate(0, 48 * HOUR_MS + 1)).toBe(true);
});

test('a price is written as on the pump', () => {
  expect([1379, 1400].map(formatPumpPrice)).toEqual(['137.9p', '140.0p']);
});

test.each([
  [{ fuelType: 'diesel' }, 'B7'],
  [{ fuelType: 'hybrid', hybridFuel: 'diesel' }, 'B7'],
  [{ fuelType: 'hybrid', hybridFuel: 'petrol' }, 'E10'],
  [undefined, 'E10'],
])('%j starts on %s', (vehicle, grade) => {
  expect(usualGrade(vehicle)).toBe(grade);
});
