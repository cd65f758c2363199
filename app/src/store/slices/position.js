import { createSlice } from '@reduxjs/toolkit';
import { watchFromNow } from '../../services/watchFromNow';
import { askPermission, selectCanLocate } from './permissions';

// Where the driver is now, and what a drive has on screen. This slice is never stored.
const slice = createSlice({
  name: 'position',
  initialState: {
    fix: null,
    metresTo: {},
    lacksBackground: false,
    bannerHeight: 0,
  },
  reducers: {
    positionChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { positionChanged } = slice.actions;

export const selectFix = state => state.position.fix;

/** By zone id, for the zones that the car is approaching. */
export const selectMetresTo = state => state.position.metresTo;

/** True when the phone would not keep the drive running off screen. */
export const selectLacksBackground = state => state.position.lacksBackground;

/** How much of the screen's head a zone alert covers, or 0. */
export const selectBannerHeight = state => state.position.bannerHeight;

/** Keeps `fix` current while the app is on screen. Gives back how to stop. */
export const followPosition =
  onFix =>
  (dispatch, getState, { device }) =>
    watchFromNow(device.location, { inBackground: false }, fix => {
      dispatch(positionChanged({ fix }));
      onFix(fix);
    });

const locationFault = (kind, message) =>
  Object.assign(new Error(message), { kind });

/**
 * Gives `{ lat, lng }`, asking for permission if it is undecided. A failure's
 * `kind` is no-permission or no-position.
 */
export const locateOnce =
  () =>
  async (dispatch, getState, { device }) => {
    if (!selectCanLocate(getState())) await dispatch(askPermission('location'));
    if (!selectCanLocate(getState())) {
      throw locationFault('no-permission', 'Location is off for ZoneAhead.');
    }
    const { lat, lng } = await device.location.current().catch(() => {
      throw locationFault('no-position', "We can't find your position.");
    });
    return { lat, lng };
  };

export default slice.reducer;
