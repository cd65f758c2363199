// Counts what each GPS fix draws again, in the whole app with the phone's map.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { pass } from './device/native/modules';
import { roadInto } from '../../dev/phone/straightRoad';
import { CLEAN_PETROL } from '../../dev/samples/vehicles';
import { newVehicle } from '@zoneahead/core/vehicles/garage';
import MapCanvas from '../device/map/MapCanvas';
import ZoneAhead from '../src/ZoneAhead';
import { sendFrom } from './device/native/views';
import { startDriving } from './driveRig';

const mockDrawn = { words: [], outlines: [], markers: [] };

jest.mock('../src/components/common/Words', () => {
  const { default: draw } = jest.requireActual(
    '../src/components/common/Words',
  );
  return props => {
    mockDrawn.words.push([props.children].flat().join(''));
    return draw(props);
  };
});
jest.mock('react-native-maps', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-maps'),
  Polygon: ({ fillColor }) => void mockDrawn.outlines.push(fillColor),
  Marker: ({ identifier }) => void mockDrawn.markers.push(identifier),
}));

const WORDS_IN_BANNER_AND_DOCK = 12;
const SCREEN = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Gives `drive(fixes)`, which tells what was drawn and stored meanwhile. */
async function driveWithEveryTabOpen() {
  const vehicles = [newVehicle({ ...CLEAN_PETROL, tests: [] })];
  const app = await startDriving({ vehicles });
  app.device.MapCanvas = MapCanvas;
  render(
    <SafeAreaProvider initialMetrics={SCREEN}>
      <ZoneAhead runtime={app} />
    </SafeAreaProvider>,
  );
  for (const name of ['Home', 'Plan', 'Garage', 'Account', 'Map']) {
    await act(() => pass(1));
    fireEvent.press(screen.getByRole('tab', { name }));
  }
  await sendFrom(/MapView$/, 'onMapReady');
  const store = jest.spyOn(app.device.storage, 'setMany');
  return async fixes => {
    store.mockClear();
    for (const fix of fixes) {
      await act(() => app.travel([fix]).then(() => pass(1)));
    }
    return {
      words: mockDrawn.words.splice(0),
      outlines: mockDrawn.outlines.splice(0),
      markers: mockDrawn.markers.splice(0),
      writes: store.mock.calls.length,
    };
  };
}

test('a fix draws the car and the words that it changes, and never a zone', async () => {
  const road = roadInto('london-ccz');
  const drive = await driveWithEveryTabOpen();
  const start = await drive(road.drive(900, 850));
  expect(start.outlines).not.toEqual([]);
  expect(start.words).toContain('Your deadlines');

  const cruise = await drive(road.drive(840, 550));
  expect(cruise.markers).toEqual(Array(30).fill('own-car'));
  expect(cruise.words.length).toBeLessThan(30);
  expect(cruise.writes).toBeLessThanOrEqual(1);

  const warning = await drive(road.drive(540, 500));
  const countdown = await drive(road.drive(490, 400));
  expect(warning.words).toContain('500 m');
  expect(countdown.words).toContain('400 m');
  expect(countdown.words.length).toBeLessThan(10 * WORDS_IN_BANNER_AND_DOCK);
  expect(countdown.writes).toBe(0);

  // The minute turns twice, and the entry puts a charge on Home.
  const entry = await drive(road.drive(390, -600));
  expect(entry.words).toContain('Entered');
  expect(entry.writes).toBeLessThan(10);

  for (const { outlines, words } of [cruise, warning, countdown, entry]) {
    expect(outlines).toEqual([]);
    expect(words).not.toContain('Your deadlines');
  }
});
