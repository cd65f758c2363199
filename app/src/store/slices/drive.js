import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'drive', initialState: {}, reducers: {} });

export default slice.reducer;
