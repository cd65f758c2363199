import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'permissions',
  // Each becomes granted, approximate (location only), undecided or blocked.
  initialState: { location: null, notifications: null },
  reducers: {
    permissionRead(state, { payload: { name, status } }) {
      state[name] = status;
    },
  },
});

export const { permissionRead } = slice.actions;

const recording =
  verb =>
  name =>
  async (dispatch, getState, { device }) => {
    const status = await device.permissions[verb](name);
    dispatch(permissionRead({ name, status }));
    return status;
  };

export const askPermission = recording('request');

/** Asks, and opens Settings when the system will no longer ask the driver. */
export const obtainPermission =
  name =>
  async (dispatch, getState, { device }) => {
    const before = getState().permissions[name];
    const after = await dispatch(askPermission(name));
    if (after === before && ['blocked', 'approximate'].includes(after)) {
      await device.permissions.openSettings();
    }
  };

export const checkPermissions = () => dispatch =>
  Promise.all(
    Object.keys(slice.getInitialState()).map(name =>
      dispatch(recording('check')(name)),
    ),
  );

export const selectPermissions = state => state.permissions;

export const selectCanLocate = state =>
  ['granted', 'approximate'].includes(state.permissions.location);

export default slice.reducer;
