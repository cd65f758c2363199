import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS } from '@zoneahead/core/time/units';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { ErasureService } from '../src/accounts/erasure.service.js';
import { Jobs } from '../src/platform/jobs.js';
import { newAddress, useAccountsServer } from './accountsServer.js';

const { server, post, askFor } = useAccountsServer();

/** Each table, in any schema, with a row that holds one of `traces`. */
async function tablesHolding(traces) {
  const tables = await server.database.rows(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'p') AND NOT relispartition AND relnamespace
       NOT IN ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)`,
  );
  const holding = [];
  for (const { name } of tables) {
    const found = await server.database.row(
      `SELECT 1 FROM ${name} AS each_row WHERE each_row::text LIKE ANY($1)`,
      [traces.map(trace => `%${trace}%`)],
    );
    if (found) holding.push(name);
  }
  return holding;
}

const limitKeyOf = caller =>
  createHash('sha256').update(caller).digest('base64url');

test('deleting an account leaves no trace in any table', async () => {
  const referrer = await server.signUp();
  const { user, api, password, refreshToken } = await server.signUp({
    referralCode: referrer.user.referralCode,
  });
  const friend = await server.signUp({ referralCode: user.referralCode });
  const vehicleId = randomUUID();
  await api
    .post('/vehicles')
    .set('Idempotency-Key', randomUUID())
    .send({ ...OLD_DIESEL, id: vehicleId, insuranceExpiry: '2027-06-01' })
    .expect(201);
  await askFor('sign-in', user.email);
  await server.app
    .get(Jobs)
    .send('erase-expired-sign-ins', { userId: user.id }, { startAfter: 3600 });

  const callers = [user.id, user.email];
  const traces = [
    ...callers,
    ...callers.map(limitKeyOf),
    user.referralCode,
    vehicleId,
  ];
  await api.post('/me/delete').send({ currentPassword: 'a guess' }).expect(403);
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining([
      'users',
      'sessions',
      'email_proofs',
      'referrals',
      'applied_writes',
      'vehicles',
      'reminders',
      'rate_limits',
      'pgboss.job',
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
