export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const OSM_DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const ALL_DAY = '00:00-24:00';
const CLOCK = /^(\d\d?):(\d\d)(?::\d\d)?\s?([ap]m)?$/i;

function readClock(text) {
  const [, hours, minutes, half] = CLOCK.exec(text) ?? [];
  if (!hours) return null;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function dayHours({ open, close, isAllDay }) {
  if (isAllDay) return ALL_DAY;
  const [from, to] = [open, close].map(readClock);
  if (!from || !to) return null;
  if (from === to) return from === '00:00' ? 'off' : ALL_DAY;
  return `${from}-${to.replace(/23:59|00:00/, '24:00')}`;
}

/** Seven `{ open, close, isAllDay }` in OpenStreetMap's notation, or null. */
export function toOsmHours(days) {
  const week = days.map(dayHours);
  // A forecourt that has given no hours has midnight to midnight all week.
  if (week.includes(null) || week.every(day => day === 'off')) return null;
  if (week.every(day => day === week[0])) return week[0];
  // With commas, a night that runs past midnight outlasts the next day's rule.
  return week
    .map((hours, day) => `${OSM_DAYS[day]} ${hours}`)
    .filter(rule => !rule.endsWith('off'))
    .join(', ');
}
