import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { builtOnce } from '../../builtOnce.js';

const SAMPLES = fileURLToPath(new URL('..', import.meta.url));

const sources = () =>
  ['roads', 'sketch', 'outlines', 'scenery'].flatMap(folder =>
    readdirSync(join(SAMPLES, folder), { recursive: true })
      .filter(file => file.endsWith('.js'))
      .sort()
      .map(file => join(SAMPLES, folder, file)),
  );

/** The path of a JSON file of the sample roads, redrawn when a sketch changes. */
export async function sampleRoadsFile() {
  const folder = await builtOnce('roads', sources(), async into => {
    // Loaded late, since the towns and the atlas take a second to read.
    const { buildRoads } = await import('./buildRoads.js');
    await writeFile(join(into, 'roads.json'), JSON.stringify(buildRoads()));
  });
  return join(folder, 'roads.json');
}

export const sampleRoads = async () =>
  JSON.parse(readFileSync(await sampleRoadsFile(), 'utf8'));
