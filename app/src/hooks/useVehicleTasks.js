import { useSelector } from 'react-redux';
import {
  addToGarage,
  changeVehicle,
  discardVehicle,
  lookUpPlate,
  refreshMotRecord,
  selectIsOnServer,
} from '../store/slices/garage';
import { useTask } from './useTask';
import { useWrite } from './useWrite';

export const usePlateLookup = onDone => useTask(lookUpPlate, { onDone });

export const useVehicleAdding = onDone => useTask(addToGarage, { onDone });

/** `canRun` is false while the vehicle itself is still waiting to be sent. */
export const useMotRefresh = (id, onDone) => ({
  ...useTask(refreshMotRecord, { onDone }),
  canRun: useSelector(state => selectIsOnServer(state, id)),
});

export function useVehicleEdits(vehicle) {
  const write = useWrite('Not saved: ');
  return {
    change: changes => write(changeVehicle(vehicle, changes)),
    discard: () => write(discardVehicle(vehicle)),
  };
}
