import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@zoneahead/core/time/units';
import { startDvsa } from '../../dev/standIns/dvsa/startDvsa.js';
import { RateLimits } from '../src/platform/rateLimits.js';
import { PacedDvsa } from '../src/vehicles/dvsa/pacedDvsa.js';
import { RefreshRound } from '../src/vehicles/refreshRound.js';
import { useTestServer } from './testServer.js';

const server = useTestServer({
  standIns: { dvsa: startDvsa },
  env: { LOG_LEVEL: 'silent' },
});

let api, refreshToken, dvsa;
beforeEach(async () => {
  await server.database.query('DELETE FROM users');
  ({ api, refreshToken } = await server.signUp());
  ({ dvsa } = server.standIns);
  dvsa.moods.set('normal');
  dvsa.lookups.length = 0;
});

const lookUp = reg => api.get('/vehicles/lookup').query({ reg });
const read = async ({ id }) => (await api.get(`/vehicles/${id}`)).body;
const refresh = ({ id }) => api.post(`/vehicles/${id}/refresh`);
const runRound = () => server.app.get(RefreshRound).run();

async function add(details) {
  const body = {
    fuelType: 'other',
    ...details,
    id: randomUUID(),
    category: 'car',
  };
  return (await api.post('/vehicles').send(body).expect(201)).body;
}

const addFound = async reg => add((await lookUp(reg).expect(200)).body);

async function advance(ms) {
  server.clock.advance(ms);
  const { body } = await server
    .anonymous()
    .post('/auth/refresh')
    .send({ refreshToken });
  api = server.as(body.accessToken);
  refreshToken = body.refreshToken;
}

async function onceLookedUp(vehicle) {
  while ((await read(vehicle)).lookupStatus === 'pending') await pause(200);
  return read(vehicle);
}

test('a lookup answers found, not found or unavailable', async () => {
  expect((await lookUp('new 1').expect(200)).body).toMatchObject({
    registration: 'NEW1',
    fuelType: 'electric',
    motExempt: true,
  });
  await lookUp('ZZ99ZZZ').expect(404);
  await lookUp('AB12/CDE').expect(400);
  expect((await lookUp('ER50ROR').expect(503)).body.code).toBe(
    'dvsa-unavailable',
  );
});

test('a confirmed vehicle has its history at once, from one DVSA call', async () => {
  const vehicle = await addFound('RC17ALL');
  expect(vehicle).toMatchObject({ lookupStatus: 'ok', hasRecall: true });
  expect(vehicle.tests[0]).toMatchObject({ expiryDate: vehicle.motExpiry });
  await runRound();
  expect(dvsa.lookups).toEqual(['RC17ALL']);
});

test('a lookup abandoned long ago is not taken for a vehicle added offline', async () => {
  await lookUp('AB12CDE').expect(200);
  await advance(200 * DAY_MS);
  const added = await add({ registration: 'AB12CDE', lookupStatus: 'pending' });
  expect(added).toMatchObject({ lookupStatus: 'pending', motExpiry: null });
  expect((await onceLookedUp(added)).lastRefreshedAt).toMatch('2027-07-31');
});

test('the job queue resolves pending vehicles unprompted', async () => {
  const known = await add({ registration: 'AB12CDE', lookupStatus: 'pending' });
  const unknown = await add({
    registration: 'ZZ99ZZZ',
    lookupStatus: 'pending',
  });
  expect(await onceLookedUp(known)).toMatchObject({
    lookupStatus: 'ok',
    fuelType: 'petrol',
    motExpiry: '2027-06-04',
  });
  expect((await onceLookedUp(unknown)).lookupStatus).toBe('notFound');

  const typed = await api
    .patch(`/vehicles/${unknown.id}`)
    .send({ make: 'Ariel' });
  expect(typed.body.lookupStatus).toBe('manual');
});

test('each vehicle is refreshed once a week, however many rounds run at once', async () => {
  await addFound('AB12CDE');
  const vehicle = await addFound('NEW1');
  dvsa.lookups.length = 0;
  await advance(6 * DAY_MS);
  await runRound();
  expect(dvsa.lookups).toEqual([]);

  await advance(DAY_MS + HOUR_MS);
  await Promise.all([runRound(), runRound(), runRound()]);
  expect(dvsa.lookups.sort()).toEqual(['AB12CDE', 'NEW1']);
  expect((await read(vehicle)).lastRefreshedAt).toMatch('2027-01-19');
});

test('a failed refresh keeps the last data, and is tried again', async () => {
  const vehicle = await addFound('AB12CDE');
  dvsa.moods.set('down');
  await advance(8 * DAY_MS);
  await refresh(vehicle).expect(503);
  await runRound();
  expect(await read(vehicle)).toEqual(vehicle);

  dvsa.moods.set('normal');
  await advance(HOUR_MS);
  await runRound();
  expect((await read(vehicle)).lastRefreshedAt).toMatch('2027-01-20');
});

test('a stale reply changes nothing, not even "last updated"', async () => {
  const vehicle = await addFound('ST14LED');
  expect((await refresh(vehicle)).body).toEqual({ outcome: 'stale', vehicle });
});

test("a refresh fills the blanks and keeps the driver's own answers", async () => {
  const answers = {
    model: 'Focus Estate',
    fuelType: 'diesel',
    motExpiry: '2028-01-10',
    zoneCompliant: false,
    euroStandard: 5,
    nickname: 'Blue',
    insuranceExpiry: '2027-09-01',
  };
  const vehicle = await add({ registration: 'AB12CDE', ...answers });
  expect((await refresh(vehicle)).body.vehicle).toMatchObject({
    ...answers,
    make: 'Ford',
    firstUsedDate: '2012-03-21',
  });
});

test('an instance makes no call while others have used up the pace', async () => {
  await lookUp('AB12CDE').expect(200);
  await server.database.query(
    `UPDATE rate_limits SET points = 5, expire = expire + $1
     WHERE key LIKE 'dvsa:%'`,
    [HOUR_MS],
  );
  const client = { lookUp: jest.fn() };
  const other = new PacedDvsa(
    { dvsa: client },
    new RateLimits(server.database),
  );
  await expect(other.lookUp('AB12CDE')).rejects.toMatchObject({
    code: 'dvsa-unavailable',
  });
  expect(client.lookUp).not.toHaveBeenCalled();
});
