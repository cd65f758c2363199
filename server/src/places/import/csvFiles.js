import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import yauzl from 'yauzl';

// macOS leaves a hidden "._" companion beside each file that it zips.
const isCsv = name => /^[^.].*\.csv$/i.test(basename(name));

async function* zippedCsvFiles(path) {
  const zip = await yauzl.openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (!isCsv(entry.fileName)) continue;
    const stream = await zip.openReadStreamPromise(entry);
    yield { name: entry.fileName, stream };
  }
}

const open = path => ({ name: basename(path), stream: createReadStream(path) });

/** Gives `{ name, stream }` for a file, or each CSV in a folder or zip. */
export async function* csvFilesIn(path) {
  if ((await stat(path)).isDirectory()) {
    const names = await readdir(path, { recursive: true });
    for (const name of names.filter(isCsv).sort()) yield open(join(path, name));
  } else if (/\.zip$/i.test(path)) {
    yield* zippedCsvFiles(path);
  } else {
    yield open(path);
  }
}
