import axios from 'axios';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { formatLondon } from '@zoneahead/core/time/london';

// Left to itself, Valhalla moves a point as far as 35 km to reach a road.
const ROAD_WITHIN_M = 2000;
const LARGEST_REPLY_BYTES = 10_000_000;

const REASONS = {
  154: 'no-route',
  170: 'no-route',
  171: 'off-road',
  442: 'no-route',
};

/** `reason` is no-route, off-road or down; `code` is Valhalla's own. */
export class RoutingFault extends Error {
  constructor(cause) {
    super('Valhalla gave no route', { cause });
    this.code = cause.response?.data?.error_code;
    this.reason = REASONS[this.code] ?? 'down';
  }
}

const toBody = ({ origin, destination, departAt, vehicle, excluding }) => ({
  locations: [origin, destination].map(({ lat, lng }) => ({
    lat,
    lon: lng,
    search_cutoff: ROAD_WITHIN_M,
  })),
  costing: vehicle?.category === 'hgv' ? 'truck' : 'auto',
  units: 'kilometers',
  directions_type: 'maneuvers',
  date_time: { type: 1, value: formatLondon(departAt, 'YYYY-MM-DDTHH:mm') },
  // Without this, a departure time silently turns alternates off.
  prioritize_bidirectional: true,
  ...(excluding ? { exclude_polygons: excluding } : { alternates: 2 }),
});

/** Priced as it stands, part of a route or the wrong one could look free. */
function isWholeJourney({ legs: [{ shape, maneuvers }], summary }, journey) {
  const points = decodeRoute(shape);
  const isNear = (end, point) => metresBetween(end, point) < 2 * ROAD_WITHIN_M;
  return (
    isNear(journey.origin, points[0]) &&
    isNear(journey.destination, points.at(-1)) &&
    maneuvers.at(-1).end_shape_index === points.length - 1 &&
    [summary.length, ...maneuvers.map(({ time }) => time)].every(
      Number.isFinite,
    )
  );
}

export function createValhallaClient({ valhallaUrl }) {
  const client = axios.create({
    baseURL: valhallaUrl,
    maxContentLength: LARGEST_REPLY_BYTES,
    maxRedirects: 0,
  });
  return {
    /**
     * Valhalla's trips, best first. `excluding` lists rings of `[lng, lat]`
     * whose roads are closed.
     */
    async trips(journey, signal) {
      try {
        const { data } = await client.post('/route', toBody(journey), {
          signal,
        });
        const trips = [data, ...(data.alternates ?? [])].map(
          ({ trip }) => trip,
        );
        if (trips.every(trip => isWholeJourney(trip, journey))) return trips;
        throw new Error('The reply is not a route for this journey');
      } catch (cause) {
        throw new RoutingFault(cause);
      }
    },
  };
}
