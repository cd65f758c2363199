import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { describeAlerts } from '@zoneahead/core/drive/alertWording';
import { playTestAlert } from '../store/drive/announcements';
import {
  bannerDismissed,
  selectCurrentDrive,
  selectDriveVehicle,
} from '../store/slices/drive';
import { selectDueOn } from '../store/slices/dues';
import { selectPermissions } from '../store/slices/permissions';
import {
  selectLacksBackground,
  selectMetresTo,
} from '../store/slices/position';
import { selectZones } from '../store/slices/zoneTable';
import { useMinute } from './useMinute';

const selectBanner = state => selectCurrentDrive(state)?.progress.banner;

/** The banner's described alerts, with distances counting down. */
export function useDriveBanner() {
  const dispatch = useDispatch();
  const banner = useSelector(selectBanner) ?? [];
  const metresTo = useSelector(state => banner.length && selectMetresTo(state));
  const context = {
    zones: useSelector(selectZones),
    vehicle: useSelector(selectDriveVehicle),
    dueOn: useSelector(selectDueOn),
    now: useMinute(),
  };
  const current = banner.map(alert => ({
    ...alert,
    distanceM: metresTo[alert.zoneId] ?? alert.distanceM,
  }));
  const newest = banner.filter(({ time }) => time === banner.at(-1).time);
  return {
    alerts: describeAlerts(current, context),
    // Without the countdown, which would make a screen reader chatter.
    newestSpeech: describeAlerts(newest, context)
      .map(({ speech }) => speech)
      .join(' '),
    dismiss: () => dispatch(bannerDismissed()),
  };
}

function selectHealth(state) {
  const drive = selectCurrentDrive(state);
  if (!drive) return null;
  if (![null, 'granted'].includes(selectPermissions(state).location)) {
    return 'location';
  }
  const { signal } = drive.progress;
  if (signal !== 'good') return signal === 'searching' ? signal : 'signal';
  return selectLacksBackground(state) ? 'background' : 'watching';
}

/** watching, or what stops warnings: searching, signal, location, background. */
export const useDriveHealth = () => useSelector(selectHealth);

export function useTestAlert() {
  const dispatch = useDispatch();
  const [alert, setAlert] = useState(null);
  return {
    alert,
    play: () => setAlert(dispatch(playTestAlert())),
    dismiss: () => setAlert(null),
  };
}
