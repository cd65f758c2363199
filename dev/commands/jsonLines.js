import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { openFile } from '../../server/src/imports/openFile.js';

function parseLine(text) {
  if (!text.startsWith('{') || !text.endsWith('}')) {
    throw new Error('Give one whole JSON object on each line, in UTF-8');
  }
  return JSON.parse(text);
}

/**
 * Streams a .jsonl or .jsonl.gz file through `read`. A line that is not JSON,
 * or that `read` refuses, fails with its number.
 */
export async function* jsonLines(file, read = value => value) {
  const bytes = await openFile(file);
  const input = file.endsWith('.gz')
    ? pipeline(bytes, createGunzip(), () => {})
    : bytes;
  let number = 0;
  let isEmpty = true;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    number++;
    const text = line.trim();
    if (!text) continue;
    isEmpty = false;
    try {
      yield read(parseLine(text));
    } catch (cause) {
      throw new Error(`${file}, line ${number}: ${cause.message}`, { cause });
    }
  }
  if (isEmpty) throw new Error(`${file} is empty.`);
}

export async function readJsonLines(file) {
  const values = [];
  for await (const value of jsonLines(file)) values.push(value);
  return values;
}
