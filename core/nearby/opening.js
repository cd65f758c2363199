import { formatDayFrom, formatMoment } from '../format/dates.js';
import { londonClock, londonDate } from '../time/london.js';
import { DAY_MS } from '../time/units.js';

const closingClock = time => londonClock(time).replace('00:00', 'midnight');

/**
 * Words a place's coming `{ from, to }` openings as `{ isOpen, text }`, or
 * gives null when its hours are unknown. `at` is when the driver gets there.
 */
export function describeOpening(openings, now, at = now) {
  if (!openings) return null;
  const next = openings.find(({ to }) => Date.parse(to) > at);
  // A list that has run out says nothing; an empty one says closed all week.
  if (!next) return openings.length ? null : { isOpen: false, text: 'Closed' };

  const [from, to] = [next.from, next.to].map(Date.parse);
  const hours = `${londonClock(from)} to ${closingClock(to)}`;
  const isWithinADay = to - from < DAY_MS;
  if (from > at) {
    const when = isWithinADay
      ? `${formatDayFrom(londonDate(from), now)} ${hours}`
      : formatMoment(from, now);
    return {
      isOpen: false,
      text: `Closed${at > now ? ' on arrival' : ''} · opens ${when}`,
    };
  }
  if (to - at > DAY_MS) return { isOpen: true, text: 'Open 24 hours' };
  return {
    isOpen: true,
    text: isWithinADay
      ? `Open ${at > now ? 'on arrival' : 'now'} · ${hours}`
      : `Open until ${closingClock(to)}`,
  };
}
