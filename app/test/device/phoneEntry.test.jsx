// The app as a phone starts it. The tests run in order, on one launch.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import {
  gps,
  internet,
  isAndroid,
  pass,
  power,
  setAppState,
  setOnline,
  shade,
  voice,
} from './native/modules';
import { newVehicle } from '@zoneahead/core/vehicles/garage';
import { roadInto } from '../../../dev/phone/straightRoad';
import { CLEAN_PETROL } from '../../../dev/samples/vehicles';
import { sampleZoneTable } from '../../../dev/samples/zoneTable';
import { signInReply } from '../testRuntime';
import { strayWords } from './native/views';

const road = roadInto('london-ccz');
const FIESTA = newVehicle({
  ...CLEAN_PETROL,
  id: 'fiesta',
  createdAt: '2027-01-01T10:00:00Z',
  tests: [],
});
const AT_REST = { isWatching: false, hasService: false, hasWakeLock: false };

// The sheet and web view libraries warn of their own code, at length.
jest.spyOn(console, 'warn').mockImplementation();

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, provideRoot] = register.mock.lastCall;

internet.answers = {
  'POST /auth/sign-in': signInReply('driver-1'),
  'GET /vehicles': { vehicles: [FIESTA] },
  'POST /feedback': {},
  'GET /zones': sampleZoneTable(),
};

async function after(action, seconds = 1) {
  await act(async () => action());
  await act(() => pass(seconds));
}
const press = (name, role = 'button') =>
  after(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

async function travel(fixes) {
  for (const { lat, lng, speedMps: speed, headingDeg: heading } of fixes) {
    await after(() =>
      gps.send({ latitude: lat, longitude: lng, speed, heading }),
    );
    voice.finish();
  }
}

async function startDrive() {
  await press('Map', 'tab');
  await press('Start drive');
}

const backgroundWork = () => ({
  isWatching: Boolean(gps.watcher?.enableBackgroundLocationUpdates),
  hasService: Boolean(shade.service),
  hasWakeLock: power.hasWakeLock,
});

// React reports a screen that crashed, or a prop it cannot use, only here.
const complaints = jest.spyOn(console, 'error');
afterEach(() => expect(complaints).not.toHaveBeenCalled());

beforeEach(async () => {
  complaints.mockClear();
  const Root = provideRoot();
  render(<Root />);
  await after(() => setAppState('active'));
  await after(() => setOnline(true));
  if (!screen.queryByLabelText('Password')) return;
  fireEvent.changeText(screen.getByLabelText('Email'), 'driver@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await press('Sign in');
});

test('it registers under the name that the native projects start', () => {
  expect(appName).toBe('ZoneAhead');
});

test('each tab, and each screen that a link opens, draws in native views', async () => {
  for (const name of ['Plan', 'Map', 'Garage', 'Account', 'Home']) {
    await press(name, 'tab');
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(strayWords()).toEqual([]);
  }
  for (const [path, name] of [
    ['vehicle/fiesta', /Fiesta/],
    ['to-pay', 'To pay'],
    ['trips', /trips/i],
    ['zones', /zones/i],
    ['parking', 'Parking'],
    ['fuel', 'Fuel'],
  ]) {
    await after(() =>
      DeviceEventEmitter.emit('url', { url: `zoneahead://${path}` }),
    );
    expect(screen.getAllByRole('heading', { name })[0]).toBeVisible();
    expect(strayWords()).toEqual([]);
  }
});

test("five stars on the feedback sheet reach the store's review prompt", async () => {
  await press('Account', 'tab');
  await press('Send feedback');
  await press(/5 stars/, 'radio');
  expect(strayWords()).toEqual([]);
  await press('Send feedback');
  const { InAppReviewModule, RNInAppReviewIOS } = NativeModules;
  expect(
    isAndroid ? InAppReviewModule.show : RNInAppReviewIOS.requestReview,
  ).toHaveBeenCalledTimes(1);
});

test('a locked phone is warned aloud and by notification, and Stop ends everything', async () => {
  await startDrive();
  await after(() => setAppState('background'));
  expect(backgroundWork()).toEqual({
    isWatching: true,
    hasService: isAndroid,
    hasWakeLock: isAndroid,
  });

  internet.requests.length = 0;
  await travel(road.drive(700, 400));
  expect(voice.said).toEqual([
    'Heads up. Congestion Charge zone in 500 metres. Eighteen pounds today.',
  ]);
  expect([...shade.showing.values()].at(-1)).toMatchObject({
    title: expect.stringContaining('Congestion Charge'),
    ...(isAndroid
      ? { android: { channelId: 'zone-warnings' } }
      : { ios: { interruptionLevel: 'timeSensitive' } }),
  });

  await travel(road.drive(390, -200));
  expect(voice.said.at(-1)).toMatch('You have entered');
  expect(shade.waiting.size).toBeGreaterThan(0);
  await act(() => pass(120));
  expect(voice.said.at(-1)).toMatch('GPS signal lost');
  expect(JSON.stringify(internet.requests)).not.toMatch(/51\.\d/);

  if (isAndroid) {
    await after(() => shade.pressAction('Stop'));
  } else {
    await after(() => setAppState('active'));
    await press('End drive');
    await after(() => setAppState('background'));
  }
  expect(backgroundWork()).toEqual(AT_REST);
  expect(gps.watcher).toBeNull();
  voice.said.length = 0;
  await act(() => pass(120));
  expect(voice.said).toEqual([]);

  await after(() => setAppState('active'));
  expect(screen.getByText('£18 to pay')).toBeOnTheScreen();
  expect(strayWords()).toEqual([]);
  await press('Close');
});

test('a drive goes on when its screen is destroyed', async () => {
  await startDrive();
  await after(() => setAppState('background'));
  screen.unmount();
  voice.said.length = 0;
  await travel(road.drive(700, 400));
  expect(voice.said).toEqual([expect.stringContaining('in 500 metres')]);
});

test('signing out in mid-drive ends everything', async () => {
  expect(backgroundWork().isWatching).toBe(true);
  await press('Account', 'tab');
  await press('Sign out');
  await press(/sign out/i);
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(backgroundWork()).toEqual(AT_REST);
});
