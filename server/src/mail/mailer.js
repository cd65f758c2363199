import { createTransport } from 'nodemailer';

// The app gives up after 15 s, and should hear why before then.
const STEP_TIMEOUT_MS = 6000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(
    {
      url: smtpUrl,
      // A login is never sent to a server that will not encrypt.
      requireTLS: Boolean(new URL(smtpUrl).username),
      connectionTimeout: STEP_TIMEOUT_MS,
      greetingTimeout: STEP_TIMEOUT_MS,
      socketTimeout: STEP_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    send: (address, { subject, text, html }) =>
      transport.sendMail({ to: { address }, subject, text, html }),
  };
}
