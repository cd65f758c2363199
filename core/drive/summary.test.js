import { dueFor } from '../dues/dues.js';
import { at, OLD_DIESEL, zone, zones } from '../zones/test/catalogue.js';
import { passageAt } from './passages.js';
import { adviseParked, reckonDrive } from './summary.js';

test.each([
  ['london-ccz', '2027-01-12 10:00', 'Free to leave after 18:00'],
  [
    'london-ccz',
    '2027-01-15 19:00',
    /^Free to leave until .*12:00, then £18\.$/,
  ],
  ['london-ulez', '2027-01-12 10:00', '£12.50 on each day you drive'],
  ['london-lez', '2027-01-12 10:00', 'Nothing to pay for this vehicle'],
  ['glasgow-lez', '2027-01-12 10:00', 'driving out can bring one'],
])('a car parked in %s at %s is told: %s', (zoneId, time, advice) => {
  expect(adviseParked(zone(zoneId), OLD_DIESEL, at(time))).toMatch(advice);
});

const now = at('2027-01-12 10:00');

function reckon({ through = [], autoPay, status = 'open', doubt, ...drive }) {
  const vehicle = { ...OLD_DIESEL, id: 'car', autoPay };
  const passages = through.map(id => passageAt(zone(id), now, doubt));
  const dues = passages
    .map(passage => dueFor(passage, zone(passage.zoneId), vehicle))
    .filter(Boolean)
    .map(due => ({ ...due, status }));
  return reckonDrive(
    { passages, endedAt: now, standingIn: [], warnedOf: [], ...drive },
    { zones, vehicle, dues, now },
  );
}

test.each([
  ['No zone charges', { through: ['london-lez'] }],
  ['Up to £18 to pay', { through: ['london-ccz'], doubt: 'edge' }],
  ['Nothing left to pay', { through: ['london-ccz'], status: 'paid' }],
  ['£18 by Auto Pay', { through: ['london-ccz'], autoPay: true }],
  ['£9 to pay', { through: ['london-ccz', 'bristol-caz'], autoPay: true }],
  ['A penalty may follow', { through: ['glasgow-lez'] }],
  ['Check where you drove', { warnedOf: ['oxford-zez'] }],
])('a drive ends with "%s"', (headline, drive) => {
  expect(reckon(drive).headline).toBe(headline);
});

test('a driver who already owes the day is not left waiting for 18:00', () => {
  const centre = ['london-ccz'];
  expect(
    reckon({ through: centre, standingIn: centre }).parkedIn,
  ).toMatchObject([
    { advice: 'No second charge today. Free to leave after 18:00.' },
  ]);
});
