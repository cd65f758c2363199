import { addDays, addYears, daysBetween } from '@zoneahead/core/time/calendar';

const defect = (type, text) => ({
  type,
  text,
  dangerous: type === 'DANGEROUS',
});

const WEAR = [
  defect(
    'ADVISORY',
    'Nearside Front Tyre close to the legal limit (5.2.3 (e))',
  ),
  defect('ADVISORY', 'Rear Brake pads wearing thin (1.1.13 (a) (ii))'),
  defect(
    'MINOR',
    'Offside Registration plate lamp not working (4.7.1 (b) (i))',
  ),
  defect('ADVISORY', 'Front Brake discs lightly scored (1.1.14 (a) (ii))'),
  defect('ADVISORY', 'Slight corrosion on the exhaust (6.1.2 (a))'),
];

const FAULTS = [
  defect('MAJOR', 'Headlamp aim too high (4.1.2 (a))'),
  defect('DANGEROUS', 'Rear Tyre has cords exposed (5.2.3 (d) (ii))'),
  defect('MAJOR', 'Front Suspension spring fractured (5.3.1 (b) (i))'),
];

/** Yearly tests in DVSA's shape, newest first, the last pass ending on `expiry`. */
export function motHistory({ firstUsedDate, expiry, milesAYear }) {
  const tests = [];
  for (let yearsAgo = 0; ; yearsAgo += 1) {
    const expiryDate = addYears(expiry, -yearsAgo);
    const day = addDays(addYears(expiryDate, -1), -((yearsAgo * 7 + 3) % 20));
    const age = daysBetween(firstUsedDate, day) / 365;
    if (age < 2.5) return tests;

    const miles = Math.round(milesAYear * (age + Math.sin(age) / 3));
    const wear = WEAR.filter((_, n) => (n + yearsAgo * 2) % 7 < 2);
    const sitting = (clock, details) => ({
      completedDate: `${day}T${clock}.000Z`,
      motTestNumber: String(7e11 + miles * 100 + tests.length),
      odometerValue: String(miles),
      odometerUnit: 'MI',
      odometerResultType: 'READ',
      dataSource: 'DVSA',
      ...details,
    });
    tests.push(
      sitting('14:41:07', { testResult: 'PASSED', expiryDate, defects: wear }),
    );
    if (yearsAgo % 4 === 1) {
      const defects = [FAULTS[yearsAgo % FAULTS.length], ...wear];
      tests.push(
        sitting('09:18:52', {
          testResult: 'FAILED',
          expiryDate: null,
          defects,
        }),
      );
    }
  }
}
