import fc from 'fast-check';
import { addDays } from '../time/calendar.js';
import { DAY_MS } from '../time/units.js';
import { newVehicle } from './garage.js';
import { planReminders } from './reminders.js';
import { wordReminder } from './reminderWording.js';

const car = details =>
  newVehicle({
    registration: 'AB12CDE',
    make: 'Ford',
    createdAt: '2027-01-12T10:00:00Z',
    ...details,
  });

// Swedish dates are written as ISO dates, and Intl has its own time-zone data.
const inLondon = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('every reminder is at 09:00 in London on its day, across clock changes', () => {
  const dueDates = fc.nat(3653).map(days => addDays('2026-01-01', days));
  const leads = fc.uniqueArray(fc.nat(90), { maxLength: 8 });
  fc.assert(
    fc.property(dueDates, leads, (motExpiry, motLeadDays) => {
      const plan = planReminders(car({ motExpiry }), { motLeadDays });
      const expected = [...motLeadDays, -1]
        .map(lead => new Date(Date.parse(motExpiry) - lead * DAY_MS))
        .map(day => `${day.toISOString().slice(0, 10)} 09:00`);
      expect(plan.map(({ fireAt }) => inLondon.format(fireAt))).toEqual(
        expected.sort(),
      );
    }),
    {
      seed: 900,
      numRuns: 2000,
      examples: [
        ['2027-03-29', [0, 1, 2]],
        ['2027-11-01', [0, 1, 2]],
      ],
    },
  );
});

test('MOT reminders give the earliest test date, and an expiry admits its age', () => {
  const ford = car({ motExpiry: '2027-03-15' });
  const plan = planReminders(ford, { motLeadDays: [1, 30] });
  expect(plan.map(reminder => wordReminder(ford, reminder))).toMatchObject([
    {
      title: 'MOT due in 30 days',
      body: 'Ford (AB12 CDE) has an MOT until Mon 15 Mar. Test from Tue 16 Feb to keep the same renewal date.',
    },
    { title: 'MOT due tomorrow', body: expect.stringMatching(/now.*16 Feb/) },
    { title: 'MOT expired, as last checked' },
  ]);
});
