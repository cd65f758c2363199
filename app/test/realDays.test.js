// Days on which the time or the means of a crossing is easily got wrong.
import { MINUTE_MS } from '@zoneahead/core/time/units';
import { CLEAN_PETROL } from '../../dev/samples/vehicles';
import { centre, london, startDriving, TUESDAY, WEDNESDAY } from './driveRig';

const inCleanCar = time => startDriving({ time, vehicles: [CLEAN_PETROL] });

const doubts = app =>
  app
    .dues()
    .map(({ day, doubt }) => `${day} ${doubt ?? 'certain'}`)
    .sort();

test.each([
  ['17:50', [`${TUESDAY} certain`], 'Eighteen pounds today.'],
  ['17:57', [`${TUESDAY} gap`], 'if you crossed before 6 p.m.'],
  ['17:58', [`${TUESDAY} gap`], 'if you crossed before 6 p.m.'],
  ['18:00', [], 'GPS is back.'],
])('a four-minute tunnel in from %s owes %j', async (time, owed, said) => {
  const app = await inCleanCar(time);
  await app.travel(centre.drive(800, 600));
  await app.wait(4 * 60);
  await app.travel(centre.drive(-600, -800));
  expect(doubts(app)).toEqual(owed);
  expect(app.spoken().at(-1)).toContain(said);
});

test('a tunnel out across midnight may owe the new day', async () => {
  const app = await startDriving({ time: '23:58' });
  await app.travel(london.drive(-1000, -800));
  await app.wait(4 * 60);
  await app.travel(london.drive(400, 700));
  expect(doubts(app)).toEqual([`${TUESDAY} certain`, `${WEDNESDAY} gap`]);
});

test.each([
  ['out', -500, 900],
  ['in', 900, -500],
])(
  'a car that went %s while the app was dead, across 07:00, only may owe',
  async (_, from, to) => {
    const before = await inCleanCar('06:10');
    await before.travel(centre.stand(from, 30));
    const after = await before.reopen({ afterMs: 80 * MINUTE_MS });
    await after.travel(centre.stand(to, 30));
    expect(doubts(after)).toEqual([`${TUESDAY} gap`]);
  },
);

test('walking pace may be the driver on foot, until the queue picks up', async () => {
  const app = await inCleanCar('10:00');
  await app.travel(centre.drive(900, 200));
  await app.travel(centre.drive(200, -200, 1));
  expect(app.spoken().at(-1)).toMatch(/^You have entered/);
  expect(doubts(app)).toEqual([`${TUESDAY} pace`]);
  await app.travel(centre.drive(-200, -260));
  expect(doubts(app)).toEqual([`${TUESDAY} certain`]);
});

test('a standing car whose first fix fell outside owes nothing', async () => {
  const app = await inCleanCar('10:00');
  await app.travel([{ ...centre.at(20), accuracyM: 90 }]);
  await app.travel(centre.stand(-60, 120));
  expect(app.spoken().at(-1)).toMatch(/^You are in the Congestion/);
  expect(doubts(app)).toEqual([]);
});

test('an approach that was free and silent does not hush one that costs', async () => {
  const app = await inCleanCar('06:40');
  await app.travel([...centre.drive(900, 400), ...centre.drive(400, 1500)]);
  await app.travel(centre.stand(1500, 20 * 60));
  await app.travel(centre.drive(1500, 300));
  expect(app.spoken()).toEqual([
    'Congestion Charge zone in 500 metres. Eighteen pounds today.',
  ]);
});

test('a commuter going in twice is told that there is no second charge', async () => {
  const app = await inCleanCar('10:00');
  await app.travel(centre.drive(900, -300));
  await app.travel(centre.drive(-300, 1500));
  await app.travel(centre.drive(1500, -300));
  expect(app.spoken().map(text => text.includes('No second charge'))).toEqual([
    false,
    false,
    true,
    true,
  ]);
  expect(doubts(app)).toEqual([`${TUESDAY} certain`]);
});
