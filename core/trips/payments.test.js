import { priceTrip } from '../zones/priceTrip.js';
import { at, OLD_DIESEL, zone, zones } from '../zones/test/catalogue.js';
import { paymentsFor } from './payments.js';

function paymentsAcrossMidnight(zoneId) {
  const [hit] = priceTrip({
    zones,
    vehicle: OLD_DIESEL,
    departAt: at('2027-01-12 23:40'),
    visits: [{ zoneId, enterS: 0, exitS: 2400 }],
  }).zoneHits;
  return paymentsFor(hit, zone(zoneId), OLD_DIESEL);
}

test('each day in a zone has its own payment and deadline', () => {
  expect(paymentsAcrossMidnight('london-ulez')).toMatchObject([
    { day: '2027-01-12', pence: 1250, payBy: at('2027-01-16 00:00') - 1 },
    { day: '2027-01-13', pence: 1250, payBy: at('2027-01-17 00:00') - 1 },
  ]);
});

test('a ban cannot be paid', () => {
  expect(paymentsAcrossMidnight('glasgow-lez')).toEqual([]);
});
