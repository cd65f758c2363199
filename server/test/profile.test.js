import { useAccountsServer } from './accountsServer.js';
import { newAddress } from './callers.js';

const { server, post, askFor, lastLetter, signUpAndConfirm } =
  useAccountsServer();

const profileOf = async ({ api }) => (await api.get('/me').expect(200)).body;

test('a change touches only what it names, and only what may be changed', async () => {
  const driver = await server.signUp();
  await driver.api
    .patch('/me')
    .send({ postcode: 'sw1a1aa', voiceAlerts: false })
    .expect(200);
  await driver.api
    .patch('/me')
    .send({
      motLeadDays: [1, 14, 14],
      insuranceLeadDays: [],
      email: newAddress(),
      isEmailProved: true,
    })
    .expect(200);
  expect(await profileOf(driver)).toEqual({
    ...driver.user,
    postcode: 'SW1A 1AA',
    voiceAlerts: false,
    motLeadDays: [14, 1],
    insuranceLeadDays: [],
  });
  await driver.api.patch('/me').send({ postcode: '' }).expect(200);
  expect((await profileOf(driver)).postcode).toBeNull();
});

test('a bad value is refused by name, and nothing changes', async () => {
  const driver = await server.signUp();
  for (const [field, value] of [
    ['name', '  '],
    ['name', null],
    ['name', 'a\0b'],
    ['postcode', 'SW1A'],
    ['alertDistanceM', 299],
    ['alertDistanceM', 2001],
    ['voiceAlerts', 'loud'],
    ['motLeadDays', [-1]],
    ['motLeadDays', [null]],
    ['motLeadDays', Array.from({ length: 5000 }, (_, days) => days)],
  ]) {
    const { body } = await driver.api
      .patch('/me')
      .send({ [field]: value })
      .expect(400);
    expect(body.message).toMatch(field);
  }
  expect(await profileOf(driver)).toEqual(driver.user);
});

test('a push token follows its phone to the next driver, and goes at sign-out', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  for (const { api } of [first, second]) {
    await api.patch('/me').send({ pushToken: 'shared-phone' }).expect(200);
  }
  const holders = () =>
    server.database.rows(
      "SELECT id FROM users WHERE push_token = 'shared-phone'",
    );
  expect(await holders()).toEqual([{ id: second.user.id }]);
  await post('/auth/sign-out', { refreshToken: second.refreshToken }).expect(
    204,
  );
  expect(await holders()).toEqual([]);
});

describe('changing email', () => {
  const ask = ({ api, password }, email) =>
    api.post('/me/email').send({ email, currentPassword: password });

  test('needs the password and the new inbox, then tells the old one', async () => {
    const driver = await signUpAndConfirm();
    const [old, email] = [driver.user.email, newAddress()];
    const oldLink = await askFor('sign-in', old);
    await ask({ ...driver, password: 'a guess' }, email).expect(403);
    await ask(driver, email).expect(204);
    expect((await profileOf(driver)).email).toBe(old);

    const { code } = await lastLetter(email);
    await driver.api
      .post('/me/email/confirm')
      .send({ email, code })
      .expect(200);
    expect(await profileOf(driver)).toMatchObject({
      email,
      isEmailProved: true,
    });
    expect((await lastLetter(old)).subject).toMatch('email was changed');
    await post('/auth/email/sign-in', { token: oldLink.token }).expect(410);
  });

  test('tells only the inbox that an address is taken', async () => {
    const holder = await signUpAndConfirm();
    await ask(await server.signUp(), holder.user.email).expect(204);
    expect(await lastLetter(holder.user.email)).toMatchObject({
      subject: 'This email already has a ZoneAhead account',
      code: null,
    });
  });
});
