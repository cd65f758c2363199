import axios from 'axios';
import { formatLondon } from '@zoneahead/core/time/london';

// Left to itself, Valhalla moves a point as far as 35 km to reach a road.
const ROAD_WITHIN_M = 2000;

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

export function createValhallaClient({ valhallaUrl }) {
  const client = axios.create({ baseURL: valhallaUrl });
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
        if (!data.trip) throw new Error('The reply holds no trip');
        return [data, ...(data.alternates ?? [])].map(({ trip }) => trip);
      } catch (cause) {
        throw new RoutingFault(cause);
      }
    },
  };
}
