// Which alerts the banner holds: the newest for each zone, while it matters.
import { MINUTE_MS, SECOND_MS } from '../time/units.js';

const SHOWN_MS = 30 * SECOND_MS;
const LONGEST_APPROACH_MS = 3 * MINUTE_MS;

export const withAlert = (banner, alert) => [
  ...banner.filter(({ zoneId }) => zoneId !== alert.zoneId),
  alert,
];

export function withoutSpentAlerts(banner, approaching, now) {
  const isNear = alert => approaching.some(a => a.zoneId === alert.zoneId);
  const isSpent = alert =>
    Math.abs(now - alert.time) >
    (alert.kind === 'approach' && isNear(alert)
      ? LONGEST_APPROACH_MS
      : SHOWN_MS);
  return banner.some(isSpent) ? banner.filter(a => !isSpent(a)) : banner;
}
