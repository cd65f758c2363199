import { plainDefect } from './motTests.js';

test.each([
  ['Tyre worn (5.2.3 (e))', 'Tyre worn'],
  ['Brake pad(s) thin (1.1.13 (a) (ii))', 'Brake pad(s) thin'],
  ['Tyre worn (4.1.E.1)', 'Tyre worn'],
  ['Tyre worn (inner edge)', 'Tyre worn (inner edge)'],
  ['Tread low (2.5mm)', 'Tread low (2.5mm)'],
])('the defect "%s" reads "%s"', (text, plain) => {
  expect(plainDefect(text)).toBe(plain);
});
