import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'drive',
  initialState: { current: null, finished: null },
  reducers: {},
});

export const selectIsDriving = state => state.drive.current !== null;

/** True until the driver has also closed the drive's summary. */
export const selectIsBusyWithDrive = state =>
  selectIsDriving(state) || state.drive.finished !== null;

export default slice.reducer;
