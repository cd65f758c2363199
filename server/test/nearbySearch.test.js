import fc from 'fast-check';
import { sampleCarParks } from '../../dev/samples/nearby/carParks.js';
import { replaceCarParks } from '../src/parking/parking.sql.js';
import { expectBruteForceMatch } from './nearbySupport.js';
import { useTestServer } from './testServer.js';

const logged = [];
const server = useTestServer({
  env: { LOG_LEVEL: 'info' },
  logTo: { write: line => logged.push(line) },
});

const YORK = { lat: 53.959123, lng: -1.081456 };
const PERTH = { lat: 56.396, lng: -3.437 };

let api;
beforeAll(async () => ({ api } = await server.signUp()));

test('a search finds what measuring to every place would', async () => {
  // London and Essex: dense and sparse, on both sides of the meridian.
  const rows = sampleCarParks().filter(
    ({ lat, lng }) => lat < 52 && lng > -0.6,
  );
  await replaceCarParks(server.database, rows);
  const degrees = (min, max) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map(steps => steps / 1e4);
  const searches = fc.record({
    lat: degrees(51.25, 51.75),
    lng: degrees(-0.5, 0.5),
    radiusM: fc.constantFrom(500, 2000, 5000, 50_000),
  });
  const counts = [];
  for (const search of fc.sample(fc.noBias(searches), {
    seed: 6,
    numRuns: 40,
  })) {
    counts.push(await expectBruteForceMatch(api, 'parking', rows, search));
  }
  expect(counts).toEqual(expect.arrayContaining([0, 200]));
});

describe('opening hours', () => {
  async function carParkAt(time, openingHours, position = YORK) {
    await replaceCarParks(server.database, [
      {
        ...position,
        openingHours,
        placeId: 'a',
        name: 'A',
        kind: 'surface',
        isCustomersOnly: false,
      },
    ]);
    server.clock.set(Date.parse(time));
    const driver = await server.signUp();
    const { body } = await driver.api.post('/parking/search').send(position);
    return body.places[0];
  }

  test.each([
    ['24/7', '2027-01-12T03:00Z', true],
    ['Mo-Su 06:00-00:00', '2027-01-12T23:59Z', true],
    ['Mo 18:00-02:00', '2027-01-12T01:00Z', true],
    ['Mo-Sa 08:00-18:00; SU Off', '2027-01-17T10:00Z', false],
    ['08:00-18:00; PH off', '2027-01-01T10:00Z', false],
    ['sunrise-sunset', '2027-01-12T12:00Z', true],
    ['sunrise-sunset', '2027-01-12T17:30Z', false],
    ['ask at the kiosk', '2027-01-12T10:00Z', null],
    [null, '2027-01-12T10:00Z', null],
  ])('"%s" at %s gives openNow %s', async (hours, time, openNow) => {
    expect(await carParkAt(time, hours)).toMatchObject({ openNow });
  });

  test('are those of a later arrival, when one is given', async () => {
    await carParkAt('2027-01-12T10:00Z', 'Mo-Fr 08:00-18:00');
    const driver = await server.signUp();
    const { body } = await driver.api
      .post('/parking/search')
      .send({ ...YORK, at: '2027-03-06T10:00:00Z' });
    expect(body.places[0].openNow).toBe(false);
    expect(body.places[0].openings[0].from).toBe('2027-03-08T08:00:00.000Z');
  });

  test('follow British Summer Time', async () => {
    expect(await carParkAt('2027-07-06T17:30Z', '08:00-18:00')).toMatchObject({
      openNow: false,
      openings: [
        { from: '2027-07-07T07:00:00.000Z' },
        { to: '2027-07-08T17:00:00.000Z' },
      ],
    });
  });

  test("keep each nation's own bank holidays", async () => {
    const onScottishHoliday = position =>
      carParkAt('2027-08-02T10:00Z', '24/7; PH off', position);
    expect((await onScottishHoliday(PERTH)).openNow).toBe(false);
    expect((await onScottishHoliday(YORK)).openNow).toBe(true);
  });
});

describe.each(['parking', 'fuel', 'partners'])('a %s search', subject => {
  const path = `/${subject}/search`;

  test('needs a signed-in driver, a position and a sane radius', async () => {
    await server.anonymous().post(path).send(YORK).expect(401);
    const { body } = await api
      .post(path)
      .send({ lat: 'north', radiusM: 50_001 })
      .expect(400);
    expect(Object.keys(body.fields).sort()).toEqual(['lat', 'lng', 'radiusM']);
  });

  test('leaves no position in the log', async () => {
    await api.post(path).send(YORK).expect(200);
    expect(logged.join()).toContain(path);
    expect(logged.join()).not.toMatch(/53\.959|1\.081/);
  });
});
