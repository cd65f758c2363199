import { Readable } from 'node:stream';
import { csvRecords } from './csv.js';

async function read(...chunks) {
  const stream = Readable.from(chunks.map(chunk => Buffer.from(chunk)));
  const records = [];
  for await (const { record } of csvRecords(stream, ['site_name', 'price'])) {
    records.push(record);
  }
  return records;
}

test.each([
  ['commas', 'site_name,price\n"Café, north",1.5\n'],
  ['semicolons', 'site_name;price\r\nCafé, north;1.5\r\n'],
  ['a byte-order mark', '\ufeffsite_name,price\n"Café, north",1.5'],
  ['a retyped header', ' Site Name ,PRICE\n"Café, north", 1.5 \n'],
  ['empty rows', '\nsite_name,price\n,\n"Café, north",1.5\n\n,\n'],
  ['a title row', 'Prices\n\nsite_name,price\n"Café, north",1.5\n'],
  [
    "Excel's Unicode text",
    Buffer.from('\ufeffsite_name\tprice\r\n Café, north\t1.5\r\n', 'utf16le'),
  ],
])('reads a file with %s', async (_, file) => {
  expect(await read(file)).toEqual([
    { site_name: 'Café, north', price: '1.5' },
  ]);
});

test('loses no row of a stream that is longer than the sample', async () => {
  const rows = Array.from({ length: 5000 }, (_, n) => `Site ${n};${n}\n`);
  const records = await read('site_name;price\n', ...rows);
  expect(records.map(record => Number(record.price))).toEqual([...rows.keys()]);
});

test('names the column that is missing', async () => {
  await expect(read('Prices\nsite_name,cost\nA,1')).rejects.toThrow(
    'The file has no price column.',
  );
});

test.each([
  ["Excel's plain CSV", Buffer.from('site_name,price\nCafé,1\n', 'latin1')],
  ['JSON', '{"type":"FeatureCollection","features":[]}'],
])('refuses %s, and says how to save it', async (_, file) => {
  await expect(read(file)).rejects.toThrow('save it as "CSV UTF-8"');
});

test('refuses a file that is cut off inside a cell', async () => {
  await expect(read('site_name,price\nA,1\n"B')).rejects.toThrow(/line 3/);
});
