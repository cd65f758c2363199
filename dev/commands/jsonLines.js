import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

/**
 * Streams a .jsonl or .jsonl.gz file through `read`. A line that is not JSON,
 * or that `read` refuses, fails with its number.
 */
export async function* jsonLines(file, read = value => value) {
  const bytes = createReadStream(file);
  const input = file.endsWith('.gz')
    ? pipeline(bytes, createGunzip(), () => {})
    : bytes;
  let number = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    number++;
    const text = line.trim();
    if (!text) continue;
    try {
      yield read(JSON.parse(text));
    } catch (cause) {
      throw new Error(`${file}, line ${number}: ${cause.message}`, { cause });
    }
  }
}

export async function readJsonLines(file) {
  const values = [];
  for await (const value of jsonLines(file)) values.push(value);
  return values;
}
