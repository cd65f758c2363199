import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listenOnLoopback } from '../../dev/backend/loopback.js';
import { seedZones } from '../../dev/seeds/zones.js';
import { BOUNDARY_SOURCES } from '../data/boundarySources.js';
import { ZONE_CATALOGUE } from '../data/zoneCatalogue.js';
import { run } from '../src/zones/import/command.js';
import { useTestServer } from './testServer.js';
import {
  boxAround,
  boxRing,
  polygonOf,
  squareAround,
  zippedShapefile,
} from './zoneShapes.js';

const server = useTestServer();

const BRISTOL = ZONE_CATALOGUE.find(({ id }) => id === 'bristol-caz');
const BRISTOL_OUTLINE = squareAround(BRISTOL.centre, 3.26);
const BRISTOL_FILE = { 'bristol-caz.geojson': JSON.stringify(BRISTOL_OUTLINE) };
const GREATER_LONDON_ON_GRID = [510_000, 160_000, 549_100, 199_100];
const CENTRAL_LONDON_ON_GRID = [528_000, 178_000, 532_620, 182_620];

const table = async () => (await server.admin().get('/admin/zones')).body;
const stored = async id => (await table()).zones.find(zone => zone.id === id);
const upload = async (zone, options) => {
  const { version } = await table();
  await server
    .admin()
    .post('/admin/zones')
    .send({ version, zones: [zone], ...options })
    .expect(200);
};

/** What the command prints, then its failure if it has one. */
async function runImport(options) {
  const lines = [];
  const print = line => lines.push(line);
  await run({ env: server.env, print, ...options }).catch(error =>
    print(`FAILED: ${error.message}`),
  );
  return lines.join('\n');
}

async function importFiles(files) {
  const folder = mkdtempSync(join(tmpdir(), 'zones-'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(folder, name), content);
  }
  const output = await runImport({ args: [folder] });
  rmSync(folder, { recursive: true });
  return output;
}

beforeEach(() => server.database.query('DELETE FROM zones'));

test('a first import loads the whole catalogue, and zones with no file are not covered', async () => {
  const output = await importFiles({
    ...BRISTOL_FILE,
    'bath-caz.gpkg': '',
    'brum.geojson': '{}',
  });
  expect(output).toMatch(/portsmouth-caz +Not covered/);
  expect(output).toMatch(/Not read.*: bath-caz.gpkg, brum.geojson/);
  const { zones } = await table();
  expect(zones).toHaveLength(16);
  expect(zones.filter(zone => zone.polygon || zone.isSample)).toMatchObject([
    { id: 'bristol-caz', isSample: false },
  ]);
  expect(await importFiles(BRISTOL_FILE)).toContain('0 zones changed');
});

test('National Grid files are converted, and the LEZ takes the ULEZ outline', async () => {
  const output = await importFiles({
    'London ULEZ.ZIP': await zippedShapefile(GREATER_LONDON_ON_GRID),
    'london-ccz.json': `\ufeff${JSON.stringify(polygonOf(boxRing(CENTRAL_LONDON_ON_GRID)))}`,
  });
  expect(output).not.toContain('FAILED');
  const [ccz, ulez, lez] = (await table()).zones;
  expect(ccz.polygon.coordinates[0][0][0]).toEqual([
    expect.closeTo(-0.158, 2),
    expect.closeTo(51.486, 2),
  ]);
  expect(lez.polygon).toEqual(ulez.polygon);
  expect(lez.boundaryCredit).toContain('TfL Open Data');
});

test('overlapping features are joined, and slivers dropped', async () => {
  const [west, south, east, north] = boxAround(BRISTOL.centre, 3.26);
  const features = [
    [west, south, east - 0.01, north],
    [west + 0.01, south, east, north],
    boxAround({ lat: 51.5, lng: -2.5 }, 0.000004),
  ].map(box => ({ type: 'Feature', geometry: polygonOf(boxRing(box)) }));
  await importFiles({
    'bristol-caz.geojson': JSON.stringify({
      type: 'FeatureCollection',
      features,
    }),
  });
  expect((await stored('bristol-caz')).polygon.coordinates).toHaveLength(1);
});

test.each([
  ['about 3.26 km²', JSON.stringify(squareAround(BRISTOL.centre, 3.05))],
  [
    'somewhere else',
    JSON.stringify(squareAround({ lat: 51.38, lng: -2.36 }, 3.26)),
  ],
  [
    'outside the UK',
    JSON.stringify(squareAround({ lat: 48.86, lng: 2.35 }, 3.26)),
  ],
  ['no GeoJSON Polygon', '{"error":{"code":499}}'],
  ['neither GeoJSON', '<html>Moved</html>'],
  ['zip is damaged', 'PK, cut short'],
])('a file refused as "%s" keeps the last boundary', async (words, content) => {
  await importFiles(BRISTOL_FILE);
  const before = await table();
  const output = await importFiles({ 'bristol-caz.geojson': content });
  expect(output).toMatch(new RegExp(`Kept its last boundary .*${words}`));
  expect(output).toContain('FAILED: No usable boundary came for bristol-caz.');
  expect(await table()).toEqual(before);
});

