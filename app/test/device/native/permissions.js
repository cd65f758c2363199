import { Platform } from 'react-native';

/**
 * The system's permissions. A choice is null (not asked), no, approximate or
 * yes, and `answer` is what the driver will say when asked.
 */
export function createAccess() {
  const access = { location: 'yes', notifications: 'yes', answer: 'yes' };
  const kindOf = name => (/LOCATION/.test(name) ? 'location' : 'notifications');

  async function check(name) {
    const choice = access[kindOf(name)];
    if (choice === 'yes') return 'granted';
    if (choice === 'approximate')
      return /FINE/.test(name) ? 'denied' : 'granted';
    return choice === 'no' && Platform.OS === 'ios' ? 'blocked' : 'denied';
  }

  function request(name) {
    access[kindOf(name)] ??= access.answer;
    return check(name);
  }

  async function askForPrecise() {
    if (access.location === 'approximate' && access.answer === 'yes') {
      access.location = 'yes';
    }
  }

  access.module = {
    check,
    request,
    requestMultiple: ([name]) => askForPrecise().then(() => request(name)),
    requestLocationAccuracy: jest.fn(askForPrecise),
    checkLocationAccuracy: async () =>
      access.location === 'yes' ? 'full' : 'reduced',
    checkNotifications: async () => ({ status: await check('') }),
    requestNotifications: async () => ({ status: await request('') }),
    openSettings: jest.fn(),
  };
  return access;
}
