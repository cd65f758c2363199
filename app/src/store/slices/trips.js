import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'trips', initialState: {}, reducers: {} });

export default slice.reducer;
