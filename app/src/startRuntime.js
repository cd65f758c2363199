import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createHttp } from './api/http';
import { createCredentials } from './services/credentials';
import { requireNotifier } from './services/Notifier';
import { createShelves } from './services/shelves';
import { createCourier } from './store/courier';
import { createPersistence } from './store/persistence';
import { rootReducer } from './store/rootReducer';
import { loseSignIn, openStoredData } from './store/slices/session';
import { watchDevice } from './store/watchers/watchDevice';
import { watchDrive } from './store/watchers/watchDrive';
import { watchGarage } from './store/watchers/watchGarage';
import { watchNotices } from './store/watchers/watchNotices';
import { watchProfile } from './store/watchers/watchProfile';
import { watchTrips } from './store/watchers/watchTrips';
import { watchZoneTable } from './store/watchers/watchZoneTable';

/** Each is given the runtime and `listen`, and may give back how to stop. */
const WATCHERS = [
  watchDevice,
  watchDrive,
  watchGarage,
  watchNotices,
  watchProfile,
  watchTrips,
  watchZoneTable,
];

/** Starts all that runs outside React, so a drive needs no screen to go on. */
export function startRuntime({ device, settings, clock }) {
  requireNotifier(device.notifier);
  const credentials = createCredentials(device.keychain);
  const tools = { device, settings, clock, credentials };
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // Both checks would walk the whole state on every GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  tools.persistence = createPersistence(store, createShelves(device.storage));
  tools.http = createHttp({
    baseURL: settings.apiUrl,
    adapter: device.network.adapter,
    credentials,
    clock,
    onExpired: refusal => store.dispatch(loseSignIn(refusal)),
  });
  tools.courier = createCourier({ ...tools, store });

  const stops = WATCHERS.map(watch =>
    watch({ ...tools, store, listen: listeners.startListening }),
  );
  return {
    ...tools,
    store,
    ready: store.dispatch(openStoredData()),
    stop() {
      listeners.clearListeners();
      tools.courier.stop();
      stops.forEach(stop => stop?.());
    },
  };
}
