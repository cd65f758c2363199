// A request that succeeds on each route, for tests to send or to spoil.
import { randomUUID } from 'node:crypto';
import { samplePartners } from '../../../dev/samples/nearby/partners.js';
import { OLD_DIESEL } from '../../../dev/samples/vehicles.js';
import { CAMDEN, TESTED_PLATE, tripBody } from '../busyDriver.js';
import { call, newAddress } from '../callers.js';
import { ADMIN_ROUTES, DRIVER_ROUTES, PUBLIC_ROUTES } from '../routeTable.js';
import { ACROSS_LONDON } from '../tripJourneys.js';
import { until } from './processes.js';

export const ALL_ROUTES = [
  ...PUBLIC_ROUTES,
  ...ADMIN_ROUTES,
  ...Object.keys(DRIVER_ROUTES),
];

const NEW_PASSWORD = 'three random words';
const fixed = body => () => ({ body });
const searchAround = fixed(CAMDEN);

/** A route that is not here takes no input. */
const INPUTS = {
  'GET /open/:path': ({ user: { referralCode } }) => ({
    id: 'join',
    query: { referralCode },
  }),
  'POST /auth/sign-up': () => ({
    body: { name: 'Sam', email: newAddress(), password: NEW_PASSWORD },
  }),
  'POST /auth/sign-in': ({ user: { email }, password }) => ({
    body: { email, password },
  }),
  'POST /auth/refresh': ({ refreshToken }) => ({ body: { refreshToken } }),
  'POST /auth/sign-out': ({ refreshToken }) => ({ body: { refreshToken } }),
  'POST /auth/email/request': ({ user: { email } }) => ({
    body: { purpose: 'sign-in', email },
  }),
  'POST /auth/email/check': async ({ askForCode }) => ({
    body: await askForCode('sign-in', newAddress()),
  }),
  'POST /auth/email/sign-in': async ({ askForCode }) => ({
    body: { ...(await askForCode('sign-in', newAddress())), name: 'Sam' },
  }),
  'POST /auth/email/reset-password': async ({ askForCode, user }) => ({
    body: {
      ...(await askForCode('reset-password', user.email)),
      password: NEW_PASSWORD,
    },
  }),

  'GET /admin/feedback': () => ({ query: { limit: 2 } }),
  'POST /admin/partners': () => ({
    body: { partners: samplePartners().slice(0, 2) },
  }),
  'POST /admin/zones': async ({ api }) => {
    const { version, zones } = (await api.get('/admin/zones')).body;
    const zone = zones.find(({ discounts }) => discounts.length);
    return { body: { version, zones: [{ ...zone, notes: randomUUID() }] } };
  },

  'PATCH /me': fixed({ name: 'Sam', motLeadDays: [3] }),
  'POST /me/password': ({ password }) => ({
    body: { currentPassword: password, password },
  }),
  'POST /me/email': ({ password }) => ({
    body: { currentPassword: password, email: newAddress() },
  }),
  'POST /me/email/confirm': async ({ readCode, user }) => ({
    body: await readCode('confirm-email', user.email),
  }),
  'POST /me/delete': ({ password }) => ({
    body: { currentPassword: password },
  }),

  'GET /vehicles/lookup': () => ({ query: { reg: TESTED_PLATE } }),
  'POST /vehicles': async ({ api, vehicleId }) => {
    const { vehicles } = (await api.get('/vehicles')).body;
    const added = vehicles.find(({ id }) => id !== vehicleId);
    if (added) await api.delete(`/vehicles/${added.id}`);
    return { body: { ...OLD_DIESEL, id: randomUUID(), registration: 'NEW1' } };
  },
  'GET /vehicles/:id': ({ vehicleId }) => ({ id: vehicleId }),
  'PATCH /vehicles/:id': ({ vehicleId }) => ({
    id: vehicleId,
    body: { exemptZoneIds: ['bath'] },
  }),
  'DELETE /vehicles/:id': ({ vehicleId }) => ({ id: vehicleId }),
  'POST /vehicles/:id/refresh': ({ vehicleId }) => ({ id: vehicleId }),
  'GET /vehicles/:id/reminders': ({ vehicleId }) => ({ id: vehicleId }),

  'POST /trips/plan': fixed({ ...ACROSS_LONDON, vehicle: { category: 'car' } }),
  'POST /trips': ({ vehicleId }) => ({
    body: { ...tripBody(), vehicleId, via: ['A23'] },
  }),
  'GET /trips': () => ({ query: { withRoutes: true } }),
  'GET /trips/:id': ({ tripId }) => ({ id: tripId }),
  'PATCH /trips/:id': ({ tripId }) => ({
    id: tripId,
    body: { status: 'driving' },
  }),

  'POST /booking-referrals': ({ vehicleId }) => ({
    body: { vehicleId, partnerId: 'any' },
  }),
  'POST /feedback': fixed({ rating: 2 }),
  'POST /places/search': fixed({ text: 'Brixton', near: CAMDEN }),
  'POST /places/nearest': searchAround,
  'POST /parking/search': searchAround,
  'POST /fuel/search': searchAround,
  'POST /partners/search': searchAround,
};

export const ROUTES_WITH_INPUT = Object.keys(INPUTS);

/** After a good request to one of these, others would fail for the same driver. */
export const usesDriverUp = route =>
  /sign-out|\/email|delete|PATCH \/trips/i.test(route);

/** The `{ api, route, id, query, body }` of a busy driver's or the admin's request. */
export async function goodRequest(route, { site, server, driver }) {
  async function readCode(purpose, email) {
    const { code } = await until(() =>
      site.standIns.mail
        .messages(email)
        .find(({ link }) => link?.includes(purpose)),
    );
    return { purpose, email, code };
  }
  async function askForCode(purpose, email) {
    const form = { purpose, email };
    await driver.api.post('/auth/email/request').send(form).expect(204);
    return readCode(purpose, email);
  }
  const api = ADMIN_ROUTES.includes(route) ? server.admin() : driver.api;
  const input = await INPUTS[route]?.({ ...driver, api, readCode, askForCode });
  return { api, route, ...input };
}

export const send = ({ api, route, id, query = {}, body }) =>
  call(api, route, id).query(query).send(body);
