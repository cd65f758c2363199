import { formatLondon } from '@zoneahead/core/time/london';
import { DAY_MS } from '@zoneahead/core/time/units';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles';
import {
  driveVehicleChosen,
  endRequested,
  selectIsDriving,
  startDrive,
} from '../src/store/slices/drive';
import { dueMarked } from '../src/store/slices/dues';
import { garageReceived, selectGarage } from '../src/store/slices/garage';
import { signOut } from '../src/store/slices/session';
import {
  centre,
  enterCentre,
  london,
  startDriving,
  TUESDAY,
  WEDNESDAY,
} from './driveRig';

const reminders = app =>
  app.phone
    .state()
    .scheduled.filter(({ id }) => id.startsWith('due/'))
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(
      ({ fireAt, title }) => `${formatLondon(fireAt, 'ddd HH:mm')} ${title}`,
    );

const mark = (app, status) =>
  app.act(dueMarked({ id: app.dues()[0].id, status }));

test('an entry is saved with its reminders at once, and one follows the drive', async () => {
  const app = await enterCentre();
  expect(reminders(app)).toEqual([
    'Tue 12:10 Remember to pay: Congestion Charge, £18',
    'Tue 21:00 Goes up at midnight: Congestion Charge, £18',
    'Fri 09:00 Last day to pay: Congestion Charge, £21',
    'Fri 21:00 Three hours left to pay: Congestion Charge, £21',
  ]);
  await app.act(endRequested());
  expect(reminders(app)[0]).toMatch(/^Tue 10:11 Remember/);
});

test('a paid zone has no reminders, and is announced as paid', async () => {
  const app = await enterCentre();
  await mark(app, 'paid');
  await app.act(endRequested());
  await app.act(startDrive());
  await app.travel(centre.drive(900, -300));
  expect(app.spoken().at(-1)).toContain('Already paid today.');
  expect(app.dues()).toMatchObject([{ status: 'paid' }]);
  expect(reminders(app)).toEqual([]);
});

test('a denied entry is owed again when the driver goes back in', async () => {
  const app = await enterCentre();
  await app.travel(centre.drive(-290, 600));
  await mark(app, 'denied');
  expect(reminders(app)).toEqual([]);
  await app.travel(centre.drive(590, -300));
  expect(app.dues()).toMatchObject([{ status: 'open' }]);
});

test('Auto Pay needs no reminder', async () => {
  const app = await enterCentre({
    vehicles: [{ ...CLEAN_PETROL, autoPay: true }],
  });
  expect(app.dues()).toMatchObject([{ bill: { isAutoPaid: true } }]);
  expect(reminders(app)).toEqual([]);
});

test('a parked car owes nothing when the hours begin, until it moves', async () => {
  const app = await enterCentre({ time: '06:45' });
  await app.travel(centre.stand(-300, 20 * 60));
  expect(app.spoken()).toEqual([
    expect.stringContaining('Eighteen pounds from 7 a.m.'),
    expect.stringContaining(
      'now operating. Eighteen pounds if you drive before 6 p.m.',
    ),
  ]);
  expect(app.owed()).toEqual([]);
  await app.travel(centre.drive(-300, -500));
  expect(app.owed()).toEqual([`london-ccz ${TUESDAY}`]);
});

test('a drive forgotten overnight owes only the day that it moved', async () => {
  const app = await startDriving({ time: '23:30' });
  await app.travel(london.drive(300, -600));
  await app.travel(london.stand(-600, 2 * 60 * 60 + 5));
  expect(selectIsDriving(app.getState())).toBe(false);
  expect(app.owed()).toEqual([`london-ulez ${TUESDAY}`]);
});

test.each([
  [-580, [TUESDAY]],
  [-700, [TUESDAY, WEDNESDAY]],
])('leaving from %i m at 23:59 owes %j', async (from, days) => {
  const app = await startDriving({ time: '23:59' });
  await app.travel(london.drive(from, 400));
  expect(app.owed()).toEqual(days.map(day => `london-ulez ${day}`));
});

test('crossing two seconds before 18:00 is owed', async () => {
  const app = await startDriving({ time: '17:59', vehicles: [CLEAN_PETROL] });
  await app.travel(centre.drive(570, -300));
  expect(app.owed()).toEqual([`london-ccz ${TUESDAY}`]);
});

test("choosing the right vehicle moves the drive's charges to it", async () => {
  const app = await enterCentre({ vehicles: [CLEAN_PETROL, OLD_DIESEL] });
  await app.act(driveVehicleChosen(OLD_DIESEL.registration));
  expect(app.dues().map(due => [due.registration, due.bill.pence])).toEqual([
    [OLD_DIESEL.registration, 1800],
    [OLD_DIESEL.registration, 1250],
  ]);
});

test('a charge goes when its vehicle proves compliant, but outlives its deletion', async () => {
  const app = await enterCentre({ vehicles: [OLD_DIESEL] });
  await app.act(endRequested());
  const [vehicle] = selectGarage(app.getState());
  await app.act(garageReceived([{ ...vehicle, zoneCompliant: true }]));
  expect(app.owed()).toEqual([`london-ccz ${TUESDAY}`]);
  await app.act(garageReceived([]));
  expect(app.owed()).toContain(`london-ccz ${TUESDAY}`);
});

test('the list is kept for its own account, until long past the deadline', async () => {
  const app = await enterCentre();
  await app.act(signOut());
  await app.signIn('driver-2');
  expect([app.dues(), reminders(app)]).toEqual([[], []]);
  await app.signIn('driver-1');
  expect(reminders(app)).toHaveLength(4);
  expect((await app.reopen({ afterMs: 30 * DAY_MS })).dues()).toHaveLength(1);
  expect((await app.reopen({ afterMs: 30 * DAY_MS })).dues()).toEqual([]);
});

test('a possible entry is owed as one, until more fixes settle it', async () => {
  const app = await startDriving({ vehicles: [CLEAN_PETROL] });
  const rough = fix => ({ ...fix, accuracyM: 25 });
  await app.travel(centre.drive(300, -40).map(rough));
  await app.wait(25);
  expect(app.spoken().at(-1)).toMatch(/^You may have entered/);
  expect(reminders(app)[0]).toContain('You may owe');
  await app.travel(centre.drive(-290, -400));
  expect(app.dues()).toMatchObject([{ doubt: null }]);
  expect(reminders(app)[0]).toContain('Remember to pay');
});
