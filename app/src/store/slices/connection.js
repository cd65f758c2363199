import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isOnline = payload;
    },
  },
});

export const { connectionChanged } = slice.actions;

export const selectIsOnline = state => state.connection.isOnline;

export default slice.reducer;
