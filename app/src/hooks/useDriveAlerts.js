import { useEffect, useState } from 'react';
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
  positionChanged,
  selectBannerHeight,
  selectLacksBackground,
  selectMetresTo,
} from '../store/slices/position';
import { selectProfile } from '../store/slices/profile';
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

export const useBannerHeight = () => useSelector(selectBannerHeight);

/** The banner's `onLayout`, so that the map and toasts can keep clear of it. */
export function useBannerLayout() {
  const dispatch = useDispatch();
  useEffect(
    () => () => void dispatch(positionChanged({ bannerHeight: 0 })),
    [dispatch],
  );
  return ({ nativeEvent: { layout } }) =>
    dispatch(positionChanged({ bannerHeight: layout.height }));
}

function selectHealth(state) {
  const drive = selectCurrentDrive(state);
  if (!drive) return null;
  if (![null, 'granted'].includes(selectPermissions(state).location)) {
    return 'location';
  }
  const { signal } = drive.progress;
  if (signal !== 'good') return signal === 'searching' ? signal : 'signal';
  if (selectLacksBackground(state)) return 'background';
  const canNotify = selectPermissions(state).notifications === 'granted';
  return canNotify || selectProfile(state).voiceAlerts ? 'watching' : 'muted';
}

/** watching, or else searching, signal, location, background or muted. */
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
