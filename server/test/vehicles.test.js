import { randomUUID } from 'node:crypto';
import { GARAGE_CAP } from '@zoneahead/core/vehicles/garage';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

let api;
beforeEach(async () => {
  ({ api } = await server.signUp());
});

const add = details =>
  api.post('/vehicles').send({ id: randomUUID(), ...OLD_DIESEL, ...details });
const garage = async () => (await api.get('/vehicles')).body.vehicles;

test('a vehicle is stored with a tidy plate and no default taken as an answer', async () => {
  await add({ registration: ' ld12 dsl ', nickname: ' ' }).expect(201);
  await add(CLEAN_PETROL).expect(201);
  expect(await garage()).toMatchObject([
    { ...OLD_DIESEL, nickname: null, zoneCompliant: null, motExempt: false },
    { ...CLEAN_PETROL, zoneCompliant: null, tests: [] },
  ]);
});

test.each([
  ['registration', 'A'],
  ['registration', 'AB12-CDE'],
  ['registration', 'AB12CDEFG'],
  ['registration', null],
  ['category', undefined],
  ['fuelType', 'coal'],
  ['insuranceExpiry', '2027-02-30'],
  ['firstUsedDate', '0212-05-14'],
  ['euroStandard', 9],
  ['nickname', 'x'.repeat(41)],
  ['exemptZoneIds', [null]],
])('%s of %j is refused by name', async (field, value) => {
  const { body } = await add({ [field]: value }).expect(400);
  expect(Object.keys(body.fields)).toEqual([expect.stringContaining(field)]);
  expect(await garage()).toEqual([]);
});

test('of several racing copies of a plate, one is added', async () => {
  const replies = await Promise.all(Array.from({ length: 6 }, () => add()));
  const refused = replies.filter(({ status }) => status === 409);
  expect(refused.map(({ body }) => body.message)).toEqual(
    Array(5).fill('Already in your garage'),
  );
  expect(await garage()).toHaveLength(1);
});

test('a replayed write is not taken for a duplicate', async () => {
  const [id, key] = [randomUUID(), randomUUID()];
  const send = () => add({ id }).set('Idempotency-Key', key).expect(201);
  expect((await send()).body).toEqual((await send()).body);
});

test('a deleted vehicle can be deleted twice and added again', async () => {
  const { body: first } = await add({ nickname: 'Old faithful' });
  await api.delete(`/vehicles/${first.id}`).expect(204);
  await api.delete(`/vehicles/${first.id}`).expect(204);
  await api.patch(`/vehicles/${first.id}`).send({ autoPay: true }).expect(404);
  await add().expect(201);
  expect(await garage()).toMatchObject([{ nickname: null }]);
});

test('changes made at once each keep their own field', async () => {
  const { body } = await add({ zoneCompliant: true });
  const changes = [
    { nickname: "Mum's <b>car</b>" },
    { zoneCompliant: null },
    { exemptZoneIds: ['london-ulez'] },
    { euroStandard: 5 },
  ];
  await Promise.all(
    [...changes, { registration: 'NEW1', lookupStatus: 'ok' }].map(change =>
      api.patch(`/vehicles/${body.id}`).send(change).expect(200),
    ),
  );
  expect(await garage()).toEqual([Object.assign(body, ...changes)]);
});

test("another driver's vehicle is out of reach, but not its plate", async () => {
  const { body: vehicle } = await add();
  const owner = api;
  ({ api } = await server.signUp());
  const path = `/vehicles/${vehicle.id}`;
  await api.get(path).expect(404);
  await api.get(`${path}/reminders`).expect(404);
  await api.post(`${path}/refresh`).expect(404);
  await api.patch(path).send({ nickname: 'Mine' }).expect(404);
  await api.delete(path).expect(404);
  await add({ id: vehicle.id }).expect(409);
  await add().expect(201);
  expect((await owner.get(path)).body).toEqual(vehicle);
});

test('a full garage takes no more, even in a race', async () => {
  const replies = await Promise.all(
    Array.from({ length: GARAGE_CAP + 3 }, (_, n) =>
      add({ registration: `CAP${n}` }),
    ),
  );
  const refused = replies.filter(({ body }) => body.code === 'garage-full');
  expect(refused).toHaveLength(3);
  expect(await garage()).toHaveLength(GARAGE_CAP);
});
