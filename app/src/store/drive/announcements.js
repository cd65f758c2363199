import { describeAlerts } from '@zoneahead/core/drive/alertWording';
import { testAlert } from '@zoneahead/core/drive/testAlert';
import { createAnnouncer } from '../../services/announcer';
import { selectDriveVehicle } from '../slices/drive';
import { selectDueOn } from '../slices/dues';
import { selectPreferences } from '../slices/preferences';
import { selectProfile } from '../slices/profile';
import { selectZones } from '../slices/zoneTable';

const settingsIn = state => ({
  voiceAlerts: selectProfile(state).voiceAlerts,
  speakFreeZones: selectPreferences(state).speakFreeZones,
});

export const announceAlerts =
  alerts =>
  (dispatch, getState, { device, clock }) => {
    const state = getState();
    const described = describeAlerts(alerts, {
      zones: selectZones(state),
      vehicle: selectDriveVehicle(state),
      dueOn: selectDueOn(state),
      now: clock.now(),
    });
    if (described.length) {
      createAnnouncer(device).alerts(described, settingsIn(state));
    }
  };

export const announceNews =
  kind =>
  (dispatch, getState, { device }) =>
    createAnnouncer(device).news(kind, settingsIn(getState()));

/** Sends a test through the real channels, and gives it back to be shown. */
export const playTestAlert =
  () =>
  (dispatch, getState, { device }) => {
    const alert = testAlert(selectProfile(getState()).alertDistanceM);
    createAnnouncer(device).alerts([alert], {
      ...settingsIn(getState()),
      alwaysNotify: true,
    });
    return alert;
  };
