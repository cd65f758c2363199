import PgBoss from 'pg-boss';

const RETRIES = { retryLimit: 5, retryDelay: 60, retryBackoff: true };

/** Background jobs. A job can run twice, so its effect must be repeatable. */
export class Jobs {
  #boss;
  #database;
  #log;

  constructor(database, log) {
    this.#database = database;
    this.#log = log;
    // Sharing our connections lets a job commit with the write that sent it.
    this.#boss = new PgBoss({
      db: { executeSql: (sql, values) => database.query(sql, values) },
    });
    this.#boss.on('error', err => log.error({ err }, 'job queue failed'));
  }

  start() {
    return this.#setUp(() => this.#boss.start());
  }

  // Instances that create queues at the same moment deadlock.
  #setUp(step) {
    return this.#database.inTurn('job queues', step);
  }

  /** `cron` is in London time; other options are pg-boss queue options. */
  async define(name, handle, { cron, ...options } = {}) {
    await this.#setUp(() =>
      this.#boss.createQueue(name, { ...RETRIES, ...options }),
    );
    await this.#boss.work(name, async () => {
      try {
        await handle();
      } catch (err) {
        this.#log.error({ err, job: name }, 'job failed');
        // pg-boss stores what is thrown, and a client's error holds its keys.
        throw new Error(`${name} failed`);
      }
    });
    if (cron) {
      await this.#boss.schedule(name, cron, {}, { tz: 'Europe/London' });
    } else {
      await this.#boss.unschedule(name);
    }
  }

  /** A job carries no data, so the queue never holds anything of a driver's. */
  send(name) {
    return this.#boss.send(name, {});
  }

  stop() {
    return this.#boss.stop({ timeout: 10_000 });
  }
}
