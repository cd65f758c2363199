import { addDays } from '../time/calendar.js';
import {
  byUrgency,
  deadlinesOf,
  earliestRetest,
  isMotExempt,
  yearRenewal,
} from './deadlines.js';
import { newVehicle } from './garage.js';

const TODAY = '2027-01-12';
const vehicle = details =>
  newVehicle({ createdAt: `${TODAY}T10:00:00Z`, ...details });

test.each([
  [31, 'green'],
  [30, 'amber'],
  [8, 'amber'],
  [7, 'red'],
  [0, 'red'],
  [-1, 'red'],
])('%i days left is %s', (daysLeft, level) => {
  const [, insurance] = deadlinesOf(
    vehicle({ insuranceExpiry: addDays(TODAY, daysLeft) }),
    TODAY,
  );
  expect(insurance).toMatchObject({ daysLeft, level });
});

test.each([
  ['a new car', { firstUsedDate: '2025-03-01' }, ['first', '2028-03-01', true]],
  [
    'a new car in Northern Ireland',
    { firstUsedDate: '2023-06-01', firstMotDue: '2027-05-31' },
    ['first', '2027-05-31', true],
  ],
  [
    'a young taxi that has been tested',
    { firstUsedDate: '2025-03-01', motExpiry: '2027-02-28' },
    ['expiry', '2027-02-28', false],
  ],
  [
    'a car that missed its first test',
    { firstUsedDate: '2023-06-01', firstMotDue: '2026-05-31' },
    ['first', '2026-05-31', false],
  ],
  [
    'an older car entered by hand',
    { firstUsedDate: '2012-03-01' },
    ['unknown', null, false],
  ],
  [
    'a classic last tested long ago',
    { firstUsedDate: '1975-03-01', motExpiry: '2018-05-01' },
    ['historic', null, true],
  ],
  [
    'a classic whose keeper still tests it',
    { firstUsedDate: '1975-03-01', motExpiry: '2026-12-01' },
    ['expiry', '2026-12-01', false],
  ],
])('the MOT of %s', (name, details, expected) => {
  const [{ basis, dueDate }] = deadlinesOf(vehicle(details), TODAY);
  expect([basis, dueDate, isMotExempt(vehicle(details), TODAY)]).toEqual(
    expected,
  );
});

test('vehicles are ranked by their nearer deadline, with undated ones last', () => {
  const garage = [
    { id: 'undated' },
    { id: 'later', motExpiry: '2027-03-01' },
    { id: 'sooner', motExpiry: '2027-12-01', insuranceExpiry: '2027-02-01' },
    { id: 'expired', motExpiry: '2026-12-01' },
  ].map(vehicle);
  expect(byUrgency(garage, TODAY).map(card => card.vehicle.id)).toEqual([
    'expired',
    'sooner',
    'later',
    'undated',
  ]);
});

test.each([
  ['2027-05-15', '2027-04-16'],
  ['2027-03-15', '2027-02-16'],
  ['2027-03-31', '2027-03-01'],
])('an MOT ending %s keeps its date if tested from %s', (expiry, earliest) => {
  expect(earliestRetest(expiry)).toBe(earliest);
});

test.each([
  ['2027-02-11', '2028-02-11'],
  ['2026-11-01', '2027-11-01'],
  ['2027-02-12', null], // not due yet
  ['2025-06-01', null], // a year on has also passed
  [null, null],
])('insurance that ends on %s is offered a renewal to %s', (date, offer) => {
  const [, insurance] = deadlinesOf(vehicle({ insuranceExpiry: date }), TODAY);
  expect(yearRenewal(insurance, TODAY)).toBe(offer);
});
