import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createScratchDatabase } from '../../dev/backend/databases.js';
import { startBackend } from '../../dev/backend/startBackend.js';
import {
  createShiftableClock,
  TUESDAY_10AM,
} from '../../dev/shiftableClock.js';

/**
 * Gives a test file the real server on a database of its own. Options are
 * those of `startBackend`, and the result holds what that gives once tests run.
 */
export function useTestServer(options) {
  const as = token =>
    supertest.agent(server.url).auth(token, { type: 'bearer' });
  const server = {
    as,
    anonymous: () => supertest(server.url),
    admin: () => as(server.settings.adminToken),
    /** A new driver: `{ user, password, accessToken, refreshToken, api }`. */
    async signUp(details) {
      const form = {
        name: 'Test Driver',
        email: `${randomUUID()}@example.com`,
        password: randomUUID(),
        ...details,
      };
      const { body } = await server
        .anonymous()
        .post('/auth/sign-up')
        .send(form)
        .expect(201);
      return { ...body, password: form.password, api: as(body.accessToken) };
    },
  };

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
    await server.database.query('DELETE FROM rate_limits');
  });
  afterAll(async () => {
    await server.stop?.();
    await scratch?.drop();
  });
  return server;
}
