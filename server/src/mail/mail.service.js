import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../http/refusal.js';
import { CLIENTS, LOG } from '../platform/injected.js';

const isBadAddress = ({ command, responseCode }) =>
  command === 'RCPT TO' && responseCode >= 500;

// Letters are never queued as jobs, which would store their codes unhashed.
@Injectable()
@Dependencies(CLIENTS, LOG)
export class MailService {
  #underway = new Set();

  constructor({ mailer }, log) {
    Object.assign(this, { mailer, log });
  }

  /** For a letter that the driver is waiting for: they hear if it fails. */
  async send(address, letter) {
    try {
      await this.mailer.send(address, letter);
    } catch (cause) {
      const refusal = isBadAddress(cause)
        ? Refusal.ofField(
            422,
            'undeliverable',
            'email',
            "We can't send to this address. Check its spelling.",
          )
        : new Refusal(
            503,
            'mail-down',
            "We couldn't send the email. Try again shortly.",
          );
      throw refusal.causedBy(cause);
    }
  }

  /** For a letter that must not hold up, or undo, what it reports. */
  sendAside(address, letter) {
    const sending = this.mailer
      .send(address, letter)
      .catch(err => this.log.warn({ err }, 'mail not sent'))
      .finally(() => this.#underway.delete(sending));
    this.#underway.add(sending);
  }

  async finishSending() {
    await Promise.all(this.#underway);
  }

  onApplicationShutdown() {
    return this.finishSending();
  }
}
