import { createHash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { formatDuration } from '@zoneahead/core/format/amounts';
import { Refusal } from '../http/refusal.js';

const keyOf = caller => createHash('sha256').update(caller).digest('base64url');

/** Counts in PostgreSQL, so that a limit holds across server instances. */
export class RateLimits {
  #database;
  #limiters = new Map();

  constructor(database) {
    this.#database = database;
  }

  /** Spends one of `caller`'s tries under a `{ name, tries, seconds }` rule. */
  async spend(rule, caller) {
    try {
      await this.#limiterFor(rule).consume(keyOf(caller));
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

  /** Gives `caller` back all their tries under one rule. */
  async restore(rule, caller) {
    await this.#limiterFor(rule).delete(keyOf(caller));
  }

  /** Removes every count of these callers, whatever its rule. */
  async forget(callers) {
    await this.#database.query(
      'DELETE FROM rate_limits WHERE right(key, 43) = ANY($1)',
      [callers.map(keyOf)],
    );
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
