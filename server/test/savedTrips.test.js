import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@zoneahead/core/time/units';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { seedZones } from '../../dev/seeds/zones.js';
import { TUESDAY_10AM } from '../../dev/shiftableClock.js';
import { useTestServer } from './testServer.js';
import { tripAcrossLondon, tripAlong } from './tripJourneys.js';

const server = useTestServer();

let api;
let vehicleId;
beforeAll(() => seedZones(server));
beforeEach(async () => {
  ({ api } = await server.signUp());
  vehicleId = randomUUID();
  await api
    .post('/vehicles')
    .send({ ...OLD_DIESEL, id: vehicleId })
    .expect(201);
});

const hoursOn = hours => new Date(TUESDAY_10AM + hours * HOUR_MS).toISOString();
const save = async details =>
  (
    await api
      .post('/trips')
      .send(tripAcrossLondon({ vehicleId, ...details }))
      .expect(201)
  ).body;
const page = async query =>
  (await api.get('/trips').query(query).expect(200)).body;
const change = (trip, changes) => api.patch(`/trips/${trip.id}`).send(changes);

test('the server prices a trip itself, whatever the phone claims', async () => {
  const saved = await save({ totalPence: 1, status: 'completed' });
  expect(saved).toMatchObject({
    status: 'planned',
    totalPence: 3050,
    vehicleId,
  });
  const { body } = await api.get(`/trips/${saved.id}`).expect(200);
  expect(body).toEqual({ ...tripAcrossLondon(), ...saved });
});

test('a save that is sent twice makes one trip', async () => {
  const trip = tripAcrossLondon();
  const writeId = randomUUID();
  const send = () =>
    api.post('/trips').set('Idempotency-Key', writeId).send(trip).expect(201);
  await Promise.all([send(), send()]);
  expect((await page()).trips).toHaveLength(1);
});

test('a trip is driven and completed, and then never changes', async () => {
  const trip = await save();
  await change(trip, { status: 'driving' }).expect(200);
  expect((await page()).trips).toMatchObject([{ status: 'driving' }]);
  await change(trip, { status: 'completed' }).expect(200);
  await change(trip, { status: 'cancelled' }).expect(409);

  await api
    .patch(`/vehicles/${vehicleId}`)
    .send({ zoneCompliant: true })
    .expect(200);
  expect((await page()).trips).toEqual([]);
  expect((await page({ list: 'past' })).trips).toMatchObject([
    { status: 'completed', totalPence: 3050 },
  ]);
});

test('a new departure time gives a new price', async () => {
  const { body } = await change(await save(), { departAt: hoursOn(9) }).expect(
    200,
  );
  expect(body.totalPence).toBe(1250);
});

test('a trip is priced again when its vehicle changes or goes', async () => {
  await save();
  await api
    .patch(`/vehicles/${vehicleId}`)
    .send({ zoneCompliant: true })
    .expect(200);
  expect((await page()).trips).toMatchObject([{ totalPence: 1800 }]);
  await api.delete(`/vehicles/${vehicleId}`);
  expect((await page()).trips).toMatchObject([
    { totalPence: 3050, vehicleId: null },
  ]);
});

test('a trip is priced again when a boundary moves onto its route', async () => {
  const moor = [
    { lat: 54.5, lng: -2.1 },
    { lat: 54.5, lng: -1.9 },
  ];
  expect((await save(tripAlong(moor))).totalPence).toBe(0);

  const { version } = (await server.admin().get('/admin/zones')).body;
  const ring = [
    [-2.01, 54.49],
    [-1.99, 54.49],
    [-2, 54.51],
    [-2.01, 54.49],
  ];
  const polygon = { type: 'MultiPolygon', coordinates: [[ring]] };
  await server
    .admin()
    .post('/admin/zones')
    .send({ version, zones: [{ id: 'bristol-caz', polygon }] })
    .expect(200);
  expect((await page()).trips).toMatchObject([
    { totalPence: 900, zoneTableVersion: version + 1 },
  ]);
});

test('pages hold every trip once, in order', async () => {
  const hours = Array.from({ length: 40 }, (_, n) => Math.floor(n / 2) - 11.5);
  for (const hour of hours) await save({ departAt: hoursOn(hour) });

  async function readAll(list, after) {
    const { trips, next } = await page({ list, after });
    return next ? [...trips, ...(await readAll(list, next))] : trips;
  }
  const [past, upcoming] = [await readAll('past'), await readAll('upcoming')];
  const all = [...past.reverse(), ...upcoming];
  expect(all.map(trip => trip.departAt)).toEqual(hours.map(hoursOn));
  expect(new Set(all.map(trip => trip.id)).size).toBe(hours.length);
  expect(upcoming[0].departAt).toBe(hoursOn(-1.5));
});

test("one driver cannot reach another's trip or vehicle", async () => {
  const trip = await save();
  ({ api } = await server.signUp());
  await api.get(`/trips/${trip.id}`).expect(404);
  await change(trip, { status: 'cancelled' }).expect(404);
  expect((await page()).trips).toEqual([]);
  expect((await save()).vehicleId).toBeNull();
});

const zigzag = Array.from({ length: 200 }, (_, n) => ({
  lat: 51 + (n % 2),
  lng: 0,
}));

const inAndOut = Array.from({ length: 1202 }, (_, i) => ({
  lat: i % 2 ? 51.516 : 51.536,
  lng: -0.14,
}));

test.each([
  ['routePolyline', { routePolyline: 'not a route' }],
  ['routePolyline', { routePolyline: undefined }],
  ['routePolyline', tripAlong(zigzag, { distanceM: 1 })],
  ['routePolyline', tripAlong(inAndOut, { timing: [[1201, 250_000]] })],
  [
    'routePolyline',
    { routePolyline: tripAcrossLondon().routePolyline + '~'.repeat(300) },
  ],
  ['timing', { timing: [[5, 600]] }],
  ['timing', { timing: [] }],
  [
    'timing',
    {
      timing: [
        [1, 600],
        [1, 5],
      ],
    },
  ],
  ['timing', { timing: [null, [1, 5]] }],
  ['timing', { timing: Array(2500).fill([1, 5]) }],
])('a bad %s is refused (%#)', async (field, changes) => {
  const { body } = await api
    .post('/trips')
    .send(tripAcrossLondon(changes))
    .expect(400);
  expect(Object.keys(body.fields)).toContain(field);
});
