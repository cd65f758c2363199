import { postcodeField } from './postcode.js';

test.each([
  ['sw1a1aa', 'SW1A 1AA'],
  ['  e1   6an ', 'E1 6AN'],
  ['M1-1AE', 'M1 1AE'],
  ['B33\u00a08TH.', 'B33 8TH'],
  ['0X1 2JD', 'OX1 2JD'],
  ['SW1A OAA', 'SW1A 0AA'],
  [' ', null],
  [null, null],
  [undefined, undefined],
])('%j is read as %j', (typed, clean) => {
  expect(postcodeField().validateSync(typed)).toBe(clean);
});

test.each(['SW1A', 'London', '90210', 'SW1A 1AAA'])('%s is refused', typed => {
  expect(() => postcodeField().validateSync(typed)).toThrow(
    'Enter a full UK postcode',
  );
});
