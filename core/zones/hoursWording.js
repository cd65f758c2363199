import { formatDate, formatDay } from '../format/dates.js';
import { listOf } from '../format/words.js';
import { daysBetween, zoneless } from '../time/calendar.js';
import { londonClock, londonDate } from '../time/london.js';
import { operatingStatus } from './hours.js';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MOST_DATES_LISTED = 5;

/** 18:00, 07:00 tomorrow, Sat 12:00, Tue 4 Jan 07:00 */
function nameMoment(date, clock, now) {
  const daysAway = daysBetween(londonDate(now), date);
  if (daysAway === 0) return clock;
  if (daysAway === 1) return `${clock} tomorrow`;
  const day = daysAway < 7 ? zoneless(date).format('ddd') : formatDay(date);
  return `${day} ${clock}`;
}

/** "Operating until 18:00", or "Not operating until Sat 12:00". */
export function describeStatus(zone, time) {
  const { isOperating, changesAt } = operatingStatus(zone, time);
  const state = isOperating ? 'Operating' : 'Not operating';
  if (changesAt === null) return `${state} now`;
  const clock = londonClock(changesAt);
  const moment =
    clock === '00:00'
      ? nameMoment(londonDate(changesAt - 1), 'midnight', time)
      : nameMoment(londonDate(changesAt), clock, time);
  return `${state} until ${moment}`;
}

const isWholeDay = ({ start, end }) => start === '00:00' && end === '24:00';

/** "07:00–09:00 and 15:00–18:00", or "24 hours". */
export const describeWindows = windows =>
  windows.some(isWholeDay)
    ? '24 hours'
    : listOf(windows.map(({ start, end }) => `${start}–${end}`).sort());

function runsOfLikeDays(schedule) {
  const runs = [];
  DAY_NAMES.forEach((name, position) => {
    const hours = describeWindows(
      schedule.filter(({ days }) => days.includes((position + 1) % 7)),
    );
    const run = runs[runs.length - 1];
    if (run?.hours === hours) run.last = name;
    else runs.push({ first: name, hours });
  });
  return runs;
}

/** ["Mon–Fri 07:00–18:00", "Sat–Sun and bank holidays 12:00–18:00"] */
export function hoursLines({ schedule, bankHolidayHours }) {
  const runs = runsOfLikeDays(schedule);
  const parts = runs
    .filter(({ hours }) => hours)
    .map(({ first, last, hours }) => ({
      days: last ? `${first}–${last}` : first,
      hours,
    }));
  if (runs.length === 1) parts[0].days = 'Every day,';
  const holidayHours = describeWindows(bankHolidayHours ?? []);
  const final = parts[parts.length - 1];
  if (holidayHours && holidayHours !== final.hours) {
    parts.push({ days: 'bank holidays', hours: holidayHours });
  } else if (holidayHours && runs.length > 1) {
    final.days += ' and bank holidays';
  }
  return parts.map(({ days, hours }) => `${days} ${hours}`);
}

export const describeHours = zone => hoursLines(zone).join(', ');

/** A sentence on the days off still to come, or null when there are none. */
export function describeFreeDays(zone, now) {
  const today = londonDate(now);
  const dates = zone.excludedDates.filter(date => date >= today).sort();
  const days = [
    zone.hasChristmasBreak && 'Christmas Day to the New Year bank holiday',
    zone.bankHolidayHours?.length === 0 && 'bank holidays',
    ...zone.yearlyFreeDays.map(day => zoneless(`2000-${day}`).format('D MMMM')),
    ...dates.slice(0, MOST_DATES_LISTED).map(formatDate),
    dates.length > MOST_DATES_LISTED && 'some later dates',
  ].filter(Boolean);
  return days.length ? `Free days: ${listOf(days)}.` : null;
}
