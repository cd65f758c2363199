import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Text } from 'react-native';
import { pass } from './native/modules';
import MapCanvas from '../../device/map/MapCanvas';
import { nightPalette } from '../../src/config/palettes';
import { nightTheme } from '../../src/config/paperTheme';
import { nativeViews, renderThemed, sendFrom } from './native/views';

const mockCommands = [];
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand: (view, name, [json]) =>
    mockCommands.push([name, JSON.parse(json)]),
}));

const MAP = /MapView$/;
const SOHO = { lat: 51.5, lng: -0.13 };
const AT_SOHO = { latitude: 51.5, longitude: -0.13 };
const triangle = size => [
  [0, 51],
  [size, 51],
  [size, 51 + size],
  [0, 51],
];
const AREA = {
  id: 'zone',
  polygon: {
    type: 'MultiPolygon',
    coordinates: [[triangle(2), triangle(1)], [triangle(3)]],
  },
  fill: '#F2AE1433',
  stroke: '#F2AE14',
  strokeWidth: 2,
};

const mapWith = props => (
  <MapCanvas label="Map" initialCamera={{ ...SOHO, zoom: 5 }} {...props} />
);

async function finishLoading() {
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await sendFrom(MAP, 'onMapReady');
}

beforeEach(() => {
  mockCommands.length = 0;
});

test('a zone is drawn with its parts and holes, and a fix moves only the car', async () => {
  const ref = createRef();
  renderThemed(mapWith({ ref, areas: [AREA] }));
  await finishLoading();
  const drawn = nativeViews(/Polygon/).map(view => view.props);
  expect(drawn.map(part => part.holes.length)).toEqual([1, 0]);
  expect(drawn[0].coordinates[1]).toEqual({ latitude: 51, longitude: 2 });

  act(() => ref.current.showCar({ ...SOHO, headingDeg: 90 }));
  ref.current.moveTo(SOHO);
  screen.rerender(mapWith({ ref, areas: [{ ...AREA }] }));
  expect(nativeViews(/Marker/)[0].props).toMatchObject({
    coordinate: AT_SOHO,
    rotation: 90,
  });
  expect(nativeViews(/Polygon/)[0].props).toBe(drawn[0]);
});

test('a move asked for before the map is ready is made once it is, with its zoom', async () => {
  const ref = createRef();
  renderThemed(mapWith({ ref }));
  ref.current.moveTo({ lat: 50, lng: 0, zoom: 14 });
  ref.current.moveTo(SOHO);
  expect(mockCommands).toEqual([]);
  await finishLoading();
  expect(mockCommands).toMatchObject([
    ['setCamera', { center: AT_SOHO, zoom: 14 }],
  ]);
});

test("a gesture is reported, and following then keeps the driver's zoom", async () => {
  const [ref, onPan, onCameraChange] = [createRef(), jest.fn(), jest.fn()];
  renderThemed(mapWith({ ref, onPan, onCameraChange }));
  await finishLoading();
  ref.current.moveTo({ ...SOHO, zoom: 14 });
  await sendFrom(MAP, 'onRegionChangeStart', { isGesture: false });
  await sendFrom(MAP, 'onRegionChangeStart', { isGesture: true });
  NativeModules.RNMapsAirModule.getCamera.mockResolvedValue({
    center: AT_SOHO,
    zoom: 11,
  });
  await sendFrom(MAP, 'onRegionChangeComplete', {});
  ref.current.moveTo(SOHO);
  expect(onPan).toHaveBeenCalledTimes(1);
  expect(onCameraChange).toHaveBeenCalledWith({ ...SOHO, zoom: 11 });
  expect(mockCommands.at(-1)[1]).not.toHaveProperty('zoom');
});

test('framing one point shows its streets', async () => {
  renderThemed(mapWith({ fitTo: [SOHO] }));
  await finishLoading();
  const [[name, [low, high]]] = mockCommands;
  expect(name).toBe('fitToCoordinates');
  expect(low.latitude).toBeCloseTo(51.497, 5);
  expect(high.latitude).toBeCloseTo(51.503, 5);
});

test('taps give a point or a marker, which is not redrawn once it has settled', async () => {
  const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
  const markers = [{ id: 7, ...SOHO, label: 'Soho', view: <Text>P</Text> }];
  renderThemed(mapWith({ markers, onPress, onMarkerPress }));
  await finishLoading();
  await sendFrom(MAP, 'onMarkerPress', { id: '7', coordinate: AT_SOHO });
  await sendFrom(MAP, 'onPress', { coordinate: AT_SOHO });
  expect(onMarkerPress.mock.calls).toEqual([[7]]);
  expect(onPress.mock.calls).toEqual([[SOHO]]);
  await act(() => pass(1));
  expect(nativeViews(/Marker/)[0].props.tracksViewChanges).toBe(false);
});

test('by night the map is navy, and routes lie over zones', async () => {
  const lines = [
    {
      id: 'route',
      points: [SOHO, { lat: 52, lng: 0 }],
      color: '#fff',
      width: 4,
      isDashed: true,
    },
  ];
  renderThemed(mapWith({ areas: [AREA], lines }), nightTheme);
  await finishLoading();
  expect(nativeViews(MAP)[0].props.customMapStyleString).toContain(
    nightPalette.card,
  );
  const { zIndex, lineDashPattern } = nativeViews(/Polyline/)[0].props;
  expect(zIndex).toBeGreaterThan(nativeViews(/Polygon/)[0].props.zIndex);
  expect(lineDashPattern[0]).toBeGreaterThan(1);
});
