import { createSlice } from '@reduxjs/toolkit';

// Whether the driver has yet to be told that some stored data could not be read.
const slice = createSlice({
  name: 'damage',
  initialState: false,
  reducers: { damageDismissed: () => false },
});

export const { damageDismissed } = slice.actions;

export const selectHasDamage = state => state.damage;

export default slice.reducer;
