import fc from 'fast-check';
import { bankHolidaysOf, isInChristmasBreak } from './bankHolidays.js';
import { weekdayOf } from './calendar.js';

test.each([
  [2027, '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
  [2028, '01-03 04-14 04-17 05-01 05-29 08-28 12-25 12-26'],
  [2033, '01-03 04-15 04-18 05-02 05-30 08-29 12-26 12-27'],
])('the bank holidays of %i, with substitute days', (year, days) => {
  expect(bankHolidaysOf(year)).toEqual(
    days.split(' ').map(day => `${year}-${day}`),
  );
});

test('every year has eight different weekdays, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2024, max: 2400 }), year => {
      const holidays = bankHolidaysOf(year);
      expect([...new Set(holidays)].sort()).toEqual(holidays);
      expect(holidays.map(weekdayOf).join('')).toMatch(/^[1-5]51111[1-5]{2}$/);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2026-12-24', false],
  ['2026-12-25', true],
  ['2027-01-01', true],
  ['2027-01-02', false],
  ['2028-01-03', true],
  ['2028-01-04', false],
])('%s is in the Christmas break: %s', (date, expected) => {
  expect(isInChristmasBreak(date)).toBe(expected);
});
