import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectChosenVehicle, selectGarage } from '../store/slices/garage';
import { preferencesChanged } from '../store/slices/preferences';

/** The driver's vehicles, and the `chosen` one that alerts and prices are for. */
export function useGarage() {
  const dispatch = useDispatch();
  return {
    vehicles: useSelector(selectGarage),
    chosen: useSelector(selectChosenVehicle),
    choose: useCallback(
      id => dispatch(preferencesChanged({ chosenVehicleId: id })),
      [dispatch],
    ),
  };
}
