import { tmpdir } from 'node:os';
import { HOUR_MS } from '@zoneahead/core/time/units';
import { TUESDAY_10AM } from '../../dev/shiftableClock.js';
import { csvTable, csvText } from '../../dev/standIns/fuelFinder/csvFile.js';
import { run } from '../src/fuel/import/command.js';
import { importContent, importPath } from './nearbySupport.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

const LEEDS = { lat: 53.8, lng: -1.55, town: 'Leeds', postcode: 'LS1 1AA' };
const BATH = { lat: 51.38, lng: -2.36, town: 'Bath', postcode: 'BA1 1AA' };

const forecourt = details => ({
  ...LEEDS,
  id: 'subject',
  brand: 'Larkfield',
  street: 'Mill Lane',
  hours: ['06:00', '22:00'],
  ageMs: HOUR_MS,
  pence: { E10: 135.9, E5: 150.9, B7_STANDARD: 144.9 },
  ...details,
});

/** What the subject of each test is judged against. */
const OTHERS = [LEEDS, BATH].flatMap(city =>
  Array.from({ length: 8 }, (_, nth) =>
    forecourt({
      ...city,
      id: `${city.town}-${nth}`,
      lat: city.lat + (nth + 1) / 200,
    }),
  ),
);

const tableWith = (...subjects) =>
  csvTable([...subjects.map(forecourt), ...OTHERS], TUESDAY_10AM);
const TABLE = tableWith({});

const load = content => importContent(server, run, content);
const stored = () =>
  server.database.rows('SELECT * FROM fuel_stations ORDER BY site_id');

async function loadSubject(...subjects) {
  const report = await load(csvText(tableWith(...subjects)));
  const station = (await stored()).find(row => row.siteId === 'subject');
  return { report, station };
}

test('an imported station is served in the FuelStation shape', async () => {
  const { report } = await loadSubject({ postcode: 'ls11aa' });
  expect(report).toMatch(/Imported 17 fuel stations\.$/);
  const { api } = await server.signUp();
  const { body } = await api.post('/fuel/search').send(LEEDS).expect(200);
  expect(body.places).toHaveLength(9);
  expect(body.places[0]).toMatchObject({
    siteId: 'subject',
    brand: 'Larkfield',
    address: 'Mill Lane, Leeds',
    postcode: 'LS1 1AA',
    lat: 53.8,
    lng: -1.55,
    prices: { E10: 1359, E5: 1509, B7: 1449 },
    priceUpdatedAt: '2027-01-12T09:00:00.000Z',
    distanceM: 0,
    openNow: true,
  });
});

test("the older layout gives each price its row's time", async () => {
  const [header] = TABLE;
  const older = TABLE.map(cells =>
    cells.filter((_, column) => !header[column].includes('submission')),
  );
  older[0][0] = 'latest_update_timestamp';
  await load(csvText(older));
  expect((await stored())[0]).toMatchObject({
    b7: 1449,
    b7At: new Date(TUESDAY_10AM),
  });
});

test('a file saved again by a spreadsheet gives the same result', async () => {
  await load(csvText(TABLE));
  const original = await stored();
  const retype = cell =>
    cell
      .replace(/^(true|false)$/, word => word.toUpperCase())
      .replace(/^(-?\d+)\.(\d+)$/, '$1,$2')
      .replace(/^06:00:00$/, '6:00')
      .replace(/^22:00:00$/, '10:00:00 PM');
  const rows = TABLE.map(cells => cells.map(retype).reverse());
  await load(`\ufeff${csvText([['Fuel prices'], [], ...rows, ['', '']], ';')}`);
  expect(await stored()).toEqual(original);
});

test.each([
  ['price given in pounds', { pence: { E10: 1.379 } }, { e10: 1379 }],
  ['price given in tenths of a penny', { pence: { E10: 1339 } }, { e10: 1339 }],
  [
    'E10 and E5 prices swapped',
    { pence: { E10: 151.9, E5: 134.9 } },
    { e10: 1349, e5: 1519 },
  ],
  ['longitude with the wrong sign', { lng: 1.55 }, { lng: -1.55 }],
  [
    'latitude and longitude swapped',
    { lat: -1.55, lng: 53.8 },
    { lat: 53.8, lng: -1.55 },
  ],
  [
    'position in degrees and minutes',
    { lat: 53.48, lng: 1.33 },
    { lat: 53.8, lng: -1.55 },
  ],
])('mends: %s', async (reason, typed, mended) => {
  const { report, station } = await loadSubject(typed);
  expect(station).toMatchObject(mended);
  expect(report).toContain(`Mended 1: ${reason}`);
});

