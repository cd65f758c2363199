import { access, disk } from './native/modules';
import { permissions } from '../../device/permissions';

beforeEach(() => {
  disk.clear();
  Object.assign(access, { location: null, notifications: null, answer: 'yes' });
});

test.each([
  ['location', 'yes', 'granted'],
  ['location', 'approximate', 'approximate'],
  ['location', 'no', 'blocked'],
  ['notifications', 'yes', 'granted'],
  ['notifications', 'no', 'blocked'],
])('%s answered "%s" is %s from then on', async (name, answer, status) => {
  access.answer = answer;
  expect(await permissions.check(name)).toBe('undecided');
  expect(await permissions.request(name)).toBe(status);
  expect(await permissions.check(name)).toBe(status);
});

test('asking again with approximate location asks for precise', async () => {
  access.location = 'approximate';
  expect(await permissions.request('location')).toBe('granted');
});

test('a refusal undone in Settings is forgotten, so a lapsed grant is asked for again', async () => {
  access.answer = 'no';
  await permissions.request('location');
  access.location = 'yes';
  expect(await permissions.check('location')).toBe('granted');
  access.location = null;
  expect(await permissions.check('location')).toBe('undecided');
});
