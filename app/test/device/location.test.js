import { gps, pass, setAppState } from './native/modules';
import { location } from '../../device/location';

const stops = [];
function watch(options) {
  const fixes = [];
  const stop = location.watch(options, fix => fixes.push(fix));
  stops.push(stop);
  return { fixes, stop };
}

afterEach(() => {
  stops.splice(0).forEach(stop => stop());
  setAppState('active');
});

test('a drive asks for precise fixes each second, moving or not', () => {
  watch({ inBackground: true });
  expect(gps.watcher).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
  });
});

test('an unknown speed or heading is null, and standing still facing north is not', () => {
  const { fixes } = watch({});
  gps.send();
  gps.send({ speed: 0, heading: 0 });
  gps.send({ accuracy: -1 });
  const place = { time: Date.now(), lat: 51.5, lng: -0.1, accuracyM: 5 };
  expect(fixes).toEqual([
    { ...place, speedMps: null, headingDeg: null },
    { ...place, speedMps: 0, headingDeg: 0 },
  ]);
});

test('background location is on only while a background watch exists', () => {
  const map = watch({});
  expect(gps.watcher.enableBackgroundLocationUpdates).toBe(false);
  const drive = watch({ inBackground: true });
  expect(gps.watcher.enableBackgroundLocationUpdates).toBe(true);
  gps.send();
  expect([map.fixes.length, drive.fixes.length]).toEqual([1, 1]);
  drive.stop();
  expect(gps.watcher.enableBackgroundLocationUpdates).toBe(false);
  map.stop();
  expect(gps.watcher).toBeNull();
});

test("a map's watch rests while the app is off screen", () => {
  const { fixes } = watch({});
  setAppState('background');
  expect(gps.watcher).toBeNull();
  setAppState('active');
  gps.send();
  expect(fixes).toHaveLength(1);
});

test("a drive's watcher is never restarted off screen, and only it hears fixes there", () => {
  const map = watch({});
  const drive = watch({ inBackground: true });
  const { starts } = gps;
  setAppState('inactive');
  setAppState('background');
  gps.send();
  map.stop();
  watch({});
  gps.send();
  expect(gps.starts).toBe(starts);
  expect([map.fixes.length, drive.fixes.length]).toEqual([0, 2]);
  drive.stop();
  expect(gps.watcher).toBeNull();
});

test('a drive does not open with where the phone was minutes ago', () => {
  const drive = watch({ inBackground: true });
  gps.send({ ageMs: 300_000 });
  expect(drive.fixes).toEqual([]);
  gps.send();
  expect(drive.fixes).toHaveLength(1);
});

test('asking for one position does not disturb a drive', async () => {
  const drive = watch({ inBackground: true });
  const { starts } = gps;
  const asked = location.current();
  gps.send({ latitude: 52 });
  expect(await asked).toMatchObject({ lat: 52 });
  gps.send();
  expect(drive.fixes).toHaveLength(2);
  expect(gps.starts).toBe(starts);
});

test('one position waits briefly for a good fix, then settles for a rough one', async () => {
  const precise = location.current();
  gps.send({ accuracy: 1500 });
  gps.send({ accuracy: 8 });
  expect(await precise).toMatchObject({ accuracyM: 8 });

  const rough = location.current();
  gps.send({ accuracy: 3000, ageMs: 600_000 });
  await pass(4);
  expect(await rough).toMatchObject({ accuracyM: 3000 });
  expect(gps.watcher).toBeNull();
});

test('one position fails when no fix comes, and turns the GPS off', async () => {
  const failure = location.current().catch(error => error.message);
  await pass(15);
  expect(await failure).toBe('The phone has no position');
  expect(gps.watcher).toBeNull();
});
