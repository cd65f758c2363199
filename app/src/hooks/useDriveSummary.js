import { useDispatch, useSelector } from 'react-redux';
import { adviseParked, reckonDrive } from '@zoneahead/core/drive/summary';
import { selectFinishedDrive, summaryClosed } from '../store/slices/drive';
import { useDues } from './useDues';
import { useGarage } from './useGarage';
import { useMinute } from './useMinute';
import { useZones } from './useZones';

/** The drive that has just ended, or null once the driver has closed it. */
export function useDriveSummary() {
  const dispatch = useDispatch();
  const finished = useSelector(selectFinishedDrive);
  const { zones } = useZones();
  const { dues } = useDues();
  const { vehicles } = useGarage();
  const now = useMinute();
  if (!finished) return null;

  const vehicle = vehicles.find(({ id }) => id === finished.vehicleId) ?? null;
  return {
    ...finished,
    ...reckonDrive(finished, { zones, vehicle, dues }),
    vehicle,
    now,
    parkedIn: zones
      .filter(({ id }) => finished.standingIn.includes(id))
      .map(zone => ({ zone, advice: adviseParked(zone, vehicle, now) })),
    close: () => dispatch(summaryClosed()),
  };
}
