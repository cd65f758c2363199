import { createSelector, createSlice } from '@reduxjs/toolkit';

// Only the driver's own choices are stored, so a default can change later.
const DEFAULTS = {
  chosenVehicleId: null,
  speakFreeZones: false,
  parkingRadiusM: 2000,
};

const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = slice.actions;

export const selectPreferences = createSelector(
  state => state.preferences,
  chosen => ({ ...DEFAULTS, ...chosen }),
);

export default slice.reducer;
