import { isAnyOf } from '@reduxjs/toolkit';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { createAnnouncer } from '../../services/announcer';
import { createDriveSensors } from '../../services/driveSensors';
import { createLifeSign } from '../../services/lifeSign';
import { createDriveSession } from '../drive/driveSession';
import {
  accountClosing,
  accountOpened,
  appResumed,
  driveEnded,
  driveStarted,
} from '../lifecycle';
import {
  bannerDismissed,
  endRequested,
  selectCurrentDrive,
  selectDriveVehicle,
  selectIsDriving,
} from '../slices/drive';
import { dueMarked, reviseDues } from '../slices/dues';
import { selectGarage } from '../slices/garage';
import { selectPermissions } from '../slices/permissions';
import { positionChanged } from '../slices/position';
import { selectZones } from '../slices/zoneTable';
import { onChange } from './onChange';

/** The words of Android's ongoing notification, or null with no drive. */
function selectOngoingText(state) {
  const drive = selectCurrentDrive(state);
  if (!drive) return null;
  if (drive.progress.signal.endsWith('lost')) {
    return 'No GPS signal. Watch for zone signs.';
  }
  const vehicle = selectDriveVehicle(state);
  return `Watching for zones${vehicle ? ` for ${vehicleName(vehicle)}` : ''}`;
}

export function watchDrive({ listen, store, device, clock }) {
  const { dispatch, getState } = store;
  const session = createDriveSession({ store, clock });
  const lifeSign = createLifeSign(device.notifier, clock);
  const sensors = createDriveSensors(device, {
    onFix: session.onFix,
    onTick: tick,
    onStop: session.end,
    onKept: isKept => dispatch(positionChanged({ lacksBackground: !isKept })),
  });
  const on = (predicate, effect) => listen({ predicate, effect });

  function tick() {
    session.onTick();
    if (selectIsDriving(getState())) lifeSign.give();
  }

  function matchSensorsToDrive() {
    const text = selectOngoingText(getState());
    return text ? sensors.engage(text) : sensors.release();
  }

  const revise = () => dispatch(reviseDues());

  on(onChange(selectGarage, selectZones), revise);
  on(isAnyOf(accountOpened, appResumed, dueMarked), revise);
  on(isAnyOf(driveStarted, driveEnded), createAnnouncer(device).hush);
  on(onChange(selectIsDriving), lifeSign.withdraw);
  on(onChange(selectIsDriving, selectZones), () => {
    session.load();
    tick();
  });
  on(onChange(selectIsDriving, selectDriveVehicle), session.reprice);
  on(onChange(selectOngoingText, selectPermissions), matchSensorsToDrive);
  on(appResumed.match, matchSensorsToDrive);
  on(bannerDismissed.match, session.clearBanner);
  on(isAnyOf(endRequested, accountClosing), session.end);

  return sensors.release;
}
