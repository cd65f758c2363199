import { checkBuildSettings } from '../scripts/buildSettings';

const IOS_RELEASE = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_KEY: 'key',
  APPLE_TEAM_ID: 'TEAM',
};

test('a debug build needs no settings, and a blank one counts as unset', () => {
  expect(checkBuildSettings({ BUILD_NUMBER: '' })).toEqual({ BUILD_NUMBER: 1 });
});

test("a release needs its own platform's settings, and names each that is missing", () => {
  expect(checkBuildSettings(IOS_RELEASE, { release: 'ios' })).toMatchObject(
    IOS_RELEASE,
  );
  expect(() => checkBuildSettings(IOS_RELEASE, { release: 'android' })).toThrow(
    /GOOGLE_MAPS_ANDROID_KEY.*ANDROID_KEYSTORE_FILE/,
  );
});

test.each([
  [{ API_URL: 'http://api.example.com' }, 'needs an https API_URL'],
  [{ API_URL: 'api.example.com' }, 'API_URL is not an address'],
  [{ BUILD_NUMBER: 'two' }, 'BUILD_NUMBER is not a number'],
])('a release refuses %j', (mistake, reason) => {
  expect(() =>
    checkBuildSettings({ ...IOS_RELEASE, ...mistake }, { release: 'ios' }),
  ).toThrow(reason);
});
