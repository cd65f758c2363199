import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({ name: 'feedback', initialState: {}, reducers: {} });

export default slice.reducer;
