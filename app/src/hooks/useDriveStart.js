import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectReadiness, startDriveIfReady } from '../store/drive/readiness';
import { startDrive } from '../store/slices/drive';

/** `start(tripId)` begins a drive, or sets `holdUp` until the driver decides. */
export function useDriveStart() {
  const dispatch = useDispatch();
  const readiness = useSelector(selectReadiness);
  const [waiting, setWaiting] = useState(null);
  const start = useCallback(
    async tripId => {
      if (!(await dispatch(startDriveIfReady(tripId)))) setWaiting({ tripId });
    },
    [dispatch],
  );

  return {
    start,
    holdUp: waiting && {
      readiness,
      onClose: () => setWaiting(null),
      onStart() {
        setWaiting(null);
        dispatch(startDrive(waiting.tripId));
      },
    },
  };
}
