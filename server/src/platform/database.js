import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { camelCase } from './camelCase.js';

const types = new pg.TypeOverrides();
// pg would turn a DATE into local midnight, which shifts it a day in summer.
types.setTypeParser(pg.types.builtins.DATE, text => text);

/** Plain SQL on a pool. Queries made inside `transaction` join it. */
export class Database {
  #pool;
  #openTransaction = new AsyncLocalStorage();

  /**
   * Each side gives the other up after `patienceMs` of silence, so that a host
   * that vanishes holds neither our connections nor PostgreSQL's locks.
   */
  constructor(url, log, { patienceMs } = {}) {
    this.#pool = new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: 10_000,
      query_timeout: patienceMs,
      idle_in_transaction_session_timeout: patienceMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      types,
    });
    // Unheard, a dropped connection's error event would end the process.
    const noteDrop = err => log?.warn({ err }, 'database connection dropped');
    this.#pool.on('error', () => {});
    this.#pool.on('connect', client => client.on('error', noteDrop));
  }

  /** pg's own result. */
  query(sql, values) {
    return (this.#openTransaction.getStore() ?? this.#pool).query(sql, values);
  }

  /** Every row, with its snake_case columns as camelCase keys. */
  async rows(text, values) {
    const { fields, rows } = await this.query({
      text,
      values,
      rowMode: 'array',
    });
    const keys = fields.map(field => camelCase(field.name));
    return rows.map(row =>
      Object.fromEntries(keys.map((key, column) => [key, row[column]])),
    );
  }

  /** The first row, or null. */
  async row(text, values) {
    return (await this.rows(text, values))[0] ?? null;
  }

  async transaction(work) {
    if (this.#openTransaction.getStore()) return work();
    const client = await this.#pool.connect();
    let isBroken = false;
    try {
      await client.query('BEGIN');
      const result = await this.#openTransaction.run(client, work);
      // After a failed statement, PostgreSQL answers COMMIT by rolling back.
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT') throw new Error('The transaction was aborted');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  /** Runs `work`, outside any transaction, in one instance at a time. */
  inTurn(name, work) {
    return this.transaction(async () => {
      await this.query('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
      return this.#openTransaction.run(null, work);
    });
  }

  close() {
    return this.#pool.end();
  }
}
