import { Platform } from 'react-native';
import * as System from 'react-native-permissions';
import { storage } from './storage';

const { GRANTED, LIMITED, DENIED } = System.RESULTS;
const { ANDROID, IOS } = System.PERMISSIONS;

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_PURPOSE = { purposeKey: 'ZoneWarnings' };

/** The library's "denied" means that the system may still ask. */
function fromResult(result) {
  if (result === GRANTED || result === LIMITED) return 'granted';
  return result === DENIED ? 'undecided' : 'blocked';
}

const iosLocation = {
  async read() {
    const status = fromResult(await System.check(IOS.LOCATION_WHEN_IN_USE));
    if (status !== 'granted') return status;
    const accuracy = await System.checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  },
  ask: status =>
    status === 'approximate'
      ? System.requestLocationAccuracy(PRECISE_PURPOSE)
      : System.request(IOS.LOCATION_WHEN_IN_USE),
};

const androidLocation = {
  async read() {
    const has = async name => (await System.check(name)) === GRANTED;
    if (await has(ANDROID.ACCESS_FINE_LOCATION)) return 'granted';
    if (await has(ANDROID.ACCESS_COARSE_LOCATION)) return 'approximate';
    return 'undecided';
  },
  ask: () =>
    System.requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]),
};

const isAndroid = Platform.OS === 'android';
const KINDS = {
  location: isAndroid ? androidLocation : iosLocation,
  notifications: {
    read: async () => fromResult((await System.checkNotifications()).status),
    ask: () => System.requestNotifications(['alert', 'sound']),
  },
};

// Android reports a refusal just as it does a question never asked.
const refusalKey = name => `zoneahead/device/refused-${name}`;

async function check(name) {
  const status = await KINDS[name].read();
  if (!isAndroid || !(await storage.getItem(refusalKey(name)))) return status;
  if (status === 'undecided') return 'blocked';
  await storage.removeItem(refusalKey(name));
  return status;
}

async function request(name) {
  const { read, ask } = KINDS[name];
  try {
    await ask(await read());
  } catch {
    // The system could not show its question, so nothing has been refused.
    return check(name);
  }
  if (isAndroid && (await read()) === 'undecided') {
    await storage.setItem(refusalKey(name), 'yes');
  }
  return check(name);
}

export const permissions = {
  check,
  request,
  openSettings: () => System.openSettings(),
};
