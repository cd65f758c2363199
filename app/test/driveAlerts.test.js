import { HOUR_MS } from '@zoneahead/core/time/units';
import { roadInto } from '../../dev/phone/straightRoad';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles';
import { sampleZoneTable } from '../../dev/samples/zoneTable';
import {
  endRequested,
  selectCurrentDrive,
  selectFinishedDrive,
  selectIsDriving,
  startDrive,
} from '../src/store/slices/drive';
import { selectLacksBackground } from '../src/store/slices/position';
import { preferencesChanged } from '../src/store/slices/preferences';
import { signInExpired, signOut } from '../src/store/slices/session';
import { centre, london, startDriving } from './driveRig';
import { settle } from './testRuntime';

const APPROACH = 'Congestion Charge zone in 500 metres. Eighteen pounds today.';
const ENTRY =
  'You have entered the Congestion Charge zone. Eighteen pounds today.';
const inCleanCar = options =>
  startDriving({ vehicles: [CLEAN_PETROL], ...options });

test('a charge is spoken and felt on approach and on entry, and free zones are not', async () => {
  const app = await inCleanCar();
  await app.travel(centre.drive(900, -300));
  expect(app.spoken()).toEqual([APPROACH, ENTRY]);
  expect(app.phone.state().haptics).toHaveLength(2);
  expect(app.phone.state().shown).toEqual([]);
});

test("the driver's distance and voice settings are followed", async () => {
  const early = await inCleanCar({ profile: { alertDistanceM: 1000 } });
  await early.act(preferencesChanged({ speakFreeZones: true }));
  await early.travel(centre.drive(1500, 800));
  expect(early.spoken()).toEqual([
    expect.stringContaining('Ultra Low Emission Zone. Nothing to pay.'),
    expect.stringContaining('zone in 1 kilometre.'),
  ]);

  const mute = await inCleanCar({ profile: { voiceAlerts: false } });
  await mute.travel(centre.drive(900, 300));
  expect(mute.spoken()).toEqual([]);
  expect(mute.phone.state().haptics).toHaveLength(1);
});

test('zones met together make one announcement, the dearest first', async () => {
  const oldVan = { ...OLD_DIESEL, category: 'van', euroStandard: 2 };
  const app = await startDriving({ vehicles: [oldVan] });
  app.phone.setActive(false);
  await app.travel(london.drive(900, 300));
  expect(app.spoken()).toEqual([
    expect.stringMatching(
      /^Low.*One hundred pounds.*Ultra.*Twelve pounds fifty/,
    ),
  ]);
  expect(app.phone.state().shown).toMatchObject([
    { title: expect.stringMatching(/^LEZ.*£100$/), isUrgent: true },
  ]);
});

test('a zone about to open is a warning, though it is free this minute', async () => {
  const app = await inCleanCar({ time: '06:55' });
  await app.travel(centre.drive(900, 300));
  expect(app.spoken()).toEqual([
    expect.stringContaining('Eighteen pounds from 7 a.m.'),
  ]);
});

test('a failing channel does not stop the others', async () => {
  const app = await inCleanCar();
  app.device.haptics.alert = () => {
    throw new Error('No motor');
  };
  app.device.speech.say = () => Promise.reject(new Error('No voice'));
  app.phone.setActive(false);
  await app.travel(centre.drive(900, -300));
  expect(app.phone.state().shown.filter(n => n.isUrgent)).toHaveLength(2);
});

test('a zone with no boundary is announced once as not covered', async () => {
  const table = sampleZoneTable();
  const zones = table.zones.map(zone =>
    zone.id === 'bristol-caz' ? { ...zone, outline: null } : zone,
  );
  const app = await startDriving({
    serve: ({ url }) => url === '/zones' && { data: { ...table, zones } },
  });
  await app.travel(roadInto('bristol-caz').drive(900, -300));
  expect(app.spoken()).toEqual([expect.stringContaining('watch for signs')]);
});

test('lost signal shows at 30 s, is announced once, and its return is told', async () => {
  const app = await inCleanCar();
  const signal = () => selectCurrentDrive(app.getState()).progress.signal;
  await app.travel(centre.drive(3000, 2900));
  await app.wait(29);
  expect(signal()).toBe('good');
  await app.wait(1);
  expect([signal(), app.spoken()]).toEqual(['lost', []]);
  await app.wait(600);
  await app.travel(centre.drive(2900, 2800));
  expect(app.spoken()).toEqual([
    'GPS signal lost. Watch for zone signs.',
    'GPS is back.',
  ]);
});

test.each([700, 500, 490, 200, 10, -10, -30, -100])(
  'killed %i m from the edge, a drive loses and repeats no alert',
  async metres => {
    const before = await inCleanCar();
    await before.travel(centre.drive(900, metres));
    const after = await before.reopen();
    await after.travel(centre.drive(metres - 10, -300));
    expect([...before.spoken(), ...after.spoken()]).toEqual([APPROACH, ENTRY]);
    expect(after.dues()).toHaveLength(1);
  },
);

test('an expired sign-in never stops a drive', async () => {
  const app = await inCleanCar();
  await app.act(signInExpired());
  await app.travel(centre.drive(900, -300));
  expect(app.spoken()).toEqual([APPROACH, ENTRY]);
});

test.each([
  ['End drive', app => app.act(endRequested())],
  ["the notification's Stop", app => app.act(app.phone.pressStop)],
  ['signing out', app => app.act(signOut())],
])(
  '%s stops background location and the ongoing notification',
  async (_, stop) => {
    const app = await inCleanCar();
    expect(app.phone.state()).toMatchObject({
      watches: [{ inBackground: true }],
      ongoing: 'Watching for zones for Ford Fiesta',
    });
    await stop(app);
    expect(app.phone.state()).toMatchObject({ watches: [], ongoing: null });
    await app.signIn();
    expect(selectIsDriving(app.getState())).toBe(false);
  },
);

test('a phone that refuses to run in the background is flagged, and asked again', async () => {
  const app = await inCleanCar();
  await app.act(endRequested());
  jest
    .spyOn(app.device.driveKeeper, 'start')
    .mockRejectedValueOnce(new Error('No'));
  await app.act(startDrive());
  await app.travel(centre.drive(900, 300));
  expect(selectLacksBackground(app.getState())).toBe(true);
  expect(app.spoken()).toEqual([APPROACH]);

  app.phone.setActive(true);
  await settle();
  expect(selectLacksBackground(app.getState())).toBe(false);
});

test('a drive reopened hours later has ended at its last movement', async () => {
  const before = await inCleanCar();
  await before.travel(centre.drive(900, -300));
  const parkedAt = before.clock.now();
  const after = await before.reopen({ afterMs: 9 * HOUR_MS });
  const { endedAt, wasForgotten } = selectFinishedDrive(after.getState());
  expect(wasForgotten).toBe(true);
  expect(parkedAt - endedAt).toBeLessThan(60_000);
  expect(after.phone.state()).toMatchObject({ watches: [], ongoing: null });
});

test('nothing stored for the account holds a position', async () => {
  const app = await startDriving();
  await app.travel(centre.drive(900, -300));
  const stored = [...app.disk].filter(([key]) => key.includes('driver-1'));
  expect(stored.map(([key]) => key)).toContain('zoneahead/driver-1/drive');
  expect(JSON.stringify(stored)).not.toMatch(/51\.\d{3}|\blat\b/);
});
