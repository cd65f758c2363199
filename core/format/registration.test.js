import { mendRegistration } from './registration.js';

test.each([
  ['EXO9PRD', 'EX09PRD'],
  ['0YI2C0E', 'OY12COE'],
  ['A101CDE', 'A101CDE'], // a real plate of an older style
  ['ROI1234', 'ROI1234'], // Northern Ireland
  ['HELLO', 'HELLO'],
])('%s was probably meant as %s', (typed, meant) => {
  expect(mendRegistration(typed)).toBe(meant);
});
