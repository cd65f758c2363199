// England and Wales. One-off holidays cannot be computed, and are not here.
import easter from 'date-easter';
import { addDays, weekdayOf } from './calendar.js';

export const isWeekend = date => weekdayOf(date) % 6 === 0;

const workingDayFrom = date =>
  isWeekend(date) ? workingDayFrom(addDays(date, 1)) : date;

const mondayFrom = date => addDays(date, (8 - weekdayOf(date)) % 7);

function workOutHolidays(year) {
  const easterSunday = easter.gregorianEaster(year).toString();
  const christmas = workingDayFrom(`${year}-12-25`);
  return [
    workingDayFrom(`${year}-01-01`),
    addDays(easterSunday, -2),
    addDays(easterSunday, 1),
    mondayFrom(`${year}-05-01`),
    mondayFrom(`${year}-05-25`),
    mondayFrom(`${year}-08-25`),
    christmas,
    workingDayFrom(addDays(christmas, 1)),
  ];
}

const holidaysByYear = new Map();

/** In date order. A holiday at a weekend gives way to its substitute day. */
export function bankHolidaysOf(year) {
  if (!holidaysByYear.has(year)) {
    holidaysByYear.set(year, workOutHolidays(year));
  }
  return holidaysByYear.get(year);
}

const holidaysAround = date => bankHolidaysOf(Number(date.slice(0, 4)));

export const isBankHoliday = date => holidaysAround(date).includes(date);

/** From Christmas Day to the New Year bank holiday, both included. */
export const isInChristmasBreak = date =>
  date.slice(5) >= '12-25' || date <= holidaysAround(date)[0];
