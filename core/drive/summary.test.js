import { at, OLD_DIESEL, zone } from '../zones/test/catalogue.js';
import { adviseParked } from './summary.js';

test.each([
  ['london-ccz', '2027-01-12 10:00', 'Free to leave after 18:00'],
  ['london-ccz', '2027-01-15 19:00', /^Free to leave until .*12:00, then £18$/],
  ['london-ulez', '2027-01-12 10:00', '£12.50 on each day you drive'],
  ['london-lez', '2027-01-12 10:00', 'Nothing to pay for this vehicle'],
  ['glasgow-lez', '2027-01-12 10:00', 'driving out can bring one'],
])('a car parked in %s at %s is told: %s', (zoneId, time, advice) => {
  expect(adviseParked(zone(zoneId), OLD_DIESEL, at(time))).toMatch(advice);
});
