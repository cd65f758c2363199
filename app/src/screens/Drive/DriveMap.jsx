import { useEffect } from 'react';
import LiveMap from '../../components/drive/LiveMap';
import LocationNeeded from '../../components/drive/LocationNeeded';
import ReadinessSheet from '../../components/drive/ReadinessSheet';
import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import { useDriveStart } from '../../hooks/useDriveStart';

/** The params `start` and `startTripId` begin a drive on arrival. */
export default function DriveMap({ route, navigation }) {
  const { canLocate } = useDeviceAccess();
  const { start, holdUp } = useDriveStart();
  const { start: isAsked, startTripId } = route.params ?? {};
  useEffect(() => {
    if (!isAsked && !startTripId) return;
    navigation.setParams({ start: undefined, startTripId: undefined });
    start(startTripId);
  }, [isAsked, startTripId, navigation, start]);

  return (
    <>
      {canLocate ? <LiveMap onStart={start} /> : <LocationNeeded />}
      {holdUp && <ReadinessSheet {...holdUp} />}
    </>
  );
}
