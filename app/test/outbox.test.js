import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { selectIsStalled } from '../src/store/slices/connection';
import {
  resendRefused,
  selectPendingWrites,
  selectRefusedWrites,
  sendWaitingWrites,
  submitWrite,
} from '../src/store/slices/outbox';
import { signOut } from '../src/store/slices/session';
import { launchApp, settle } from './testRuntime';

const note = number =>
  submitWrite({
    kind: 'note',
    label: `Note ${number}`,
    method: 'post',
    url: '/notes',
    data: { number },
  });

const REFUSAL = { status: 409, data: { code: 'no', message: 'Not allowed' } };

/** Applies each Idempotency-Key once, as the server's ExactlyOnce does. */
function createLedger() {
  const applied = new Map();
  return {
    numbers: () => [...applied.values()],
    serve({ url, headers, data }) {
      if (url !== '/notes') return undefined;
      applied.set(headers['Idempotency-Key'], data.number);
      return { data };
    },
  };
}

let app;
afterEach(() => app.kill());

test.each([
  { seed: 1, signal: 'patchy' },
  { seed: 2, signal: 'patchy' },
  { seed: 3, signal: 'no' },
])(
  '1,000 writes made with $signal signal arrive once and in order through drops and restarts (seed $seed)',
  async ({ seed, signal }) => {
    const dice = xoroshiro128plus(seed);
    const roll = sides => unsafeUniformIntDistribution(1, sides, dice);
    const ledger = createLedger();
    const mishaps = { request: 0, reply: 0, restart: 0 };
    const befalls = (kind, odds) => roll(odds) === 1 && ++mishaps[kind];
    const serve = request => {
      if (befalls('request', 5)) return undefined;
      const answer = ledger.serve(request);
      return befalls('reply', 5) ? undefined : answer;
    };
    async function perhapsRestart() {
      if (!befalls('restart', 15)) return;
      app.courier.deliver();
      // Dies at any point of a delivery: before, during or after a save.
      for (let step = roll(120); step > 0; step--) await null;
      app.kill();
      app = await launchApp({ serve, disk: app.disk });
    }

    app = await launchApp({ serve });
    await app.signIn();
    const numbers = Array.from({ length: 1000 }, (_, number) => number);
    for (const number of numbers) {
      if (signal === 'no') app.phone.setOnline(false);
      else if (roll(20) === 1) app.phone.setOnline(roll(2) === 1);
      await app.dispatch(note(number));
      await perhapsRestart();
    }
    app.phone.setOnline(true);
    while (selectPendingWrites(app.getState()).length) {
      await app.courier.deliver();
      await perhapsRestart();
    }

    expect(ledger.numbers()).toEqual(numbers);
    expect(Math.min(...Object.values(mishaps))).toBeGreaterThan(30);
  },
);

test('a refusal goes to the form that is waiting for it', async () => {
  app = await launchApp({ serve: () => REFUSAL });
  await app.signIn();
  await expect(app.dispatch(note(1))).rejects.toThrow('Not allowed');
  expect(app.getState().outbox).toEqual({ pending: [], refused: [] });
});

test('a later refusal is kept for the driver and blocks nothing', async () => {
  const ledger = createLedger();
  let refusedNumber = 1;
  app = await launchApp({
    serve: request =>
      request.data?.number === refusedNumber ? REFUSAL : ledger.serve(request),
  });
  await app.signIn();
  app.phone.setOnline(false);
  await app.dispatch(note(1));
  await app.dispatch(note(2));
  app.phone.setOnline(true);
  await settle();

  const [refused] = selectRefusedWrites(app.getState());
  expect(refused).toMatchObject({ label: 'Note 1', reason: 'Not allowed' });
  expect(ledger.numbers()).toEqual([2]);

  refusedNumber = null;
  await app.dispatch(resendRefused(refused.id));
  expect(ledger.numbers()).toEqual([2, 1]);
  expect(selectRefusedWrites(app.getState())).toEqual([]);
});

test.each([
  ['an outage', { status: 503, data: { code: 'unavailable' } }],
  ['a rate limit', { status: 429, data: { code: 'too-many-requests' } }],
  ["a proxy's own error page", { status: 404, data: '<html>' }],
  ['a Wi-Fi sign-in page', { status: 200, data: '<html>' }],
  ['an empty page', { status: 200, data: '' }],
])('%s leaves a write queued', async (_, answer) => {
  app = await launchApp({ serve: () => answer });
  await app.signIn();
  expect(await app.dispatch(note(1))).toEqual({ isSent: false });
  expect(selectPendingWrites(app.getState())).toHaveLength(1);
});

test.each([
  ['crashes the server is set aside', { code: 'failed' }, 1],
  ["meets a proxy's 500 stays queued", '<html>', 0],
])('a write that always %s', async (_, data, setAside) => {
  app = await launchApp({ serve: () => ({ status: 500, data }) });
  await app.signIn();
  await app.dispatch(note(1));
  for (let tries = 0; tries < 10; tries++) await app.courier.deliver();
  expect(selectRefusedWrites(app.getState())).toHaveLength(setAside);
  expect(selectPendingWrites(app.getState())).toHaveLength(1 - setAside);
});

test('a form does not wait for a request that hangs, and its refusal is still shown', async () => {
  let answer;
  app = await launchApp({
    serve: ({ url }) =>
      url === '/notes' && new Promise(resolve => (answer = resolve)),
  });
  await app.signIn();
  jest.useFakeTimers();
  const saving = app.dispatch(note(1));
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  expect(await saving).toEqual({ isSent: false });

  answer(REFUSAL);
  await settle();
  expect(selectRefusedWrites(app.getState())).toHaveLength(1);
});

test('the queue is stalled while the server is down, until a write gets through', async () => {
  let status = 503;
  app = await launchApp({ serve: ({ url }) => url === '/notes' && { status } });
  await app.signIn();
  await app.dispatch(note(1));
  expect(selectIsStalled(app.getState())).toBe(true);
  status = 200;
  await app.dispatch(sendWaitingWrites());
  expect(selectIsStalled(app.getState())).toBe(false);
});

test('a queued write waits through sign-out for its own driver', async () => {
  const ledger = createLedger();
  app = await launchApp({ serve: ledger.serve });
  await app.signIn('first');
  app.phone.setOnline(false);
  await app.dispatch(note(1));
  await app.dispatch(signOut());
  app.phone.setOnline(true);

  await app.signIn('second');
  expect(selectPendingWrites(app.getState())).toEqual([]);
  expect(ledger.numbers()).toEqual([]);

  await app.signIn('first');
  expect(ledger.numbers()).toEqual([1]);
});
