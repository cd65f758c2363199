import { localSettings } from './localSettings.js';
import { startOutage } from './loopback.js';

/**
 * Runs each starter, a `({ clock }) => ({ env, routes?, stop })`. The `env` given
 * back is all of the server's settings, with any other outside service down.
 */
export async function startStandIns(starters, { databaseUrl, clock }) {
  const started = await Promise.all(
    Object.entries(starters).map(async ([name, start]) => [
      name,
      await start({ clock }),
    ]),
  );
  const outage = await startOutage();
  return {
    env: Object.assign(
      localSettings(databaseUrl, outage.port),
      ...started.map(([, standIn]) => standIn.env),
    ),
    standIns: Object.fromEntries(started),
    async stop() {
      outage.stop();
      await Promise.all(started.map(([, standIn]) => standIn.stop?.()));
    },
  };
}
