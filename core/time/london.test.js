import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import fc from 'fast-check';
import { addDays, daysBetween, isCalendarDate } from './calendar.js';
import { formatLondon, londonClock, londonDate, londonTime } from './london.js';
import { HOUR_MS, MINUTE_MS } from './units.js';

dayjs.extend(timezone);

const SEEDED = { seed: 1, numRuns: 1000 };
const minuteFrom = (month, day, spanDays) =>
  fc
    .tuple(fc.integer({ min: 2000, max: 2060 }), fc.nat(spanDays * 24 * 60))
    .map(([year, minute]) => Date.UTC(year, month, day) + minute * MINUTE_MS);
const anyMinute = fc.oneof(
  minuteFrom(0, 1, 365),
  minuteFrom(2, 24, 8),
  minuteFrom(9, 24, 8),
);

test('London time agrees with the timezone plugin', () => {
  const pattern = 'YYYY-MM-DD HH:mm';
  fc.assert(
    fc.property(anyMinute, time => {
      expect(formatLondon(time, pattern)).toBe(
        dayjs(time).tz('Europe/London').format(pattern),
      );
    }),
    SEEDED,
  );
});

test('a clock reading leads back to its moment, or its first pass', () => {
  fc.assert(
    fc.property(anyMinute, time => {
      const isSecondPass = londonClock(time - HOUR_MS) === londonClock(time);
      expect(londonTime(londonDate(time), londonClock(time))).toBe(
        isSecondPass ? time - HOUR_MS : time,
      );
    }),
    SEEDED,
  );
});

test.each([
  ['2027-03-28', '01:30', '2027-03-28T01:30:00Z'],
  ['2027-03-28', '09:00', '2027-03-28T08:00:00Z'],
  ['2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31', '24:00', '2027-11-01T00:00:00Z'],
])('%s at %s in London is %s', (date, clock, expected) => {
  expect(londonTime(date, clock)).toBe(Date.parse(expected));
});

test('adding days and counting them are opposites', () => {
  fc.assert(
    fc.property(anyMinute, fc.integer({ min: -999, max: 999 }), (time, n) => {
      const date = londonDate(time);
      expect(daysBetween(date, addDays(date, n))).toBe(n);
    }),
    SEEDED,
  );
});

test('only real dates are calendar dates', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
  expect(isCalendarDate('2027-02-29')).toBe(false);
  expect(isCalendarDate('12/01/2027')).toBe(false);
});
