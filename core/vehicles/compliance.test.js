import { vehicle } from '../zones/test/catalogue.js';
import { judgeCompliance } from './compliance.js';

test.each([
  ['car', 'petrol', '2005-12-31', '2006-01-01'],
  ['car', 'diesel', '2015-08-31', '2015-09-01'],
  ['taxi', 'diesel', '2015-08-31', '2015-09-01'],
  ['van', 'petrol', '2006-12-31', '2007-01-01'],
  ['van', 'diesel', '2016-08-31', '2016-09-01'],
  ['minibus', 'diesel', '2016-08-31', '2016-09-01'],
  ['motorcycle', 'petrol', '2007-06-30', '2007-07-01'],
  ['hgv', 'diesel', '2013-12-31', '2014-01-01'],
])(
  'a %s on %s is unconfirmed on %s and passes from %s',
  (category, fuel, before, from) => {
    expect(
      judgeCompliance(vehicle(category, fuel, before)).isCompliant,
    ).toBeNull();
    expect(judgeCompliance(vehicle(category, fuel, from))).toMatchObject({
      isCompliant: true,
      basis: 'date',
    });
  },
);

test.each([
  ['diesel', '2016-02-01', { euroStandard: 5 }, false, 'euro'],
  ['petrol', '2003-02-01', { euroStandard: 4 }, true, 'euro'],
  [
    'diesel',
    '2012-02-01',
    { euroStandard: 5, zoneCompliant: true },
    true,
    'driver',
  ],
  [
    'diesel',
    '2020-02-01',
    { euroStandard: 6, zoneCompliant: false },
    false,
    'driver',
  ],
  ['electric', null, {}, true, 'electric'],
  ['electric', null, { zoneCompliant: false }, false, 'driver'],
  ['petrol', null, {}, null, 'unconfirmed'],
  ['hybrid', '2013-02-01', { hybridFuel: 'petrol' }, true, 'date'],
  [
    'hybrid',
    '2013-02-01',
    { hybridFuel: 'diesel', euroStandard: 5 },
    false,
    'euro',
  ],
  ['hybrid', '2013-02-01', { euroStandard: 5 }, null, 'unconfirmed'],
  ['hybrid', '2020-02-01', {}, true, 'date'],
  ['other', '2020-02-01', {}, null, 'unconfirmed'],
])(
  'a %s car of %s with %j: %s, by %s',
  (fuel, date, details, isCompliant, basis) => {
    expect(judgeCompliance(vehicle('car', fuel, date, details))).toMatchObject({
      isCompliant,
      basis,
    });
  },
);

test('a diesel that could be unsold Euro 5 stock passes, with a caution', () => {
  const reasonFor = date =>
    judgeCompliance(vehicle('car', 'diesel', date)).reason;
  expect(reasonFor('2016-08-31')).toContain('check the log book');
  expect(reasonFor('2016-09-01')).not.toContain('check the log book');
});

test('no vehicle, or one with no details, is unconfirmed', () => {
  expect(judgeCompliance(null).isCompliant).toBeNull();
  expect(judgeCompliance({}).isCompliant).toBeNull();
});
