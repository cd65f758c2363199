import { AxiosError } from 'axios';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { TUESDAY_10AM } from '../../dev/shiftableClock';
import { startRuntime } from '../src/startRuntime';
import { enterAccount } from '../src/store/slices/session';

/** Lets everything that is waiting only on promises run. */
export const settle = () =>
  new Promise(jest.requireActual('timers').setImmediate);

/** The app reads only a token's expiry, so a test's needs no signature. */
export const tokenFor = (sub, expiresAt = Date.UTC(2100, 0)) =>
  `x.${Buffer.from(JSON.stringify({ sub, exp: expiresAt / 1000 })).toString('base64url')}.x`;

export const signInReply = (id, profile) => ({
  user: {
    id,
    name: 'Test Driver',
    email: `${id}@example.com`,
    alertDistanceM: 500,
    voiceAlerts: true,
    motLeadDays: [30, 7, 1],
    insuranceLeadDays: [30, 7, 1],
    ...profile,
  },
  accessToken: tokenFor(id),
  refreshToken: `refresh-${id}`,
});

export function createTestClock(time = TUESDAY_10AM) {
  return {
    now: () => time,
    set: next => (time = next),
    advance: ms => (time += ms),
  };
}

function storageOn(disk, isAlive) {
  const change = action =>
    isAlive() ? Promise.resolve(action()) : new Promise(() => {});
  return {
    getItem: async key => disk.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    setItem: (key, text) => change(() => disk.set(key, text)),
    setMany: texts =>
      change(() => Object.entries(texts).forEach(pair => disk.set(...pair))),
    removeItem: key => change(() => disk.delete(key)),
    removeMany: keys => change(() => keys.forEach(key => disk.delete(key))),
  };
}

const transportTo = serve => async config => {
  const { method, url, params, headers } = config;
  const data = config.data && JSON.parse(config.data);
  const answer = await serve({ method, url, params, headers, data });
  if (!answer) throw new AxiosError('No answer', AxiosError.ERR_NETWORK);
  const response = { status: 200, headers: {}, config, ...answer };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError('Failed', undefined, config, {}, response);
};

/**
 * The app without its screens, on a simulated phone. `serve(request)` gives
 * `{ status, data }`, or nothing for a lost connection. To restart the app,
 * `kill` it and launch again with the same `disk`.
 */
export async function launchApp({
  serve = () => undefined,
  disk = new Map(),
  clock = createTestClock(),
  permissions = { location: 'granted', notifications: 'granted' },
  prepare,
} = {}) {
  let isAlive = true;
  const phone = createSimulatedPhone({
    clock,
    storage: storageOn(disk, () => isAlive),
    transport: transportTo(serve),
    initial: { permissions },
  });
  prepare?.(phone.device);
  const runtime = startRuntime({
    device: phone.device,
    clock,
    settings: { apiUrl: '' },
  });
  await runtime.ready;
  await settle();
  return {
    ...runtime,
    ...runtime.store,
    phone,
    disk,
    async signIn(id = 'driver-1', profile) {
      await runtime.store.dispatch(enterAccount(signInReply(id, profile)));
      await settle();
    },
    kill() {
      isAlive = false;
      runtime.stop();
    },
  };
}
