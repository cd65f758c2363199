import { addDays } from '../time/calendar.js';
import { londonDate } from '../time/london.js';
import {
  isFreeDay,
  keepsHolidayHours,
  runsPastMidnight,
  windowsOn,
} from './hours.js';

/** How far through the day a clock time is, from 0 to 1. */
export function shareOfDay(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return (hours + minutes / 60) / 24;
}

/**
 * Today and the next six days as they will really run. `windows` open on that
 * date; `spans` are the shares of it in force, last night's spill included.
 */
export const weekAhead = (zone, now) =>
  Array.from({ length: 7 }, (_, daysAway) => {
    const date = addDays(londonDate(now), daysAway);
    const windows = windowsOn(zone, date);
    const spill = windowsOn(zone, addDays(date, -1)).filter(runsPastMidnight);
    return {
      date,
      windows,
      isHoliday: !isFreeDay(zone, date) && keepsHolidayHours(zone, date),
      spans: [
        ...spill.map(({ end }) => ({ from: 0, to: shareOfDay(end) })),
        ...windows.map(hours => ({
          from: shareOfDay(hours.start),
          to: runsPastMidnight(hours) ? 1 : shareOfDay(hours.end),
        })),
      ],
    };
  });
