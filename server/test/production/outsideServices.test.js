import { randomUUID } from 'node:crypto';
import { clearRateLimits } from '../../../dev/backend/databases.js';
import { ALL_STAND_INS } from '../../../dev/backend/startSampleBackend.js';
import { OLD_DIESEL } from '../../../dev/samples/vehicles.js';
import { seedZones } from '../../../dev/seeds/zones.js';
import { REFRESH_JOB } from '../../src/fuel/fuel.service.js';
import { CAMDEN, TESTED_PLATE, tripBody } from '../busyDriver.js';
import { newAddress } from '../callers.js';
import { ACROSS_LONDON } from '../tripJourneys.js';
import { useDeployment } from './deployment.js';
import { expectDiscreetLog } from './logChecks.js';

const site = useDeployment(ALL_STAND_INS);
let server;
let api;

const outcomeOf = ({ ok, status, body }) =>
  ok ? 'completed' : `${status} ${body.code}`;

/** How each service is used, and how that ends when it is in trouble. */
const SERVICES = {
  dvsa: {
    use: () => api.get(`/vehicles/lookup?reg=${TESTED_PLATE}`).then(outcomeOf),
    failure: '503 dvsa-unavailable',
  },
  valhalla: {
    use: () => api.post('/trips/plan').send(ACROSS_LONDON).then(outcomeOf),
    failure: '503 planner-down',
  },
  mail: {
    use: () =>
      api
        .post('/auth/email/request')
        .send({ purpose: 'sign-in', email: newAddress() })
        .then(outcomeOf),
    failure: '503 mail-down',
  },
  fuelFinder: { use: () => site.runJob(REFRESH_JOB), failure: 'failed' },
};
const NAMES = Object.keys(SERVICES);

const setMoods = (names, mood) =>
  names.forEach(name => site.standIns[name].moods.set(mood));

/** What a new driver can do with no outside service at all. */
async function expectTheRestToWork() {
  await clearRateLimits(site.database);
  const { api: newcomer } = await server.signUp();
  const vehicle = { ...OLD_DIESEL, id: randomUUID() };
  await Promise.all([
    newcomer.get('/ready').expect(200),
    newcomer.get('/zones').expect(200),
    newcomer.post('/vehicles').send(vehicle).expect(201),
    newcomer.post('/trips').send(tripBody()).expect(201),
    newcomer
      .post('/fuel/search')
      .send(CAMDEN)
      .expect(200, /siteId/),
  ]);
}

beforeAll(async () => {
  server = await site.start();
  await Promise.all([seedZones(server), site.runJob(REFRESH_JOB)]);
  ({ api } = await server.signUp());
}, 180_000);
afterEach(() => setMoods(NAMES, 'normal'));

test.each(NAMES)(
  '%s, down and then wrong, fails alone and recovers',
  async name => {
    const { use, failure } = SERVICES[name];
    for (const mood of ['down', 'wrong']) {
      setMoods([name], mood);
      const [outcome] = await Promise.all([use(), expectTheRestToWork()]);
      expect(outcome).toBe(failure);
    }
    setMoods([name], 'normal');
    expect(await use()).toBe('completed');
  },
);

async function openTransactions() {
  const rows = await site.database.rows(
    `SELECT concat(pid, ' ', xact_start) AS id FROM pg_stat_activity
     WHERE datname = current_database() AND state = 'idle in transaction'`,
  );
  return rows.map(({ id }) => id);
}

test('slow services are given up on, and hold no transaction meanwhile', async () => {
  setMoods(NAMES, 'slow');
  // Fuel Finder is given 25 seconds, which the test does not wait out.
  const { fuelFinder, ...awaited } = SERVICES;
  await site.runJob(REFRESH_JOB, ['active']);
  const outcomes = Promise.all(Object.values(awaited).map(({ use }) => use()));

  await expectTheRestToWork();
  const earlier = await openTransactions();
  await expectTheRestToWork();
  const later = await openTransactions();
  expect(later.filter(id => earlier.includes(id))).toEqual([]);
  expect(await outcomes).toEqual(
    Object.values(awaited).map(({ failure }) => failure),
  );
});

test('their failures are logged without keys, addresses or positions', () => {
  const secrets = [CAMDEN.lat, TESTED_PLATE, OLD_DIESEL.registration];
  expect(expectDiscreetLog(server, secrets)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ msg: 'request failed', route: '/trips/plan' }),
      expect.objectContaining({ msg: 'job failed', job: REFRESH_JOB }),
    ]),
  );
});
