import { countOf, formatCount } from '@zoneahead/core/format/amounts';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { Database } from '../platform/database.js';
import { readSettings } from '../settings.js';
import { Tally } from './tally.js';

const PROGRESS_EVERY_MS = 2 * SECOND_MS;

function progressPrinter(clock, print) {
  let printedAt = -Infinity;
  return stored => {
    if (clock.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = clock.now();
    print(`${formatCount(stored)} so far…`);
  };
}

/**
 * Runs `load({ database, tally, onProgress })` for an import command, and
 * reports on it. `load` gives the number stored, each of them a `noun`.
 */
export async function runImport({ env, clock, print }, noun, load) {
  const { databaseUrl } = readSettings(env, ['DATABASE_URL']);
  const database = new Database(databaseUrl);
  const tally = new Tally();
  try {
    const onProgress = progressPrinter(clock, print);
    const stored = await load({ database, tally, onProgress });
    print([`Imported ${countOf(stored, noun)}.`, ...tally.lines()].join('\n'));
  } catch (cause) {
    const reason = cause.message || cause.code;
    throw new Error(`${reason}\nThe old data is unchanged.`, { cause });
  } finally {
    await database.close();
  }
}
