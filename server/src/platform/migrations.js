import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { withRemedy } from './databaseFaults.js';

const FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));
const NO_SUCH_TABLE = '42P01';

/** Applies what the database lacks, and gives the names of those applied. */
export async function migrate(databaseUrl) {
  try {
    const applied = await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
      },
      dir: FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return applied.map(migration => migration.name);
  } catch (error) {
    throw withRemedy(error.cause ?? error, databaseUrl);
  }
}

/** A database that is ahead passes, so old instances run during an upgrade. */
export async function requireMigrated(database) {
  const applied = await database
    .rows('SELECT name FROM migrations')
    .catch(error =>
      error.code === NO_SUCH_TABLE ? [] : Promise.reject(error),
    );
  const isApplied = file => applied.some(row => row.name === parse(file).name);
  if (!(await readdir(FOLDER)).every(isApplied)) {
    throw new Error('The database is not up to date: run "npm run migrate".');
  }
}
