import { isBankHoliday, isInChristmasBreak } from '../time/bankHolidays.js';
import { addDays, weekdayOf } from '../time/calendar.js';
import { londonDate, londonTime } from '../time/london.js';
import { DAY_MS } from '../time/units.js';

const LOOK_FOR_END_MS = 7 * DAY_MS;
const LOOK_FOR_START_MS = 366 * DAY_MS;

export const runsPastMidnight = ({ start, end }) => end <= start;

export const isFreeDay = (zone, date) =>
  zone.excludedDates.includes(date) ||
  zone.yearlyFreeDays.includes(date.slice(5)) ||
  (zone.hasChristmasBreak && isInChristmasBreak(date));

export const keepsHolidayHours = (zone, date) =>
  zone.bankHolidayHours !== null &&
  (isBankHoliday(date) || zone.extraBankHolidays.includes(date));

/** The `{ start, end }` windows that open on a London date. */
export function windowsOn(zone, date) {
  if (isFreeDay(zone, date)) return [];
  if (keepsHolidayHours(zone, date)) return zone.bankHolidayHours;
  const weekday = weekdayOf(date);
  return zone.schedule.filter(({ days }) => days.includes(weekday));
}

const periodsOn = (zone, day) =>
  windowsOn(zone, day)
    .map(hours => ({
      day,
      opensAt: londonTime(day, hours.start),
      closesAt: londonTime(
        runsPastMidnight(hours) ? addDays(day, 1) : day,
        hours.end,
      ),
    }))
    .sort((a, b) => a.opensAt - b.opensAt);

/** Each `{ day, opensAt, closesAt }` that meets `from` up to `until`. */
function* periodsBetween(zone, from, until) {
  const lastDay = londonDate(until);
  let day = addDays(londonDate(from), -1);
  for (; day <= lastDay; day = addDays(day, 1)) {
    yield* periodsOn(zone, day).filter(
      ({ opensAt, closesAt }) =>
        Math.max(opensAt, from) < Math.min(closesAt, until),
    );
  }
}

/** The charging days that a stay touches. A stay may be a single moment. */
export function chargingDaysBetween(zone, enterAt, exitAt) {
  const periods = periodsBetween(zone, enterAt, Math.max(exitAt, enterAt + 1));
  return [...new Set(Array.from(periods, period => period.day))];
}

export const isOperatingAt = (zone, time) =>
  chargingDaysBetween(zone, time, time).length > 0;

/** Hours that run past midnight belong to the date on which they began. */
export const chargingDay = (zone, time) =>
  chargingDaysBetween(zone, time, time)[0] ?? londonDate(time);

function nextEnd(zone, time) {
  const horizon = time + LOOK_FOR_END_MS;
  let end = time;
  for (const { opensAt, closesAt } of periodsBetween(zone, time, horizon)) {
    if (opensAt > end) break;
    end = Math.max(end, closesAt);
  }
  return end < horizon ? end : null;
}

function nextStart(zone, time) {
  const [next] = periodsBetween(zone, time, time + LOOK_FOR_START_MS);
  return next?.opensAt ?? null;
}

/** `changesAt` is null when it runs on for a week, or stays shut for a year. */
export function operatingStatus(zone, time) {
  const isOperating = isOperatingAt(zone, time);
  const changesAt = isOperating ? nextEnd(zone, time) : nextStart(zone, time);
  return { isOperating, changesAt };
}
