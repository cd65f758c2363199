import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../backend/loopback.js';
import { createMoods } from '../moods.js';

const MOST_KEPT = 200;

const smtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/** The moods in SMTP's terms. A slow server never greets, so callers time out. */
const GREETINGS = {
  normal: greet => greet(),
  down: greet => greet(smtpError(421, 'Service not available')),
  slow: () => {},
  wrong: greet => greet(smtpError(554, 'No SMTP service here')),
};

/**
 * An SMTP server that keeps what it is sent, and refuses any `.invalid` address.
 * Besides the mood, its control is GET /?to=, which lists the inbox.
 */
export async function startMail({ clock }) {
  const moods = createMoods();
  let inbox = [];
  let lastId = 0;

  async function receive(stream, { envelope }) {
    const { subject, text, html } = await PostalMime.parse(
      await buffer(stream),
    );
    const message = {
      id: ++lastId,
      at: clock.now(),
      to: envelope.rcptTo.map(({ address }) => address).join(', '),
      subject,
      text,
      html,
      link: /^https?:\S+$/m.exec(text)?.[0] ?? null,
      code: /^\d+$/m.exec(text)?.[0] ?? null,
    };
    inbox = [message, ...inbox].slice(0, MOST_KEPT);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, greet) => GREETINGS[moods.current()](greet),
    onRcptTo: ({ address }, session, answer) =>
      answer(
        address.endsWith('.invalid') ? smtpError(550, 'No such mailbox') : null,
      ),
    onData: (stream, session, answer) =>
      receive(stream, session).then(() => answer(), answer),
  });
  // A caller that hangs up midway is reported as an error of the server.
  smtp.on('error', () => {});
  await once(smtp.listen(0, LOOPBACK), 'listening');

  /** Newest first. */
  const messages = to => inbox.filter(message => !to || message.to === to);

  const routes = express
    .Router()
    .use(moods.routes)
    .get('/', (request, response) =>
      response.json({ messages: messages(request.query.to) }),
    );

  return {
    env: { SMTP_URL: `smtp://${LOOPBACK}:${smtp.server.address().port}` },
    routes,
    messages,
    moods,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
