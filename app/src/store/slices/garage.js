import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { v4 as uuid } from 'uuid';
import {
  formatRegistration,
  mendRegistration,
} from '@zoneahead/core/format/registration';
import {
  newVehicle,
  whyNotAdd,
  withChanges,
} from '@zoneahead/core/vehicles/garage';
import { RequestFault } from '../../api/requestFault';
import { garageRequests, garageWrites } from '../../services/garageRequests';
import {
  readBetweenWrites,
  selectPendingWrites,
  submitWrite,
  wasApplied,
} from './outbox';

export const VEHICLE_ADDED = 'vehicle/added';
const VEHICLE_CHANGED = 'vehicle/changed';
const VEHICLE_DISCARDED = 'vehicle/discarded';

const holds = (vehicles, id) => vehicles.some(vehicle => vehicle.id === id);
const without = (vehicles, id) => vehicles.filter(vehicle => vehicle.id !== id);

const changedBy = (vehicles, { vehicleId, data }) =>
  vehicles.map(vehicle =>
    vehicle.id === vehicleId ? withChanges(vehicle, data) : vehicle,
  );

/** So that a sync with no news stores, reprices and draws nothing again. */
function heldUnlessNews(vehicles, sent) {
  const held = vehicles.find(({ id }) => id === sent.id);
  const isOvertaken = held?.lastRefreshedAt > (sent.lastRefreshedAt ?? '');
  const isSame = JSON.stringify(held) === JSON.stringify(sent);
  return isOvertaken || isSame ? held : sent;
}

const slice = createSlice({
  name: 'garage',
  initialState: { vehicles: [], isLoaded: false },
  reducers: {
    garageReceived(state, { payload }) {
      const held = original(state).vehicles;
      const vehicles = payload.map(vehicle => heldUnlessNews(held, vehicle));
      if (!shallowEqual(vehicles, held)) state.vehicles = vehicles;
      state.isLoaded = true;
    },
    vehicleReceived({ vehicles }, { payload: news }) {
      const held = vehicles.find(({ id }) => id === news.id);
      if (held) Object.assign(held, news);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        wasApplied(VEHICLE_ADDED),
        (state, { payload: { reply } }) => {
          if (!holds(state.vehicles, reply.id)) state.vehicles.push(reply);
        },
      )
      .addMatcher(wasApplied(VEHICLE_CHANGED), (state, { payload }) => {
        // Not the reply: a repeat's shows the vehicle as it was the first time.
        state.vehicles = changedBy(original(state).vehicles, payload.write);
      })
      .addMatcher(wasApplied(VEHICLE_DISCARDED), (state, { payload }) => {
        state.vehicles = without(state.vehicles, payload.write.vehicleId);
      }),
});

export const { garageReceived, vehicleReceived } = slice.actions;

const OVERLAYS = {
  [VEHICLE_ADDED]: (vehicles, { data, createdAt }) =>
    holds(vehicles, data.id)
      ? vehicles
      : [...vehicles, newVehicle({ ...data, createdAt, tests: [] })],
  [VEHICLE_CHANGED]: changedBy,
  [VEHICLE_DISCARDED]: (vehicles, { vehicleId }) =>
    without(vehicles, vehicleId),
};

const selectConfirmed = state => state.garage.vehicles;

const selectGarageWrites = createSelector(
  selectPendingWrites,
  writes => writes.filter(({ kind }) => kind in OVERLAYS),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The vehicles in the order they were added, with unsent writes laid over. */
export const selectGarage = createSelector(
  [selectConfirmed, selectGarageWrites],
  (confirmed, writes) =>
    writes.reduce(
      (vehicles, write) => OVERLAYS[write.kind](vehicles, write),
      confirmed,
    ),
);

export const selectVehicle = (state, id) =>
  selectGarage(state).find(vehicle => vehicle.id === id) ?? null;

/** The vehicle that alerts and prices are for, or null. */
export const selectChosenVehicle = state =>
  selectVehicle(state, state.preferences.chosenVehicleId) ??
  selectGarage(state)[0] ??
  null;

export const selectIsGarageLoaded = state => state.garage.isLoaded;

export const selectIsOnServer = (state, id) =>
  holds(selectConfirmed(state), id);

export const selectAwaitsLookup = state =>
  selectConfirmed(state).some(({ lookupStatus }) => lookupStatus === 'pending');

export const refreshGarage =
  () =>
  async (dispatch, getState, { http }) => {
    const read = readBetweenWrites(() => garageRequests.list(http));
    dispatch(garageReceived(await dispatch(read)));
  };

function requireRoomFor(registration, state) {
  const obstacle = whyNotAdd(selectGarage(state), registration);
  if (obstacle) throw new RequestFault('refused', obstacle.message, obstacle);
}

/** What DVSA knows of a registration or of its likely typo, or else null. */
export const lookUpPlate =
  registration =>
  async (dispatch, getState, { http }) => {
    requireRoomFor(registration, getState());
    try {
      return await garageRequests.lookUp(http, registration);
    } catch (fault) {
      if (fault.code !== 'unknown-registration') throw fault;
      const likelier = mendRegistration(registration);
      return likelier === registration ? null : dispatch(lookUpPlate(likelier));
    }
  };

const writeAbout = ({ id, registration }, verb, write) =>
  submitWrite({
    ...write,
    vehicleId: id,
    label: `${verb} ${formatRegistration(registration)}`,
  });

/** Gives the new vehicle's id. */
export const addToGarage =
  details =>
  async (dispatch, getState, { clock }) => {
    requireRoomFor(details.registration, getState());
    const vehicle = { ...details, id: uuid() };
    await dispatch(
      writeAbout(vehicle, 'Add', {
        ...garageWrites.add(vehicle),
        kind: VEHICLE_ADDED,
        createdAt: new Date(clock.now()).toISOString(),
      }),
    );
    return vehicle.id;
  };

export const changeVehicle = (vehicle, changes) =>
  writeAbout(vehicle, 'Change', {
    ...garageWrites.change(vehicle.id, changes),
    kind: VEHICLE_CHANGED,
  });

export const discardVehicle = vehicle =>
  writeAbout(vehicle, 'Delete', {
    ...garageWrites.discard(vehicle.id),
    kind: VEHICLE_DISCARDED,
  });

/** Asks DVSA again, and gives updated, stale or notFound. */
export const refreshMotRecord =
  id =>
  async (dispatch, getState, { http }) => {
    const read = readBetweenWrites(() => garageRequests.refresh(http, id));
    const { outcome, vehicle } = await dispatch(read);
    dispatch(vehicleReceived(vehicle));
    return outcome;
  };

export default slice.reducer;
