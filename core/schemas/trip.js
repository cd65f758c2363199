import { boolean, object, string, tuple } from 'yup';
import { distancesAlong, metresBetween } from '../geometry/distance.js';
import { decodeRoute } from '../geometry/routeLine.js';
import { isInUkBounds } from '../geometry/uk.js';
import { londonTime } from '../time/london.js';
import { MINUTE_MS } from '../time/units.js';
import { TRIP_STATUSES } from '../trips/tripStatus.js';
import {
  idField,
  listField,
  momentThisCentury,
  numberField,
  textField,
  wholeNumberField,
} from './fields.js';
import { LONGEST_LABEL, placeField, positionRules } from './place.js';
import { vehicleChangeRules } from './vehicle.js';

const NO_ORIGIN = 'Choose where you start';
const NO_DESTINATION = 'Choose a destination';
const SAME_PLACE_M = 25;

// Each is at least twice what Land's End to John o' Groats needs.
const LONGEST_ROUTE_M = 3_000_000;
const LONGEST_ROUTE_S = 72 * 60 * 60;
const LONGEST_POLYLINE = 300_000;
const MOST_TURNS = 2000;
const MOST_ROAD_NAMES = 30;

/** All that a zone's price can depend on. */
export const PRICING_FACTS = [
  'category',
  'fuelType',
  'hybridFuel',
  'firstUsedDate',
  'euroStandard',
  'zoneCompliant',
  'autoPay',
  'historicTaxClass',
  'exemptZoneIds',
];

const departure = momentThisCentury();

const roadNames = listField(
  textField(LONGEST_LABEL).required(),
  MOST_ROAD_NAMES,
).default([]);

const isPosition = place => positionRules.required().isValidSync(place);

const journeyRules = object({
  origin: placeField(NO_ORIGIN),
  destination: placeField(NO_DESTINATION).test(
    'elsewhere',
    'Choose a destination away from the start',
    (destination, { parent: { origin } }) =>
      !(
        [origin, destination].every(isPosition) &&
        metresBetween(origin, destination) < SAME_PLACE_M
      ),
  ),
  departAt: departure.required('Choose when you leave'),
});

export const departureFormRules = now =>
  object({
    time: string().test(
      'to-come',
      'That time has passed',
      (time, { parent: { isLater, date } }) =>
        !isLater || londonTime(date, time) > now - MINUTE_MS,
    ),
  });

/** In the form, an end can be the current location, which has no position yet. */
export const planFormRules = now =>
  departureFormRules(now).shape({
    origin: object().required(NO_ORIGIN),
    destination: object().required(NO_DESTINATION),
  });

/** It carries the vehicle's facts, since the server may not have it yet. */
export const planRules = journeyRules.shape({
  vehicle: vehicleChangeRules.pick(PRICING_FACTS).nullable().default(null),
});

function isUkRoute(routePolyline) {
  const points = decodeRoute(routePolyline);
  return (
    points.length > 1 &&
    isInUkBounds(points[0]) &&
    distancesAlong(points).pop() <= LONGEST_ROUTE_M
  );
}

const runsForward = timing =>
  timing.every(
    (mark, i) =>
      !i || (mark?.[0] >= timing[i - 1]?.[0] && mark[1] >= timing[i - 1][1]),
  );

// A number that is overlong or cut short.
const BROKEN_NUMBER = /[_-~]{6}|[_-~]$/;

const isPolyline = text =>
  typeof text === 'string' &&
  text.length <= LONGEST_POLYLINE &&
  /^[?-~]+$/.test(text) &&
  !BROKEN_NUMBER.test(text);

export const newTripRules = journeyRules.shape({
  id: idField().required(),
  vehicleId: idField().nullable().default(null),
  routePolyline: string()
    .required()
    .test(
      'uk-route',
      'Send a UK route of up to 3,000 km, as a polyline',
      text => isPolyline(text) && isUkRoute(text),
    ),
  timing: listField(
    tuple([
      wholeNumberField(0, LONGEST_POLYLINE).required(),
      numberField(0, LONGEST_ROUTE_S).required(),
    ]).required(),
    MOST_TURNS,
  )
    .required()
    .test(
      'fits-route',
      'The timing must run forward to the last point of the route',
      (timing, { parent: { routePolyline } }) =>
        Array.isArray(timing) &&
        isPolyline(routePolyline) &&
        runsForward(timing) &&
        timing[timing.length - 1]?.[0] ===
          decodeRoute(routePolyline).length - 1,
    ),
  distanceM: wholeNumberField(0, LONGEST_ROUTE_M).required(),
  via: roadNames,
  tolls: roadNames,
  hasFerry: boolean().default(false),
});

export const tripChangeRules = object({
  status: string().oneOf(TRIP_STATUSES),
  departAt: departure,
  vehicleId: idField().nullable(),
});
