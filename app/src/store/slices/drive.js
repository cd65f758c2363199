import { createAction, createSlice } from '@reduxjs/toolkit';
import { newDrive } from '@zoneahead/core/drive/driveMachine';
import { driveEnded, driveStarted } from '../lifecycle';
import { selectChosenVehicle, selectGarage } from './garage';
import { selectTrip } from './trips';

// `progress` is the drive machine's state, stored so that a killed app resumes.
const slice = createSlice({
  name: 'drive',
  initialState: { current: null, finished: null },
  reducers: {
    driveProgressed(state, { payload }) {
      state.current.progress = payload.progress;
    },
    driveVehicleChosen(state, { payload: vehicleId }) {
      if (state.current) state.current.vehicleId = vehicleId;
    },
    summaryClosed(state) {
      state.finished = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveStarted, (state, { payload: { at, ...ids } }) => ({
        current: { ...ids, progress: newDrive(at) },
        finished: null,
      }))
      .addCase(driveEnded, (state, { payload }) => ({
        current: null,
        finished: payload.summary ?? null,
      })),
});

export const { driveProgressed, driveVehicleChosen, summaryClosed } =
  slice.actions;

// The running drive answers these; see watchDrive.
export const endRequested = createAction('drive/endRequested');
export const bannerDismissed = createAction('drive/bannerDismissed');

export const selectCurrentDrive = state => state.drive.current;
export const selectFinishedDrive = state => state.drive.finished;
export const selectIsDriving = state => state.drive.current !== null;

/** True until the driver has also closed the drive's summary. */
export const selectIsBusyWithDrive = state =>
  selectIsDriving(state) || state.drive.finished !== null;

/** The vehicle being driven, or else the one that a drive would start with. */
export const selectDriveVehicle = state =>
  selectGarage(state).find(({ id }) => id === state.drive.current?.vehicleId) ??
  selectChosenVehicle(state);

/** Starts drive mode, for a saved trip if one is given. */
export const startDrive =
  tripId =>
  (dispatch, getState, { clock }) => {
    const trip = selectTrip(getState(), tripId);
    const current = selectCurrentDrive(getState());
    if (current && (!trip || trip.id === current.tripId)) return;
    dispatch(endRequested());
    dispatch(
      driveStarted({
        at: clock.now(),
        tripId: trip?.id ?? null,
        vehicleId:
          trip?.vehicleId ?? selectChosenVehicle(getState())?.id ?? null,
      }),
    );
  };

export default slice.reducer;
