import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import JSZip from 'jszip';
import { listenOnLoopback } from '../../dev/backend/loopback.js';
import { openNamesRow } from '../../dev/samples/openNamesRow.js';
import { Tally } from '../src/imports/tally.js';
import { run } from '../src/places/import/command.js';
import { readOpenNames } from '../src/places/import/openNames.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

const OXFORD = { x: 451_300, y: 206_200, county: 'Oxfordshire' };
const OXFORD_TILE = [
  { ...OXFORD, name: 'Oxford', type: 'City' },
  { ...OXFORD, name: 'Queen Street', type: 'Named Road', town: 'Oxford' },
  { ...OXFORD, name: 'Queen Street', type: 'Section Of Named Road' },
  { ...OXFORD, name: 'OX1 1ER', type: 'Postcode', x: 451_250.5 },
]
  .map(openNamesRow)
  .join('\n');
const WELSH_TILE = openNamesRow({
  name: 'Abertawe',
  englishName: 'Swansea',
  type: 'City',
  x: 265_500,
  y: 193_200,
});

let folder;
beforeAll(async () => (folder = await mkdtemp(join(tmpdir(), 'places-'))));
afterAll(() => rm(folder, { recursive: true }));

async function save(name, content) {
  const path = join(folder, name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  return path;
}

async function read(path) {
  const places = [];
  for await (const place of readOpenNames(path, new Tally()))
    places.push(place);
  return places;
}

const publishedZip = () =>
  new JSZip()
    .file('Data/SP40.csv', OXFORD_TILE)
    .file('Data/SS68.csv', WELSH_TILE)
    .file(
      'Doc/OS_Open_Names_Header.csv',
      'ID,NAME1,LOCAL_TYPE,GEOMETRY_X,GEOMETRY_Y',
    )
    .file('Doc/licence.txt', 'Open Government Licence')
    .generateAsync({ type: 'nodebuffer' });

const runImport = (args, env) =>
  run({
    args,
    env: { ...server.env, ...env },
    clock: server.clock,
    print() {},
  });

const stored = key =>
  server.database.rows('SELECT * FROM place_names WHERE key = $1', [key]);

test('downloads the zip, and adds only the towns that it lacks', async () => {
  const zip = await publishedZip();
  const publisher = await listenOnLoopback((_, response) => response.end(zip));
  await runImport([], { OPEN_NAMES_URL: publisher.url }).finally(
    publisher.stop,
  );

  expect(await stored('oxford')).toMatchObject([
    {
      area: 'Oxfordshire',
      lat: expect.closeTo(51.752, 3),
      lng: expect.closeTo(-1.258, 3),
    },
  ]);
  expect(await stored('queenstreet')).toHaveLength(1);
  expect(await stored('abertawe')).toMatchObject([{ name: 'Swansea' }]);
  expect(await stored('belfast')).toMatchObject([{ area: 'Northern Ireland' }]);
});

test('a folder gives the same places as its zip', async () => {
  await save('tiles/Data/SP40.csv', OXFORD_TILE);
  await save('tiles/Data/SS68.csv', WELSH_TILE);
  const places = await read(join(folder, 'tiles'));
  expect(places).toHaveLength(4);
  expect(await read(await save('names.zip', await publishedZip()))).toEqual(
    places,
  );
});

test.each([
  ['a byte-order mark', `\ufeff${OXFORD_TILE.replaceAll('\n', '\r\n')}`],
  ['a title and empty rows', `OS Open Names\n\n${OXFORD_TILE}\n,,,\n`],
  [
    'thousands separators',
    OXFORD_TILE.replace(/,(451|206)([\d.]+)/g, ',"$1,$2"'),
  ],
  ['decimal commas', OXFORD_TILE.replaceAll(',', ';').replaceAll('.', ',')],
])('a tile with %s reads the same', async (_, tile) => {
  expect(await read(await save('variant.csv', tile))).toEqual(
    await read(await save('clean.csv', OXFORD_TILE)),
  );
});

test('a header gives the order of the columns', async () => {
  const tile = `Name1,Local type,ID,Geometry X,Geometry Y\nOxford,City,1,451300,206200`;
  expect(await read(await save('headed.csv', tile))).toMatchObject([
    { name: 'Oxford', kind: 'town' },
  ]);
});

test.each([
  ['', 'holds no OS Open Names places'],
  ['name,lat,lng\nOxford,51.7,-1.2', 'holds no OS Open Names places'],
  ['ID,NAME1\n1,Oxford', 'the header has no LOCAL_TYPE column'],
  [`${WELSH_TILE}\nid,,Cut off`, 'bad.csv: line 2 is not a row'],
  [OXFORD_TILE.slice(0, -15), 'bad.csv: it is cut off in line 4'],
  [WELSH_TILE.replace(',265500', ',-3.94'), 'line 1 needs'],
])('a bad file (%#) is explained and changes nothing', async (tile, reason) => {
  await runImport([await save('good.csv', OXFORD_TILE)]);
  await expect(runImport([await save('bad.csv', tile)])).rejects.toThrow(
    reason,
  );
  expect(await stored('queenstreet')).toHaveLength(1);
});
