import { randomUUID } from 'node:crypto';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { useAccountsServer } from './accountsServer.js';
import { newAddress } from './callers.js';

const { server, post, askFor } = useAccountsServer();

const tallyOf = async ({ api }) =>
  (await api.get('/referrals').expect(200)).body;

const signUp = details =>
  post('/auth/sign-up', {
    name: 'Friend',
    email: newAddress(),
    password: randomUUID(),
    ...details,
  });

test("a referral qualifies once, on the friend's first vehicle", async () => {
  const referrer = await server.signUp();
  const code = referrer.user.referralCode;
  expect(code).toMatch(/^[A-Z2-9]{8}$/);
  const friend = await server.signUp({
    referralCode: ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase(),
  });
  expect(friend.user.referredBy).toBe(code);
  expect(await tallyOf(referrer)).toEqual({
    code,
    link: `https://zoneahead.example/open/join?referralCode=${code}`,
    pendingCount: 1,
    qualifiedCount: 0,
  });

  for (const vehicle of [OLD_DIESEL, CLEAN_PETROL]) {
    await friend.api
      .post('/vehicles')
      .send({ ...vehicle, id: randomUUID() })
      .expect(201);
    expect(await tallyOf(referrer)).toMatchObject({
      pendingCount: 0,
      qualifiedCount: 1,
    });
  }
  expect(await tallyOf(friend)).toMatchObject({
    pendingCount: 0,
    qualifiedCount: 0,
  });
});

test.each([
  ['BCD', 400, 'A referral code has 8 letters and numbers'],
  ['AAAAAAAA', 422, "We don't know this code."],
])(
  'the mistyped code %s is explained, and makes no account',
  async (referralCode, status, message) => {
    const email = newAddress();
    const { body } = await signUp({ email, referralCode }).expect(status);
    expect(body.fields.referralCode).toMatch(message);
    await signUp({ email, referralCode: '' }).expect(201);
  },
);

test('a mistyped code does not use up an email link', async () => {
  const referrer = await server.signUp();
  const { token } = await askFor('sign-in', newAddress());
  const join = referralCode =>
    post('/auth/email/sign-in', { token, name: 'Friend', referralCode });
  await join('AAAAAAAA').expect(422);
  await join(referrer.user.referralCode).expect(200);
  expect((await tallyOf(referrer)).pendingCount).toBe(1);
});

test('a driver cannot refer themselves', async () => {
  const driver = await server.signUp();
  const { email, referralCode } = driver.user;
  const alias = await signUp({
    email: email.replace('@', '+again@'),
    referralCode,
  }).expect(422);
  expect(alias.body.code).toBe('self-referral');

  const { token } = await askFor('sign-in', email);
  const { body } = await post('/auth/email/sign-in', {
    token,
    referralCode,
  }).expect(200);
  expect(body.user.referredBy).toBeNull();
});
