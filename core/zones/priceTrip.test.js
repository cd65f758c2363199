import fc from 'fast-check';
import { priceTrip } from './priceTrip.js';
import { at, OLD_DIESEL, zones } from './test/catalogue.js';

/** Each stay is `[zoneId, minute in, minute out]`. */
const price = (departure, ...stays) =>
  priceTrip({
    zones,
    vehicle: OLD_DIESEL,
    departAt: at(departure),
    visits: stays.map(([zoneId, enter, exit]) => ({
      zoneId,
      enterS: enter * 60,
      exitS: exit * 60,
    })),
  });

test('the time in the zone decides, not the departure', () => {
  expect(
    price('2027-01-12 06:15', ['london-ccz', 40, 50]).zoneHits,
  ).toMatchObject([
    { active: true, activeAtDeparture: false, chargePence: 1800 },
  ]);
  expect(
    price('2027-01-12 17:30', ['london-ccz', 30, 50]).zoneHits,
  ).toMatchObject([
    { active: false, activeAtDeparture: true, applies: true, outcome: 'free' },
  ]);
});

test('leaving as the hours begin costs nothing', () => {
  expect(price('2027-01-12 06:30', ['london-ccz', 0, 30]).totalPence).toBe(0);
});

test('zones add up, each once a day', () => {
  const { zoneHits, totalPence } = price(
    '2027-01-12 10:00',
    ['london-ulez', 0, 60],
    ['london-ccz', 10, 20],
    ['london-ccz', 40, 50],
  );
  expect(totalPence).toBe(3050);
  expect(zoneHits[1]).toMatchObject({
    enterAt: at('2027-01-12 10:10'),
    exitAt: at('2027-01-12 10:50'),
  });
});

test.each([
  ['london-ulez', '2027-07-06', 2500],
  ['london-ulez', '2027-12-24', 1250],
  ['durham-ruc', '2027-01-12', 500],
])('%s across the midnight that ends %s costs %ip', (id, date, pence) => {
  expect(price(`${date} 23:40`, [id, 0, 40]).totalPence).toBe(pence);
});

test('hours that pass between two visits are not charged', () => {
  const trip = price(
    '2027-01-16 11:30',
    ['london-ccz', 0, 20],
    ['london-ccz', 400, 420],
  );
  expect(trip.totalPence).toBe(0);
});

test('a ban is listed, and stays out of the total', () => {
  expect(price('2027-01-12 10:00', ['glasgow-lez', 5, 10])).toMatchObject({
    totalPence: 0,
    prohibited: ['glasgow-lez'],
  });
});

test('cutting a stay in two never changes its price', () => {
  const minutes = fc.integer({ min: 1, max: 3000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...zones.map(({ id }) => id)),
      fc.constantFrom(
        '2027-03-26 20:00',
        '2027-10-29 20:00',
        '2027-12-23 09:00',
      ),
      fc.tuple(minutes, minutes, minutes),
      (id, departure, [enter, first, second]) => {
        const cut = enter + first;
        const exit = cut + second;
        expect(price(departure, [id, enter, cut], [id, cut, exit])).toEqual(
          price(departure, [id, enter, exit]),
        );
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
