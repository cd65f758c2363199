import { setTimeout as pause } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { Refusal } from '../../http/refusal.js';
import { CLIENTS } from '../../platform/injected.js';
import { RateLimits } from '../../platform/rateLimits.js';

// DVSA allows 15 calls a second, bursts of 10 and 500,000 a day. Five a second
// keeps all three: 10 where two seconds meet, and 432,000 a day.
const ALL_CALLS = { name: 'dvsa', tries: 5, seconds: 1 };
const BACKGROUND_CALLS = { name: 'dvsa-background', tries: 3, seconds: 1 };
const MOST_WAITS = 2;

const unavailable = cause =>
  new Refusal(
    503,
    'dvsa-unavailable',
    "The MOT service isn't answering.",
  ).causedBy(cause);

/** DVSA at a pace that all server instances share. Any failure is a 503. */
@Injectable()
@Dependencies(CLIENTS, RateLimits)
export class PacedDvsa {
  constructor({ dvsa }, rateLimits) {
    Object.assign(this, { dvsa, rateLimits });
  }

  async lookUp(registration, { inBackground } = {}) {
    try {
      if (inBackground) await this.waitTurn(BACKGROUND_CALLS);
      await this.waitTurn(ALL_CALLS);
      return await this.dvsa.lookUp(registration);
    } catch (error) {
      throw unavailable(error);
    }
  }

  async waitTurn(rule) {
    for (let waits = 0; ; waits += 1) {
      try {
        return await this.rateLimits.spend(rule, 'everyone');
      } catch (error) {
        if (!(error instanceof Refusal) || waits === MOST_WAITS) throw error;
        await pause(rule.seconds * SECOND_MS);
      }
    }
  }
}
