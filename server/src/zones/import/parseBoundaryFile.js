import { buffer } from 'node:stream/consumers';
import readShapefile from 'shpjs';
import yauzl from 'yauzl';
import { OutlineFault } from '../outlineChecks.js';

export const MOST_FILE_BYTES = 20_000_000;

export const tooLarge = () =>
  new OutlineFault(`It is over ${MOST_FILE_BYTES / 1e6} MB`);

// macOS adds a "._" twin of each file to a zip.
const SHAPES_FILE = /(^|\/)[^./][^/]*\.shp$/i;

// The .prj is left unread: under a datum name that proj4 does not know, it
// would move every point by about 100 m without complaint.
async function parseZip(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const layers = [];
  let unzippedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    if (!SHAPES_FILE.test(entry.fileName)) continue;
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > MOST_FILE_BYTES) throw tooLarge();
    const shp = await buffer(await zip.openReadStreamPromise(entry));
    layers.push(await readShapefile({ shp }));
  }
  if (!layers.length) throw new OutlineFault('The zip holds no .shp file');
  return layers;
}

/** GeoJSON, or a list of it, still in the file's own coordinates. */
export async function parseBoundaryFile(bytes) {
  const isZip = bytes.toString('latin1', 0, 2) === 'PK';
  try {
    return isZip
      ? await parseZip(bytes)
      : JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    if (error instanceof OutlineFault) throw error;
    throw new OutlineFault(
      isZip
        ? 'The zip is damaged'
        : `It is neither GeoJSON in UTF-8 nor a zipped shapefile: ${error.message}`,
    );
  }
}