test('a folder with no boundary, or two for one zone, changes nothing', async () => {
  expect(await importFiles({ 'notes.txt': '' })).toContain('holds no boundary');
  expect(
    await importFiles({ ...BRISTOL_FILE, 'bristol-caz.zip': '' }),
  ).toContain('Keep only one of');
  expect(await runImport({ args: ['my', 'zones'] })).toContain('one folder');
  expect((await table()).zones).toEqual([]);
});

test("downloads try a zone's next address, and one publisher's failure spares the rest", async () => {
  const bodies = {
    '/bristol': JSON.stringify(BRISTOL_OUTLINE),
    '/ulez': await zippedShapefile(GREATER_LONDON_ON_GRID),
  };
  const tokensSeen = new Set();
  const publisher = await listenOnLoopback(({ url, headers }, response) => {
    tokensSeen.add(headers.authorization);
    response.writeHead(url in bodies ? 200 : 503).end(bodies[url]);
  });
  const from = (id, ...paths) => ({
    [id]: {
      ...BOUNDARY_SOURCES[id],
      urls: paths.map(path => publisher.url + path),
    },
  });
  const output = await runImport({
    args: [],
    sources: {
      ...from('london-ulez', '/down', '/ulez'),
      ...from('london-lez'),
      ...from('bristol-caz', '/bristol'),
      ...from('bath-caz', '/down'),
    },
  });
  await publisher.stop();

  expect(output).toMatch(/bath-caz +Not covered .*503/);
  const covered = (await table()).zones.filter(zone => zone.polygon);
  expect(covered.map(zone => zone.id)).toEqual([
    'london-ulez',
    'london-lez',
    'bristol-caz',
  ]);
  expect([...tokensSeen]).toEqual([undefined]);
});

test('an import replaces a sample, and seeding again does not bring it back', async () => {
  await seedZones(server);
  await importFiles(BRISTOL_FILE);
  await seedZones(server);
  expect((await stored('bristol-caz')).isSample).toBe(false);
  expect((await stored('oxford-zez')).isSample).toBe(true);
});

describe("the editor's corrections", () => {
  const id = 'bristol-caz';
  const pricedAt = prices =>
    BRISTOL.charges.map(charge => ({
      ...charge,
      amountPence: prices[charge.vehicleCategory] ?? charge.amountPence,
    }));
  const importNewerCatalogue = (prices, changes) =>
    upload({ id, charges: pricedAt(prices), ...changes }, { isImport: true });
  const prices = async () =>
    Object.fromEntries(
      (await stored(id)).charges.map(charge => [
        charge.vehicleCategory,
        charge.amountPence,
      ]),
    );

  beforeEach(async () => {
    await importFiles(BRISTOL_FILE);
    await upload({ id, charges: pricedAt({ car: 1100 }) });
  });

  test('outlive an import, which says so', async () => {
    expect(await importFiles(BRISTOL_FILE)).toContain(
      "Kept the editor's pricesAsOf, charges.car",
    );
    expect((await prices()).car).toBe(1100);
    expect((await stored(id)).pricesAsOf).toBe('2027-01-12');
  });

  test('let a newer catalogue reach everything else', async () => {
    await importNewerCatalogue({ car: 1000, van: 1400 }, { notes: 'Newer' });
    expect(await prices()).toMatchObject({ car: 1100, van: 1400 });
    expect((await stored(id)).notes).toBe('Newer');
  });

  test('lapse once the catalogue agrees', async () => {
    await importNewerCatalogue({ car: 1100 }, { pricesAsOf: '2027-02' });
    expect((await stored(id)).editedFields).toEqual([]);
  });

  test('can be released', async () => {
    await upload({ id, editedFields: [] });
    await importFiles(BRISTOL_FILE);
    expect((await prices()).car).toBe(900);
  });

  test('include a redrawn outline and a withdrawn zone', async () => {
    await upload({ id, polygon: squareAround(BRISTOL.centre, 1) });
    await upload({ id: 'bath-caz', isWithdrawn: true });
    expect(await importFiles(BRISTOL_FILE)).toContain('0 zones changed');
    const { body } = await server.anonymous().get('/zones');
    expect(body.zones.map(zone => zone.id)).not.toContain('bath-caz');
  });
});
