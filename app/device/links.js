import { Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { onNotificationEvent } from './notifications';

const SAME_TAP_MS = 3 * SECOND_MS;

let lastTap = null;

// The tap that launches the app is reported twice: as initial, and as an event.
function linkOfTap({ notification: { id, data } }) {
  const at = Date.now();
  if (lastTap?.id === id && at - lastTap.at < SAME_TAP_MS) return null;
  lastTap = { id, at };
  return data?.link ?? null;
}

export const links = {
  async initial() {
    const tap = await notifee.getInitialNotification();
    return (tap && linkOfTap(tap)) ?? (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const urls = Linking.addEventListener('url', ({ url }) => listener(url));
    const stopTaps = onNotificationEvent(EventType.PRESS, tap => {
      const link = linkOfTap(tap);
      if (link) listener(link);
      // Unread, the library would offer this tap again to the next `initial`.
      notifee.getInitialNotification();
    });
    return () => {
      urls.remove();
      stopTaps();
    };
  },

  async open(url) {
    if (!/^https:\/\//i.test(url)) throw new Error('Only https links open');
    await Linking.openURL(url);
  },
};
