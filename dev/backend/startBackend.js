import { createClients } from '../../server/src/clients.js';
import { createLog } from '../../server/src/platform/log.js';
import { migrate } from '../../server/src/platform/migrations.js';
import { readSettings } from '../../server/src/settings.js';
import { startServer } from '../../server/src/startServer.js';
import { startStandIns } from './startStandIns.js';

/** The real server, with its real clients pointed at loopback stand-ins. */
export async function startBackend({
  databaseUrl,
  clock,
  standIns: starters = {},
  env: overrides,
  logTo,
}) {
  await migrate(databaseUrl);
  const outside = await startStandIns(starters, { databaseUrl, clock });
  const env = { ...outside.env, ...overrides };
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
    standIns: outside.standIns,
    async stop() {
      await server.stop();
      await outside.stop();
    },
  };
}
