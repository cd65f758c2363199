import { useDispatch, useSelector } from 'react-redux';
import {
  addToGarage,
  changeVehicle,
  discardVehicle,
  lookUpPlate,
  refreshMotRecord,
  selectIsOnServer,
} from '../store/slices/garage';
import { toastProblem } from '../utils/toasts';
import { useTask } from './useTask';

export const usePlateLookup = onDone => useTask(lookUpPlate, { onDone });

export const useVehicleAdding = onDone => useTask(addToGarage, { onDone });

/** `canRun` is false while the vehicle itself is still waiting to be sent. */
export const useMotRefresh = (id, onDone) => ({
  ...useTask(refreshMotRecord, { onDone }),
  canRun: useSelector(state => selectIsOnServer(state, id)),
});

/** Both show at once and are sent when they can be; a refusal gets a toast. */
export function useVehicleEdits(vehicle) {
  const dispatch = useDispatch();
  const send = write =>
    dispatch(write).catch(fault => toastProblem(`Not saved: ${fault.message}`));
  return {
    change: changes => send(changeVehicle(vehicle, changes)),
    discard: () => send(discardVehicle(vehicle)),
  };
}
