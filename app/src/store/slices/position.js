import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'position', initialState: {}, reducers: {} });

export default slice.reducer;
