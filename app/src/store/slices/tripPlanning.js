import { v4 as uuid } from 'uuid';
import { PRICING_FACTS } from '@zoneahead/core/schemas/trip';
import { tripRequests } from '../../services/tripRequests';
import { selectVehicle } from './garage';
import { labelPoint } from './places';
import { locateOnce } from './position';
import { refreshZoneTable, selectZoneTableVersion } from './zoneTable';

const pricingFacts = vehicle =>
  vehicle && Object.fromEntries(PRICING_FACTS.map(key => [key, vehicle[key]]));

const pinDown = (end, place) => async dispatch => {
  if (!place.isHere) return place;
  const position = await dispatch(locateOnce()).catch(fault => {
    const advice = `${fault.message} Search for the place instead.`;
    throw Object.assign(fault, { fields: { [end]: advice } });
  });
  return dispatch(labelPoint(position));
};

/**
 * Gives a plan, with the `id` that either of its routes is saved under. An end
 * with `isHere` is the current location, and a null `departAt` is now.
 */
export const planTrip =
  ({ origin, destination, departAt, vehicleId }) =>
  async (dispatch, getState, { http, clock }) => {
    const plan = await tripRequests.plan(http, {
      origin: await dispatch(pinDown('origin', origin)),
      destination: await dispatch(pinDown('destination', destination)),
      departAt: departAt ?? clock.now(),
      vehicle: pricingFacts(selectVehicle(getState(), vehicleId)),
    });
    if (plan.direct.zoneTableVersion !== selectZoneTableVersion(getState())) {
      await dispatch(refreshZoneTable());
    }
    return { ...plan, id: uuid(), vehicleId };
  };
