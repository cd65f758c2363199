// Two ways to find a zone's boundary. Each gives `filesFor(zoneId)`, a list of
// `{ name, read() }` to try in order.
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import axios from 'axios';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { MOST_FILE_BYTES, tooLarge } from './parseBoundaryFile.js';

const EXTENSIONS = ['.geojson', '.json', '.zip'];
const DOWNLOAD_TIMEOUT_MS = 60 * SECOND_MS;

async function readSmallFile(path) {
  if ((await stat(path)).size > MOST_FILE_BYTES) throw tooLarge();
  return readFile(path);
}

const zoneIdOf = name => parse(name).name.toLowerCase().replace(/[ _]/g, '-');

/** Also gives `strays`: files of another kind, or named after no zone. */
export async function filesInFolder(folder, zoneIds) {
  const entries = await readdir(folder).catch(() => {
    throw new Error(`${folder} is not a folder that can be read.`);
  });
  const names = entries.filter(
    name =>
      EXTENSIONS.includes(parse(name).ext.toLowerCase()) &&
      zoneIds.includes(zoneIdOf(name)),
  );
  const strays = entries.filter(
    name => !names.includes(name) && !name.startsWith('.'),
  );
  if (!names.length) {
    throw new Error(
      `${folder} holds no boundary. Name each file after its zone, such as london-ccz.geojson or london-ulez.zip.`,
    );
  }
  function filesFor(zoneId) {
    const own = names.filter(name => zoneIdOf(name) === zoneId);
    if (own.length > 1) {
      throw new Error(`Keep only one of ${own.join(' and ')} in ${folder}.`);
    }
    return own.map(name => ({
      name,
      read: () => readSmallFile(join(folder, name)),
    }));
  }
  return { filesFor, strays };
}

async function download(url) {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  try {
    const { data } = await axios.get(url, {
      responseType: 'arraybuffer',
      maxContentLength: MOST_FILE_BYTES,
      signal,
    });
    return data;
  } catch (error) {
    throw signal.aborted ? new Error('The download took too long') : error;
  }
}

export const filesFromPublishers = sources => ({
  filesFor: zoneId =>
    (sources[zoneId]?.urls ?? []).map(url => ({
      name: new URL(url).host,
      read: () => download(url),
    })),
  strays: [],
});
