import { familiarName, initialsOf } from './names.js';

test.each([
  ['Mary Shah', 'Mary', 'MS'],
  ['mrs Anne-Marie  O’Neill', 'Anne-Marie', 'AO'],
  ['Dr. Shah', 'Dr. Shah', 'S'],
  ['J Smith', 'J Smith', 'JS'],
  ['Drew', 'Drew', 'D'],
])('%s is greeted as %s, with the initials %s', (name, familiar, initials) => {
  expect([familiarName(name), initialsOf(name)]).toEqual([familiar, initials]);
});
