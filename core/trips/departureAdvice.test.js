import fc from 'fast-check';
import { MINUTE_MS } from '../time/units.js';
import { priceTrip } from '../zones/priceTrip.js';
import { at, OLD_DIESEL, zones } from '../zones/test/catalogue.js';
import { adviseOnDeparture, MARGIN_MINUTES } from './departureAdvice.js';

const stay = (zoneId, fromMinute, minutes) => ({
  zoneId,
  enterS: fromMinute * 60,
  exitS: (fromMinute + minutes) * 60,
});
const CROSSING = [stay('london-ccz', 10, 10)];

const priced = (visits, departAt) => ({
  visits,
  departAt,
  ...priceTrip({ zones, visits, departAt, vehicle: OLD_DIESEL }),
});
const advise = (trip, now = 0) =>
  adviseOnDeparture(trip, { zones, vehicle: OLD_DIESEL, now });
const tuesday = clock => at(`2027-01-12 ${clock}`);

test('waiting for the evening saves the charge, with the margin to spare', () => {
  expect(advise(priced(CROSSING, tuesday('16:00')))).toMatchObject({
    cheaper: { departAt: tuesday('18:10'), totalPence: 0 },
    closeCall: null,
  });
});

test('nothing is offered over three hours away, or in the past', () => {
  expect(advise(priced(CROSSING, tuesday('12:00'))).cheaper).toBeNull();
  const early = priced(CROSSING, tuesday('08:00'));
  expect(advise(early).cheaper.totalPence).toBe(0);
  expect(advise(early, tuesday('06:45')).cheaper).toBeNull();
});

test.each([
  ['06:30', 0, 1800],
  ['17:40', 1800, 0],
  ['18:00', 0, 1800],
])('leaving at %s is a close call', (clock, pence, otherPence) => {
  const trip = priced(CROSSING, tuesday(clock));
  expect(trip.totalPence).toBe(pence);
  expect(advise(trip).closeCall.totalPence).toBe(otherPence);
});

test('running late towards midnight risks a second day', () => {
  const trip = priced([stay('london-ulez', 0, 30)], tuesday('23:20'));
  expect(advise(trip).closeCall.totalPence).toBe(2500);
});

test('so does a stay of a few minutes', () => {
  const trip = priced([stay('london-ulez', 0, 3)], tuesday('23:45'));
  expect(advise(trip).closeCall.totalPence).toBe(2500);
});

test('an offered price holds for every minute of the margin', () => {
  const minutes = max => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      minutes(365 * 24 * 60),
      minutes(120),
      minutes(60),
      (start, approach, inside) => {
        const visits = [
          stay('london-ulez', 0, approach + inside),
          stay('london-ccz', approach, inside),
        ];
        const trip = priced(visits, tuesday('00:00') + start * MINUTE_MS);
        const { cheaper } = advise(trip);
        fc.pre(cheaper !== null);
        expect(cheaper.totalPence).toBeLessThan(trip.totalPence);
        for (let late = -MARGIN_MINUTES; late <= MARGIN_MINUTES; late++) {
          const actual = priced(visits, cheaper.departAt + late * MINUTE_MS);
          expect(actual.totalPence).toBe(cheaper.totalPence);
        }
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});
