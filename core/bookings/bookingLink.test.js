import fc from 'fast-check';
import {
  bookingDomain,
  detailsAskedBy,
  fillTemplate,
  templateFault,
} from './bookingLink.js';

const TEMPLATE =
  'https://Book.Garage.example/mot/{registration}?who={name}&mail={email}&src=app';

test('a template names its domain and the details that it takes', () => {
  expect(templateFault(TEMPLATE)).toBeNull();
  expect(bookingDomain(TEMPLATE)).toBe('book.garage.example');
  expect(detailsAskedBy(TEMPLATE)).toEqual(['registration', 'name', 'email']);
});

test('any name arrives as typed, and changes nothing else in the address', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), name => {
      const url = new URL(
        fillTemplate(TEMPLATE, { registration: 'AB12CDE', name }),
      );
      expect(url.origin + url.pathname + url.hash).toBe(
        'https://book.garage.example/mot/AB12CDE',
      );
      expect([...url.searchParams]).toEqual([
        ['who', name],
        ['mail', ''],
        ['src', 'app'],
      ]);
    }),
    { seed: 11, examples: [['{email}'], ['$& a+b']] },
  );
});

test.each([
  ['http://garage.example/?r={registration}', 'https://'],
  ['garage.example/?r={registration}', 'https://'],
  ['https://{name}.example/?r={registration}', 'plain domain'],
  ['https://garage.example@other.example/{registration}', 'plain domain'],
  ['https://garage.example/book now?r={registration}', 'Percent-encode'],
  ['https://garage.example/?r={reg}', 'The placeholders are'],
  ['https://garage.example/{name}?r={registration}', 'before the "?"'],
  ['https://garage.example/book', 'Include {registration}'],
])('%s is refused', (template, advice) => {
  expect(templateFault(template)).toContain(advice);
});
