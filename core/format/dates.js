import { daysBetween, zoneless } from '../time/calendar.js';
import { londonClock, londonDate } from '../time/london.js';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Tue 12 Jan */
export const formatDay = date => zoneless(date).format('ddd D MMM');

/** 12 Jan 2027 */
export const formatDate = date => zoneless(date).format('D MMM YYYY');

/** today, tomorrow, Tue 12 Jan, or 12 Jan 2028 when it is far off */
export function formatDayFrom(date, now) {
  const days = daysBetween(londonDate(now), date);
  if (Math.abs(days) > 180) return formatDate(date);
  return NEAR_DAYS[days] ?? formatDay(date);
}

/** today at 14:05, Tue 12 Jan at 09:00 */
export const formatMoment = (time, now) =>
  `${formatDayFrom(londonDate(time), now)} at ${londonClock(time)}`;
