import {
  access,
  isAndroid,
  pass,
  power,
  setAppState,
  shade,
} from './native/modules';
import { driveKeeper } from '../../device/driveKeeper';

let drive;
beforeEach(() => {
  drive = { text: 'Watching for zones', onTick: jest.fn(), onStop: jest.fn() };
  access.location = 'yes';
  shade.canStartService = true;
  setAppState('active');
});
afterEach(() => driveKeeper.stop());

async function expectRefusal(reason) {
  const failure = driveKeeper.start(drive).catch(error => error.message);
  await pass(15);
  expect(await failure).toMatch(reason);
  expect(drive.onTick).not.toHaveBeenCalled();
  expect([shade.service, power.hasWakeLock]).toEqual([null, false]);
}

test('it ticks each second off screen, until stopped', async () => {
  await driveKeeper.start(drive);
  await driveKeeper.start(drive);
  setAppState('background');
  await pass(3);
  await driveKeeper.stop();
  await pass(3);
  expect(drive.onTick).toHaveBeenCalledTimes(3);
});

test('it refuses to start without location', async () => {
  access.location = 'no';
  await expectRefusal(/needs location/);
});

test('it refuses to start off screen', async () => {
  setAppState('background');
  await expectRefusal(/on screen/);
});

test('it waits for a screen that is still opening', async () => {
  setAppState('inactive');
  const started = driveKeeper.start(drive);
  await pass(1);
  setAppState('active');
  await started;
  await pass(1);
  expect(drive.onTick).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('a location service with a Stop action runs for the drive', async () => {
    await driveKeeper.start(drive);
    expect(shade.service).toMatchObject({
      body: 'Watching for zones',
      android: { ongoing: true, foregroundServiceTypes: [8] },
    });
    setAppState('background');
    await driveKeeper.update('Watching for the van');
    expect(shade.service.body).toBe('Watching for the van');
    shade.pressAction('Stop');
    expect(drive.onStop).toHaveBeenCalledTimes(1);
  });

  test('the wake lock comes back after the app is swiped away', async () => {
    await driveKeeper.start(drive);
    power.hasWakeLock = false;
    await pass(1);
    expect(power.hasWakeLock).toBe(true);
  });

  test('nothing outlives a stop, whatever is asked around it', async () => {
    await Promise.all([
      driveKeeper.start(drive),
      driveKeeper.update('Before'),
      driveKeeper.stop(),
      driveKeeper.update('After'),
    ]);
    await pass(2);
    expect([shade.service, power.hasWakeLock]).toEqual([null, false]);
  });

  test('it fails when Android never starts the service', async () => {
    shade.canStartService = false;
    await expectRefusal(/did not start/);
  });
}
