// Every watch shares one native watcher, since the library heeds only its first
// watcher's options and, on iOS, ends a watch when asked for a single position.
import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { appState } from './appState';

// A watch may open with the phone's last known position. A drive must not act
// on an old one, but with approximate location there may be no newer.
const DRIVE_HINDSIGHT_MS = 10 * SECOND_MS;
const SCREEN_HINDSIGHT_MS = 20 * MINUTE_MS;

const GOOD_FIX = { ageMs: 30 * SECOND_MS, accuracyM: 100 };
const WAIT_FOR_GOOD_FIX_MS = 4 * SECOND_MS;
const WAIT_FOR_ANY_FIX_MS = 15 * SECOND_MS;

// With no distance filter a standing car still gets fixes, so silence always
// means that the signal is lost.
const EVERY_SECOND = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS / 2,
  maximumAge: SCREEN_HINDSIGHT_MS,
};

const watches = new Set();
let native = null;

const listeningWatches = () =>
  [...watches].filter(watch => watch.inBackground || appState.isActive());

// Unknown is -1: on iOS by nature, and on Android by our patch.
const ifKnown = value => (value >= 0 ? value : null);

function deliver({ coords, timestamp }) {
  if (coords.accuracy < 0) return;
  const fix = {
    time: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: ifKnown(coords.speed),
    headingDeg: ifKnown(coords.heading),
  };
  for (const watch of listeningWatches()) {
    if (!watches.has(watch) || fix.time < watch.notBefore) continue;
    // Only opening fixes are judged, so setting the clock back stops nothing.
    watch.notBefore = -Infinity;
    watch.onFix(fix);
  }
}

function limitHindsight(watch) {
  watch.notBefore =
    Date.now() -
    (watch.inBackground ? DRIVE_HINDSIGHT_MS : SCREEN_HINDSIGHT_MS);
}

function stopNative() {
  if (native) Geolocation.clearWatch(native.id);
  native = null;
}

// A drive's watcher is never restarted off screen, where iOS would refuse it.
function arrangeNative() {
  const listening = listeningWatches();
  const inBackground = listening.some(watch => watch.inBackground);
  if (listening.length && native?.inBackground === inBackground) return;
  stopNative();
  if (!listening.length) return;
  listening.forEach(limitHindsight);
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: inBackground,
  });
  // The watcher outlives its errors, and callers notice the gap in fixes.
  const id = Geolocation.watchPosition(deliver, () => {}, EVERY_SECOND);
  native = { id, inBackground };
}

appState.subscribe(isActive => {
  // Android's watcher does not pick up a permission granted since it began.
  if (isActive) stopNative();
  arrangeNative();
});

function watch({ inBackground = false }, onFix) {
  const entry = { inBackground, onFix };
  limitHindsight(entry);
  watches.add(entry);
  arrangeNative();
  return () => {
    watches.delete(entry);
    arrangeNative();
  };
}

const isGood = ({ time, accuracyM }) =>
  Date.now() - time <= GOOD_FIX.ageMs && accuracyM <= GOOD_FIX.accuracyM;

const current = () =>
  new Promise((resolve, reject) => {
    let latest = null;
    let isChoosy = true;
    const timers = [
      setTimeout(() => {
        isChoosy = false;
        if (latest) finish();
      }, WAIT_FOR_GOOD_FIX_MS),
      setTimeout(finish, WAIT_FOR_ANY_FIX_MS),
    ];
    const stop = watch({}, fix => {
      latest = fix;
      if (!isChoosy || isGood(fix)) finish();
    });
    function finish() {
      timers.forEach(timer => clearTimeout(timer));
      stop();
      if (latest) resolve(latest);
      else reject(new Error('The phone has no position'));
    }
  });

export const location = { watch, current };
