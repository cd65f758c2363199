// Every sample town is connected, so these failures come from a scripted engine.
import express from 'express';
import { encodeRoute } from '@zoneahead/core/geometry/routeLine';
import { listenOnLoopback } from '../../dev/backend/loopback.js';
import { CLEAN_PETROL } from '../../dev/samples/vehicles.js';
import { seedZones } from '../../dev/seeds/zones.js';
import { useTestServer } from './testServer.js';
import { ACROSS_LONDON } from './tripJourneys.js';

const NO_PATH = 442;
const POLYGON_TOO_LONG = 167;

function tripVia(...points) {
  const { origin, destination } = ACROSS_LONDON;
  const shape = encodeRoute([origin, ...points, destination]);
  const maneuvers = [
    { begin_shape_index: 0, end_shape_index: points.length + 1, time: 900 },
  ];
  return { legs: [{ shape, maneuvers }], summary: { length: 9 } };
}
const THROUGH = tripVia();
const AROUND = tripVia({ lat: 51.5, lng: -0.25 });

/** Each is a trip, or one of Valhalla's error codes. */
let answers;
let requests;

async function startScriptedEngine() {
  const { url, stop } = await listenOnLoopback(
    express().use(express.json(), (request, response) => {
      const answer = answers[requests.push(request.body) - 1];
      if (answer.legs) response.json({ trip: answer });
      else response.status(400).json({ error_code: answer });
    }),
  );
  return { env: { VALHALLA_URL: url }, stop };
}

const server = useTestServer({
  standIns: { valhalla: startScriptedEngine },
  env: { LOG_LEVEL: 'silent' },
});

let api;
beforeAll(async () => {
  await seedZones(server);
  ({ api } = await server.signUp());
});

async function planWith(...script) {
  [answers, requests] = [script, []];
  const journey = { ...ACROSS_LONDON, vehicle: CLEAN_PETROL };
  return (await api.post('/trips/plan').send(journey)).body;
}

test('places that no road links have no route', async () => {
  expect((await planWith(NO_PATH)).code).toBe('no-route');
});

test('an engine with its limits too low is not taken for "no way round"', async () => {
  const alone = { direct: { totalPence: 1800 }, avoiding: null };
  expect(await planWith(THROUGH, NO_PATH)).toMatchObject({
    ...alone,
    isAvoidanceChecked: true,
  });
  expect(await planWith(THROUGH, POLYGON_TOO_LONG)).toMatchObject({
    ...alone,
    isAvoidanceChecked: false,
  });
});

test('a way round that still enters the zone has that road closed too', async () => {
  const { avoiding } = await planWith(THROUGH, THROUGH, AROUND);
  expect(avoiding.totalPence).toBe(0);
  expect(requests.map(body => body.exclude_polygons?.length)).toEqual([
    undefined,
    1,
    2,
  ]);
});

test('an engine that ignores closures is given up on', async () => {
  const plan = await planWith(...Array(20).fill(THROUGH));
  expect(plan.avoiding).toBeNull();
  expect(requests).toHaveLength(5);
});

const withLeg = changes => ({
  ...THROUGH,
  legs: [{ ...THROUGH.legs[0], ...changes }],
});
const IN_LEEDS = [53.8, 53.81].map(lat => ({ lat, lng: -1.55 }));

test.each([
  ['no legs', { legs: [] }],
  ['no length', { ...THROUGH, summary: {} }],
  ['no line', withLeg({ shape: '' })],
  ['another journey', withLeg({ shape: encodeRoute(IN_LEEDS) })],
  ['no turns', withLeg({ maneuvers: [] })],
  ['no times', withLeg({ maneuvers: [{ end_shape_index: 1 }] })],
])('a reply with %s is never priced', async (_, trip) => {
  expect((await planWith(trip)).code).toBe('planner-down');
});
