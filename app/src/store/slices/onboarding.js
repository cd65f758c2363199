import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'onboarding',
  initialState: {},
  reducers: {},
});

export default slice.reducer;
