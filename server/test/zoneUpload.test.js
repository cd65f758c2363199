import { assessZone } from '@zoneahead/core/zones/assessZone';
import { unpackZones } from '@zoneahead/core/zones/tableFormat';
import { seedZones } from '../../dev/seeds/zones.js';
import { ZonesService } from '../src/zones/zones.service.js';
import { useTestServer } from './testServer.js';
import {
  boxRing,
  polygonOf,
  squareAround,
  tangleAround,
} from './zoneShapes.js';

const server = useTestServer();

const YORK = { lat: 53.96, lng: -1.08 };
const CAR_CHARGE = {
  vehicleCategory: 'car',
  noncompliantOnly: true,
  amountPence: 650,
};
const VAN_CHARGE = { ...CAR_CHARGE, vehicleCategory: 'van' };
const PLAIN_ZONE = {
  id: 'york-caz',
  name: 'York Clean Air Zone',
  type: 'CAZ',
  classLetter: 'D',
  polygon: squareAround(YORK, 2),
  schedule: [{ days: [1, 2, 3, 4, 5, 6, 7], start: '7:00', end: '23:59' }],
  excludedDates: ['2027-12-25'],
  charges: [CAR_CHARGE],
  notes: 'Inside the walls.',
  version: 1,
  updatedAt: '2027-01-01T00:00:00Z',
};

const editorsTable = async () =>
  (await server.admin().get('/admin/zones').expect(200)).body;
const send = body => server.admin().post('/admin/zones').send(body);
const upload = async (...zones) =>
  send({ version: (await editorsTable()).version, zones });
const download = () => server.anonymous().get('/zones');
const onPhone = async id =>
  unpackZones((await download()).body).find(zone => zone.id === id);

beforeEach(async () => {
  await server.database.query('DELETE FROM zones');
  await seedZones(server);
});

test('only the admin token reads or changes the editable table', async () => {
  const { api } = await server.signUp();
  for (const caller of [server.anonymous(), api]) {
    await caller.get('/admin/zones').expect(401);
    await caller
      .post('/admin/zones')
      .send({ version: 1, zones: [] })
      .expect(401);
  }
});

test('a zone with only the basic fields is served and priced', async () => {
  expect((await upload(PLAIN_ZONE)).body.changed).toEqual(['york-caz']);
  const york = await onPhone('york-caz');
  const pence = time => assessZone(york, null, Date.parse(time)).pence;
  expect(pence('2027-01-17T23:59:30Z')).toBe(650);
  expect(pence('2027-01-18T06:59:00Z')).toBe(0);
  expect(pence('2027-12-25T12:00:00Z')).toBe(0);
  expect(york.centre.lat).toBeCloseTo(YORK.lat);
  expect(await onPhone('london-ccz')).toBeDefined();
});

test('a renamed zone is spoken by its new name', async () => {
  await upload(PLAIN_ZONE);
  await upload({ id: 'york-caz', name: 'York Walls Zone' });
  expect((await onPhone('york-caz')).spokenName).toBe('York Walls Zone');
});

test.each([
  ['van', [{ ...CAR_CHARGE, amountPence: 700 }]],
  ['car', [{ ...CAR_CHARGE, validFrom: '2027-03-01' }, VAN_CHARGE]],
])('only a whole zone can drop its %s charge', async (category, charges) => {
  const york = { ...PLAIN_ZONE, version: null };
  await upload({ ...york, charges: [CAR_CHARGE, VAN_CHARGE] });
  expect((await upload({ id: york.id, charges })).body.message).toContain(
    `This would make ${category} free today`,
  );
  expect((await upload({ ...york, charges })).body.changed).toEqual([york.id]);
});

test('a phone gets 304 until the table changes', async () => {
  const { headers } = await download().expect('Content-Encoding', 'gzip');
  const again = () =>
    download().set({
      'If-None-Match': headers.etag,
      'Cache-Control': 'no-cache',
    });
  await again().expect(304);
  expect((await send(await editorsTable())).body.changed).toEqual([]);
  await again().expect(304);
  await upload({ id: 'bath-caz', penaltyPence: 13000 });
  await again().expect(200);
  expect(await onPhone('bath-caz')).toMatchObject({
    penaltyPence: 13000,
    version: 2,
  });
});

test('another instance sees an upload at once, and otherwise keeps its index', async () => {
  const other = new ZonesService(server.database, server.clock);
  const before = await other.current();
  expect(await other.current()).toBe(before);
  await upload(PLAIN_ZONE);
  expect((await other.current()).index.zonesAt(YORK)).toEqual(['york-caz']);
});

