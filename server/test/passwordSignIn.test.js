import supertest from 'supertest';
import { DAY_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { startBackend } from '../../dev/backend/startBackend.js';
import { useAccountsServer } from './accountsServer.js';
import { newAddress } from './callers.js';

const { server, post, askFor, lastLetter, signUpAndConfirm } =
  useAccountsServer();

const signIn = (email, password) => post('/auth/sign-in', { email, password });

test('a new account has the default settings and an Argon2 hash', async () => {
  const { user, isNew } = await server.signUp();
  expect(isNew).toBe(true);
  expect(user).toMatchObject({
    alertDistanceM: 500,
    voiceAlerts: true,
    motLeadDays: [30, 7, 1],
    insuranceLeadDays: [30, 7, 1],
    hasPassword: true,
    isEmailProved: false,
  });
  expect(user).not.toHaveProperty('passwordHash');
  const stored = await server.database.row(
    'SELECT password_hash FROM users WHERE id = $1',
    [user.id],
  );
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
});

test('sign-in forgives the case of an email and the spelling of an accent', async () => {
  const { user } = await server.signUp({ password: 'caf\u00e9 on the A40' });
  await signIn(` ${user.email.toUpperCase()} `, 'cafe\u0301 on the A40').expect(
    200,
  );
});

test('of two sign-ups racing for one address, one wins', async () => {
  const form = { name: 'A', email: newAddress(), password: 'long enough now' };
  const replies = await Promise.all(
    [1, 2].map(() => post('/auth/sign-up', form)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
});

test('sign-up works while mail is down', async () => {
  server.standIns.mail.moods.set('down');
  const { api } = await server.signUp();
  await api.get('/me').expect(200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await server.signUp();
  const known = await signIn(user.email, 'not the password').expect(401);
  const unknown = await signIn(newAddress(), 'not the password').expect(401);
  expect(known.body).toEqual(unknown.body);
});

test('ten wrong passwords pause an address, but a reset still lets its owner in', async () => {
  const { user, password } = await server.signUp();
  for (let tries = 0; tries < 10; tries++) {
    await signIn(user.email, 'not the password').expect(401);
  }
  const { headers } = await signIn(user.email, password).expect(429);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);

  const { token } = await askFor('reset-password', user.email);
  await post('/auth/email/reset-password', {
    token,
    password: 'a fresh password',
  }).expect(200);
  await signIn(user.email, 'a fresh password').expect(200);
});

test('an access token lasts 15 minutes, and a refresh renews it', async () => {
  const { api, refreshToken } = await server.signUp();
  server.clock.advance(16 * MINUTE_MS);
  await api.get('/me').expect(401);
  const { body } = await post('/auth/refresh', { refreshToken }).expect(200);
  await server.as(body.accessToken).get('/me').expect(200);
  server.clock.advance(401 * DAY_MS);
  await post('/auth/refresh', { refreshToken }).expect(401);
});

test('sign-out revokes both tokens at once', async () => {
  const { api, user, refreshToken } = await server.signUp();
  await post('/auth/sign-out', { refreshToken }).expect(204);
  await api.get('/me').expect(401);
  const { body } = await post('/auth/refresh', {
    refreshToken,
    accountId: user.id,
  }).expect(401);
  expect(body.code).toBe('signed-out');
});

test('a reset replaces the password, ends every session and works once', async () => {
  const { user, api, password } = await server.signUp();
  const { code } = await askFor('reset-password', user.email);
  const reset = { email: user.email, code, password: 'a fresh password' };
  await post('/auth/email/reset-password', {
    ...reset,
    password: 'short',
  }).expect(400);
  const { body } = await post('/auth/email/reset-password', reset).expect(200);

  expect(body.user).toMatchObject({ id: user.id, isEmailProved: true });
  await api.get('/me').expect(401);
  await signIn(user.email, password).expect(401);
  await post('/auth/email/reset-password', reset).expect(422);
  expect((await lastLetter(user.email)).subject).toMatch(
    'password was changed',
  );
});

test('only the inbox learns that a reset has no account', async () => {
  expect(await askFor('reset-password', newAddress())).toMatchObject({
    subject: 'No ZoneAhead account uses this email',
    link: null,
    code: null,
  });
});

test('changing the password needs the old one, and ends other sessions and links', async () => {
  const { user, api, password } = await signUpAndConfirm();
  const other = await signIn(user.email, password).expect(200);
  const { token } = await askFor('sign-in', user.email);
  const change = currentPassword =>
    api
      .post('/me/password')
      .send({ currentPassword, password: 'a fresh password' });

  await change(undefined).expect(403);
  const { body } = await change('a guess').expect(403);
  expect(body.fields).toHaveProperty('currentPassword');
  await change(password).expect(200);

  await api.get('/me').expect(200);
  await server.as(other.body.accessToken).get('/me').expect(401);
  await post('/auth/email/sign-in', { token }).expect(410);
  await signIn(user.email, 'a fresh password').expect(200);
});

test('wrong passwords are counted across server instances', async () => {
  const { clock, settings } = server;
  const twin = await startBackend({ clock, databaseUrl: settings.databaseUrl });
  const guess = { email: newAddress(), password: 'a wrong guess' };
  const guessAt = ({ url }) => supertest(url).post('/auth/sign-in').send(guess);
  try {
    for (let tries = 0; tries < 10; tries++) {
      await guessAt(tries % 2 ? server : twin).expect(401);
    }
    await guessAt(server).expect(429);
    await guessAt(twin).expect(429);
  } finally {
    await twin.stop();
  }
});
