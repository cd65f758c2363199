import { createSlice } from '@reduxjs/toolkit';
import { askPermission, selectCanLocate } from './permissions';

const slice = createSlice({ name: 'position', initialState: {}, reducers: {} });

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