test('of two uploads made from one version, only one lands', async () => {
  const { version } = await editorsTable();
  const replies = await Promise.all(
    ['One', 'Two'].map(notes =>
      send({ version, zones: [{ id: 'bath-caz', notes }] }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await editorsTable()).version).toBe(version + 1);
});

test('an old copy of one zone is refused too', async () => {
  const [stale] = (await editorsTable()).zones;
  await upload({ id: stale.id, notes: 'Newer' });
  expect((await upload(stale)).body.code).toBe('outdated');
});

const hours = change => ({
  schedule: [{ ...PLAIN_ZONE.schedule[0], ...change }],
});
const charge = change => ({ charges: [{ ...CAR_CHARGE, ...change }] });
const [SW, NW, NE, SE] = boxRing([-1.1, 53.9, -1, 54]);

test.each([
  ['type', { type: 'TOLL' }, 'Use one of CCZ'],
  ['name', { name: ' ' }, 'required'],
  ['schedule', { schedule: [] }, 'at least one window'],
  ['schedule[0].end', hours({ end: '6pm' }), 'HH:mm'],
  ['schedule[0].days[0]', hours({ days: ['Mon'] }), '0 to 7'],
  ['excludedDates[0]', { excludedDates: ['25/12/2027'] }, 'YYYY-MM-DD'],
  ['charges[0].amountPence', charge({ amountPence: 12.5 }), 'whole pence'],
  [
    'charges[0].vehicleCategory',
    charge({ vehicleCategory: 'tank' }),
    'car, van',
  ],
  [
    'charges[0]',
    charge({ validUntil: '2027-03-01' }),
    'Not a field: validUntil',
  ],
  ['charges[0]', charge({ latePence: 600 }), 'more than amountPence'],
  ['charges[0]', { charges: [null] }, 'null'],
  ['charges', { charges: [CAR_CHARGE, CAR_CHARGE] }, 'prices for car overlap'],
  ['charges', { charges: 'free' }, 'Give a list'],
  ['paymentUrl', { paymentUrl: 'www.york.example' }, 'https://'],
  ['polygon', { polygon: null }, 'Give a polygon'],
  [
    'polygon',
    { polygon: { type: 'Point', coordinates: SW } },
    'no GeoJSON Polygon',
  ],
  [
    'polygon',
    { polygon: polygonOf([SW, NW, NE, SE]) },
    'end at its first point',
  ],
  [
    'polygon',
    { polygon: polygonOf([SW, NE, NW, SE, SW]) },
    'Self-intersection',
  ],
  ['polygon', { polygon: tangleAround(SW) }, 'tangled'],
  [
    'polygon',
    { polygon: squareAround({ lat: -1.08, lng: 53.96 }, 1) },
    'latitude first',
  ],
  [
    'polygon',
    { polygon: squareAround({ lat: 48.86, lng: 2.35 }, 1) },
    'outside the UK',
  ],
])(
  'a bad %s is named, and the whole upload changes nothing (%#)',
  async (field, change, words) => {
    const before = await editorsTable();
    const { status, body } = await upload(
      { id: 'bath-caz', notes: 'A good change' },
      { ...PLAIN_ZONE, ...change },
    );
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      [`york-caz.${field}`]: expect.stringContaining(words),
    });
    expect(await editorsTable()).toEqual(before);
  },
);

test('a zone that is repeated, unnamed or outside the envelope is refused', async () => {
  expect(
    (await upload(PLAIN_ZONE, PLAIN_ZONE, {}, 'york')).body.fields,
  ).toEqual({
    'york-caz.id': 'This zone is in the upload twice',
    'zones[2].id': 'Give the zone an id',
    'zones[3]': 'Give each zone as an object',
  });
  for (const bare of [PLAIN_ZONE, [PLAIN_ZONE]]) {
    const { body } = await send(bare).expect(400);
    expect(body.message).toContain('zones: [...]');
  }
});

test('a slip in hand-edited JSON is refused with its position', async () => {
  const { body } = await send('{"version":1,"zones":[],}').expect(400);
  expect(body.message).toMatch(/not valid JSON.*position 24/);
});

test('overlapping parts of an uploaded outline are joined', async () => {
  const parts = [YORK, { ...YORK, lng: -1.07 }].map(at => squareAround(at, 2));
  await upload({
    ...PLAIN_ZONE,
    polygon: { type: 'GeometryCollection', geometries: parts },
  });
  expect((await onPhone('york-caz')).polygon.coordinates).toHaveLength(1);
});

test('a table too large for a phone is refused', async () => {
  const wordy = Array(20).fill('x'.repeat(300));
  const zones = Array.from({ length: 130 }, (_, number) => ({
    ...PLAIN_ZONE,
    id: `zone-${number}`,
    restrictions: wordy,
    exemptions: wordy,
  }));
  expect((await upload(...zones)).status).toBe(413);
  expect((await editorsTable()).zones).toHaveLength(16);
});

test("the editor's outline replaces a sample", async () => {
  const durham = (await editorsTable()).zones.find(
    ({ id }) => id === 'durham-ruc',
  );
  await upload({ ...durham, polygon: squareAround(durham.centre, 0.2) });
  expect([durham.isSample, (await onPhone('durham-ruc')).isSample]).toEqual([
    true,
    false,
  ]);
});
