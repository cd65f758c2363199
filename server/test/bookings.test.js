import { randomUUID } from 'node:crypto';
import { CLEAN_PETROL } from '../../dev/samples/vehicles.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

const HERE = { lat: 53.8, lng: -1.55 };
const partner = (id, details) => ({
  id,
  name: `Garage ${id}`,
  ...HERE,
  bookingUrlTemplate: 'https://garage.example/book?reg={registration}',
  ...details,
});

const upload = (body, api = server.admin()) =>
  api.post('/admin/partners').send(body);

let driver;
beforeEach(async () => {
  driver = await server.signUp();
  await upload({ partners: [partner('old')] }).expect(200);
});

async function listed() {
  const { body } = await driver.api.post('/partners/search').send(HERE);
  return body.places.map(place => place.id);
}

describe('a partner upload', () => {
  test('replaces the list, which is served nearest first', async () => {
    const partners = [
      partner('far', { lat: 53.9 }),
      partner('too far', { lat: 55 }),
      partner('near'),
    ];
    await upload({ partners }).expect(200, { count: 3 });
    expect(await listed()).toEqual(['near', 'far']);
  });

  test('with a stray comma says where it is', async () => {
    const { body } = await upload('{"partners":[],}').type('json').expect(400);
    expect(body.message).toBe('The body is not valid JSON at position 15.');
  });

  test('is only for the admin', async () => {
    const body = { partners: [partner('new')] };
    await upload(body, server.anonymous()).expect(401);
    await upload(body, driver.api).expect(401);
    expect(await listed()).toEqual(['old']);
  });

  test.each([
    ['partners', []],
    ['partners', Array.from({ length: 30_001 }, (_, nth) => partner(nth))],
    ['partners', Array(200_000).fill(null)],
    ['partners[1].id', [partner('a'), partner('a')]],
    ['partners[1].name', [partner('a'), partner('b', { name: ' ' })]],
    ['partners[0].lat', [partner('a', { lat: -1.55, lng: 53.8 })]],
    [
      'partners[0].bookingUrlTemplate',
      [
        partner('a', {
          bookingUrlTemplate: 'http://garage.example/{registration}',
        }),
      ],
    ],
  ])(
    'with a fault at %s names it and changes nothing',
    async (field, partners) => {
      const { body } = await upload({ partners }).expect(400);
      expect(Object.keys(body.fields)).toContain(field);
      expect(await listed()).toEqual(['old']);
    },
  );
});

describe('a booking referral', () => {
  let vehicleId;
  beforeEach(async () => {
    vehicleId = randomUUID();
    await driver.api
      .post('/vehicles')
      .send({ id: vehicleId, ...CLEAN_PETROL })
      .expect(201);
  });

  const refer = (api, key = randomUUID()) =>
    api
      .post('/booking-referrals')
      .set('Idempotency-Key', key)
      .send({ vehicleId, partnerId: 'old' });
  const referrals = () =>
    server.database.rows(
      'SELECT user_id, partner_id FROM booking_referrals WHERE vehicle_id = $1',
      [vehicleId],
    );

  test('is stored once, however often the queue sends it', async () => {
    const key = randomUUID();
    const first = await refer(driver.api, key).expect(201);
    await refer(driver.api, key).expect(201, first.body);
    expect(await referrals()).toEqual([
      { userId: driver.user.id, partnerId: 'old' },
    ]);
  });

  test('still counts if it arrives after its partner has left', async () => {
    await upload({ partners: [partner('new')] }).expect(200);
    await refer(driver.api).expect(201);
    expect(await referrals()).toHaveLength(1);
  });

  test("cannot name another driver's vehicle", async () => {
    await refer((await server.signUp()).api).expect(404);
    expect(await referrals()).toEqual([]);
  });
});
