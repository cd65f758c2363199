import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { writeApplied, writeRefused, writeWithdrawn } from './outbox';

const slice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isStalled: false },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isOnline = payload;
      state.isStalled = false;
    },
    deliveryStalled(state) {
      state.isStalled = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(writeApplied, writeRefused, writeWithdrawn),
      state => {
        state.isStalled = false;
      },
    ),
});

export const { connectionChanged, deliveryStalled } = slice.actions;

export const selectIsOnline = state => state.connection.isOnline;

/** Whether the last try at sending a write failed to get an answer. */
export const selectIsStalled = state => state.connection.isStalled;

export default slice.reducer;
