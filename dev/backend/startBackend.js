import { createClients } from '../../server/src/clients.js';
import { createLog } from '../../server/src/platform/log.js';
import { migrate } from '../../server/src/platform/migrations.js';
import { readSettings } from '../../server/src/settings.js';
import { startServer } from '../../server/src/startServer.js';
import { explainDatabaseFault } from './databases.js';
import { localSettings } from './localSettings.js';
import { startOutage } from './loopback.js';

/**
 * The real server, with its real clients pointed at loopback stand-ins.
 * Each of `standIns` is `({ clock }) => ({ env, routes?, stop })`.
 */
export async function startBackend({
  databaseUrl,
  clock,
  standIns: starters = {},
  env: overrides,
  logTo,
}) {
  await migrate(databaseUrl).catch(error => {
    throw error.code
      ? new Error(explainDatabaseFault(error, databaseUrl))
      : error;
  });
  const started = await Promise.all(
    Object.entries(starters).map(async ([name, start]) => [
      name,
      await start({ clock }),
    ]),
  );
  const outage = await startOutage();
  const env = Object.assign(
    localSettings(databaseUrl, outage.port),
    ...started.map(([, standIn]) => standIn.env),
    overrides,
  );
  const settings = readSettings(env);
  const server = await startServer({
    settings,
    clock,
    clients: createClients(settings, clock),
    log: createLog(settings.logLevel, logTo),
  });
  return {
    ...server,
    clock,
    settings,
    /** What a command, such as an import, needs to reach this server. */
    env: { ...env, PUBLIC_URL: server.url },
    standIns: Object.fromEntries(started),
    async stop() {
      await server.stop();
      outage.stop();
      await Promise.all(started.map(([, standIn]) => standIn.stop?.()));
    },
  };
}
