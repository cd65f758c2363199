import { MINUTE_MS } from '@zoneahead/core/time/units';
import { useAccountsServer } from './accountsServer.js';
import { newAddress } from './callers.js';

const { server, post, askFor, lastLetter, signUpAndConfirm } =
  useAccountsServer({ env: { LOG_LEVEL: 'silent' } });

const signIn = form => post('/auth/email/sign-in', form);
const request = email =>
  post('/auth/email/request', { purpose: 'sign-in', email });
const otherThan = code => (code === '000000' ? '000001' : '000000');

describe('a link or code', () => {
  test('signs in once, and using either ends both', async () => {
    const { user } = await signUpAndConfirm();
    const { token, code, link, html } = await askFor('sign-in', user.email);
    expect(link).toMatch(/^https:\/\/zoneahead\.example\/open\/sign-in\?/);
    expect(html).toContain(`href="${link}"`);

    const replies = await Promise.all([signIn({ token }), signIn({ token })]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);
    await signIn({ email: user.email, code }).expect(422);
  });

  test('makes an account for a new address, once a name is given', async () => {
    const email = newAddress();
    const { code } = await askFor('sign-in', email);
    const typed = { email, code: `${code.slice(0, 3)} ${code.slice(3)}` };
    await post('/auth/email/check', { purpose: 'sign-in', ...typed }).expect(
      200,
      { email, isNew: true },
    );
    const nameless = await signIn(typed).expect(400);
    expect(nameless.body.fields).toEqual({ name: 'Enter your name' });

    const { body } = await signIn({ ...typed, name: 'New Driver' }).expect(200);
    expect(body).toMatchObject({
      isNew: true,
      wasReclaimed: false,
      user: { email, isEmailProved: true, hasPassword: false },
    });
    await server
      .as(body.accessToken)
      .post('/me/password')
      .send({ password: 'my first password' })
      .expect(200);
    await post('/auth/sign-in', {
      email,
      password: 'my first password',
    }).expect(200);
  });

  test('expires, gives way to a newer one, and serves one purpose', async () => {
    const { email } = (await server.signUp()).user;
    const first = await askFor('sign-in', email);
    const { token, code } = await askFor('sign-in', email);
    await signIn({ token: first.token }).expect(410);
    await post('/auth/email/reset-password', {
      token,
      password: 'a fresh password',
    }).expect(410);
    server.clock.advance(16 * MINUTE_MS);
    await signIn({ token }).expect(410);
    await signIn({ email, code }).expect(422);
  });

  test('is stored only as a hash', async () => {
    const email = newAddress();
    const { token, code } = await askFor('sign-in', email);
    const { linkHash, codeHash } = await server.database.row(
      'SELECT * FROM email_proofs WHERE email = $1',
      [email],
    );
    expect([linkHash.toString('hex'), linkHash.toString()]).not.toContain(
      token,
    );
    expect(codeHash.includes(code)).toBe(false);
  });

  test('takes five wrong codes, after which only the link works', async () => {
    const { email } = (await server.signUp()).user;
    const { token, code } = await askFor('sign-in', email);
    await Promise.all(
      Array.from({ length: 5 }, () =>
        signIn({ email, code: otherThan(code) }).expect(422),
      ),
    );
    await signIn({ email, code }).expect(422);
    await signIn({ token }).expect(200);
  });

  test.each([
    [{}],
    [{ code: '123456' }],
    [{ email: 'a@example.com' }],
    [{ token: 'cut-short' }],
  ])('is needed: %j is refused', form => signIn(form).expect(400));

  test('is not used up by a visit to its page', async () => {
    const { email } = (await server.signUp()).user;
    const { token } = await askFor('sign-in', email);
    const page = await server
      .anonymous()
      .get('/open/sign-in')
      .query({ token })
      .expect(200)
      .expect('Cache-Control', 'no-store');
    expect(page.text).toContain(`href="zoneahead://sign-in?token=${token}"`);
    await signIn({ token }).expect(200);
  });
});

describe('asking for mail', () => {
  test('is limited for each address', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 5; sent++) await request(email).expect(204);
    await request(email).expect(429);
    await request(newAddress()).expect(204);
  });

  test.each(['down', 'slow', 'wrong'])(
    'says so when mail is %s',
    async mood => {
      server.standIns.mail.moods.set(mood);
      const { body } = await request(newAddress()).expect(503);
      expect(body.code).toBe('mail-down');
    },
  );

  test('names an address that the mail server refuses', async () => {
    const { body } = await request('nobody@example.invalid').expect(422);
    expect(body.fields.email).toMatch('Check its spelling');
  });

  test.each([
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a@example',
  ])('takes one whole address, not %j', email => request(email).expect(400));
});

describe("someone who signs up with another's address", () => {
  test('loses password, sessions, push token and email change to its owner', async () => {
    const { user, api, password, refreshToken } = await server.signUp();
    const elsewhere = newAddress();
    await api.patch('/me').send({ pushToken: 'their-phone' }).expect(200);
    await api
      .post('/me/email')
      .send({ email: elsewhere, currentPassword: password })
      .expect(204);

    const { token } = await askFor('sign-in', user.email);
    const { body } = await signIn({ token }).expect(200);
    expect(body).toMatchObject({
      wasReclaimed: true,
      user: { hasPassword: false, pushToken: null },
    });
    await api.get('/me').expect(401);
    await post('/auth/refresh', { refreshToken }).expect(401);
    await post('/auth/sign-in', { email: user.email, password }).expect(401);
    await server
      .as(body.accessToken)
      .post('/me/email/confirm')
      .send({ token: (await lastLetter(elsewhere)).token })
      .expect(410);
  });

  test('gains nothing when its owner taps the confirmation', async () => {
    const stranger = await server.signUp();
    const owner = await server.signUp();
    const { token } = await lastLetter(stranger.user.email);
    await post('/me/email/confirm', { token }).expect(401);
    await owner.api.post('/me/email/confirm').send({ token }).expect(410);
    expect((await stranger.api.get('/me')).body.isEmailProved).toBe(false);
  });

  test('is not assumed of an owner who has confirmed it', async () => {
    const { user, api, password } = await signUpAndConfirm();
    const { token } = await askFor('sign-in', user.email);
    expect((await signIn({ token })).body.wasReclaimed).toBe(false);
    await api.get('/me').expect(200);
    await post('/auth/sign-in', { email: user.email, password }).expect(200);
  });
});
