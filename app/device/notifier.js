import notifee, {
  AndroidCategory,
  AndroidVisibility,
  TriggerType,
} from 'react-native-notify-kit';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { CHANNELS, composeNotification } from './notifications';
import { createTurns } from './waiting';

const URGENT = {
  channel: CHANNELS.warnings,
  android: {
    category: AndroidCategory.NAVIGATION,
    visibility: AndroidVisibility.PUBLIC,
    lightUpScreen: true,
  },
  ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
};
const SILENT = {
  channel: CHANNELS.freeZones,
  ios: { interruptionLevel: 'passive' },
};
const REMINDER = {
  channel: CHANNELS.reminders,
  android: { category: AndroidCategory.REMINDER },
  ios: { interruptionLevel: 'active', sound: 'default' },
};

function compose(notice) {
  if (notice.isSilent) return composeNotification(notice, SILENT);
  return composeNotification(notice, notice.isUrgent ? URGENT : REMINDER);
}

// Android works on a thread pool, where a cancel could overtake what it cancels.
// Each id has its own turns, so a warning never waits behind fifty reminders.
const turnsById = new Map();
function inTurn(id, job) {
  if (!turnsById.has(id)) turnsById.set(id, createTurns());
  return turnsById.get(id)(job);
}

export const notifier = {
  show: notice =>
    inTurn(notice.id, async () =>
      notifee.displayNotification(await compose(notice)),
    ),

  schedule: notice =>
    inTurn(notice.id, async () => {
      const notification = await compose(notice);
      // The library refuses a past time, and iOS counts in whole seconds.
      if (notice.fireAt <= Date.now() + SECOND_MS) {
        return notifee.displayNotification(notification);
      }
      return notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: notice.fireAt,
      });
    }),

  cancel: id => inTurn(id, () => notifee.cancelNotification(id)),

  // Every notification is made on the phone, so there is no push service.
  registerToken: async () => null,
};
