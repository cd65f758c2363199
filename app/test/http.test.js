import { AxiosError } from 'axios';
import { createHttp } from '../src/api/http';
import { selectPendingWrites, submitWrite } from '../src/store/slices/outbox';
import { selectSession } from '../src/store/slices/session';
import { launchApp, settle, tokenFor } from './testRuntime';

const THING = { name: 'thing' };
const UNAUTHORISED = { status: 401, data: { code: 'signed-out' } };
const RENEWED = {
  data: { accessToken: tokenFor('renewed'), refreshToken: 'next' },
};

let app;
afterEach(() => app?.kill());

/** Signs in to a server that takes only the renewed token. */
async function signInWithStaleToken(refreshAnswer) {
  const calls = [];
  app = await launchApp({
    serve({ url, headers }) {
      if (!['/auth/refresh', '/thing'].includes(url)) return undefined;
      calls.push(url);
      if (url === '/auth/refresh') return refreshAnswer;
      const isFresh = headers.Authorization.endsWith(RENEWED.data.accessToken);
      return isFresh ? { data: THING } : UNAUTHORISED;
    },
  });
  await app.signIn();
  return calls;
}

test('parallel 401s share one refresh', async () => {
  const calls = await signInWithStaleToken(RENEWED);
  const answers = await Promise.all(
    [1, 2, 3].map(() => app.http.get('/thing')),
  );
  expect(answers).toEqual([THING, THING, THING]);
  expect(calls.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test('a token past its expiry is renewed before it is sent', async () => {
  const calls = await signInWithStaleToken(RENEWED);
  await app.credentials.keep({
    ...app.credentials.current(),
    accessToken: tokenFor('old', app.clock.now() - 1000),
  });
  await app.http.get('/thing');
  expect(calls).toEqual(['/auth/refresh', '/thing']);
});

test.each([
  ['lost signal', undefined, 'offline'],
  ['a Wi-Fi sign-in page', { data: '<html>' }, 'server'],
])(
  '%s during a refresh does not sign the driver out',
  async (_, answer, kind) => {
    await signInWithStaleToken(answer);
    await expect(app.http.get('/thing')).rejects.toMatchObject({ kind });
    app.kill();
    app = await launchApp({ disk: app.disk });
    expect(selectSession(app.getState()).status).toBe('signed-in');
  },
);

test('a refused refresh asks for sign-in and keeps queued writes', async () => {
  await signInWithStaleToken(UNAUTHORISED);
  await app.dispatch(
    submitWrite({ kind: 'thing', method: 'post', url: '/thing' }),
  );
  app.kill();
  app = await launchApp({ disk: app.disk });
  expect(selectSession(app.getState()).status).toBe('expired');
  expect(selectPendingWrites(app.getState())).toHaveLength(1);
});

test("one driver's late reply never reaches the next", async () => {
  let answer;
  app = await launchApp({
    serve: ({ url }) =>
      url === '/thing' && new Promise(resolve => (answer = resolve)),
  });
  await app.signIn('first');
  const reading = app.http.get('/thing');
  await settle();
  await app.signIn('second');
  answer({ data: THING });
  await expect(reading).rejects.toMatchObject({ kind: 'signed-out' });
});

test('a call is given 15 s, and running out is a fault worth retrying', async () => {
  const adapter = jest
    .fn()
    .mockRejectedValue(new AxiosError('Timed out', AxiosError.ECONNABORTED));
  await expect(
    createHttp({ adapter }).asPublic({ url: '/thing' }),
  ).rejects.toMatchObject({ kind: 'timeout', isNetwork: true });
  expect(adapter.mock.lastCall[0].timeout).toBe(15_000);
});
