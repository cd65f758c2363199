import { passageAt } from '../drive/passages.js';
import { formatLondon } from '../time/london.js';
import { at, OLD_DIESEL, vehicle, zone } from '../zones/test/catalogue.js';
import { remindersFor } from './dueReminders.js';
import { dueFor, sortDues } from './dues.js';

const LORRY = vehicle('hgv', 'diesel', '2011-01-01', { euroStandard: 5 });

const due = (zoneId, time, owner = OLD_DIESEL) =>
  dueFor(passageAt(zone(zoneId), at(time), null), zone(zoneId), owner);

const reminders = dues =>
  remindersFor(dues)
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(
      ({ fireAt, title }) => `${formatLondon(fireAt, 'ddd HH:mm')} ${title}`,
    );

test("a lorry's two charges share their reminders, across a clock change", () => {
  const owed = ['london-lez', 'london-ccz'].map(id =>
    due(id, '2027-03-25 10:00', LORRY),
  );
  expect(reminders(owed)).toEqual([
    'Thu 21:00 Goes up at midnight: Congestion Charge, £18',
    'Sun 09:00 Last day to pay: 2 charges, £121',
    'Sun 21:00 Three hours left to pay: 2 charges, £121',
  ]);
});

test("a fleet's reminder totals every charge, and lists three", () => {
  const fleet = Array(8).fill(due('london-ulez', '2027-01-12 10:00'));
  const [{ title, body }] = remindersFor(fleet);
  expect(title).toBe('Last day to pay: 8 charges, £100');
  expect(body.split('\n')).toEqual([
    ...Array(3).fill(expect.stringContaining('£12.50 for Tue 12 Jan')),
    'And 5 more.',
  ]);
});

test.each([
  ['2027-01-12 12:00', 'Wed 09:00'],
  ['2027-01-13 01:00', 'Wed 22:00'],
])('Durham entered at %s has one last call, on %s', (time, when) => {
  expect(reminders([due('durham-ruc', time)])).toEqual([
    `${when} Three hours left to pay: Durham charge, £5`,
  ]);
});

test('an overdue charge is kept apart from what can still be paid', () => {
  const old = due('london-ulez', '2027-01-05 10:00');
  const fresh = due('london-ulez', '2027-01-12 10:00');
  expect(sortDues([old, fresh], at('2027-01-12 11:00'))).toEqual({
    payable: [fresh],
    overdue: [old],
    settled: [],
  });
});
