import { createScratchDatabase } from '../../../dev/backend/databases.js';
import { Database } from '../platform/database.js';
import { replaceTable } from './replaceTable.js';
import { Tally } from './tally.js';

let scratch;
let database;

const replace = (rows, options) =>
  replaceTable(database, {
    table: 'things',
    columns: ['thing_id'],
    rows,
    ...options,
  });
const things = (...ids) => ids.map(thingId => ({ thingId }));
const stored = () => database.rows('SELECT * FROM things ORDER BY 1');

beforeAll(async () => {
  scratch = await createScratchDatabase();
  database = new Database(scratch.url);
  await database.query('CREATE TABLE things (thing_id text PRIMARY KEY)');
});
beforeEach(() => replace(things('old')));
afterAll(async () => {
  await database.close();
  await scratch.drop();
});

test('stores batches, reports progress and counts repeats', async () => {
  const ids = Array.from({ length: 6000 }, (_, n) => String(n));
  const tally = new Tally();
  const onProgress = jest.fn();
  expect(await replace(things(...ids, '7\0'), { tally, onProgress })).toBe(
    6000,
  );
  expect(onProgress.mock.calls).toEqual([[5000], [6000]]);
  expect(tally.lines()).toEqual(['  Dropped 1: listed twice']);
});

test('an empty import keeps the old rows', async () => {
  await expect(replace([])).rejects.toThrow('Found nothing to import.');
  expect(await stored()).toEqual(things('old'));
});

test('an import that fails after a batch keeps the old rows', async () => {
  function* rows() {
    for (let n = 0; n < 6000; n++) yield { thingId: String(n) };
    throw new Error('Cut off');
  }
  await expect(replace(rows())).rejects.toThrow('Cut off');
  expect(await stored()).toEqual(things('old'));
});

test('readers see the old rows meanwhile, and a second import waits', async () => {
  let begin, finish;
  const begun = new Promise(resolve => (begin = resolve));
  async function* slowRows() {
    yield* things('first');
    await new Promise(resolve => begin((finish = resolve)));
  }
  const first = replace(slowRows());
  await begun;
  const second = replace(things('second'));
  expect(await stored()).toEqual(things('old'));
  finish();
  await Promise.all([first, second]);
  expect(await stored()).toEqual(things('second'));
});
