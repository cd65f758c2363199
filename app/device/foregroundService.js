// Android's location service, which is what lets fixes arrive off screen.
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { LINKS } from '../src/config/links';
import {
  CHANNELS,
  composeNotification,
  onNotificationEvent,
} from './notifications';
import { happensWithin } from './waiting';

const START_LIMIT_MS = 10 * SECOND_MS;
const STOP_ACTION = 'stop-drive';

const NOTICE = {
  id: 'drive-mode',
  title: 'Drive mode is on',
  link: LINKS.map,
};
const ONGOING = {
  channel: CHANNELS.driveMode,
  android: {
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
    category: AndroidCategory.SERVICE,
    visibility: AndroidVisibility.PUBLIC,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    actions: [{ title: 'Stop', pressAction: { id: STOP_ACTION } }],
  },
};

let onRunning = null;
let endTask = null;

// Android runs this task once the service is up, and ends the service with it.
notifee.registerForegroundService(
  () =>
    new Promise(resolve => {
      endTask = resolve;
      if (onRunning) onRunning();
      else endTask();
    }),
);

const update = async body =>
  notifee.displayNotification(
    await composeNotification({ ...NOTICE, body }, ONGOING),
  );

function stop() {
  endTask?.();
  return notifee.stopForegroundService();
}

async function start(text) {
  // The library resolves on asking for the service, even if it never starts.
  const isRunning = happensWithin(START_LIMIT_MS, listener => {
    onRunning = listener;
    return () => onRunning === listener && (onRunning = null);
  });
  await update(text);
  if (await isRunning) return;
  await stop();
  throw new Error('Android did not start the drive service');
}

const onStopPressed = listener =>
  onNotificationEvent(EventType.ACTION_PRESS, ({ pressAction }) => {
    if (pressAction.id === STOP_ACTION) listener();
  });

export const foregroundService = { start, update, stop, onStopPressed };
