import { notificationFor } from '@zoneahead/core/drive/alertWording';
import { LINKS } from '../config/links';

// A calm notice must not take the place of a warning in the shade.
const IDS = { warning: 'zone-alert', calm: 'zone-notice', news: 'drive-news' };

const NEWS = {
  'signal-lost': {
    title: 'No GPS signal',
    body: "ZoneAhead can't warn you of zones until it returns. Watch for signs.",
    speech: 'GPS signal lost. Watch for zone signs.',
    isUrgent: true,
  },
  'signal-back': {
    title: 'GPS is back',
    body: 'ZoneAhead is watching for zones again.',
    speech: 'GPS is back.',
    isSilent: true,
  },
  forgotten: {
    title: 'Drive mode has ended',
    body: 'It saw no movement for two hours. Start it again before you drive.',
  },
};

/** One channel failing must not stop the others. */
const sendOnEach = channels =>
  Promise.allSettled(channels.map(async channel => channel()));

/** Tells the driver through every channel but the banner. */
export function createAnnouncer({ speech, haptics, notifier, appState }) {
  const say = (text, { voiceAlerts }) =>
    voiceAlerts && text && speech.say(text);
  const notify = (notice, { alwaysNotify }) =>
    (alwaysNotify || !appState.isActive()) &&
    notifier.show({ ...notice, link: LINKS.map });

  return {
    /** `alerts` are described, the most serious first. */
    alerts(alerts, settings) {
      const { outcome } = alerts[0];
      const isFree = outcome === 'free';
      const spoken = alerts.filter(a => !a.isQuiet || settings.speakFreeZones);
      const notice = {
        id: isFree ? IDS.calm : IDS.warning,
        ...notificationFor(alerts),
        isUrgent: !isFree,
        isSilent: isFree,
      };
      return sendOnEach([
        () => !isFree && haptics.alert(outcome),
        () => say(spoken.map(alert => alert.speech).join(' '), settings),
        () => notify(notice, settings),
      ]);
    },

    news(kind, settings) {
      const { speech: text, ...notice } = NEWS[kind];
      return sendOnEach([
        () => say(text, settings),
        () => notify({ id: IDS.news, ...notice }, settings),
      ]);
    },

    /** "500 m" must not linger in the shade once the drive is over. */
    hush: () =>
      sendOnEach([
        () => speech.stop(),
        ...Object.values(IDS).map(id => () => notifier.cancel(id)),
      ]),
  };
}
