// What the routes answer with. These describe replies, and check nothing.
import { array, boolean, number, object, string } from 'yup';
import { profileChangeRules } from '@zoneahead/core/schemas/account';
import { bookingReferralRules } from '@zoneahead/core/schemas/bookings';
import { feedbackRules } from '@zoneahead/core/schemas/feedback';
import { positionFields } from '@zoneahead/core/schemas/fields';
import { newTripRules, tripChangeRules } from '@zoneahead/core/schemas/trip';
import { newVehicleRules } from '@zoneahead/core/schemas/vehicle';
import { zoneRules } from '@zoneahead/core/schemas/zone';

export const text = string();
export const flag = boolean();
export const whole = number().integer();
const formatted = format => text.meta({ jsonSchema: { format } });
const id = formatted('uuid');
const date = formatted('date');
const moment = formatted('date-time');
const owned = { id, userId: id, createdAt: moment };

export const refusal = object({
  code: text.required(),
  message: text.required(),
  fields: object().meta({ description: 'A message for each field at fault' }),
  retryAfterS: whole,
});

export const profile = profileChangeRules.shape({
  id,
  email: text,
  isEmailProved: flag,
  hasPassword: flag,
  referralCode: text,
  referredBy: text.nullable(),
  createdAt: moment,
});
export const tokens = object({ accessToken: text, refreshToken: text });
export const session = tokens.shape({
  user: profile,
  isNew: flag,
  wasReclaimed: flag,
});

const motTest = object({
  id,
  completedDate: moment.nullable(),
  result: text.oneOf(['PASSED', 'FAILED']),
  expiryDate: date.nullable(),
  odometerValue: whole.nullable(),
  odometerUnit: text.nullable(),
  defects: array(object({ text, type: text })),
});
export const vehicle = newVehicleRules.shape({
  ...owned,
  category: newVehicleRules.fields.category.nullable(),
  colour: text.nullable(),
  hasRecall: flag,
  motExempt: flag,
  lookupStatus: newVehicleRules.fields.lookupStatus.oneOf(['notFound']),
  lastRefreshedAt: moment.nullable(),
  typedFacts: array(text),
  tests: array(motTest),
});
export const reminder = object({
  id,
  vehicleId: id,
  kind: text.oneOf(['mot', 'insurance']),
  dueDate: date,
  leadDays: whole,
  fireAt: moment,
  state: text,
});

const zoneHit = object({
  zoneId: text,
  enterAt: moment,
  exitAt: moment,
  days: array(date),
  active: flag,
  activeAtDeparture: flag,
  applies: flag,
  outcome: text,
  reason: text,
  chargePence: whole,
  isUnconfirmed: flag,
});
export const trip = newTripRules.partial().shape({
  userId: id,
  status: tripChangeRules.fields.status,
  visits: array(object({ zoneId: text, enterS: number(), exitS: number() })),
  zoneTableVersion: whole,
  zoneHits: array(zoneHit),
  totalPence: whole,
  prohibited: array(text),
});
const route = trip.omit(['id', 'userId', 'vehicleId', 'status']);
export const plan = object({
  direct: route,
  avoiding: route.nullable(),
  isAvoidanceChecked: flag,
});

const versioned = { version: whole, updatedAt: moment };
const zone = zoneRules.shape(versioned);
export const editableZoneTable = object({
  ...versioned,
  zones: array(zone.shape({ editedFields: array(text) })),
});
export const packedZoneTable = object({
  ...versioned,
  zones: array(zone.omit(['polygon']).shape({ outline: whole.nullable() })),
  outlines: array(array(array(text))).meta({
    description: "Polygons of rings as polylines, by a zone's `outline`",
  }),
});

export const place = object({
  ...positionFields,
  id: text,
  kind: text,
  name: text,
  area: text,
  label: text,
  isGuess: flag,
});

const around = fields =>
  object({
    places: array(object({ ...positionFields, distanceM: whole, ...fields })),
    hasMore: flag,
  });
const hours = {
  openNow: flag.nullable(),
  openings: array(object({ from: moment, to: moment })).nullable(),
};
const byGrade = value =>
  object({ E10: value.nullable(), E5: value.nullable(), B7: value.nullable() });

export const carParks = around({
  ...hours,
  placeId: text,
  name: text,
  kind: text,
  isCustomersOnly: flag,
  isFree: flag.nullable(),
  spaces: whole.nullable(),
  maxHeightM: number().nullable(),
});
export const fuelStations = around({
  ...hours,
  siteId: text,
  brand: text,
  address: text,
  postcode: text,
  isMotorway: flag,
  prices: byGrade(whole).meta({ description: 'Tenths of a penny a litre' }),
  priceTimes: byGrade(moment),
  priceUpdatedAt: moment.nullable(),
});
export const partners = around({
  id: text,
  name: text,
  address: text.nullable(),
  bookingUrlTemplate: text,
});

export const bookingReferral = bookingReferralRules.shape(owned);
export const feedback = feedbackRules.shape({ ...owned, id: whole });
