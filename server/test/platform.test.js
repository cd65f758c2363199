import { Database } from '../src/platform/database.js';
import { isPassingFault } from '../src/platform/databaseFaults.js';
import { createLog } from '../src/platform/log.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

test('a failed transaction leaves nothing behind', async () => {
  const { database } = server;
  const work = database.transaction(async () => {
    await database.query("INSERT INTO rate_limits (key) VALUES ('kept?')");
    await database.query('SELECT 1 / 0').catch(() => {});
  });
  await expect(work).rejects.toThrow('aborted');
  expect(await database.rows('SELECT key FROM rate_limits')).toEqual([]);
});

describe('a silent', () => {
  let impatient;
  beforeAll(() => {
    const { databaseUrl } = server.settings;
    impatient = new Database(databaseUrl, null, { patienceMs: 500 });
  });
  afterAll(() => impatient.close());

  test('database is given up on', async () => {
    const fault = await impatient.query('SELECT pg_sleep(600)').catch(e => e);
    expect(isPassingFault(fault)).toBe(true);
  });

  test('instance loses its locks to another', async () => {
    const lock = 'SELECT pg_advisory_xact_lock(1)';
    const work = impatient.transaction(async () => {
      await impatient.query(lock);
      await server.database.query(lock);
    });
    expect(isPassingFault(await work.catch(error => error))).toBe(true);
  });
});

test('an error is logged without its message or what it carries', () => {
  const lines = [];
  const cause = Object.assign(new Error('Bad row\n    at sam@example.com'), {
    code: '22P02',
    detail: 'sam@example.com',
  });
  const log = createLog('error', { write: line => lines.push(line) });
  log.error({ err: new Error('sam@example.com', { cause }) }, 'failed');
  expect(JSON.parse(lines[0]).err.cause.code).toBe('22P02');
  expect(lines[0]).not.toContain('sam@');
});
