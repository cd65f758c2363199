import { createHash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { formatDuration } from '@zoneahead/core/format/amounts';
import { Refusal } from '../http/refusal.js';

/** Counts in PostgreSQL, so that a limit holds across server instances. */
export class RateLimits {
  #database;
  #limiters = new Map();

  constructor(database) {
    this.#database = database;
  }

  /** Spends one of `caller`'s tries under a `{ name, tries, seconds }` rule. */
  async spend(rule, caller) {
    const key = createHash('sha256').update(caller).digest('base64url');
    try {
      await this.#limiterFor(rule).consume(key);
    } catch (outcome) {
      if (outcome.msBeforeNext === undefined) throw outcome;
      const retryAfterS = Math.ceil(outcome.msBeforeNext / 1000);
      throw new Refusal(
        429,
        'too-many-requests',
        `Too many attempts. Try again in ${formatDuration(retryAfterS)}.`,
        { retryAfterS },
      );
    }
  }

  #limiterFor({ name, tries, seconds }) {
    if (!this.#limiters.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: this.#database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: tries,
        duration: seconds,
      });
      this.#limiters.set(name, limiter);
    }
    return this.#limiters.get(name);
  }
}
