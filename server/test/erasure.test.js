import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS } from '@zoneahead/core/time/units';
import { startDvsa } from '../../dev/standIns/dvsa/startDvsa.js';
import { ErasureService } from '../src/accounts/erasure.service.js';
import { useAccountsServer } from './accountsServer.js';
import { signUpBusyDriver } from './busyDriver.js';
import { newAddress } from './callers.js';
import { driverTables, rowsHolding } from './traces.js';

const { server, post, askFor } = useAccountsServer({
  standIns: { dvsa: startDvsa },
});

const tablesHolding = async traces =>
  Object.keys(await rowsHolding(server.database, traces));

const limitKeyOf = caller =>
  createHash('sha256').update(caller).digest('base64url');

test('deleting an account leaves no trace in any table', async () => {
  const leaver = await signUpBusyDriver(server);
  const { user, api, password, refreshToken } = leaver;
  const friend = await server.signUp({ referralCode: user.referralCode });
  await askFor('sign-in', user.email);

  const traces = [...leaver.traces, ...[user.id, user.email].map(limitKeyOf)];
  await api.post('/me/delete').send({ currentPassword: 'a guess' }).expect(403);
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining([
      ...(await driverTables(server.database)),
      'rate_limits',
    ]),
  );

  await api.post('/me/delete').send({ currentPassword: password }).expect(204);
  expect(await tablesHolding(traces)).toEqual([]);
  await friend.api.get('/me').expect(200);
  const { body } = await post('/auth/refresh', {
    refreshToken,
    accountId: user.id,
  }).expect(401);
  expect(body.code).toBe('account-deleted');
});

test('every user_id column in the schema is deleted with its user', async () => {
  const columns = await server.database.rows(
    `SELECT attrelid::regclass::text AS name, EXISTS (
       SELECT FROM pg_constraint
       WHERE conrelid = attrelid AND attnum = ANY(conkey) AND confdeltype = 'c'
     ) AS cascades
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'user_id' AND relkind = 'r'`,
  );
  expect(columns.map(({ name }) => name)).toContain('sessions');
  expect(columns.filter(({ cascades }) => !cascades)).toEqual([]);
});

test('the nightly job erases expired links and sessions, and no others', async () => {
  const idle = await server.signUp();
  const stranger = newAddress();
  await askFor('sign-in', stranger);
  server.clock.advance(401 * DAY_MS);
  const active = await server.signUp();

  await server.app.get(ErasureService).eraseExpired();
  expect(await tablesHolding([idle.user.id, stranger])).toEqual(['users']);
  expect((await tablesHolding([active.user.id])).sort()).toEqual([
    'email_proofs',
    'sessions',
    'users',
  ]);
});

test('an account is deleted cleanly while its other phones are writing', async () => {
  const { user, api, password } = await server.signUp();
  async function writeUntilRefused() {
    for (;;) {
      const { ok, status } = await api
        .patch('/me')
        .set('Idempotency-Key', randomUUID())
        .send({ motLeadDays: [3] });
      if (!ok) return status;
    }
  }
  const phones = Array.from({ length: 4 }, writeUntilRefused);
  await api.post('/me/delete').send({ currentPassword: password }).expect(204);
  expect(await Promise.all(phones)).toEqual([401, 401, 401, 401]);
  expect(await tablesHolding([user.id])).toEqual([]);
});
