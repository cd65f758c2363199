import { createClients } from './clients.js';
import { runCommand, untilStopped } from './commands/runCommand.js';
import { createLog } from './platform/log.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const clock = { now: Date.now };
  const log = createLog(settings.logLevel);
  const clients = createClients(settings, clock);
  const server = await startServer({ settings, clock, clients, log });
  log.info({ url: server.url }, 'listening');

  const signal = await untilStopped();
  log.info({ signal }, 'stopping');
  await server.stop();
});
