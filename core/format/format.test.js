import {
  formatDuration,
  formatMetres,
  formatMiles,
  formatPence,
} from './amounts.js';
import { formatMoment } from './dates.js';
import { listOf } from './words.js';

test.each([
  ['£18', formatPence, 1800],
  ['£12.50', formatPence, 1250],
  ['£1,000.05', formatPence, 100005],
  ['450 m', formatMetres, 447],
  ['1 km', formatMetres, 996],
  ['1 mile', formatMiles, 1609],
  ['403 miles', formatMiles, 648600],
  ['1 h', formatDuration, 3590],
  ['1 h 5 min', formatDuration, 3900],
  ['a, b and c', listOf, ['a', 'b', 'c']],
])('writes %s', (expected, format, value) => {
  expect(format(value)).toBe(expected);
});

test('moments are told in London time, relative to the London date', () => {
  const now = Date.parse('2027-07-06T12:00:00Z');
  const tell = text => formatMoment(Date.parse(text), now);
  expect(tell('2027-07-06T23:30:00Z')).toBe('tomorrow at 00:30');
  expect(tell('2027-07-13T08:00:00Z')).toBe('Tue 13 Jul at 09:00');
  expect(tell('2026-07-13T08:00:00Z')).toBe('13 Jul 2026 at 09:00');
});
