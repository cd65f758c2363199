// The phone holds the first page of upcoming and of past trips, and whatever
// has been opened since, so what it stores does not grow as trips pile up.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import { tripFromWire } from '@zoneahead/core/trips/tripWire';
import {
  CHANGE_TRIP,
  SAVE_TRIP,
  tripRequests,
  tripWrites,
} from '../../services/tripRequests';
import { driveEnded, driveStarted } from '../lifecycle';
import {
  readBetweenWrites,
  selectPendingWrites,
  submitWrite,
  wasApplied,
} from './outbox';

const keyedById = trips =>
  Object.fromEntries(trips.map(trip => [trip.id, trip]));

/** A list sends some trips without their route, which is kept if it is held. */
const withHeldRoutes = (state, trips) =>
  keyedById(trips.map(trip => ({ ...state.byId[trip.id], ...trip })));

const slice = createSlice({
  name: 'trips',
  initialState: {
    byId: {},
    nextPage: { upcoming: null, past: null },
    drivenId: null,
    isLoaded: false,
  },
  reducers: {
    firstPagesRead(state, { payload: { upcoming, past } }) {
      const driven = state.byId[state.drivenId] ?? [];
      const trips = [driven, upcoming.trips, past.trips].flat();
      state.byId = withHeldRoutes(state, trips);
      state.nextPage = { upcoming: upcoming.next, past: past.next };
      state.isLoaded = true;
    },
    pageRead(state, { payload: { list, trips, next } }) {
      Object.assign(state.byId, withHeldRoutes(state, trips));
      state.nextPage[list] = next;
    },
    tripRead(state, { payload: trip }) {
      state.byId[trip.id] = trip;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveStarted, (state, { payload }) => {
        state.drivenId = payload.tripId ?? null;
      })
      .addCase(driveEnded, state => {
        state.drivenId = null;
      })
      .addMatcher(wasApplied(SAVE_TRIP, CHANGE_TRIP), (state, { payload }) => {
        const { write, reply } = payload;
        const sent = tripFromWire({ ...write.data, ...reply });
        Object.assign(state.byId, withHeldRoutes(state, [sent]));
      }),
});

const { firstPagesRead, pageRead, tripRead } = slice.actions;

function withPendingWrites(confirmed, writes) {
  const ours = writes.filter(w => [SAVE_TRIP, CHANGE_TRIP].includes(w.kind));
  if (!ours.length) return confirmed;
  const byId = { ...confirmed };
  for (const { kind, tripId, data } of ours) {
    if (kind === SAVE_TRIP || byId[tripId]) {
      byId[tripId] = { ...byId[tripId], ...tripFromWire(data) };
    }
  }
  return byId;
}

const selectTripsById = createSelector(
  state => state.trips.byId,
  selectPendingWrites,
  withPendingWrites,
);

/** Every trip on the phone, earliest departure first. */
export const selectTrips = createSelector(selectTripsById, byId =>
  Object.values(byId).sort((a, b) => a.departAt - b.departAt),
);

export const selectTrip = (state, id) =>
  selectTrips(state).find(trip => trip.id === id) ?? null;

export const selectAreTripsLoaded = state => state.trips.isLoaded;

export const selectNextPages = state => state.trips.nextPage;

export const refreshTrips =
  () =>
  async (dispatch, getState, { http }) => {
    const [upcoming, past] = await dispatch(
      readBetweenWrites(() =>
        Promise.all([
          tripRequests.page(http, { list: 'upcoming', withRoutes: true }),
          tripRequests.page(http, { list: 'past' }),
        ]),
      ),
    );
    dispatch(firstPagesRead({ upcoming, past }));
  };

export const loadMoreTrips =
  list =>
  async (dispatch, getState, { http }) => {
    const after = selectNextPages(getState())[list];
    if (!after) return;
    const page = await dispatch(
      readBetweenWrites(() => tripRequests.page(http, { list, after })),
    );
    dispatch(pageRead({ list, ...page }));
  };

export const loadTrip =
  ({ id }) =>
  async (dispatch, getState, { http }) => {
    const read = readBetweenWrites(() => tripRequests.one(http, id));
    dispatch(tripRead(await dispatch(read)));
  };

export const saveTrip = trip => async (dispatch, getState) => {
  if (selectTrip(getState(), trip.id)) return;
  await dispatch(submitWrite(tripWrites.save({ ...trip, status: 'planned' })));
};

/** `changes` holds any of `status`, `departAt` and `vehicleId`. */
export const changeTrip = (id, changes) => async (dispatch, getState) => {
  const trip = selectTrip(getState(), id);
  if (trip && isOpen(trip)) {
    await dispatch(submitWrite(tripWrites.change(trip, changes)));
  }
};

export default slice.reducer;
