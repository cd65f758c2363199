import {
  planFromWire,
  tripFromWire,
  tripToWire,
} from '@zoneahead/core/trips/tripWire';

export const SAVE_TRIP = 'trip/save';
export const CHANGE_TRIP = 'trip/change';

export const tripRequests = {
  plan: async (http, journey) =>
    planFromWire(await http.post('/trips/plan', tripToWire(journey))),
  async page(http, query) {
    const { trips, next } = await http.get('/trips', query);
    return { trips: trips.map(tripFromWire), next };
  },
  one: async (http, id) =>
    tripFromWire(await http.get(`/trips/${encodeURIComponent(id)}`)),
};

/** Descriptions for the outbox. */
export const tripWrites = {
  save: trip => ({
    kind: SAVE_TRIP,
    label: `Trip to ${trip.destination.label}`,
    tripId: trip.id,
    method: 'post',
    url: '/trips',
    data: tripToWire(trip),
  }),
  change: (trip, changes) => ({
    kind: CHANGE_TRIP,
    label: `Change to your trip to ${trip.destination.label}`,
    tripId: trip.id,
    method: 'patch',
    url: `/trips/${trip.id}`,
    data: tripToWire(changes),
  }),
};
