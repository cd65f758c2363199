import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'zoneTable',
  initialState: { table: null },
  reducers: {},
});

export default slice.reducer;
