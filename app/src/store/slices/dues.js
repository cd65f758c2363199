import { createSelector, createSlice } from '@reduxjs/toolkit';
import { FORGOTTEN_AFTER_MS } from '@zoneahead/core/drive/driveMachine';
import {
  dueId,
  isLongPast,
  repriced,
  supersedes,
} from '@zoneahead/core/dues/dues';
import { MINUTE_MS } from '@zoneahead/core/time/units';
import { driveEnded } from '../lifecycle';
import { driveProgressed, selectDriveVehicle } from './drive';
import { selectGarage } from './garage';
import { selectZones } from './zoneTable';

const TIME_TO_PARK_MS = 10 * MINUTE_MS;

const ofDrive = (state, startedAt) =>
  Object.values(state).filter(due => due.driveStartedAt === startedAt);

/** Keeps the reminder ahead of a drive, so it still comes if the app is killed. */
function holdRemindersAhead(state, { startedAt, movedAt }) {
  const latestEnd = (movedAt ?? startedAt) + FORGOTTEN_AFTER_MS;
  for (const due of ofDrive(state, startedAt)) {
    if (!(due.remindAt > latestEnd)) due.remindAt = latestEnd + TIME_TO_PARK_MS;
  }
}

function add(state, dues, progress) {
  for (const due of dues) {
    state[due.id] = { ...due, driveStartedAt: progress.startedAt };
  }
  holdRemindersAhead(state, progress);
}

const slice = createSlice({
  name: 'dues',
  initialState: {},
  reducers: {
    dueMarked(state, { payload: { id, status } }) {
      state[id].status = status;
    },
    driveRepriced(state, { payload: { progress, vehicleId, dues } }) {
      for (const due of ofDrive(state, progress.startedAt)) {
        if (due.status === 'open' && due.vehicleId !== vehicleId) {
          delete state[due.id];
        }
      }
      const fresh = dues.filter(({ id }) => !state[id]);
      add(state, fresh, progress);
    },
    oldDuesDropped(state, { payload: now }) {
      for (const due of Object.values(state)) {
        if (isLongPast(due, now)) delete state[due.id];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveProgressed, (state, { payload: { progress, dues } }) => {
        const fresh = dues.filter(due => supersedes(due, state[due.id]));
        add(state, fresh, progress);
      })
      .addCase(driveEnded, (state, { payload: { summary, at } }) => {
        for (const due of ofDrive(state, summary?.startedAt)) {
          due.remindAt = Math.min(due.remindAt, at + TIME_TO_PARK_MS);
        }
      }),
});

export const { dueMarked, driveRepriced, oldDuesDropped } = slice.actions;

const findIn = (list, wanted) => list.find(({ id }) => id === wanted);

/** Every due at today's prices, the nearest deadline first. */
export const selectDues = createSelector(
  [state => state.dues, selectZones, selectGarage],
  (dues, zones, vehicles) =>
    Object.values(dues)
      .map(due =>
        repriced(
          due,
          findIn(zones, due.zoneId),
          findIn(vehicles, due.vehicleId),
        ),
      )
      .filter(Boolean)
      .sort(
        (a, b) => a.bill.payBy - b.bill.payBy || b.bill.pence - a.bill.pence,
      ),
);

/** Gives `isPaid(zoneId, day)` for the vehicle being driven. */
export const selectIsPaid = createSelector(
  [state => state.dues, state => selectDriveVehicle(state)?.id],
  (dues, vehicleId) => (zoneId, day) =>
    dues[dueId(vehicleId, zoneId, day)]?.status === 'paid',
);

export default slice.reducer;
