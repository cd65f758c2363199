import {
  describeNextDeadline,
  describePayBy,
  paymentTerms,
} from './payment.js';
import { at, OLD_DIESEL, vehicle, zone } from './test/catalogue.js';

const termsFor = (id, time, subject = OLD_DIESEL) =>
  paymentTerms(zone(id), subject, at(time));

test.each([
  [
    '2027-01-12 23:59',
    'Pay £18 by midnight tonight, or £21 by midnight on Fri 15 Jan',
  ],
  ['2027-01-13 00:00', 'Pay £21 by midnight on Fri 15 Jan'],
  ['2027-01-15 23:59', 'Pay £21 by midnight tonight'],
  ['2027-01-16 00:00', 'Was due by midnight last night'],
])("at %s, Tuesday's Congestion Charge reads: %s", (now, words) => {
  expect(
    describePayBy(termsFor('london-ccz', '2027-01-12 10:00'), at(now)),
  ).toBe(words);
});

test('the short deadline is the one for the price that is shown', () => {
  const terms = termsFor('london-ccz', '2027-01-12 10:00');
  expect(
    ['2027-01-12 23:59', '2027-01-13 00:00'].map(now =>
      describeNextDeadline(terms, at(now)),
    ),
  ).toEqual(['Pay by midnight tonight', 'Pay by midnight on Fri 15 Jan']);
});

test('a deadline is London midnight, across a change of the clocks', () => {
  expect(termsFor('bristol-caz', '2027-03-25 10:00')).toEqual({
    pence: 900,
    payBy: Date.parse('2027-03-31T23:59:59.999+01:00'),
    rise: null,
    penaltyPence: 12000,
    url: 'https://www.gov.uk/clean-air-zones',
    isAutoPaid: false,
  });
});

test('Durham gives 24 hours from entry', () => {
  expect(termsFor('durham-ruc', '2027-01-13 01:15').payBy).toBe(
    at('2027-01-14 01:15'),
  );
});

test('Auto Pay covers only London, and has no late price', () => {
  const subject = { ...OLD_DIESEL, autoPay: true };
  expect(termsFor('london-ccz', '2027-01-12 10:00', subject)).toMatchObject({
    isAutoPaid: true,
    rise: null,
  });
  expect(termsFor('bristol-caz', '2027-01-12 10:00', subject).isAutoPaid).toBe(
    false,
  );
});

test("the LEZ's penalty follows its tier", () => {
  const penalty = (category, euroStandard) =>
    termsFor(
      'london-lez',
      '2027-01-12 10:00',
      vehicle(category, 'diesel', null, { euroStandard }),
    ).penaltyPence;
  expect([penalty('van', 2), penalty('hgv', 5), penalty('hgv', 3)]).toEqual([
    50000, 100000, 200000,
  ]);
});
