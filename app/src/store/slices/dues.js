import { createSelector, createSlice, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  FORGOTTEN_AFTER_MS,
  lastActiveAt,
} from '@zoneahead/core/drive/driveMachine';
import {
  dueId,
  isLongPast,
  ownedBy,
  repriced,
  supersedes,
} from '@zoneahead/core/dues/dues';
import { MINUTE_MS } from '@zoneahead/core/time/units';
import { driveEnded } from '../lifecycle';
import { driveProgressed, driveRepriced, selectDriveVehicle } from './drive';
import { selectChosenVehicle, selectVehicle } from './garage';
import { selectZones } from './zoneTable';

const TIME_TO_PARK_MS = 10 * MINUTE_MS;

const ofDrive = (state, startedAt) =>
  Object.values(state).filter(due => due.driveStartedAt === startedAt);

/** Keeps the reminder ahead of a drive, so it still comes if the app is killed. */
function holdRemindersAhead(state, progress) {
  const latestEnd = lastActiveAt(progress) + FORGOTTEN_AFTER_MS;
  const dues = ofDrive(state, progress.startedAt);
  if (dues.every(({ remindAt }) => remindAt > latestEnd)) return;
  for (const due of dues) due.remindAt = latestEnd + TIME_TO_PARK_MS;
}

function remindAfterParking(state, startedAt, parkedAt) {
  for (const due of ofDrive(state, startedAt)) {
    due.remindAt = Math.min(
      due.remindAt ?? Infinity,
      parkedAt + TIME_TO_PARK_MS,
    );
  }
}

/** An earlier drive's due is kept inside, in case this one changes vehicle. */
function add(state, due, driveStartedAt) {
  const { earlier = null, ...known } = state[due.id] ?? { driveStartedAt };
  state[due.id] = {
    ...due,
    driveStartedAt,
    earlier: known.driveStartedAt === driveStartedAt ? earlier : known,
  };
}

function withdraw(state, { id, earlier }) {
  if (earlier) state[id] = earlier;
  else delete state[id];
}

const slice = createSlice({
  name: 'dues',
  initialState: {},
  reducers: {
    dueMarked(state, { payload: { id, status } }) {
      if (state[id]) state[id].status = status;
    },
    duesRevised: (state, { payload }) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(driveProgressed, (state, { payload: { progress, dues } }) => {
        for (const due of dues) {
          if (supersedes(due, state[due.id])) {
            add(state, due, progress.startedAt);
          }
        }
        if (progress.passages.length) holdRemindersAhead(state, progress);
      })
      .addCase(driveRepriced, (state, { payload }) => {
        const { record, vehicle, dues, at } = payload;
        for (const due of ofDrive(state, record.startedAt)) {
          const isOthers = due.vehicleId !== (vehicle?.id ?? null);
          if (isOthers && due.status === 'open') withdraw(state, due);
        }
        for (const due of dues) {
          const known = state[due.id];
          // What the driver has said of this very drive stands.
          const isAnswered = known?.driveStartedAt === record.startedAt;
          if (!isAnswered && supersedes(due, known) && !isLongPast(due, at)) {
            add(state, due, record.startedAt);
          }
        }
        if (record.endedAt) remindAfterParking(state, record.startedAt, at);
        else holdRemindersAhead(state, record);
      })
      .addCase(driveEnded, (state, { payload: { summary, at } }) =>
        remindAfterParking(state, summary?.startedAt, at),
      ),
});

export const { dueMarked } = slice.actions;

/** Gives back the same due when nothing about it has changed. */
const repricedOnce = weakMapMemoize((due, ...facts) => {
  const revised = repriced(due, ...facts);
  return JSON.stringify(revised) === JSON.stringify(due) ? due : revised;
});

/**
 * Brings the list up to date with the garage, the prices and the calendar. The
 * result is stored, since a vehicle or a zone can later be deleted.
 */
export const reviseDues =
  () =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.now();
    const revised = {};
    for (const stored of Object.values(state.dues)) {
      if (isLongPast(stored, now)) continue;
      // Until a vehicle is added, drives are priced for an assumed one.
      const due = stored.vehicleId
        ? stored
        : ownedBy({ ...stored, earlier: null }, selectChosenVehicle(state));
      const zone = selectZones(state).find(({ id }) => id === due.zoneId);
      const vehicle = selectVehicle(state, due.vehicleId);
      revised[due.id] = repricedOnce(due, zone, vehicle, now > due.bill.payBy);
    }
    if (!shallowEqual(revised, state.dues)) {
      dispatch(slice.actions.duesRevised(revised));
    }
  };

/** The nearest deadline comes first. */
export const selectDues = createSelector([state => state.dues], dues =>
  Object.values(dues)
    .filter(({ isWaived }) => !isWaived)
    .sort((a, b) => a.bill.payBy - b.bill.payBy || b.bill.pence - a.bill.pence),
);

/** Gives `dueOn(zoneId, day)` for the vehicle being driven. */
export const selectDueOn = createSelector(
  [state => state.dues, state => selectDriveVehicle(state)?.id],
  (dues, vehicleId) => (zoneId, day) => dues[dueId(vehicleId, zoneId, day)],
);

export default slice.reducer;
