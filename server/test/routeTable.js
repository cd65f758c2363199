// Every route that the server answers. routeAccess.test.js fails until a new
// route is listed here, under the audience that may call it.
import { randomUUID } from 'node:crypto';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { CAMDEN, TESTED_PLATE, tripBody } from './busyDriver.js';

export const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /health',
  'GET /open/:path',
  'GET /openapi.json',
  'GET /ready',
  'GET /zones',
  'POST /auth/email/check',
  'POST /auth/email/request',
  'POST /auth/email/reset-password',
  'POST /auth/email/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-in',
  'POST /auth/sign-out',
  'POST /auth/sign-up',
];

export const ADMIN_ROUTES = [
  'GET /admin/feedback',
  'GET /admin/zones',
  'POST /admin/partners',
  'POST /admin/zones',
];

const plainRead = () => ({ status: 200 });
const searchAround = () => ({ body: CAMDEN, status: 200 });

const onTheirVehicle = body => owner => ({
  id: owner.vehicleId,
  body,
  status: 404,
  reply: { code: 'no-such-vehicle' },
});

const onTheirTrip = body => owner => ({
  id: owner.tripId,
  body,
  status: 404,
  reply: { code: 'no-such-trip' },
});

/**
 * For each route, the well-formed requests (`id`, `query`, `body`) by which a
 * `stranger` might reach the `owner`'s data, with the `status` and `reply` due.
 */
export const DRIVER_ROUTES = {
  'GET /me': plainRead,
  'PATCH /me': ({ user: { id, email } }) => ({
    body: { id, email, name: 'Changed', motLeadDays: [3] },
    status: 200,
  }),
  'POST /me/password': (owner, stranger) => ({
    body: {
      email: owner.user.email,
      currentPassword: stranger.password,
      password: 'three random words',
    },
    status: 200,
  }),
  'POST /me/email': (owner, stranger) => ({
    body: { email: owner.user.email, currentPassword: stranger.password },
    status: 204,
  }),
  'POST /me/email/confirm': ({ user: { email }, letter: { token, code } }) => [
    { body: { token }, status: 410 },
    { body: { email, code }, status: 422 },
  ],
  'POST /me/delete': (owner, stranger) => ({
    body: { email: owner.user.email, currentPassword: stranger.password },
    status: 204,
  }),
  'GET /referrals': plainRead,

  'GET /vehicles': plainRead,
  'GET /vehicles/lookup': () => ({
    query: { reg: TESTED_PLATE },
    status: 200,
    reply: { nickname: null, insuranceExpiry: null },
  }),
  'POST /vehicles': owner => [
    { body: { ...OLD_DIESEL, id: owner.vehicleId }, status: 409 },
    {
      body: { ...OLD_DIESEL, id: randomUUID(), registration: TESTED_PLATE },
      status: 201,
    },
  ],
  'GET /vehicles/:id': onTheirVehicle(),
  'PATCH /vehicles/:id': (owner, stranger) => [
    onTheirVehicle({ nickname: 'Changed' })(owner),
    {
      id: stranger.vehicleId,
      body: { id: owner.vehicleId, insuranceExpiry: '2027-08-01' },
      status: 200,
      reply: { id: stranger.vehicleId },
    },
  ],
  'DELETE /vehicles/:id': onTheirVehicle(),
  'POST /vehicles/:id/refresh': onTheirVehicle(),
  'GET /vehicles/:id/reminders': onTheirVehicle(),

  'GET /trips': () => ({ query: { withRoutes: true }, status: 200 }),
  // No routing engine runs here, and a plan reads and writes nobody's rows.
  'POST /trips/plan': ({ vehicleId }) => ({
    body: { ...tripBody(), vehicleId },
    status: 503,
  }),
  'POST /trips': ({ tripId, vehicleId }) => ({
    body: { ...tripBody(), id: tripId, vehicleId },
    status: 201,
    reply: { vehicleId: null },
  }),
  'GET /trips/:id': onTheirTrip(),
  'PATCH /trips/:id': (owner, stranger) => [
    onTheirTrip({ status: 'cancelled' })(owner),
    {
      id: stranger.tripId,
      body: { id: owner.tripId, vehicleId: owner.vehicleId },
      status: 200,
      reply: { id: stranger.tripId, vehicleId: null },
    },
  ],

  'POST /booking-referrals': (owner, stranger) => [
    { body: { vehicleId: owner.vehicleId, partnerId: 'any' }, status: 404 },
    { body: { vehicleId: stranger.vehicleId, partnerId: 'any' }, status: 201 },
  ],
  'POST /feedback': () => ({ body: { id: 1, rating: 5 }, status: 201 }),

  'POST /places/search': () => ({ body: { text: 'Brixton' }, status: 200 }),
  'POST /places/nearest': searchAround,
  'POST /parking/search': searchAround,
  'POST /fuel/search': searchAround,
  'POST /partners/search': searchAround,
};
