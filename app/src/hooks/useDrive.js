import { useDispatch, useSelector } from 'react-redux';
import {
  driveVehicleChosen,
  endRequested,
  selectCurrentDrive,
  selectDriveVehicle,
  selectIsDriving,
} from '../store/slices/drive';
import { selectTrip } from '../store/slices/trips';
import { useGarage } from './useGarage';

const selectDriveTrip = state =>
  selectTrip(state, selectCurrentDrive(state)?.tripId);

export function useDrive() {
  const dispatch = useDispatch();
  const { choose } = useGarage();
  return {
    isDriving: useSelector(selectIsDriving),
    vehicle: useSelector(selectDriveVehicle),
    trip: useSelector(selectDriveTrip),
    end: () => dispatch(endRequested()),
    chooseVehicle(id) {
      dispatch(driveVehicleChosen(id));
      choose(id);
    },
  };
}
