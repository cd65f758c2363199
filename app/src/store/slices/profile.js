import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountRequests, accountWrites } from '../../services/accountRequests';
import { selectPendingWrites, submitWrite, wasApplied } from './outbox';

const CHANGE = 'profile/change';

const slice = createSlice({
  name: 'profile',
  initialState: { user: null },
  reducers: {
    profileReceived(state, { payload }) {
      state.user = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(wasApplied(CHANGE), (state, { payload }) => {
      Object.assign(state.user, payload.write.data);
    }),
});

export const { profileReceived } = slice.actions;

const selectConfirmed = state => state.profile.user;

/** The driver with their unsent edits, or null when no account is open. */
export const selectProfile = createSelector(
  [selectConfirmed, selectPendingWrites],
  (user, writes) =>
    writes
      .filter(({ kind }) => kind === CHANGE)
      .reduce((edited, { data }) => ({ ...edited, ...data }), user),
);

export const changeProfile = changes =>
  submitWrite({
    kind: CHANGE,
    label: 'Account settings',
    ...accountWrites.change(changes),
  });

export const refreshProfile =
  () =>
  async (dispatch, getState, { http }) => {
    const held = selectConfirmed(getState());
    const user = await accountRequests.read(http);
    // Any change that was confirmed meanwhile is newer than this answer.
    if (selectConfirmed(getState()) === held && user.id === held.id) {
      dispatch(profileReceived(user));
    }
  };

// Not a queued write: the driver did not ask for it, and each sync tries again.
export const registerPushToken =
  () =>
  async (dispatch, getState, { http, device }) => {
    const pushToken = await device.notifier.registerToken();
    if (pushToken && pushToken !== selectConfirmed(getState()).pushToken) {
      await accountRequests.setPushToken(http, pushToken);
    }
  };

const receivingProfile =
  request =>
  form =>
  async (dispatch, getState, { http }) => {
    dispatch(profileReceived(await request(http, form)));
  };

export const setPassword = receivingProfile(accountRequests.setPassword);
export const confirmEmail = receivingProfile(accountRequests.confirmEmail);

/** Gives back the form, which is what a resend needs. */
export const requestEmailConfirmation =
  form =>
  (dispatch, getState, { http }) =>
    accountRequests.sendConfirmation(http, form).then(() => form);

export const readReferrals =
  () =>
  (dispatch, getState, { http }) =>
    accountRequests.referrals(http);

export default slice.reducer;
