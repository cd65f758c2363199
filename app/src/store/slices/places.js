import { createSlice } from '@reduxjs/toolkit';
import { placeRequests } from '../../services/placeRequests';
import { selectCanLocate } from './permissions';
import { locateOnce } from './position';

const MOST_RECENTS = 8;

const isSameSpot = (a, b) => a.lat === b.lat && a.lng === b.lng;

const slice = createSlice({
  name: 'places',
  initialState: { recent: [] },
  reducers: {
    placePicked(state, { payload: place }) {
      const others = state.recent.filter(each => !isSameSpot(each, place));
      state.recent = [place, ...others].slice(0, MOST_RECENTS);
    },
    recentsCleared(state) {
      state.recent = [];
    },
  },
});

export const { placePicked, recentsCleared } = slice.actions;

export const selectRecentPlaces = state => state.places.recent;

export const searchPlaces =
  query =>
  async (dispatch, getState, { http }) =>
    (await placeRequests.search(http, query)).places;

/** The position to about a kilometre, or null. It never asks for permission. */
export const locateRoughly = () => async (dispatch, getState) => {
  if (!selectCanLocate(getState())) return null;
  const rough = degrees => Number(degrees.toFixed(2));
  return dispatch(locateOnce()).then(
    ({ lat, lng }) => ({ lat: rough(lat), lng: rough(lng) }),
    () => null,
  );
};

/** Labels a point by its neighbourhood, or else by its coordinates. */
export const labelPoint =
  ({ lat, lng }) =>
  async (dispatch, getState, { http }) => {
    const { name } = await placeRequests
      .nearest(http, { lat, lng })
      .catch(() => ({}));
    const coordinates = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
    return { lat, lng, label: name ? `${name} area` : coordinates };
  };

export default slice.reducer;
