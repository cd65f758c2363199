import { createSlice } from '@reduxjs/toolkit';
import { signInRequests } from '../../services/signInRequests';
import {
  accountClosed,
  accountClosing,
  accountOpened,
  phoneOpened,
} from '../lifecycle';
import { profileReceived } from './profile';

const slice = createSlice({
  name: 'session',
  // An expired sign-in keeps its account open, so that a drive carries on.
  initialState: { status: 'starting', accountId: null, isPhoneOpen: false },
  reducers: {
    signInRenewed: state => ({ ...state, status: 'signed-in' }),
    signInExpired: state => ({ ...state, status: 'expired' }),
    openingFailed: (state, { payload: problem }) => ({
      ...state,
      status: 'unreadable',
      problem,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(phoneOpened, state => ({ ...state, isPhoneOpen: true }))
      .addCase(accountOpened, (state, { payload: { accountId, status } }) => ({
        ...state,
        accountId,
        status,
      }))
      .addCase(accountClosed, state => ({
        ...state,
        accountId: null,
        status: 'signed-out',
      })),
});

export const { signInExpired } = slice.actions;
const { signInRenewed, openingFailed } = slice.actions;

export const selectSession = state => state.session;
export const selectAccountId = state => state.session.accountId;
export const selectIsSignedIn = state => state.session.status === 'signed-in';

export const openStoredData =
  () =>
  async (dispatch, getState, { credentials, persistence }) => {
    try {
      dispatch(phoneOpened({ stored: await persistence.readPhone() }));
      const { accountId, refreshToken } = (await credentials.load()) ?? {};
      const stored = accountId && (await persistence.readAccount(accountId));
      // iOS keeps the keychain when an app is removed, but not its storage.
      if (!stored?.profile) return dispatch(accountClosed());
      const status = refreshToken ? 'signed-in' : 'expired';
      dispatch(accountOpened({ accountId, status, stored }));
    } catch (error) {
      dispatch(openingFailed(error.message));
    }
  };

const closeAccount =
  () =>
  async (dispatch, getState, { credentials, persistence }) => {
    dispatch(accountClosing());
    await persistence.flush();
    await credentials.forget();
    dispatch(accountClosed());
  };

/** Takes the server's `{ user, accessToken, refreshToken }`. */
export const enterAccount =
  ({ user, ...tokens }) =>
  async (dispatch, getState, { credentials, persistence }) => {
    const accountId = user.id;
    const openId = selectAccountId(getState());
    if (openId !== accountId) {
      if (openId) await dispatch(closeAccount());
      const stored = await persistence.readAccount(accountId);
      dispatch(accountOpened({ accountId, status: 'signed-out', stored }));
    }
    dispatch(profileReceived(user));
    await persistence.flush();
    await credentials.keep({ accountId, ...tokens });
    dispatch(signInRenewed());
  };

export const signInWithPassword =
  form =>
  async (dispatch, getState, { http }) =>
    dispatch(enterAccount(await signInRequests.withPassword(http, form)));

export const signOut =
  () =>
  async (dispatch, getState, { credentials, http }) => {
    const { refreshToken } = credentials.current();
    await dispatch(closeAccount());
    // Offline, the token cannot be revoked, but no copy of it remains.
    signInRequests.revoke(http, refreshToken).catch(() => {});
  };

export default slice.reducer;
