import pg from 'pg';
import {
  clearRateLimits,
  createScratchDatabase,
} from '../../../dev/backend/databases.js';
import { startStandIns } from '../../../dev/backend/startStandIns.js';
import { Database } from '../../src/platform/database.js';
import { Jobs } from '../../src/platform/jobs.js';
import { readSettings } from '../../src/settings.js';
import { withCallers } from '../callers.js';
import { startDatabaseRelay } from './databaseRelay.js';
import { until, useScripts } from './processes.js';

const HEAP_CAP = '--max-old-space-size=256';

/**
 * Gives a test file what an operator has: a migrated database, settings that
 * point at the `standIns`, and the production scripts, each under a heap cap.
 */
export function useDeployment(standIns = {}) {
  const runScript = useScripts();
  let scratch;
  let outside;
  const site = {
    run: (script, env, args) =>
      runScript(script, { ...site.env, NODE_OPTIONS: HEAP_CAP, ...env }, args),

    /** One more instance of the server, once it is listening. */
    async start(overrides) {
      const env = { ...site.env, ...overrides };
      const instance = site.run('start', env);
      const [, url] = await instance.printed(/"url":"(.+?)"/);
      const settings = readSettings(env);
      return withCallers(Object.assign(instance, { url, env, settings }));
    },

    /** Queues a job, and gives its state once that is one of `states`. */
    async runJob(name, states = ['completed', 'failed']) {
      const id = await until(() => new Jobs(site.database).send(name));
      const { state } = await until(() =>
        site.database.row(
          'SELECT state FROM pgboss.job WHERE id = $1 AND state = ANY($2)',
          [id, states],
        ),
      );
      return state;
    },

    /**
     * Runs `begin`, then `interrupt(pid)` once that connection is held up writing
     * to `table`. Gives the result or error of what began.
     */
    async midWrite(table, begin, interrupt) {
      const holder = new pg.Client(scratch.url);
      await holder.connect();
      let outcome;
      try {
        await holder.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
        outcome = Promise.resolve(begin()).catch(error => error);
        const { pid } = await until(() =>
          site.database.row(
            `SELECT pid FROM pg_locks JOIN pg_database ON database = oid
             WHERE datname = current_database()
               AND relation = $1::regclass AND NOT granted`,
            [table],
          ),
        );
        await interrupt(pid);
      } finally {
        await holder.end();
      }
      return outcome;
    },
  };

  beforeAll(async () => {
    scratch = await createScratchDatabase();
    site.database = new Database(scratch.url);
    site.line = await startDatabaseRelay(scratch.url);
    outside = await startStandIns(standIns, {
      databaseUrl: site.line.url,
      clock: { now: Date.now },
    });
    site.standIns = outside.standIns;
    site.env = { ...outside.env, LOG_LEVEL: 'info' };
    expect(await site.run('migrate').ended).toMatchObject({ code: 0 });
  }, 180_000);
  beforeEach(async () => {
    site.line.mend();
    await clearRateLimits(site.database);
  });
  afterAll(async () => {
    site.line?.stop();
    await Promise.all([outside?.stop(), site.database?.close()]);
    await scratch?.drop();
  });
  return site;
}
