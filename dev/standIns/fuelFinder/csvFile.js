// Sample forecourts as Fuel Finder's download has them, less unused columns.
import { WEEKDAYS } from '../../../server/src/fuel/cleaning/hours.js';
import { stationReply } from './replies.js';

const SUFFIX_BY_CODE = { E5: 'E5', E10: 'E10', B7_STANDARD: 'B7S' };

function printedTime(time) {
  const [weekday, day, month, year, clock] = new Date(time)
    .toUTCString()
    .split(/,? /);
  return `${weekday} ${month} ${day} ${year} ${clock} GMT+0000 (Coordinated Universal Time)`;
}

const under = (prefix, fields) =>
  Object.entries(fields).map(([name, value]) => [
    `forecourts.${prefix}${name}`,
    value,
  ]);

function columnsOf(forecourt, now) {
  const { location, opening_times: times, ...site } = stationReply(forecourt);
  const time = printedTime(now - forecourt.ageMs);
  return [
    ['forecourt_update_timestamp', printedTime(now)],
    ...under('', site),
    ...under('location.', location),
    ...Object.entries(SUFFIX_BY_CODE).flatMap(([code, suffix]) =>
      under('', {
        [`fuel_price.${suffix}`]: forecourt.pence[code],
        [`price_submission_timestamp.${suffix}`]: time,
      }),
    ),
    ...WEEKDAYS.flatMap(day => {
      const { open, close, is_24_hours } = times.usual_days[day];
      return under(`opening_times.usual_days.${day}.`, {
        open_time: open,
        close_time: close,
        is_24_hours,
      });
    }),
  ];
}

/** The header, then a row of cells for each forecourt. */
export const csvTable = (forecourts, now) => [
  columnsOf(forecourts[0], now).map(([heading]) => heading),
  ...forecourts.map(each =>
    columnsOf(each, now).map(([, value]) => String(value ?? '')),
  ),
];

export const csvText = (table, separator = ',') =>
  table
    .map(cells =>
      cells
        .map(cell => (cell.includes(separator) ? `"${cell}"` : cell))
        .join(separator),
    )
    .join('\r\n');
