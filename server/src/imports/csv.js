import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { listOf } from '@zoneahead/core/format/words';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 16_384;
const MOST_ROW_CHARACTERS = 100_000;
const MOST_ROWS_ABOVE_HEADER = 20;
const UTF_16_MARK = 0xff;

const isUnreadable = error =>
  error instanceof CsvError ||
  error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA';

function commonestSeparator(sample) {
  const unquoted = sample.toString('latin1').replace(/"[^"]*"/g, '');
  const counts = SEPARATORS.map(mark => unquoted.split(mark).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

/** Gives `{ cells, line }` for each row of a byte stream that is not empty. */
export async function* csvRows(stream) {
  const chunks = stream[Symbol.asyncIterator]();
  let sample = Buffer.alloc(0);
  while (sample.length < SAMPLE_BYTES) {
    const { value, done } = await chunks.next();
    if (done) break;
    sample = Buffer.concat([sample, value]);
  }
  const parser = parse({
    delimiter: commonestSeparator(sample),
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MOST_ROW_CHARACTERS,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (cells, { lines }) => ({ cells, line: lines }),
  });
  // The parser's own decoding garbles a UTF-16 cell that starts with a space.
  const encoding = sample[0] === UTF_16_MARK ? 'utf-16le' : 'utf-8';
  const decoder = new TextDecoder(encoding, { fatal: true });
  async function* wholeText() {
    yield decoder.decode(sample, { stream: true });
    for await (const bytes of chunks) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  }
  try {
    // A failure at either end destroys the parser, whose iterator then throws.
    yield* pipeline(wholeText, parser, () => {});
  } catch (cause) {
    if (!isUnreadable(cause)) throw cause;
    throw new Error(
      `The file is not whole CSV in UTF-8 (${cause.message}). From a spreadsheet, save it as "CSV UTF-8".`,
      { cause },
    );
  }
}

const columnKey = heading => heading.trim().toLowerCase().replace(/\s+/g, '_');

/**
 * Gives `{ record, line, isShort }` for each row under the header, which is the
 * first row to name all the `required` columns. Keys are in lower snake case.
 */
export async function* csvRecords(stream, required) {
  let header = null;
  let missing = required;
  let rowsAbove = 0;
  for await (const { cells, line } of csvRows(stream)) {
    if (header) {
      const entries = header.map((key, column) => [key, cells[column] ?? '']);
      const isShort = cells.length < header.length;
      yield { record: Object.fromEntries(entries), line, isShort };
      continue;
    }
    const keys = cells.map(columnKey);
    const absent = required.filter(name => !keys.includes(name));
    if (absent.length < missing.length) missing = absent;
    if (!absent.length) header = keys;
    else if (++rowsAbove > MOST_ROWS_ABOVE_HEADER) break;
  }
  if (!header) throw new Error(`The file has no ${listOf(missing)} column.`);
}
