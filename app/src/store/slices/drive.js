import { createAction, createSlice } from '@reduxjs/toolkit';
import { newDrive } from '@zoneahead/core/drive/driveMachine';
import { driveEnded, driveStarted } from '../lifecycle';
import { selectChosenVehicle, selectVehicle } from './garage';
import { selectTrip } from './trips';

const latestOf = ({ current, finished }) => current ?? finished;

// `progress` is the drive machine's state, stored so that a killed app resumes.
// `pricedFor` is a copy of the vehicle, which may leave the garage in mid-drive.
const slice = createSlice({
  name: 'drive',
  initialState: { current: null, finished: null },
  reducers: {
    driveProgressed(state, { payload }) {
      state.current.progress = payload.progress;
    },
    driveVehicleChosen(state, { payload: vehicleId }) {
      const drive = latestOf(state);
      if (drive) drive.vehicleId = vehicleId;
    },
    driveRepriced(state, { payload: { vehicle } }) {
      Object.assign(latestOf(state), {
        vehicleId: vehicle?.id ?? null,
        pricedFor: vehicle,
      });
    },
    summaryClosed(state) {
      state.finished = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveStarted, (state, { payload: { at, ...ids } }) => ({
        current: { ...ids, pricedFor: null, progress: newDrive(at) },
        finished: null,
      }))
      .addCase(driveEnded, (state, { payload }) => ({
        current: null,
        finished: payload.summary ?? null,
      })),
});

export const {
  driveProgressed,
  driveRepriced,
  driveVehicleChosen,
  summaryClosed,
} = slice.actions;

// The running drive answers these; see watchDrive.
export const endRequested = createAction('drive/endRequested');
export const bannerDismissed = createAction('drive/bannerDismissed');

export const selectCurrentDrive = state => state.drive.current;
export const selectFinishedDrive = state => state.drive.finished;
export const selectLatestDrive = state => latestOf(state.drive);
export const selectIsDriving = state => state.drive.current !== null;

/** True until the driver has also closed the drive's summary. */
export const selectIsBusyWithDrive = state => selectLatestDrive(state) !== null;

/** The drive's or its summary's vehicle, or else the one to start with. */
export function selectDriveVehicle(state) {
  const drive = selectLatestDrive(state);
  return (
    selectVehicle(state, drive?.vehicleId) ??
    drive?.pricedFor ??
    selectChosenVehicle(state)
  );
}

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
