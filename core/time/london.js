// London time from the summer-time rule itself, because dayjs's timezone
// plugin gives Invalid Date on Hermes in summer. Times are epoch milliseconds.
import { ISO_DATE, zoneless } from './calendar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units.js';

const MARCH = 2;
const OCTOBER = 9;

/** Clocks change at 01:00 UTC on the month's last Sunday. */
function clockChange(year, month) {
  const lastDay = Date.UTC(year, month, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY_MS;
}

function offsetAt(time) {
  const year = new Date(time).getUTCFullYear();
  const isSummer =
    time >= clockChange(year, MARCH) && time < clockChange(year, OCTOBER);
  return isSummer ? HOUR_MS : 0;
}

/** What a London clock shows at `time`, in a dayjs format pattern. */
export const formatLondon = (time, pattern) =>
  zoneless(time + offsetAt(time)).format(pattern);

export const londonDate = time => formatLondon(time, ISO_DATE);

export const londonClock = time => formatLondon(time, 'HH:mm');

/**
 * The moment London clocks show `clock` ("HH:mm", up to "24:00") on `date`.
 * A repeated hour gives its first pass; a skipped hour moves on by an hour.
 */
export function londonTime(date, clock = '00:00') {
  const [hours, minutes] = clock.split(':').map(Number);
  const wall = zoneless(date).valueOf() + hours * HOUR_MS + minutes * MINUTE_MS;
  return wall - offsetAt(wall - HOUR_MS);
}
