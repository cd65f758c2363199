import { useDispatch, useSelector } from 'react-redux';
import { reckonDrive } from '@zoneahead/core/drive/summary';
import {
  selectDriveVehicle,
  selectFinishedDrive,
  summaryClosed,
} from '../store/slices/drive';
import { selectDues } from '../store/slices/dues';
import { selectZones } from '../store/slices/zoneTable';
import { useMinute } from './useMinute';

/** The drive that has just ended, or null once the driver has closed it. */
export function useDriveSummary() {
  const dispatch = useDispatch();
  const finished = useSelector(selectFinishedDrive);
  const context = {
    zones: useSelector(selectZones),
    vehicle: useSelector(selectDriveVehicle),
    dues: useSelector(selectDues),
    now: useMinute(),
  };
  return (
    finished && {
      ...finished,
      ...reckonDrive(finished, context),
      now: context.now,
      close: () => dispatch(summaryClosed()),
    }
  );
}
