import { createClients } from './clients.js';
import { runCommand, untilStopped } from './commands/runCommand.js';
import { createLog, logStrayErrors } from './platform/log.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const clock = { now: Date.now };
  const log = createLog(settings.logLevel);
  logStrayErrors(log);
  const clients = createClients(settings, clock);
  const server = await startServer({ settings, clock, clients, log });
  const stopped = untilStopped();
  log.info({ url: server.url }, 'listening');

  log.info({ signal: await stopped }, 'stopping');
  await server.stop();
  // A job that was given up on may still be waiting for an outside service.
  process.exit(0);
});
