import { writeFileSync } from 'node:fs';
import { createServer } from 'vite';
import { runCommand, untilStopped } from '../server/src/commands/runCommand.js';
import { devDatabaseUrl, ensureDatabase } from './backend/databases.js';
import { LOOPBACK, requireFreePort } from './backend/loopback.js';
import { startSampleBackend } from './backend/startSampleBackend.js';
import { createShiftableClock } from './shiftableClock.js';
import { statePath } from './stateFolder.js';
import { TEST_LOGIN } from './testLogin.js';
import { servingOptions, viteConfig } from './viteConfig.js';

const { PREVIEW_PORT = '5173', API_PORT = '3000', VALHALLA_URL } = process.env;

/** `npm run import` reads this file, and so reaches the running server. */
function handSettingsToImporter({ env }) {
  const lines = ['DATABASE_URL', 'PUBLIC_URL', 'ADMIN_TOKEN'].map(
    name => `${name}="${env[name]}"\n`,
  );
  writeFileSync(statePath('import.env'), lines.join(''), { mode: 0o600 });
}

// As in production, a restart of PostgreSQL in mid-job must not end the server.
process.on('unhandledRejection', error => console.error(error));

await runCommand(async () => {
  const databaseUrl = devDatabaseUrl();
  await requireFreePort(PREVIEW_PORT, 'PREVIEW_PORT');
  await requireFreePort(API_PORT, 'API_PORT');
  await ensureDatabase(databaseUrl);

  console.log('Starting ZoneAhead…');
  const backend = await startSampleBackend({
    databaseUrl,
    clock: createShiftableClock(),
    env: { PORT: API_PORT, ...(VALHALLA_URL && { VALHALLA_URL }) },
  });
  handSettingsToImporter(backend);
  const preview = await createServer({
    ...viteConfig({ isDevelopment: true }),
    server: servingOptions(backend, Number(PREVIEW_PORT)),
  });
  await preview.listen();

  const stopped = untilStopped();
  console.log(`
  Preview     http://${LOOPBACK}:${PREVIEW_PORT}
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  API         ${backend.url}

Ctrl-C stops everything.`);

  await stopped;
  await Promise.all([preview.close(), backend.stop()]);
  process.exit(0);
});
