import {
  at,
  CLEAN_PETROL,
  OLD_DIESEL,
  zones,
} from '../zones/test/catalogue.js';
import { describeAlerts, notificationFor } from './alertWording.js';

const TUESDAY = at('2027-01-12 10:00');

const alert = (kind, zoneId) => ({ kind, zoneId, time: 0, distanceM: 500 });

const wordsFor = (alerts, context) =>
  describeAlerts(alerts, {
    zones,
    vehicle: OLD_DIESEL,
    now: TUESDAY,
    dueOn: () => undefined,
    ...context,
  });

test.each([
  [
    'Congestion Charge zone in 500 metres. Eighteen pounds today.',
    alert('approach', 'london-ccz'),
    {},
  ],
  [
    'You may have entered the Congestion Charge zone. Eighteen pounds if you entered.',
    alert('possible-entry', 'london-ccz'),
    {},
  ],
  [
    'Congestion Charge zone in 500 metres. Eighteen pounds from 7 a.m.',
    alert('approach', 'london-ccz'),
    { now: at('2027-01-12 06:55') },
  ],
  [
    'Congestion Charge zone in 500 metres. Nothing to pay right now.',
    alert('approach', 'london-ccz'),
    { now: at('2027-01-12 18:00') },
  ],
  [
    'You have entered the Congestion Charge zone. Eighteen pounds today.',
    { ...alert('entry', 'london-ccz'), crossedAt: at('2027-01-12 18:00') - 1 },
    { now: at('2027-01-12 18:00') },
  ],
  [
    'You have entered the Congestion Charge zone. Already paid today.',
    alert('entry', 'london-ccz'),
    { dueOn: (zoneId, day) => day === '2027-01-12' && { status: 'paid' } },
  ],
  [
    'You have entered the Ultra Low Emission Zone. It may cost twelve pounds fifty today.',
    alert('entry', 'london-ulez'),
    { vehicle: null },
  ],
  [
    'Congestion Charge zone in 500 metres. Eighteen pounds until 6 p.m., then free.',
    alert('approach', 'london-ccz'),
    { now: at('2027-01-12 17:55') },
  ],
  [
    'Congestion Charge zone in 500 metres. Eighteen pounds from midday.',
    alert('approach', 'london-ccz'),
    { now: at('2027-03-29 11:55') }, // Easter Monday, a day into summer time
  ],
  [
    'Ultra Low Emission Zone in 500 metres. Twelve pounds fifty from midnight.',
    alert('approach', 'london-ulez'),
    { now: at('2027-12-25 23:55') },
  ],
  [
    'You are in the Durham road user charge zone. Five pounds if you drive before 2 a.m.',
    { ...alert('entry', 'durham-ruc'), startedInside: true },
    { now: at('2027-01-13 00:30') },
  ],
])('says: %s', (speech, raised, context) => {
  expect(wordsFor([raised], context)).toMatchObject([{ speech }]);
});

test('a ban comes first, then a charge that can still be avoided', () => {
  const described = wordsFor([
    alert('entry', 'london-lez'),
    alert('entry', 'london-ccz'),
    alert('approach', 'london-ulez'),
    alert('approach', 'glasgow-lez'),
  ]);
  expect(described.map(({ cost }) => cost)).toEqual([
    'Do not enter',
    '£12.50',
    '£18',
    'No charge',
  ]);
});

test('a new day is no news to a vehicle that the zone never charges', () => {
  const midnight = [alert('new-day', 'london-ulez')];
  expect(wordsFor(midnight)).toHaveLength(1);
  expect(wordsFor(midnight, { vehicle: CLEAN_PETROL })).toEqual([]);
});

test('one notification holds every zone that was met together', () => {
  const together = ['london-lez', 'london-ulez'].map(id =>
    alert('approach', id),
  );
  expect(notificationFor(wordsFor(together))).toEqual({
    title: 'ULEZ: 500 m · £12.50',
    body: 'Estimate for today. Operating now. Every day, 24 hours. LEZ: 500 m · No charge.',
  });
});
