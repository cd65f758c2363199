import { readFile, rm, writeFile } from 'node:fs/promises';
import axios from 'axios';
import { Database } from '../server/src/platform/database.js';
import { withRemedy } from '../server/src/platform/databaseFaults.js';
import { useScripts } from '../server/test/production/processes.js';
import { createScratchDatabase } from './backend/databases.js';
import { listenOnLoopback, LOOPBACK, startOutage } from './backend/loopback.js';
import { statePath } from './stateFolder.js';
import { TEST_LOGIN } from './testLogin.js';

const IMPORT_SETTINGS = statePath('import.env');

const run = useScripts();
let scratch;
let outage;
let env;
let developersSettings;

async function freePort() {
  const { port, stop } = await listenOnLoopback();
  await stop();
  return port;
}

beforeAll(async () => {
  developersSettings = await readFile(IMPORT_SETTINGS).catch(() => null);
  scratch = await createScratchDatabase();
  outage = await startOutage();
  env = {
    DATABASE_URL: scratch.url,
    API_PORT: 0,
    PREVIEW_PORT: await freePort(),
  };
});
afterAll(async () => {
  outage.stop();
  await scratch.drop();
  if (developersSettings) await writeFile(IMPORT_SETTINGS, developersSettings);
  else await rm(IMPORT_SETTINGS, { force: true });
});

const databaseWith = parts => ({
  DATABASE_URL: Object.assign(new URL(scratch.url), parts).href,
});

test.each([
  [
    'an unreachable database',
    () => databaseWith({ host: `${LOOPBACK}:${outage.port}` }),
    'start it, or set DATABASE_URL',
  ],
  [
    'a missing role',
    () => databaseWith({ username: 'zoneahead_nobody' }),
    'createuser --createdb',
  ],
  ['a busy port', () => ({ API_PORT: outage.port }), 'set API_PORT'],
])('%s gets one line with the fix', async (_, spoil, fix) => {
  const { code, output } = await run('dev', { ...env, ...spoil() }).ended;
  expect(output.trim().split('\n')).toEqual([expect.stringContaining(fix)]);
  expect(code).toBe(1);
});

// Making a role with too few rights would take a superuser.
test.each([
  ['permission denied to create database', /^.*ALTER ROLE .+ CREATEDB.*$/],
  [
    'Unable to ensure migrations table: error: permission denied for schema public\n    at run',
    /^.*ALTER DATABASE .+ OWNER TO.*$/,
  ],
])('a missing right gets one line with the fix (%#)', (message, line) => {
  expect(withRemedy(new Error(message), scratch.url).message).toMatch(line);
});

test('Ctrl-C stops everything, and the next start seeds only what is unfinished', async () => {
  const database = new Database(scratch.url);
  async function useThenStop() {
    const dev = run('dev', env);
    const [, preview] = await dev.printed(/Preview +(\S+)/);
    await axios.post(`${preview}/api/auth/sign-in`, TEST_LOGIN);
    expect((await dev.signal('SIGINT')).code).toBe(0);
    await expect(axios.get(preview)).rejects.toThrow();
    return database.row(
      `SELECT (SELECT count(*)::int FROM vehicles) AS vehicles,
              EXISTS (SELECT FROM car_parks) AS has_car_parks`,
    );
  }

  expect(await useThenStop()).toEqual({ vehicles: 3, hasCarParks: true });
  await database.query(
    "DELETE FROM car_parks; DELETE FROM dev_seeds WHERE name = 'garage'",
  );
  expect(await useThenStop()).toEqual({ vehicles: 3, hasCarParks: false });
  await database.close();
}, 300_000);
