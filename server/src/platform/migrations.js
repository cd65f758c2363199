import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies what the database lacks, and gives the names of those applied. */
export async function migrate(databaseUrl) {
  const applied = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return applied.map(migration => migration.name);
}
