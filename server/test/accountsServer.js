import { startMail } from '../../dev/standIns/mail/startMail.js';
import { MailService } from '../src/mail/mail.service.js';
import { useTestServer } from './testServer.js';

/** The test server with an inbox, and the steps that account tests share. */
export function useAccountsServer({ standIns, ...options } = {}) {
  const server = useTestServer({
    standIns: { mail: startMail, ...standIns },
    ...options,
  });
  const post = (path, body) => server.anonymous().post(path).send(body);

  async function lettersTo(email) {
    await server.app.get(MailService).finishSending();
    return server.standIns.mail.messages(email);
  }

  /** The newest letter, with the `token` of its link. */
  async function lastLetter(email) {
    const [letter] = await lettersTo(email);
    const token = letter.link && new URL(letter.link).searchParams.get('token');
    return { ...letter, token };
  }

  async function askFor(purpose, email) {
    await lettersTo(email);
    await post('/auth/email/request', { purpose, email }).expect(204);
    return lastLetter(email);
  }

  async function signUpAndConfirm(details) {
    const driver = await server.signUp(details);
    const { token } = await lastLetter(driver.user.email);
    await driver.api.post('/me/email/confirm').send({ token }).expect(200);
    return driver;
  }

  afterEach(() => {
    server.standIns.mail.moods.set('normal');
  });
  return { server, post, lettersTo, lastLetter, askFor, signUpAndConfirm };
}
