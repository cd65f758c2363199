import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'garage',
  initialState: { vehicles: [] },
  reducers: {},
});

export const selectGarage = state => state.garage.vehicles;

/** The vehicle that alerts and prices are for, or null. */
export function selectChosenVehicle(state) {
  const vehicles = selectGarage(state);
  const { chosenVehicleId } = state.preferences;
  return (
    vehicles.find(({ id }) => id === chosenVehicleId) ?? vehicles[0] ?? null
  );
}

export default slice.reducer;
