// Two instances of the production entry on one database, killed and cut off.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clearRateLimits } from '../../../dev/backend/databases.js';
import { OLD_DIESEL } from '../../../dev/samples/vehicles.js';
import { startDvsa } from '../../../dev/standIns/dvsa/startDvsa.js';
import { startFuelFinder } from '../../../dev/standIns/fuelFinder/startFuelFinder.js';
import { REFRESH_JOB } from '../../src/fuel/fuel.service.js';
import { CAMDEN, TESTED_PLATE } from '../busyDriver.js';
import { useDeployment } from './deployment.js';
import { until } from './processes.js';

const site = useDeployment({ dvsa: startDvsa, fuelFinder: startFuelFinder });

let first;
let second;
beforeAll(async () => {
  [first, second] = await Promise.all([site.start(), site.start()]);
}, 180_000);

const count = async rows =>
  (await site.database.row(`SELECT count(*)::int FROM ${rows}`)).count;

/** Feedback has no id of its own, so only its key stops a repeat being stored. */
const write = (instance, { accessToken }, key) =>
  instance
    .as(accessToken)
    .post('/feedback')
    .set('Idempotency-Key', key)
    .send({ rating: 3, comment: key });

async function storedKeys({ user }) {
  const rows = await site.database.rows(
    'SELECT comment FROM feedback WHERE user_id = $1 ORDER BY id',
    [user.id],
  );
  return rows.map(({ comment }) => comment);
}

test('an instance will not start on a database that lacks a migration', async () => {
  const rename = name =>
    site.database.query(`UPDATE migrations SET name = ${name} WHERE id = 1`);
  await rename('upper(name)');
  expect(await site.run('start').ended).toEqual({
    code: 1,
    output: 'The database is not up to date: run "npm run migrate".\n',
  });
  await rename('lower(name)');
});

test('instances share a rate limit, and by default trust no proxy', async () => {
  for (const [place, instance] of [first, second].entries()) {
    await instance
      .anonymous()
      .get('/zones')
      .set('X-Forwarded-For', `192.0.2.${place}`);
  }
  expect(await count('rate_limits WHERE points = 2')).toBe(1);
});

test('without its database an instance is alive but not ready, until it returns', async () => {
  const { api } = await first.signUp();
  site.line.cut();
  await api.get('/health').expect(200);
  await api.get('/ready').expect(503);
  expect((await api.get('/me').expect(503)).body.code).toBe('unavailable');
  site.line.mend();
  await api.get('/ready').expect(200);
  await api.get('/me').expect(200);
});

test('writes retried through repeated cuts are each stored once', async () => {
  const drivers = await Promise.all([1, 2, 3, 4].map(() => first.signUp()));
  const statuses = [];

  async function tryOnce(driver, key) {
    const instance = statuses.length % 2 ? first : second;
    const { status } = await write(instance, driver, key);
    if (statuses.push(status) % 10 === 0) {
      site.line.cut();
      site.line.mend();
      await clearRateLimits(site.database);
    }
    return status === 201;
  }

  await Promise.all(
    drivers.map(async driver => {
      const keys = Array.from({ length: 15 }, () => randomUUID());
      for (const key of keys) await until(() => tryOnce(driver, key));
      expect(await storedKeys(driver)).toEqual(keys);
    }),
  );
  expect(new Set(statuses)).toEqual(new Set([201, 503]));
});

test('a job cut off from the database stops no instance, and its next run counts once', async () => {
  const { api } = await first.signUp();
  const id = randomUUID();
  const vehicle = { ...OLD_DIESEL, id, registration: TESTED_PLATE };
  await site.midWrite(
    'mot_tests',
    async () => {
      await api.post('/vehicles').send({ ...vehicle, lookupStatus: 'pending' });
    },
    async () => {
      site.line.cut();
      await until(() => /job failed/.test(first.output + second.output));
    },
  );
  for (const instance of [first, second]) {
    await instance.anonymous().get('/ready').expect(503);
  }
  site.line.mend();
  expect(await count('mot_tests')).toBe(0);

  // This skips the minute's wait for the next round.
  await site.database.query("UPDATE vehicles SET next_refresh_at = 'epoch'");
  await site.runJob('mot-refresh');
  const { tests } = (await api.get(`/vehicles/lookup?reg=${TESTED_PLATE}`))
    .body;
  expect(await until(() => count('mot_tests'))).toBe(tests.length);
  expect(first.hasEnded || second.hasEnded).toBeFalsy();
});

test('a fuel refresh whose connection PostgreSQL ends keeps the old prices', async () => {
  await site.runJob(REFRESH_JOB);
  const stations = await count('fuel_stations');
  expect(stations).toBeGreaterThan(0);

  const state = await site.midWrite(
    'fuel_stations',
    () => site.runJob(REFRESH_JOB),
    pid => site.database.query('SELECT pg_terminate_backend($1)', [pid]),
  );
  expect(state).toBe('failed');
  expect(await count('fuel_stations')).toBe(stations);

  expect(await site.runJob(REFRESH_JOB)).toBe('completed');
  expect(await count('fuel_stations')).toBe(stations);
});

test('an import that is cut off or killed keeps the old data, and can be run again', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'zoneahead-'));
  const file = join(folder, 'parking.json');
  const startImport = () => site.run('import', {}, ['parking', file]);
  function listCarParks(length) {
    const elements = Array.from({ length }, (_, id) => ({
      type: 'node',
      id,
      lat: CAMDEN.lat + id / 100,
      lon: CAMDEN.lng,
      tags: { amenity: 'parking' },
    }));
    return writeFile(file, JSON.stringify({ elements }));
  }

  await listCarParks(2);
  await startImport().ended;
  await listCarParks(3);
  expect(
    await site.midWrite('car_parks', () => startImport().ended, site.line.cut),
  ).toEqual({ code: 1, output: expect.stringContaining('data is unchanged') });
  site.line.mend();
  let doomed;
  await site.midWrite(
    'car_parks',
    () => (doomed = startImport()),
    () => doomed.signal('SIGKILL'),
  );
  expect(await count('car_parks')).toBe(2);

  await Promise.all([startImport().ended, startImport().ended]);
  expect(await count('car_parks')).toBe(3);
  await rm(folder, { recursive: true });
});

test('a write whose instance is killed is stored once by another', async () => {
  const driver = await first.signUp();
  const [answered, unanswered] = [randomUUID(), randomUUID()];
  await write(first, driver, answered).expect(201);
  const lost = await site.midWrite(
    'feedback',
    () => write(first, driver, unanswered),
    () => first.signal('SIGKILL'),
  );
  expect(lost.code).toBe('ECONNRESET');

  await write(second, driver, answered).expect(201);
  await write(second, driver, unanswered).expect(201);
  expect(await storedKeys(driver)).toEqual([answered, unanswered]);
});

test('an instance told to stop takes no new caller, and finishes its write', async () => {
  const driver = await second.signUp();
  const key = randomUUID();
  const isRefusing = () =>
    driver.api.get('/health').then(
      () => false,
      error => error.code === 'ECONNREFUSED',
    );
  const reply = await site.midWrite(
    'feedback',
    () => write(second, driver, key),
    () => {
      second.signal('SIGTERM');
      return until(isRefusing);
    },
  );
  expect(reply.status).toBe(201);
  expect((await second.ended).code).toBe(0);
  expect(await storedKeys(driver)).toEqual([key]);
});
