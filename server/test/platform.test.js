import { readSettings } from '../src/settings.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();
const signIn = body =>
  server.anonymous().post('/auth/sign-in').type('json').send(body);

test('the server refuses to start without its secrets', () => {
  expect(() => readSettings({})).toThrow(/JWT_SECRET is not set/);
  expect(() => readSettings({ ...server.env, ADMIN_TOKEN: 'short' })).toThrow(
    'Check the settings: ADMIN_TOKEN needs 32 or more characters.',
  );
});

test('readiness answers, with security headers', async () => {
  const { headers } = await server.anonymous().get('/ready').expect(200);
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test('OpenAPI describes request bodies from their rules', async () => {
  const { body } = await server.anonymous().get('/openapi.json').expect(200);
  const { content } = body.paths['/auth/sign-in'].post.requestBody;
  expect(content['application/json'].schema.required).toContain('email');
});

test('invalid input names each field', async () => {
  const { body } = await signIn({ email: 'nobody' }).expect(400);
  expect(Object.keys(body.fields).sort()).toEqual(['email', 'password']);
});

test.each([
  ['unreadable', 400, '{"email":'],
  ['invalid', 400, '[]'],
  ['invalid', 400, '{"constructor":1}'],
  ['too-deep', 400, `${'['.repeat(5000)}${']'.repeat(5000)}`],
  ['too-large', 413, JSON.stringify({ email: 'x'.repeat(600_000) })],
])('a body that is %s gets %i', async (code, status, text) => {
  const { body } = await signIn(text).expect(status);
  expect(body.code).toBe(code);
});

test('a failed transaction leaves nothing behind', async () => {
  const { database } = server;
  const work = database.transaction(async () => {
    await database.query("INSERT INTO rate_limits (key) VALUES ('kept?')");
    await database.query('SELECT 1 / 0').catch(() => {});
  });
  await expect(work).rejects.toThrow('aborted');
  expect(await database.rows('SELECT key FROM rate_limits')).toEqual([]);
});
