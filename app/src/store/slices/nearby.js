// There is no state here: a search says where the driver is, so none is kept.
import {
  bookingReferralWrite,
  nearbyRequests,
} from '../../services/nearbyRequests';
import { submitWrite } from './outbox';

/** `subject` is parking, fuel or partners. Gives `{ centre, places, hasMore }`. */
export const searchAround =
  ({ subject, lat, lng, radiusM, at }) =>
  async (dispatch, getState, { http }) => ({
    centre: { lat, lng },
    ...(await nearbyRequests[subject](http, {
      lat,
      lng,
      radiusM,
      at: at && new Date(at).toISOString(),
    })),
  });

export const recordBookingReferral = (vehicleId, partner) =>
  submitWrite(bookingReferralWrite(vehicleId, partner));
