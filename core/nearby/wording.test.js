import { at, OLD_DIESEL, vehicle, zone } from '../zones/test/catalogue.js';
import { describeOpening } from './opening.js';
import { whereabouts } from './whereabouts.js';
import { costOfEntering, zonesWorthAvoiding } from './zoneCost.js';

const TUESDAY = at('2027-01-12 10:00');

const span = (from, to) => ({
  from: new Date(at(`2027-01-${from}`)).toISOString(),
  to: new Date(at(`2027-01-${to}`)).toISOString(),
});

test.each([
  ['Open now · 07:00 to 19:00', [span('12 07:00', '12 19:00')]],
  ['Open now · 06:00 to midnight', [span('12 06:00', '13 00:00')]],
  ['Open 24 hours', [span('11 00:00', '20 00:00')]],
  ['Open until 22:00', [span('11 06:00', '12 22:00')]],
  [
    'Closed · opens tomorrow 05:00 to 09:00',
    [span('12 05:00', '12 09:00'), span('13 05:00', '13 09:00')],
  ],
  ['Closed · opens Sat 16 Jan at 00:00', [span('16 00:00', '18 00:00')]],
  ['Closed', []],
])('hours read "%s"', (text, openings) => {
  expect(describeOpening(openings, TUESDAY)).toEqual({
    text,
    isOpen: text.startsWith('Open'),
  });
});

test('hours are judged at a later arrival, and its day is named from today', () => {
  const arriving = clock =>
    describeOpening(
      [span('13 07:00', '13 19:00')],
      TUESDAY,
      at(`2027-01-13 ${clock}`),
    ).text;
  expect(arriving('09:00')).toBe('Open on arrival · 07:00 to 19:00');
  expect(arriving('06:00')).toBe(
    'Closed on arrival · opens tomorrow 07:00 to 19:00',
  );
});

test('hours that are unknown, or have run out, say nothing', () => {
  expect(describeOpening(null, TUESDAY)).toBeNull();
  expect(describeOpening([span('11 07:00', '11 19:00')], TUESDAY)).toBeNull();
});

test.each([
  ['Right here', { lat: 52.0001, lng: -1, distanceM: 11 }],
  ['450 m north', { lat: 52.004, lng: -1.0005, distanceM: 446 }],
  ['1.6 km south-east', { lat: 51.99, lng: -0.984, distanceM: 1560 }],
])('a place is "%s"', (text, place) => {
  expect(whereabouts(place, { lat: 52, lng: -1 })).toBe(text);
});

describe('the cost of driving to a place', () => {
  const london = ['london-ccz', 'london-ulez', 'london-lez'].map(zone);

  test('adds up the zones that charge this vehicle', () => {
    expect(costOfEntering(london, OLD_DIESEL, TUESDAY)).toMatchObject({
      outcome: 'charge',
      verdict: '£30.50 estimate',
      zoneNames: 'Congestion Charge and ULEZ',
    });
  });

  test('is an upper bound until the standard is confirmed', () => {
    const unconfirmed = vehicle('car', 'diesel', '2012-05-01');
    expect(costOfEntering(london, unconfirmed, TUESDAY).verdict).toBe(
      'Up to £30.50 estimate',
    );
  });

  test('is nothing for a clean car in the evening', () => {
    const clean = vehicle('car', 'petrol', '2019-04-08');
    expect(costOfEntering(london, clean, at('2027-01-12 19:00'))).toBeNull();
  });

  test('can be avoided where some places are outside, or the zone bans', () => {
    const [ccz, ...outer] = london;
    const glasgow = zone('glasgow-lez');
    const avoid = (...places) =>
      zonesWorthAvoiding(places, OLD_DIESEL, TUESDAY);
    expect(avoid(london, outer)).toEqual([ccz]);
    expect(avoid(outer, outer)).toEqual([]);
    expect(avoid([glasgow])).toEqual([glasgow]);
  });

  test('is a warning where the vehicle is banned', () => {
    expect(
      costOfEntering([zone('edinburgh-lez')], OLD_DIESEL, TUESDAY),
    ).toMatchObject({ outcome: 'ban', verdict: 'Do not enter' });
  });
});
