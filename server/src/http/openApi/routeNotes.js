import { array, object } from 'yup';
import { profileChangeRules } from '@zoneahead/core/schemas/account';
import * as shapes from './replyShapes.js';

const { text, flag, whole, profile, session, vehicle, trip } = shapes;
const status = object({ status: text });

/** Each route's summary, and the shape of its reply if that is JSON. */
export const ROUTE_NOTES = {
  'GET /health': ['Check that the process is running', status],
  'GET /ready': ['Check that the database answers', status],
  'GET /open/{path}': ['Show the web page behind an emailed or shared link'],
  'GET /.well-known/apple-app-site-association': [
    'Tell iOS which links open the app',
    object(),
  ],
  'GET /.well-known/assetlinks.json': [
    'Tell Android which app opens the links',
    array(object()),
  ],

  'POST /auth/sign-up': ['Create an account with a password', session],
  'POST /auth/sign-in': ['Sign in with a password', session],
  'POST /auth/refresh': ['Renew an access token', shapes.tokens],
  'POST /auth/sign-out': ['End a sign-in'],
  'POST /auth/email/request': ['Email a link and code to sign in or reset'],
  'POST /auth/email/check': [
    'Check a link or code without using it up',
    object({ email: text, isNew: flag }),
  ],
  'POST /auth/email/sign-in': ['Sign in or join with a link or code', session],
  'POST /auth/email/reset-password': ['Reset a password, and sign in', session],

  'GET /me': ['Read the profile', profile],
  'PATCH /me': ['Change the profile or settings', profileChangeRules],
  'POST /me/password': ['Set the password, and end other sign-ins', profile],
  'POST /me/email': ['Email a link and code to confirm an address'],
  'POST /me/email/confirm': ['Confirm an address', profile],
  'POST /me/delete': ['Delete the account and all its data'],
  'GET /referrals': [
    'Read the referral code and its counts',
    object({
      code: text,
      link: text,
      qualifiedCount: whole,
      pendingCount: whole,
    }),
  ],

  'GET /vehicles': ['List the garage', object({ vehicles: array(vehicle) })],
  'GET /vehicles/lookup': ['Look a registration up at DVSA', vehicle],
  'POST /vehicles': ['Add a vehicle', vehicle],
  'GET /vehicles/{id}': ['Read a vehicle and its MOT history', vehicle],
  'PATCH /vehicles/{id}': ['Change a vehicle', vehicle.omit(['tests'])],
  'DELETE /vehicles/{id}': ['Remove a vehicle'],
  'POST /vehicles/{id}/refresh': [
    "Fetch a vehicle's DVSA record again",
    object({ outcome: text.oneOf(['updated', 'stale', 'notFound']), vehicle }),
  ],
  'GET /vehicles/{id}/reminders': [
    "List a vehicle's reminders",
    object({ reminders: array(shapes.reminder) }),
  ],

  'POST /trips/plan': ['Price a journey and its way round', shapes.plan],
  'POST /trips': ['Save a trip', trip],
  'GET /trips': [
    'List upcoming or past trips, a page at a time',
    object({ trips: array(trip), next: text.nullable() }),
  ],
  'GET /trips/{id}': ['Read a trip with its route', trip],
  'PATCH /trips/{id}': ['Change a trip', trip],

  'GET /zones': ['Download the zone table', shapes.packedZoneTable],
  'POST /places/search': [
    'Find places by name or postcode',
    object({ places: array(shapes.place) }),
  ],
  'POST /places/nearest': [
    'Name the town or district at a position',
    object({ name: text.nullable() }),
  ],
  'POST /parking/search': ['Find car parks', shapes.carParks],
  'POST /fuel/search': ['Find fuel stations', shapes.fuelStations],
  'POST /partners/search': ['Find partner garages', shapes.partners],
  'POST /booking-referrals': [
    "Record that a partner's booking page was opened",
    shapes.bookingReferral,
  ],
  'POST /feedback': ['Send a rating and comment', shapes.feedback],

  'GET /admin/zones': ['Read the zone table to edit', shapes.editableZoneTable],
  'POST /admin/zones': [
    'Add or change zones, given as GET /admin/zones lists them',
    object({ version: whole, changed: array(text) }),
  ],
  'POST /admin/partners': [
    'Replace the partner garages',
    object({ count: whole }),
  ],
  'GET /admin/feedback': [
    'Read feedback, newest first; `next` is the `before` of the following page',
    object({
      feedback: array(shapes.feedback.shape({ email: text })),
      next: whole.nullable(),
    }),
  ],
};
