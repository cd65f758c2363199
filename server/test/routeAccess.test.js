import { randomUUID } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { CLEAN_PETROL } from '../../dev/samples/vehicles.js';
import { startDvsa } from '../../dev/standIns/dvsa/startDvsa.js';
import { useAccountsServer } from './accountsServer.js';
import { signUpBusyDriver, tripBody } from './busyDriver.js';
import { call } from './callers.js';
import { ADMIN_ROUTES, DRIVER_ROUTES, PUBLIC_ROUTES } from './routeTable.js';
import { driverTables, rowsHolding } from './traces.js';

const { server, post, askFor, lastLetter } = useAccountsServer({
  standIns: { dvsa: startDvsa },
  env: { LOG_LEVEL: 'silent' },
});

const LISTED = [
  ...PUBLIC_ROUTES,
  ...ADMIN_ROUTES,
  ...Object.keys(DRIVER_ROUTES),
];

// Express's list, not Nest's, so that a route added behind the guard's back shows too.
const servedRoutes = () =>
  server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(layer => layer.route)
    .flatMap(({ route: { methods, path } }) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );

let owner;
const readOwnerRows = () => rowsHolding(server.database, owner.traces);
const tracesIn = text => owner.traces.filter(trace => text.includes(trace));

beforeAll(async () => {
  owner = await signUpBusyDriver(server);
  owner.letter = await lastLetter(owner.user.email);
});

test('every route that the server answers is in the route table', () => {
  expect(servedRoutes().sort()).toEqual([...LISTED].sort());
});

describe('the guard', () => {
  let spoiltTokens;

  beforeAll(async () => {
    const { accessToken, refreshToken } = await server.signUp();
    await post('/auth/sign-out', { refreshToken }).expect(204);
    const claims = decodeJwt(owner.accessToken);
    spoiltTokens = [
      accessToken,
      owner.refreshToken,
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.from(randomUUID())),
    ];
  });

  async function expectRefused(route, otherAudience) {
    const callers = [
      server.anonymous(),
      otherAudience,
      ...spoiltTokens.map(server.as),
    ];
    for (const api of callers) await call(api, route).expect(401);
  }

  test.each(Object.keys(DRIVER_ROUTES))('keeps %s for drivers', route =>
    expectRefused(route, server.admin()),
  );

  test.each(ADMIN_ROUTES)('keeps %s for the admin', async route => {
    await expectRefused(route, owner.api);
    expect([200, 400]).toContain((await call(server.admin(), route)).status);
  });

  test.each(PUBLIC_ROUTES)('lets anyone call %s', async route => {
    const { status, text } = await call(server.anonymous(), route);
    expect([200, 400, 404]).toContain(status);
    expect(tracesIn(text)).toEqual([]);
  });
});

test.each(LISTED.filter(route => /^P|:id/.test(route)))(
  '%s checks its input',
  async route => {
    const api = ADMIN_ROUTES.includes(route) ? server.admin() : owner.api;
    const { body } = await call(api, route, 'not-an-id').send([]).expect(400);
    expect(body.code).toBe('invalid');
  },
);

describe("one driver cannot read or change another's data", () => {
  let ownerRows;
  beforeEach(async () => {
    ownerRows = await readOwnerRows();
  });

  async function signUpStranger() {
    const stranger = await server.signUp();
    const vehicle = { ...CLEAN_PETROL, id: randomUUID() };
    const trip = tripBody();
    await stranger.api.post('/vehicles').send(vehicle).expect(201);
    await stranger.api.post('/trips').send(trip).expect(201);
    return { ...stranger, vehicleId: vehicle.id, tripId: trip.id };
  }

  test('in any table: the owner has a row in each', async () => {
    expect(Object.keys(ownerRows).sort()).toEqual(
      (await driverTables(server.database)).sort(),
    );
  });

  test.each(Object.entries(DRIVER_ROUTES))(
    'through %s',
    async (route, plan) => {
      const stranger = await signUpStranger();
      const userId = owner.user.id;
      for (const attempt of [plan(owner, stranger)].flat()) {
        // Each request also names the owner, and reuses the key of their write.
        const response = await call(stranger.api, route, attempt.id)
          .set('Idempotency-Key', owner.writeId)
          .query({ ...attempt.query, userId })
          .send(attempt.body && { ...attempt.body, userId });
        expect(response).toMatchObject({
          status: attempt.status,
          body: attempt.reply ?? {},
        });
        expect(tracesIn(response.text)).toEqual([]);
      }
      expect(await readOwnerRows()).toEqual(ownerRows);
    },
  );

  test('through having referred them', async () => {
    const { body, text } = await owner.referrer.api.get('/referrals');
    expect(body.qualifiedCount).toBe(1);
    expect(tracesIn(text)).toEqual([]);
  });

  test('through the ways to sign in, with their own proofs', async () => {
    const { user, password, refreshToken } = await server.signUp();
    const { id: accountId, email } = owner.user;
    await post('/auth/sign-up', { name: 'Me', email, password }).expect(409);
    await post('/auth/sign-in', { email, password }).expect(401);

    const renewal = await post('/auth/refresh', { refreshToken, accountId });
    expect(decodeJwt(renewal.body.accessToken).sub).toBe(user.id);
    await post('/auth/sign-out', { refreshToken, accountId }).expect(204);

    for (const purpose of ['sign-in', 'reset-password']) {
      const { code, token } = await askFor(purpose, user.email);
      const path = `/auth/email/${purpose}`;
      await post('/auth/email/check', { purpose, email, code }).expect(422);
      await post(path, { email, code, password }).expect(422);
      const { body } = await post(path, { email, token, password });
      expect(body.user.id).toBe(user.id);
    }
    expect(await readOwnerRows()).toEqual(ownerRows);
  });
});
