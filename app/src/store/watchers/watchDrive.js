import { isAnyOf } from '@reduxjs/toolkit';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { createDriveSensors } from '../../services/driveSensors';
import { createDriveSession } from '../drive/driveSession';
import {
  accountClosing,
  accountOpened,
  appResumed,
  driveEnded,
} from '../lifecycle';
import {
  bannerDismissed,
  endRequested,
  selectDriveVehicle,
  selectIsDriving,
} from '../slices/drive';
import { oldDuesDropped } from '../slices/dues';
import { selectPermissions } from '../slices/permissions';
import { positionChanged } from '../slices/position';
import { selectZones } from '../slices/zoneTable';
import { onChange } from './onChange';

const ongoingText = vehicle =>
  `Watching for zones${vehicle ? ` for ${vehicleName(vehicle)}` : ''}`;

export function watchDrive({ listen, store, device, clock }) {
  const { dispatch, getState } = store;
  const session = createDriveSession({ store, clock });
  const sensors = createDriveSensors(device, {
    onFix: session.onFix,
    onTick: session.onTick,
    onStop: session.end,
    onKept: isKept => dispatch(positionChanged({ lacksBackground: !isKept })),
  });
  const on = (predicate, effect) => listen({ predicate, effect });

  function matchSensorsToDrive() {
    if (!selectIsDriving(getState())) return sensors.release();
    return sensors.engage(ongoingText(selectDriveVehicle(getState())));
  }

  on(onChange(selectIsDriving, selectZones), () => {
    session.load();
    session.onTick();
  });
  on(onChange(selectDriveVehicle), session.reprice);
  on(
    onChange(selectIsDriving, selectDriveVehicle, selectPermissions),
    matchSensorsToDrive,
  );
  on(appResumed.match, matchSensorsToDrive);
  on(bannerDismissed.match, session.clearBanner);
  on(isAnyOf(endRequested, accountClosing), session.end);
  on(driveEnded.match, () => device.speech.stop());
  on(isAnyOf(accountOpened, appResumed), () =>
    dispatch(oldDuesDropped(clock.now())),
  );

  return sensors.release;
}
