import {
  clearRateLimits,
  createScratchDatabase,
} from '../../dev/backend/databases.js';
import { startBackend } from '../../dev/backend/startBackend.js';
import {
  createShiftableClock,
  TUESDAY_10AM,
} from '../../dev/shiftableClock.js';
import { withCallers } from './callers.js';

/**
 * Gives a test file the real server on a database of its own. Options are
 * those of `startBackend`, and the result holds what that gives once tests run.
 */
export function useTestServer(options) {
  const server = withCallers({});

  let scratch;
  beforeAll(async () => {
    scratch = await createScratchDatabase();
    const clock = createShiftableClock(TUESDAY_10AM);
    Object.assign(
      server,
      await startBackend({ databaseUrl: scratch.url, clock, ...options }),
    );
  }, 180_000);
  beforeEach(async () => {
    server.clock.set(TUESDAY_10AM);
    await clearRateLimits(server.database);
  });
  afterAll(async () => {
    await server.stop?.();
    await scratch?.drop();
  });
  return server;
}
