import { addDays } from '../time/calendar.js';
import { londonDate } from '../time/london.js';
import {
  isFreeDay,
  keepsHolidayHours,
  runsPastMidnight,
  windowsOn,
} from './hours.js';
import { describeWindows } from './hoursWording.js';

/** How far through the day a clock time is, from 0 to 1. */
export function shareOfDay(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return (hours + minutes / 60) / 24;
}

function describeDay(windows, spill) {
  if (windows.length) return describeWindows(windows);
  const lastEnd = spill
    .map(({ end }) => end)
    .sort()
    .pop();
  return lastEnd ? `Until ${lastEnd}` : 'Free';
}

/**
 * Today and the next six days as they will really run. `spans` are the shares
 * of a date in force, last night's spill included.
 */
export const weekAhead = (zone, now) =>
  Array.from({ length: 7 }, (_, daysAway) => {
    const date = addDays(londonDate(now), daysAway);
    const windows = windowsOn(zone, date);
    const spill = windowsOn(zone, addDays(date, -1)).filter(runsPastMidnight);
    return {
      date,
      hours: describeDay(windows, spill),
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
