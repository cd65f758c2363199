import { createSelector, createSlice, freeze } from '@reduxjs/toolkit';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { tableTag, unpackZones } from '@zoneahead/core/zones/tableFormat';
import { fetchZoneTable } from '../../services/zoneRequests';

// The store keeps the packed table. Its points exist only in the selectors'
// results, where Immer never walks them and they are never saved.
const slice = createSlice({
  name: 'zoneTable',
  initialState: { table: null },
  reducers: {
    zoneTableArrived(state, { payload }) {
      state.table = freeze(payload);
    },
  },
});

const selectTable = state => state.zoneTable.table;

export const selectZoneTableVersion = state =>
  selectTable(state)?.version ?? null;

export const selectZones = createSelector([selectTable], table =>
  table ? unpackZones(table) : [],
);

export const selectZoneIndex = createSelector([selectZones], createZoneIndex);

export const refreshZoneTable =
  () =>
  async (dispatch, getState, { http }) => {
    const table = await fetchZoneTable(http, selectTable(getState()));
    // A server with nothing imported would make every road look free.
    if (!table?.zones.length) return;
    const held = selectTable(getState());
    if (!held || tableTag(held) !== tableTag(table)) {
      dispatch(slice.actions.zoneTableArrived(table));
    }
  };

export default slice.reducer;
