import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const [PRESS, ACTION_PRESS] = [1, 2];

function report(event) {
  if (AppState.currentState === 'active') DeviceEventEmitter.emit(EVENT, event);
  else if (Platform.OS === 'android')
    AppRegistry.startHeadlessTask(1, EVENT, event);
  else DeviceEventEmitter.emit(`${EVENT}-background`, event);
}

/** The notification shade, Android's service, and the module in front of them. */
export function createShade() {
  const shade = {
    channels: {},
    showing: new Map(),
    waiting: new Map(),
    service: null,
    canStartService: true,
    lastTap: null,
    tap(id) {
      shade.lastTap = { notification: shade.showing.get(id) };
      report({ type: PRESS, detail: shade.lastTap });
    },
    pressAction(title) {
      const { actions } = shade.service.android;
      const { pressAction } = actions.find(action => action.title === title);
      report({ type: ACTION_PRESS, detail: { pressAction } });
    },
  };

  function runService(notification) {
    if (!shade.canStartService) return;
    if (!shade.service) {
      AppRegistry.startHeadlessTask(2, SERVICE_TASK, { notification });
    }
    shade.service = notification;
  }

  async function cancel(id) {
    shade.showing.delete(id);
    shade.waiting.delete(id);
  }

  shade.module = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: async channel => (shade.channels[channel.id] = channel),
    async displayNotification(notification) {
      if (notification.android?.asForegroundService) runService(notification);
      else shade.showing.set(notification.id, notification);
    },
    createTriggerNotification: async (notification, trigger) =>
      shade.waiting.set(notification.id, { ...notification, trigger }),
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: ([id]) => cancel(id),
    stopForegroundService: async () => (shade.service = null),
    async getInitialNotification() {
      const { lastTap } = shade;
      shade.lastTap = null;
      return lastTap;
    },
  };
  return shade;
}
