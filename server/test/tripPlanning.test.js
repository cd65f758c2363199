import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { seedZones } from '../../dev/seeds/zones.js';
import { startValhalla } from '../../dev/standIns/valhalla/startValhalla.js';
import { useTestServer } from './testServer.js';
import { ACROSS_LONDON, place } from './tripJourneys.js';

const server = useTestServer({
  standIns: { valhalla: startValhalla },
  env: { LOG_LEVEL: 'silent' },
});

const SOHO = place('Soho', 51.5136, -0.134);

let api;
const send = changes =>
  api
    .post('/trips/plan')
    .send({ ...ACROSS_LONDON, vehicle: OLD_DIESEL, ...changes });
const plan = async changes => (await send(changes).expect(200)).body;
const charges = ({ zoneHits }) =>
  Object.fromEntries(zoneHits.map(hit => [hit.zoneId, hit.chargePence]));

beforeAll(async () => ({ api } = await server.signUp()));

test('with no zones imported, no trip is called free', async () => {
  expect((await send().expect(503)).body.code).toBe('no-zones');
});

describe('with zones', () => {
  beforeAll(() => seedZones(server));
  afterEach(() => {
    server.standIns.valhalla.moods.set('normal');
  });

  test('an old diesel pays both London charges, and can go round one', async () => {
    const { direct, avoiding } = await plan();
    expect(charges(direct)).toEqual({
      'london-ccz': 1800,
      'london-ulez': 1250,
      'london-lez': 0,
    });
    expect(direct.totalPence).toBe(3050);
    expect(charges(avoiding)).toEqual({ 'london-ulez': 1250, 'london-lez': 0 });
  });

  test('a zone that does not charge the vehicle is not avoided', async () => {
    const acrossBirmingham = {
      origin: place('Edgbaston', 52.4625, -1.921),
      destination: place('Aston', 52.5, -1.8833),
    };
    expect(await plan(acrossBirmingham)).toMatchObject({
      direct: { totalPence: 800 },
      avoiding: { totalPence: 0 },
    });
    const petrol = await plan({ ...acrossBirmingham, vehicle: CLEAN_PETROL });
    expect(petrol).toMatchObject({ direct: { totalPence: 0 }, avoiding: null });
  });

  test('a zone as large as the ULEZ is driven round', async () => {
    const { direct, avoiding } = await plan({
      origin: place('Borehamwood', 51.6547, -0.2776),
      destination: place('Banstead', 51.3223, -0.2069),
    });
    expect(direct.totalPence).toBe(1250);
    expect(avoiding.totalPence).toBe(0);
    expect(avoiding.via).toContain('M25');
  });

  test('a zone around the destination has no way round', async () => {
    expect(await plan({ destination: SOHO })).toMatchObject({
      direct: { totalPence: 3050 },
      avoiding: null,
      isAvoidanceChecked: true,
    });
  });

  test('the time in the zone counts, not the time of departure', async () => {
    const { direct } = await plan({
      origin: place('Oxford', 51.7595, -1.2665),
      destination: SOHO,
      departAt: '2027-01-12T06:15:00Z',
    });
    expect(direct.zoneHits.at(-1)).toMatchObject({
      zoneId: 'london-ccz',
      enterAt: expect.stringMatching(/^2027-01-12T07:/),
      activeAtDeparture: false,
      chargePence: 1800,
    });
  });

  test('a ban stays out of the total, and is driven round', async () => {
    const { direct, avoiding } = await plan({
      origin: place('Stockbridge', 55.9585, -3.209),
      destination: place('Marchmont', 55.937, -3.1945),
    });
    expect(direct).toMatchObject({
      totalPence: 0,
      prohibited: ['edinburgh-lez'],
    });
    expect(avoiding.prohibited).toEqual([]);
  });

  test('with no vehicle, the price is that of an unconfirmed car', async () => {
    const { direct } = await plan({ vehicle: null });
    expect(direct.totalPence).toBe(3050);
    expect(direct.zoneHits).toContainEqual(
      expect.objectContaining({ zoneId: 'london-ulez', isUnconfirmed: true }),
    );
  });

  test('a lorry is routed and priced as a lorry', async () => {
    const { direct } = await plan({
      vehicle: { ...OLD_DIESEL, category: 'hgv' },
    });
    expect(charges(direct)['london-lez']).toBeGreaterThanOrEqual(10_000);
  });

  test('a toll on the route is named', async () => {
    const { direct } = await plan({
      origin: place('Brentwood', 51.6213, 0.3056),
      destination: place('Sevenoaks', 51.2727, 0.1888),
    });
    expect(direct.tolls).toEqual(['Dartford Crossing']);
  });

  test.each([
    ['outside-uk', 'destination', place('Paris', 48.857, 2.352)],
    ['outside-uk', 'destination', place('Dublin', 53.35, -6.26)],
    ['outside-uk', 'origin', place('Isle of Man', 54.15, -4.48)],
    ['off-road', 'origin', place('Ben Macdui', 57.07, -3.669)],
    ['off-road', 'destination', place('Irish Sea', 53.7, -4)],
  ])('%s is said of the %s (%j)', async (code, end, point) => {
    const { body } = await send({ [end]: point }).expect(422);
    expect(body).toEqual({
      code,
      message: expect.any(String),
      fields: { [end]: body.message },
    });
  });

  test.each(['down', 'wrong'])('an engine that is %s is named', async mood => {
    server.standIns.valhalla.moods.set(mood);
    expect((await send().expect(503)).body.code).toBe('planner-down');
  });

  test.each([
    ['destination', { destination: ACROSS_LONDON.origin }],
    ['origin', { origin: null }],
    ['origin', { origin: undefined }],
    ['origin', { origin: true }],
    ['origin.lat', { origin: { ...SOHO, lat: 'north' } }],
    ['departAt', { departAt: '2027-01-12 10:00' }],
    ['vehicle.category', { vehicle: { category: 'tank' } }],
  ])('a bad %s is refused', async (field, changes) => {
    const { body } = await send(changes).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});
