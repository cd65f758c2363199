import { METRES_PER_MILE } from '../geometry/units.js';
import { DAY_MS } from '../time/units.js';

const KM_PER_MILE = METRES_PER_MILE / 1000;
const YEAR_MS = 365.25 * DAY_MS;

/** `{ time, miles }` at each pass with a reading, oldest first. */
export const mileageReadings = tests =>
  tests
    .filter(test => test.result === 'PASSED')
    .filter(test => test.completedDate && test.odometerValue !== null)
    .map(({ completedDate, odometerValue, odometerUnit }) => ({
      time: Date.parse(completedDate),
      miles: odometerValue / (odometerUnit === 'KM' ? KM_PER_MILE : 1),
    }))
    .sort((a, b) => a.time - b.time);

/** To the nearest 100, or null if the readings are too close or ever fall. */
export function milesPerYear(readings) {
  const [first] = readings;
  const last = readings[readings.length - 1];
  const years = (last.time - first.time) / YEAR_MS;
  const everFalls = readings.some(
    ({ miles }, n) => miles < readings[n - 1]?.miles,
  );
  if (years < 0.5 || everFalls) return null;
  return Math.round((last.miles - first.miles) / years / 100) * 100;
}
