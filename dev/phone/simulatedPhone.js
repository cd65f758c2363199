import { AxiosError } from 'axios';
import { createChannel } from './channel.js';
import { createMemoryNotifier } from './memoryNotifier.js';

const KEYCHAIN_KEY = 'simulated-keychain';

const FRESH = {
  isOnline: true,
  isActive: true,
  permissions: { location: 'undecided', notifications: 'undecided' },
  // What the driver will answer when the system asks.
  answers: { location: 'granted', notifications: 'granted' },
  position: null,
  // Whether the simulated car sends fixes. Tests send their own.
  hasGps: false,
  journey: null,
  watches: [],
  ongoing: null,
  scheduled: [],
  shown: [],
  spoken: [],
  haptics: [],
  handoffs: [],
};

/**
 * A phone without the hardware, for the preview and for tests. `device` is
 * handed to the app; the rest steers it and shows what the app asked of it.
 */
export function createSimulatedPhone({ clock, storage, transport, initial }) {
  let state = { ...FRESH, ...initial };
  let keeper = null;
  const [changes, fixes, network, activity, links] = Array.from(
    { length: 5 },
    createChannel,
  );

  function update(patch) {
    state = { ...state, ...patch };
    changes.send(state);
  }
  const record = async (list, entry) =>
    update({ [list]: [...state[list], { ...entry, at: clock.now() }] });
  const handOff = (kind, detail) => record('handoffs', { kind, ...detail });
  const setPermission = (name, status) =>
    update({ permissions: { ...state.permissions, [name]: status } });
  const canLocate = () =>
    ['granted', 'approximate'].includes(state.permissions.location);
  const toFix = place => ({
    time: clock.now(),
    accuracyM: 5,
    speedMps: null,
    headingDeg: null,
    ...place,
  });

  const notifier = createMemoryNotifier(clock, update);
  const device = {
    storage,
    notifier,
    keychain: {
      read: () => storage.getItem(KEYCHAIN_KEY),
      write: text => storage.setItem(KEYCHAIN_KEY, text),
      clear: () => storage.removeItem(KEYCHAIN_KEY),
    },
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return network.subscribe(listener);
      },
      adapter: request =>
        state.isOnline
          ? transport(request)
          : Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK)),
    },
    appState: { isActive: () => state.isActive, subscribe: activity.subscribe },
    permissions: {
      check: async name => state.permissions[name],
      async request(name) {
        if (state.permissions[name] === 'undecided')
          setPermission(name, state.answers[name]);
        return state.permissions[name];
      },
      openSettings: () => handOff('settings'),
    },
    location: {
      watch({ inBackground = false }, onFix) {
        const watch = { inBackground };
        update({ watches: [...state.watches, watch] });
        const stop = fixes.subscribe(fix => {
          if (canLocate() && (state.isActive || inBackground)) onFix(fix);
        });
        return () => {
          stop();
          update({ watches: state.watches.filter(other => other !== watch) });
        };
      },
      async current() {
        if (!canLocate() || !state.position) throw new Error('No position');
        return toFix(state.position);
      },
    },
    driveKeeper: {
      async start({ text, ...callbacks }) {
        keeper = callbacks;
        update({ ongoing: text });
      },
      update: async text => update({ ongoing: keeper && text }),
      async stop() {
        keeper = null;
        update({ ongoing: null });
      },
    },
    speech: { say: text => record('spoken', { text }), stop: async () => {} },
    haptics: { alert: severity => record('haptics', { severity }) },
    links: {
      initial: async () => null,
      subscribe: links.subscribe,
      open: url => handOff('link', { url }),
    },
    directions: { open: place => handOff('directions', place) },
    share: { text: message => handOff('share', { message }) },
    review: { request: () => handOff('review') },
  };

  return {
    device,
    clock,
    state: () => state,
    subscribe: changes.subscribe,
    update,
    sendFix(place) {
      update({ position: { lat: place.lat, lng: place.lng } });
      fixes.send(toFix(place));
    },
    /** One beat of the phone's timers. */
    tick() {
      notifier.fireDue();
      keeper?.onTick();
    },
    setOnline(isOnline) {
      update({ isOnline });
      network.send(isOnline);
    },
    setActive(isActive) {
      update({ isActive });
      activity.send(isActive);
    },
    /** As if changed in Settings, from which the driver then comes back. */
    setPermission(name, status) {
      setPermission(name, status);
      activity.send(state.isActive);
    },
    openLink: links.send,
    pressStop: () => keeper?.onStop(),
  };
}
