import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'profile',
  initialState: { user: null },
  reducers: {
    profileReceived(state, { payload }) {
      state.user = payload;
    },
  },
});

export const { profileReceived } = slice.actions;

export const selectProfile = state => state.profile.user;

export default slice.reducer;
