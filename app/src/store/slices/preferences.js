import { createSelector, createSlice } from '@reduxjs/toolkit';
import { USUAL_PARKING_RADIUS_M } from '@zoneahead/core/nearby/radii';

// Only the driver's own choices are stored, so a default can change later.
const DEFAULTS = {
  chosenVehicleId: null,
  speakFreeZones: false,
  parkingRadiusM: USUAL_PARKING_RADIUS_M,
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
