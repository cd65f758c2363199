// Arithmetic on calendar dates, written YYYY-MM-DD. They have no time zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const ISO_DATE = 'YYYY-MM-DD';

/** A dayjs value that ignores the device's own time zone. */
export const zoneless = value => dayjs.utc(value);

export const isCalendarDate = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) && zoneless(text).format(ISO_DATE) === text;

const adding = unit => (date, count) =>
  zoneless(date).add(count, unit).format(ISO_DATE);

export const addDays = adding('day');
export const addMonths = adding('month');
export const addYears = adding('year');

export const daysBetween = (from, to) =>
  zoneless(to).diff(zoneless(from), 'day');

/** 0 is Sunday and 6 is Saturday. */
export const weekdayOf = date => zoneless(date).day();
