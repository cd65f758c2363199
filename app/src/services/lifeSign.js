import { MINUTE_MS } from '@zoneahead/core/time/units';
import { LINKS } from '../config/links';

const PUT_OFF_EVERY_MS = MINUTE_MS;
const PUT_OFF_BY_MS = 3 * MINUTE_MS;

const NOTICE = {
  id: 'drive-stopped',
  title: 'Zone warnings have stopped',
  body: 'ZoneAhead was closed during a drive. Open it when you can safely do so, and watch for signs.',
  link: LINKS.map,
  isUrgent: true,
};

const driveOn = () => {};

/**
 * A killed app can say nothing, so a running drive keeps putting off a
 * notification that says it has stopped.
 */
export function createLifeSign(notifier, clock) {
  let givenAt = null;
  return {
    give() {
      const now = clock.now();
      if (givenAt && Math.abs(now - givenAt) < PUT_OFF_EVERY_MS) return;
      givenAt = now;
      notifier
        .schedule({ ...NOTICE, fireAt: now + PUT_OFF_BY_MS })
        .catch(driveOn);
    },
    withdraw() {
      givenAt = null;
      notifier.cancel(NOTICE.id).catch(driveOn);
    },
  };
}
