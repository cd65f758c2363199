import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../backend/loopback.js';

const MOST_KEPT = 200;

/** down turns callers away; slow never greets them, so they time out. */
const MODES = ['up', 'down', 'slow'];

const smtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/** An SMTP server that keeps what it is sent. It refuses any `.invalid` address. */
export async function startMail({ clock }) {
  let mode = 'up';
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
    onConnect(session, greet) {
      if (mode === 'up') greet();
      if (mode === 'down') greet(smtpError(421, 'Service not available'));
    },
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
  const setMode = next => (mode = next);

  const routes = express
    .Router()
    .get('/', (request, response) =>
      response.json({
        mode,
        modes: MODES,
        messages: messages(request.query.to),
      }),
    )
    .put('/mode', (request, response) => {
      if (!MODES.includes(request.body?.mode)) return response.sendStatus(400);
      setMode(request.body.mode);
      response.sendStatus(204);
    });

  return {
    env: { SMTP_URL: `smtp://${LOOPBACK}:${smtp.server.address().port}` },
    routes,
    messages,
    setMode,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
