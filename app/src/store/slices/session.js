import { createSlice } from '@reduxjs/toolkit';
import { accountRequests } from '../../services/accountRequests';
import { signInRequests } from '../../services/signInRequests';
import { toastDone } from '../../utils/toasts';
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
  initialState: {
    status: 'starting',
    accountId: null,
    isPhoneOpen: false,
    arrival: {},
  },
  reducers: {
    signedIn: (state, { payload: arrival }) => ({
      ...state,
      status: 'signed-in',
      arrival,
    }),
    reclaimExplained(state) {
      state.arrival.wasReclaimed = false;
    },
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

export const { reclaimExplained, signInExpired } = slice.actions;
const { signedIn, openingFailed } = slice.actions;

export const selectSession = state => state.session;
export const selectAccountId = state => state.session.accountId;
export const selectIsSignedIn = state => state.session.status === 'signed-in';

export const openStoredData =
  () =>
  async (dispatch, getState, { credentials, persistence }) => {
    const isRetry = selectSession(getState()).status === 'unreadable';
    try {
      dispatch(phoneOpened({ stored: await persistence.readPhone() }));
      // A keychain that still fails has lost its key, and signing in mends it.
      const held = await credentials.load().catch(error => {
        if (!isRetry) throw error;
      });
      const { accountId, refreshToken } = held ?? {};
      const stored = accountId && (await persistence.readAccount(accountId));
      // iOS keeps the keychain when an app is removed, but not its storage.
      if (!stored?.profile) {
        if (held) await credentials.forget();
        return dispatch(accountClosed());
      }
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

const eraseAccount =
  () =>
  async (dispatch, getState, { credentials, persistence }) => {
    const accountId = selectAccountId(getState());
    dispatch(accountClosing());
    dispatch(accountClosed());
    // The sign-in goes last: if the app is killed, it leads back here.
    await persistence.eraseAccount(accountId);
    await credentials.forget();
    toastDone('Your account has been deleted.');
  };

/** The server has refused to renew the sign-in. */
export const loseSignIn = ({ code }) =>
  code === 'account-deleted' ? eraseAccount() : signInExpired();

/** Takes the server's answer to any kind of sign-in. */
export const enterAccount =
  ({ user, accessToken, refreshToken, ...arrival }) =>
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
    await credentials.keep({ accountId, accessToken, refreshToken });
    dispatch(signedIn(arrival));
  };

const enteringBy =
  request =>
  form =>
  async (dispatch, getState, { http }) =>
    dispatch(enterAccount(await request(http, form)));

export const signUp = enteringBy(signInRequests.signUp);
export const signInWithPassword = enteringBy(signInRequests.withPassword);
export const signInWithEmail = enteringBy(signInRequests.withEmail);
export const signInWithNewPassword = enteringBy(signInRequests.withNewPassword);

/** Gives back the form, which is what a resend needs. */
export const requestSignInEmail =
  form =>
  (dispatch, getState, { http }) =>
    signInRequests.sendEmail(http, form).then(() => form);

/** Gives `{ email, isNew }` for an emailed link or code, and leaves it unused. */
export const checkEvidence =
  evidence =>
  (dispatch, getState, { http }) =>
    signInRequests.check(http, evidence);

/** Signs in if the code is all that is needed; otherwise gives it back, checked. */
export const submitEmailCode = evidence => async dispatch => {
  const { isNew } = await dispatch(checkEvidence(evidence));
  if (isNew || evidence.purpose !== 'sign-in') return evidence;
  await dispatch(signInWithEmail(evidence));
  return null;
};

export const signOut =
  () =>
  async (dispatch, getState, { credentials, http }) => {
    const { refreshToken } = credentials.current();
    await dispatch(closeAccount());
    // Offline, the token cannot be revoked, but no copy of it remains.
    signInRequests.revoke(http, { refreshToken }).catch(() => {});
  };

export const deleteAccount =
  form =>
  async (dispatch, getState, { http }) => {
    await accountRequests.erase(http, form);
    await dispatch(eraseAccount());
  };

export default slice.reducer;
