import { combineReducers } from '@reduxjs/toolkit';
import { accountClosed, accountOpened, phoneOpened } from './lifecycle';
import connection from './slices/connection';
import damage from './slices/damage';
import drive from './slices/drive';
import dues from './slices/dues';
import feedback from './slices/feedback';
import garage from './slices/garage';
import { scheduledNotices, toldNotices } from './slices/notices';
import onboarding from './slices/onboarding';
import outbox from './slices/outbox';
import permissions from './slices/permissions';
import places from './slices/places';
import position from './slices/position';
import preferences from './slices/preferences';
import profile from './slices/profile';
import session from './slices/session';
import trips from './slices/trips';
import zoneTable from './slices/zoneTable';

/** Stored once for the phone. */
export const PHONE_SLICES = { onboarding, scheduledNotices, zoneTable };

/** Stored for each account, and emptied from memory when it closes. */
export const ACCOUNT_SLICES = {
  damage,
  drive,
  dues,
  feedback,
  garage,
  outbox,
  places,
  preferences,
  profile,
  toldNotices,
  trips,
};

const UNSTORED_SLICES = { connection, permissions, position, session };

const reduceSlices = combineReducers({
  ...PHONE_SLICES,
  ...ACCOUNT_SLICES,
  ...UNSTORED_SLICES,
});

const withoutAccount = state =>
  Object.fromEntries(
    Object.entries(state).filter(([name]) => !(name in ACCOUNT_SLICES)),
  );

export function rootReducer(state, action) {
  if (phoneOpened.match(action)) {
    return reduceSlices({ ...state, ...action.payload.stored }, action);
  }
  if (accountOpened.match(action) || accountClosed.match(action)) {
    const stored = action.payload?.stored;
    return reduceSlices({ ...withoutAccount(state), ...stored }, action);
  }
  return reduceSlices(state, action);
}
