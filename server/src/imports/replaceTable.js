import { camelCase } from '../platform/camelCase.js';
import { Tally } from './tally.js';

const BATCH_ROWS = 5000;

async function* inBatches(rows) {
  let batch = [];
  for await (const row of rows) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length) yield batch;
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const storable = value =>
  typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;

function batchInserter(database, table, columns) {
  const keys = columns.map(camelCase);
  const toRecord = row =>
    Object.fromEntries(
      columns.map((name, i) => [name, storable(row[keys[i]])]),
    );
  const sql = `INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)
    ON CONFLICT DO NOTHING`;
  return async batch =>
    (await database.query(sql, [JSON.stringify(batch.map(toRecord))])).rowCount;
}

/**
 * Replaces every row of `table` with `rows`, an iterable or async iterable of
 * objects keyed by the camelCase of `columns`, and gives the number stored.
 * Readers see the old rows until it ends, and keep them if it fails or finds
 * nothing. Of rows that share a unique key, the first is kept.
 */
export function replaceTable(
  database,
  { table, columns, rows, tally = new Tally(), onProgress },
) {
  const insert = batchInserter(database, table, columns);
  return database.transaction(async () => {
    // This mode makes a second import wait its turn, and lets readers through.
    await database.query(`LOCK TABLE ${table} IN SHARE ROW EXCLUSIVE MODE`);
    await database.query(`DELETE FROM ${table}`);
    let stored = 0;
    for await (const batch of inBatches(rows)) {
      const inserted = await insert(batch);
      tally.drop('listed twice', batch.length - inserted);
      stored += inserted;
      onProgress?.(stored);
    }
    if (!stored) {
      throw new Error(
        ['Found nothing to import.', ...tally.lines()].join('\n'),
      );
    }
    await database.query(`ANALYZE ${table}`);
    return stored;
  });
}
