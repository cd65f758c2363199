// What the notifier, the drive keeper and links share of the notification library.
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from 'react-native-notify-kit';
import { brand } from '../src/config/palettes';

const QUIET = { importance: AndroidImportance.LOW, vibration: false };

// Android fixes a channel's sound and importance for good; a change needs a new id.
export const CHANNELS = {
  warnings: {
    id: 'zone-warnings',
    name: 'Zone warnings',
    description: 'Charges and bans ahead, and lost GPS, while you drive',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
    vibrationPattern: [1, 400, 200, 400],
  },
  freeZones: {
    id: 'free-zones',
    name: 'Zones with nothing to pay',
    description: 'Listed without a sound while you drive',
    ...QUIET,
  },
  reminders: {
    id: 'reminders',
    name: 'Reminders',
    description: 'Charges to pay, MOT and insurance dates, and trips',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  driveMode: {
    id: 'drive-mode',
    name: 'Drive mode',
    description: 'Shown for as long as ZoneAhead is watching for zones',
    badge: false,
    ...QUIET,
  },
};

// Android reads a notification as HTML, and a vehicle's nickname is not.
const asText = text => (Platform.OS === 'android' ? escapeHtml(text) : text);

/** The library's form of a notice, once its channel exists. */
export async function composeNotification(notice, { channel, android, ios }) {
  const body = asText(notice.body);
  return {
    id: notice.id,
    title: asText(notice.title),
    body,
    data: notice.link ? { link: notice.link } : {},
    android: {
      channelId: await notifee.createChannel(channel),
      // Android 7 has no channels, and takes these from the notification.
      importance: channel.importance,
      ...(channel.sound && { sound: channel.sound }),
      smallIcon: 'ic_notification',
      color: brand.blue,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: 'default' },
      ...android,
    },
    ios,
  };
}

const listeners = new Set();
const announce = async event =>
  [...listeners].forEach(listener => listener(event));

// The library has room for one background handler, set before any screen exists.
notifee.onBackgroundEvent(announce);
notifee.onForegroundEvent(announce);

/** Hears the details of each event of one EventType, on screen or off. */
export function onNotificationEvent(type, hear) {
  const listener = event => event.type === type && hear(event.detail);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
