import { createSelector } from '@reduxjs/toolkit';
import { startDrive } from '../slices/drive';
import { checkPermissions, selectPermissions } from '../slices/permissions';
import { selectZones } from '../slices/zoneTable';

/** What a drive needs, so that silence never means safe by mistake. */
export const selectReadiness = createSelector(
  [selectPermissions, selectZones],
  ({ location, notifications }, zones) => ({
    location: location === 'granted',
    notifications: notifications === 'granted',
    zones: zones.some(({ polygon }) => polygon),
  }),
);

/** Starts the drive and gives true, unless something needs fixing first. */
export const startDriveIfReady = tripId => async (dispatch, getState) => {
  await dispatch(checkPermissions());
  const isReady = Object.values(selectReadiness(getState())).every(Boolean);
  if (isReady) dispatch(startDrive(tripId));
  return isReady;
};
