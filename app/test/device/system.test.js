import { Linking, NativeModules, Share } from 'react-native';
import { disk, isAndroid, pass, setOnline } from './native/modules';
import { directions, review, share } from '../../device/handoffs';
import { haptics } from '../../device/haptics';
import { keychain } from '../../device/keychain';
import { network } from '../../device/network';

test('the keychain keeps a sign-in that can be read while locked', async () => {
  await keychain.write('tokens');
  expect(await keychain.read()).toBe('tokens');
  const [options] =
    NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test("a fresh install does not open with the last install's sign-in", async () => {
  await keychain.write('tokens');
  disk.clear();
  expect(await keychain.read()).toBeNull();
});

test('the network is followed without asking any outside host', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const heard = jest.fn();
  const stop = network.subscribe(heard);
  await pass();
  expect(heard).toHaveBeenLastCalledWith(false);
  setOnline(true);
  await pass(120);
  stop();
  expect(heard).toHaveBeenLastCalledWith(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('a ban, a charge and a free zone each feel different', async () => {
  await Promise.all(['ban', 'charge', 'free'].map(haptics.alert));
  const { calls } = NativeModules.RNHapticFeedback.trigger.mock;
  expect(calls.map(([type]) => type)).toEqual([
    'notificationError',
    'notificationWarning',
    'impactLight',
  ]);
});

test("directions open the maps app, and a place's name stays a name", async () => {
  await directions.open({ lat: 51.5, lng: -1e-7, label: 'M&S (Level 2)' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    isAndroid
      ? 'geo:51.500000,-0.000000?q=51.500000,-0.000000(M%26S%20Level%202)'
      : 'https://maps.apple.com/?daddr=51.500000,-0.000000&dirflg=d',
  );
});

test("sharing and reviewing go to the system's own sheets", async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({});
  await share.text('Try ZoneAhead');
  expect(sheet).toHaveBeenCalledWith({ message: 'Try ZoneAhead' });
  await review.request();
  const { InAppReviewModule, RNInAppReviewIOS } = NativeModules;
  expect(
    isAndroid ? InAppReviewModule.show : RNInAppReviewIOS.requestReview,
  ).toHaveBeenCalledTimes(1);
});
