import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'dues', initialState: {}, reducers: {} });

export default slice.reducer;
