import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@zoneahead/core/time/units';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { ReminderRound } from '../src/reminders/reminderRound.js';
import { listReminders } from '../src/reminders/reminders.sql.js';
import { replanReminders } from '../src/reminders/replanReminders.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

let api, user, id;
beforeEach(async () => {
  ({ api, user } = await server.signUp());
  id = randomUUID();
  const vehicle = { ...OLD_DIESEL, id, insuranceExpiry: '2027-01-22' };
  await api.post('/vehicles').send(vehicle).expect(201);
});

const change = changes =>
  api.patch(`/vehicles/${id}`).send(changes).expect(200);
const states = async () =>
  (await listReminders(server.database, id)).map(
    ({ leadDays, state }) => `${leadDays} ${state}`,
  );

test('reminders still ahead are stored for 09:00', async () => {
  const { body } = await api.get(`/vehicles/${id}/reminders`).expect(200);
  expect(body.reminders).toMatchObject([
    { kind: 'insurance', leadDays: 7, fireAt: '2027-01-15T09:00:00.000Z' },
    { dueDate: '2027-01-22', leadDays: 1, state: 'scheduled' },
    { leadDays: -1, fireAt: '2027-01-23T09:00:00.000Z' },
  ]);
});

test('a new date makes the old reminders obsolete, until it is changed back', async () => {
  await change({ insuranceExpiry: '2027-01-14' });
  expect(await states()).toEqual(
    expect.arrayContaining(['1 scheduled', '7 obsolete', '1 obsolete']),
  );
  await change({ insuranceExpiry: '2027-01-22' });
  const live = (await states()).filter(state => !state.endsWith('obsolete'));
  expect(live).toEqual(['7 scheduled', '1 scheduled', '-1 scheduled']);
});

test('a date already past gets one reminder, however often it is saved', async () => {
  await change({ insuranceExpiry: '2026-12-01' });
  await change({ nickname: 'Lapsed' });
  expect(await states()).toEqual([
    '-1 sent',
    '7 obsolete',
    '1 obsolete',
    '-1 obsolete',
  ]);
});

test('switching them off dismisses them, and deleting makes them obsolete', async () => {
  await change({ insuranceReminders: false });
  expect(await states()).toEqual([
    '7 dismissed',
    '1 dismissed',
    '-1 dismissed',
  ]);
  await change({ insuranceReminders: true });
  expect(await states()).toEqual([
    '7 scheduled',
    '1 scheduled',
    '-1 scheduled',
  ]);
  await api.delete(`/vehicles/${id}`).expect(204);
  expect(await states()).toEqual(['7 obsolete', '1 obsolete', '-1 obsolete']);
});

test('new lead days replan what is ahead and leave what was sent', async () => {
  server.clock.advance(3 * DAY_MS);
  await server.app.get(ReminderRound).run();
  await server.database.query(
    "UPDATE users SET insurance_lead_days = '{14,7,3}' WHERE id = $1",
    [user.id],
  );
  await replanReminders(server.database, user.id, server.clock.now());
  expect(await states()).toEqual([
    '7 sent',
    '3 scheduled',
    '1 obsolete',
    '-1 scheduled',
  ]);
});
