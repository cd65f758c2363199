import fc from 'fast-check';
import { MINUTE_MS } from '../time/units.js';
import { chargingDay, isOperatingAt, operatingStatus } from './hours.js';
import {
  describeFreeDays,
  describeHours,
  describeStatus,
} from './hoursWording.js';
import { at, zone, zones } from './test/catalogue.js';
import { weekAhead } from './weekAhead.js';
import { withZoneDefaults } from './zoneDefaults.js';

test.each([
  ['london-ccz', '2027-01-12 06:59', 'Not operating until 07:00'],
  ['london-ccz', '2027-01-12 07:00', 'Operating until 18:00'],
  ['london-ccz', '2027-07-06 17:59', 'Operating until 18:00'],
  ['london-ccz', '2027-01-15 18:00', 'Not operating until 12:00 tomorrow'],
  ['london-ccz', '2027-05-03 09:00', 'Not operating until 12:00'],
  ['london-ccz', '2027-12-24 18:00', 'Not operating until Tue 4 Jan 07:00'],
  ['london-ccz', '2026-12-30 13:00', 'Not operating until Sat 12:00'],
  ['london-ulez', '2027-01-12 03:00', 'Operating now'],
  ['london-ulez', '2027-12-24 10:00', 'Operating until midnight'],
  ['london-ulez', '2027-12-25 10:00', 'Not operating until midnight'],
  ['london-lez', '2027-12-25 10:00', 'Operating now'],
  ['durham-ruc', '2027-01-12 23:00', 'Operating until 02:00 tomorrow'],
  ['durham-ruc', '2027-01-13 01:59', 'Operating until 02:00'],
  ['durham-ruc', '2027-01-13 02:00', 'Not operating until 10:00'],
])('%s at %s: %s', (id, time, status) => {
  expect(describeStatus(zone(id), at(time))).toBe(status);
});

test('the small hours belong to the evening before', () => {
  const time = at('2027-01-13 01:00');
  expect(chargingDay(zone('durham-ruc'), time)).toBe('2027-01-12');
  expect(chargingDay(zone('london-ulez'), time)).toBe('2027-01-13');
});

test("the editor's excluded dates and one-off holidays count", () => {
  const edited = {
    ...zone('london-ccz'),
    excludedDates: ['2026-06-01', '2027-01-12'],
    extraBankHolidays: ['2027-01-13'],
  };
  const now = at('2027-01-12 10:00');
  expect(describeStatus(edited, now)).toBe(
    'Not operating until 12:00 tomorrow',
  );
  expect(describeFreeDays(edited, now)).toBe(
    'Free days: Christmas Day to the New Year bank holiday and 12 Jan 2027.',
  );
});

test('hours read as one line', () => {
  expect(describeHours(zone('london-ccz'))).toBe(
    'Mon–Fri 07:00–18:00, Sat–Sun and bank holidays 12:00–18:00',
  );
  expect(describeHours(zone('london-ulez'))).toBe('Every day, 24 hours');
  const days = [1, 2, 3, 4, 5, 6];
  const schedule = [
    { days, start: '15:00', end: '18:00' },
    { days, start: '07:00', end: '09:00' },
  ];
  expect(describeHours(withZoneDefaults({ schedule }))).toBe(
    'Mon–Sat 07:00–09:00 and 15:00–18:00',
  );
});

test('the week ahead shows holidays, free days and the spill past midnight', () => {
  const easter = weekAhead(zone('london-ccz'), at('2027-03-25 10:00'));
  expect(easter.filter(day => day.isHoliday).map(day => day.date)).toEqual([
    '2027-03-26',
    '2027-03-29',
  ]);
  const [christmas, boxingDay] = weekAhead(
    zone('durham-ruc'),
    at('2027-12-25 10:00'),
  );
  expect(christmas.spans).toEqual([{ from: 0, to: 2 / 24 }]);
  expect([christmas.hours, boxingDay.hours]).toEqual(['Until 02:00', 'Free']);
  expect(boxingDay.spans).toEqual([]);
});

describe('at any time', () => {
  const minutesAround = (moment, reach) =>
    fc
      .noBias(fc.integer({ min: -reach, max: reach }))
      .map(minutes => Date.parse(moment) + minutes * MINUTE_MS);
  const anyTime = fc.oneof(
    minutesAround('2032-01-01T00:00Z', 2_600_000),
    minutesAround('2027-03-28T01:00Z', 1500),
    minutesAround('2027-10-31T01:00Z', 1500),
    minutesAround('2027-12-29T00:00Z', 12_000),
  );
  // No window starts or ends in the hour that the clocks skip or repeat.
  const anyClock = fc
    .tuple(fc.integer({ min: 3, max: 23 }), fc.constantFrom('00', '30'))
    .map(parts => parts.join(':').padStart(5, '0'));
  const anySchedule = fc.array(
    fc.record({
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      start: anyClock,
      end: anyClock,
    }),
    { minLength: 1, maxLength: 3 },
  );
  const madeUpZone = anySchedule.map(schedule =>
    withZoneDefaults({ schedule }),
  );

  test("a schedule agrees with the system's own London clock", () => {
    const wallClock = new Intl.DateTimeFormat('sv', {
      timeZone: 'Europe/London',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    fc.assert(
      fc.property(madeUpZone, anyTime, (madeUp, time) => {
        const [date, clock] = wallClock.format(time).split(' ');
        const today = new Date(date).getUTCDay();
        const expected = madeUp.schedule.some(({ days, start, end }) =>
          start < end
            ? days.includes(today) && start <= clock && clock < end
            : (days.includes(today) && start <= clock) ||
              (days.includes((today + 6) % 7) && clock < end),
        );
        expect(isOperatingAt(madeUp, time)).toBe(expected);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  test('the status holds until changesAt, and changes then', () => {
    const anyZone = fc.oneof(madeUpZone, fc.constantFrom(...zones));
    fc.assert(
      fc.property(anyZone, anyTime, fc.nat(99), (subject, time, percent) => {
        const { isOperating, changesAt } = operatingStatus(subject, time);
        fc.pre(changesAt !== null);
        const between = time + Math.floor(((changesAt - time) * percent) / 100);
        expect(
          [between, changesAt - 1, changesAt].map(t =>
            isOperatingAt(subject, t),
          ),
        ).toEqual([isOperating, isOperating, !isOperating]);
      }),
      { seed: 3, numRuns: 400 },
    );
  });
});
