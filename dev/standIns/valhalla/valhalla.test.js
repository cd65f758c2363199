import polyline from '@mapbox/polyline';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import axios from 'axios';
import { ukTowns } from '../../../server/src/places/import/ukTowns.js';
import { LANDMARKS } from '../../samples/landmarks.js';
import { sampleOutlines } from '../../samples/outlines/index.js';
import { startValhalla } from './startValhalla.js';

const outlines = sampleOutlines();
const index = createZoneIndex(
  Object.entries(outlines).map(([id, polygon]) => ({ id, polygon })),
);
const places = [...LANDMARKS, ...ukTowns()];

let valhalla;
let http;
beforeAll(async () => {
  valhalla = await startValhalla();
  http = axios.create({
    baseURL: valhalla.env.VALHALLA_URL,
    validateStatus: null,
  });
});
afterAll(() => valhalla.stop());

const located = ({ lat, lng }) => ({ lat, lon: lng, search_cutoff: 500 });
const named = name => places.find(place => place.name === name);

const ask = (action, stops, more) =>
  http.post(action, {
    locations: stops.map(located),
    costing: 'auto',
    ...more,
  });

async function drive(from, to, { avoiding } = {}) {
  const { data } = await ask('/route', [from, to].map(named), {
    exclude_polygons: outlines[avoiding]?.coordinates[0],
  });
  const [{ shape, maneuvers }] = data.trip.legs;
  return {
    minutes: data.trip.summary.time / 60,
    roads: maneuvers.flatMap(step => step.street_names ?? []),
    hasToll: data.trip.summary.has_toll,
    zones: new Set(
      polyline
        .decode(shape, 6)
        .flatMap(([lat, lng]) => index.zonesAt({ lat, lng })),
    ),
  };
}

test('Reading to Soho takes about an hour by the M4', async () => {
  const { roads, minutes } = await drive('Reading', 'Soho');
  expect(roads).toContain('M4');
  expect(minutes).toBeGreaterThan(50);
  expect(minutes).toBeLessThan(75);
});

test.each([
  ['Camden Town', 'Brixton', 'london-ccz'],
  ['Edgbaston', 'Sutton Coldfield', 'birmingham-caz'],
])('%s to %s crosses %s unless it is excluded', async (from, to, zoneId) => {
  expect((await drive(from, to)).zones).toContain(zoneId);
  expect((await drive(from, to, { avoiding: zoneId })).zones).not.toContain(
    zoneId,
  );
});

test('the M25 goes round the ULEZ', async () => {
  const { roads, zones } = await drive('Watford', 'Sevenoaks', {
    avoiding: 'london-ulez',
  });
  expect(roads).toContain('M25');
  expect([...zones]).toEqual([]);
});

test.each([
  ['Brentwood', 'Sevenoaks'],
  ['Sevenoaks', 'Brentwood'],
  ['Stratford', 'Greenwich'],
  ['Coventry', 'Cannock'],
])('%s to %s meets a toll', async (from, to) => {
  expect((await drive(from, to)).hasToll).toBe(true);
});

test('every landmark is within 500 m of a road', async () => {
  const { data } = await ask('/locate', LANDMARKS);
  const offRoad = LANDMARKS.filter((landmark, i) => !data[i].edges?.length);
  expect(offRoad).toEqual([]);
});

test('a refusal has the shape that the HTTP service gives it', async () => {
  const northSea = { lat: 55, lng: 1.5 };
  const { status, data } = await ask('/route', [named('Soho'), northSea]);
  expect(status).toBe(400);
  expect(data).toEqual({
    error_code: 171,
    error: 'No suitable edges near location',
    status_code: 400,
    status: 'Bad Request',
  });
});
