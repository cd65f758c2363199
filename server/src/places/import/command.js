import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { MINUTE_MS } from '@zoneahead/core/time/units';
import { runImport } from '../../imports/runImport.js';
import { readSettings } from '../../settings.js';
import { importPlaces } from './importPlaces.js';
import { readOpenNames } from './openNames.js';

const DOWNLOAD_LIMIT_MS = 30 * MINUTE_MS;

async function download(url, file) {
  try {
    const signal = AbortSignal.timeout(DOWNLOAD_LIMIT_MS);
    const { data } = await axios.get(url, { responseType: 'stream', signal });
    await pipeline(data, createWriteStream(file));
  } catch (cause) {
    throw new Error(
      `Could not download ${url} (${cause.message}). Save it by hand, then name the zip.`,
      { cause },
    );
  }
}

/** Imports the zip, folder or tile named, or else downloads OS Open Names. */
export async function run(command) {
  const importFrom = path =>
    runImport(command, 'place name', ({ tally, ...rest }) =>
      importPlaces({ places: readOpenNames(path, tally), tally, ...rest }),
    );
  const [path, ...extra] = command.args;
  if (extra.length) {
    throw new Error(
      'Name one zip or file, or the folder that holds the tiles.',
    );
  }
  if (path) return importFrom(path);

  // A zip's index is at its end, so it is saved before it is read.
  const { openNamesUrl } = readSettings(command.env, ['OPEN_NAMES_URL']);
  const folder = await mkdtemp(join(tmpdir(), 'open-names-'));
  try {
    const zip = join(folder, 'open-names.zip');
    command.print('Downloading OS Open Names…');
    await download(openNamesUrl, zip);
    await importFrom(zip);
  } finally {
    await rm(folder, { recursive: true });
  }
}
