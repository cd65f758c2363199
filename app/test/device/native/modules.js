// The native side of each library, written from its Java and Objective-C. The
// libraries' own JavaScript runs for real on top. Import this first.
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  UIManager,
} from 'react-native';
import { createInternet } from './networking';
import { createShade } from './notifications';
import { createAccess } from './permissions';

jest.useFakeTimers({ now: Date.UTC(2027, 0, 12, 10) });

const emit = (...event) => DeviceEventEmitter.emit(...event);
const emitter = module => ({
  addListener() {},
  removeListeners() {},
  ...module,
});
const succeeds = value => jest.fn(async () => value);

export const isAndroid = Platform.OS === 'android';
if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

/** Lets time pass, and with it everything that waits on promises. */
export const pass = (seconds = 0) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

AppState.currentState = 'active';
for (const source of [AppState, Linking]) {
  source.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
}
UIManager.hasViewManagerConfig.mockReturnValue(true);

export function setAppState(state) {
  AppState.currentState = state;
  emit('change', state);
}

export const shade = createShade();
export const access = createAccess();
export const internet = createInternet();
export const disk = new Map();
export const power = { hasWakeLock: false };

export const gps = {
  watcher: null,
  starts: 0,
  send({ ageMs = 0, ...coords } = {}) {
    if (!gps.watcher) return;
    emit('geolocationDidChange', {
      timestamp: Date.now() - ageMs,
      coords: {
        latitude: 51.5,
        longitude: -0.1,
        accuracy: 5,
        speed: -1,
        heading: -1,
        ...coords,
      },
    });
  },
};

export const voice = { said: [], finish: () => emit('tts-finish', {}) };

export const setOnline = isConnected =>
  emit('netInfo.networkStatusDidChange', {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
  });

let gpsSetup;
let secret = false;

Object.assign(NativeModules, {
  Networking: emitter(internet.module),
  NotifeeApiModule: emitter(shade.module),
  RNPermissions: access.module,
  RNCGeolocation: emitter({
    setConfiguration: setup => (gpsSetup = setup),
    startObserving(options) {
      gps.starts += 1;
      gps.watcher = { ...gpsSetup, ...options };
    },
    stopObserving: () => (gps.watcher = null),
  }),
  RNBackgroundTimer: emitter({
    start: () => (power.hasWakeLock = true),
    stop: () => (power.hasWakeLock = false),
    setTimeout: (id, ms) => setTimeout(emit, ms, 'backgroundTimer.timeout', id),
  }),
  TextToSpeech: emitter({
    getInitStatus: succeeds(),
    setDefaultLanguage: succeeds(),
    setDucking: succeeds(),
    setIgnoreSilentSwitch: succeeds(),
    speak: jest.fn(async text => voice.said.push(text)),
    stop: jest.fn(async () => emit('tts-cancel', {})),
  }),
  RNAsyncStorage: {
    getValues: async (db, keys) =>
      keys.map(key => ({ key, value: disk.get(key) ?? null })),
    setValues: async (db, entries) =>
      entries.forEach(({ key, value }) => disk.set(key, value)),
    removeValues: async (db, keys) => keys.forEach(key => disk.delete(key)),
  },
  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(
      async (options, username, password) => (secret = { username, password }),
    ),
    getGenericPasswordForOptions: async () => secret,
    resetGenericPasswordForOptions: async () => (secret = false),
  },
  RNCNetInfo: emitter({
    configure() {},
    getCurrentState: succeeds({ type: 'none', isConnected: false }),
  }),
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  InAppReviewModule: { show: succeeds(true) },
  RNInAppReviewIOS: { isAvailable: true, requestReview: succeeds(true) },
  RNMapsAirModule: { getCamera: jest.fn() },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNCDatePicker: { open: jest.fn(), dismiss: succeeds() },
  RNCTimePicker: { open: jest.fn(), dismiss: succeeds() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// React Native installs this as it starts, which Jest's preset leaves out.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
