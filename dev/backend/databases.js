import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { withRemedy } from '../../server/src/platform/databaseFaults.js';

const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or else `zoneahead_dev` on this machine. */
export function devDatabaseUrl() {
  const address =
    process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/zoneahead_dev';
  const url = URL.parse(address);
  if (!url || url.pathname.length < 2) {
    throw new Error('Set DATABASE_URL as postgres://USER@HOST:PORT/DATABASE.');
  }
  // pg would take the role from $USER, which some machines leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

const nameOf = url => decodeURIComponent(new URL(url).pathname.slice(1));

const sibling = (url, name) =>
  Object.assign(new URL(url), { pathname: name }).href;

async function execute(url, sql) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(url) {
  const create = `CREATE DATABASE ${pg.escapeIdentifier(nameOf(url))}`;
  try {
    await execute(url, 'SELECT 1').catch(error => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return execute(sibling(url, 'postgres'), create);
    });
  } catch (error) {
    throw withRemedy(error, url);
  }
}

/** An empty database beside the development one, for a test or benchmark. */
export async function createScratchDatabase() {
  const name = `zoneahead_test_${randomBytes(6).toString('hex')}`;
  const url = sibling(devDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      execute(sibling(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Tests all call from one address, so they would soon use its tries up. */
export const clearRateLimits = database =>
  database.query('DELETE FROM rate_limits');
