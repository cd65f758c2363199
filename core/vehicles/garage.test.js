import { newVehicle, withChanges, withRecord } from './garage.js';
import { mileageReadings, milesPerYear } from './mileage.js';

const typed = newVehicle({
  lookupStatus: 'manual',
  make: 'Mini',
  motExpiry: '2027-06-01',
});

test.each([
  [null, '2027-06-01'],
  ['2026-06-01', '2027-06-01'],
  ['2028-06-01', '2028-06-01'],
])("a typed MOT date meets DVSA's %s and becomes %s", (motExpiry, kept) => {
  expect(withRecord(typed, { make: 'BMW', motExpiry })).toMatchObject({
    make: 'Mini',
    motExpiry: kept,
  });
});

test("a cleared fact is DVSA's to fill again", () => {
  const cleared = withChanges(typed, { make: '' });
  expect(withRecord(cleared, { make: 'BMW' }).make).toBe('BMW');
});

test('a recall outlasts a failure of the recall service', () => {
  const recalled = withRecord(typed, { hasRecall: true });
  expect(withRecord(recalled, { hasRecall: null }).hasRecall).toBe(true);
  expect(withRecord(recalled, { hasRecall: false }).hasRecall).toBe(false);
});

const pass = (year, odometerValue, odometerUnit = 'MI') => ({
  result: 'PASSED',
  completedDate: `${year}-05-01T10:00:00Z`,
  odometerValue,
  odometerUnit,
});

test.each([
  [
    'mixed units',
    [pass(2026, 80467, 'KM'), pass(2025, null), pass(2024, 34000)],
    8000,
  ],
  [
    'a reading that falls',
    [pass(2026, 50000), pass(2025, 4100), pass(2024, 34000)],
    null,
  ],
  ['two tests on one day', [pass(2026, 50001), pass(2026, 50001)], null],
])('yearly mileage from %s', (name, tests, expected) => {
  expect(milesPerYear(mileageReadings(tests))).toBe(expected);
});
