// Every route of the production entry, under a heap cap: used well, then badly.
import Ajv from 'ajv';
import { clearRateLimits } from '../../../dev/backend/databases.js';
import { ALL_STAND_INS } from '../../../dev/backend/startSampleBackend.js';
import { seedParking } from '../../../dev/seeds/parking.js';
import { seedPartners } from '../../../dev/seeds/partners.js';
import { seedPlaces } from '../../../dev/seeds/places.js';
import { seedZones } from '../../../dev/seeds/zones.js';
import { CAMDEN, signUpBusyDriver, TESTED_PLATE } from '../busyDriver.js';
import { ADMIN_ROUTES, PUBLIC_ROUTES } from '../routeTable.js';
import { useDeployment } from './deployment.js';
import {
  ALL_ROUTES,
  goodRequest,
  ROUTES_WITH_INPUT,
  send,
  usesDriverUp,
} from './goodRequests.js';
import { expectDiscreetLog } from './logChecks.js';
import { until } from './processes.js';
import { waysToSpoil } from './spoiltRequests.js';

const ROUTES = ALL_ROUTES.filter(route => route !== 'GET /openapi.json');

const site = useDeployment(ALL_STAND_INS);
let server;
let usualDriver;
let document;
let operations;

beforeAll(async () => {
  server = await site.start({ FUEL_REFRESH: 'on' });
  await seedZones(server);
  for (const seed of [seedPlaces, seedParking, seedPartners]) await seed(site);
  await until(() => site.database.row('SELECT FROM fuel_stations LIMIT 1'));
  usualDriver = await signUpBusyDriver(server);

  document = (await server.anonymous().get('/openapi.json')).body;
  operations = Object.fromEntries(
    Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}, 180_000);

const driverFor = route =>
  usesDriverUp(route) ? signUpBusyDriver(server) : usualDriver;

/** A field that the document does not name counts as a fault. */
function expectToFit(value, described) {
  const schema = described?.content?.['application/json'].schema;
  if (!schema) return expect(value ?? {}).toEqual({});
  const closed = JSON.parse(JSON.stringify(schema), (key, part) =>
    Object.keys(part?.properties ?? {}).length
      ? { ...part, additionalProperties: false }
      : part,
  );
  const ajv = new Ajv();
  ajv.validate(closed, value);
  expect(ajv.errors).toBeNull();
}

describe('OpenAPI', () => {
  const securityOf = route =>
    (PUBLIC_ROUTES.includes(route) && {}) ||
    (ADMIN_ROUTES.includes(route) ? { admin: [] } : { driver: [] });

  test('lists every route', () => {
    expect(Object.keys(operations).sort()).toEqual([...ROUTES].sort());
  });

  test.each(ROUTES)('is true to %s', async route => {
    const { summary, security, requestBody, responses } = operations[route];
    const driver = await driverFor(route);
    const request = await goodRequest(route, { site, server, driver });
    const { status, body } = await send(request);

    expect(summary).toBeTruthy();
    expect(security ?? document.security).toEqual([securityOf(route)]);
    expect(Object.keys(responses)).toEqual([String(status), 'default']);
    expectToFit(body, responses[status]);
    const { required = [] } =
      requestBody?.content['application/json'].schema ?? {};
    expect(Object.keys(request.body ?? {})).toEqual(
      expect.arrayContaining(required),
    );
  });

  test('is true to a refusal', async () => {
    const { body } = await server.anonymous().post('/auth/sign-in').expect(400);
    expectToFit(body, document.components.responses.Refusal);
  });
});

test.each(ROUTES_WITH_INPUT)('no bad value makes %s fail', async route => {
  const driver = await driverFor(route);
  const freshRequest = () => goodRequest(route, { site, server, driver });
  let request = await freshRequest();
  const failures = [];
  for (const [label, spoil] of waysToSpoil(request, operations[route])) {
    await clearRateLimits(site.database);
    const { status, ok } = await send(spoil(request));
    if (status >= 500) failures.push(label);
    if (ok) request = await freshRequest();
  }
  expect(failures).toEqual([]);
});

test('the log of all that is JSON, and gives no driver away', () => {
  const lines = expectDiscreetLog(server, [
    CAMDEN.lat,
    CAMDEN.lng,
    TESTED_PLATE,
    'Brixton',
  ]);
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/vehicles/:id', status: 200 }),
  );
});