test.each([
  [999.99, 'placeholder in place of a price'],
  [0.1, 'placeholder in place of a price'],
  [1, 'placeholder in place of a price'],
  ['TBC', 'price that is not a number'],
  [104.9, 'price far from the rest'],
  [344.9, 'price far from the rest'],
  [135.9, 'petrol and diesel prices mixed up'],
])('diesel at %s cannot win the badge: %s', async (B7_STANDARD, reason) => {
  const { report, station } = await loadSubject({
    pence: { E10: 135.9, B7_STANDARD },
  });
  expect(station).toMatchObject({ e10: 1359, b7: null });
  expect(report).toContain(`Dropped 1: ${reason}`);
});

test.each([
  ['a warehouse club', 118.9, 127.9],
  ['a motorway', 211.9, 224.9],
])('keeps the prices of %s', async (_, E10, B7_STANDARD) => {
  const { station } = await loadSubject({ pence: { E10, B7_STANDARD } });
  expect([station.e10 / 10, station.b7 / 10]).toEqual([E10, B7_STANDARD]);
});

const ASTRAY = 'station outside the UK or far from its postcode';

test.each([
  [{ isClosed: true }, 'closed station'],
  [{ pence: {} }, 'station with no price'],
  [{ lat: '' }, 'station whose latitude or longitude is not a number'],
  [{ lat: 0, lng: 0 }, ASTRAY],
  [{ lat: BATH.lat, lng: BATH.lng }, ASTRAY],
  [{ lat: 56.5, lng: 0.5 }, ASTRAY],
])('drops a station with %j', async (typed, reason) => {
  const { report, station } = await loadSubject(typed);
  expect(station).toBeUndefined();
  expect(report).toContain(`Dropped 1: ${reason}`);
});

test("drops a station that its town and its district's one other place elsewhere", async () => {
  const wetherby = { town: 'Wetherby', postcode: 'LS22 6AA' };
  const neighbour = { ...wetherby, id: 'neighbour', lat: 53.93, lng: -1.39 };
  expect((await loadSubject(wetherby)).station).toBeDefined();
  expect((await loadSubject(wetherby, neighbour)).station).toBeUndefined();
});

test('a forecourt that registered twice keeps its newer prices', async () => {
  const abandoned = { id: 'old', ageMs: 900 * HOUR_MS, pence: { E10: 125.9 } };
  const { report, station } = await loadSubject(abandoned, {});
  expect(station.e10).toBe(1359);
  expect(report).toContain('Dropped 1: older entry for the same forecourt');
});

test.each([
  [{ brand: 'bp leeds road' }, { brand: 'BP' }],
  [{ brand: 'Sainsburys' }, { brand: "Sainsbury's" }],
  [{ brand: "miller's  garage ltd" }, { brand: "Miller's Garage" }],
  [
    { street: 'Unit 4, Mill Garage, 12, Mill Lane, Leeds' },
    { address: '12 Mill Lane, Leeds' },
  ],
  [{ hours: ['00:00', '00:00'] }, { openingHours: null }],
  [{ hours: null }, { openingHours: '00:00-24:00' }],
])('tidies %j', async (typed, tidied) => {
  expect((await loadSubject(typed)).station).toMatchObject(tidied);
});

const withSlashedDates = (cells, row) =>
  cells.map(cell =>
    row > 2 && cell.includes('GMT') ? '12/01/2027 09:00' : cell,
  );

test.each([
  ['is empty', '', /has no .*node_id.* column/],
  ['has only a header', csvText(TABLE.slice(0, 1)), /nothing to import/],
  [
    'stops part of the way',
    csvText(TABLE).slice(0, -100),
    /cut off in line 18/,
  ],
  [
    'has dates that read two ways',
    csvText(TABLE.map(withSlashedDates)),
    /could not be read.*written like 2027-01-12/s,
  ],
])('a file that %s keeps the old data', async (_, content, cause) => {
  await load(csvText(TABLE));
  await expect(load(content)).rejects.toThrow(cause);
  expect(await stored()).toHaveLength(17);
});

test.each([
  ['no such prices.csv', 'no such file'],
  [tmpdir(), 'is a folder'],
])('a path that is not a file is refused (%#)', async (path, cause) => {
  await expect(importPath(server, run, path)).rejects.toThrow(cause);
});
