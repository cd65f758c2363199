import { createSelector, createSlice } from '@reduxjs/toolkit';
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

/** The driver with their unsent edits, or null when no account is open. */
export const selectProfile = createSelector(
  [state => state.profile.user, selectPendingWrites],
  (user, writes) =>
    writes
      .filter(({ kind }) => kind === CHANGE)
      .reduce((edited, { data }) => ({ ...edited, ...data }), user),
);

export const changeProfile = changes =>
  submitWrite({
    kind: CHANGE,
    label: 'Account settings',
    method: 'patch',
    url: '/me',
    data: changes,
  });

export default slice.reducer;
