import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { builtOnce } from '../../builtOnce.js';

const SAMPLES = fileURLToPath(new URL('..', import.meta.url));
const SKETCHES = /^(roads|sketch|outlines|scenery|landmarks).*\.js$/;

const sources = () =>
  readdirSync(SAMPLES, { recursive: true })
    .filter(file => SKETCHES.test(file))
    .sort()
    .map(file => join(SAMPLES, file));

/** The path of a JSON file of what `draw` gives, redrawn when a sketch changes. */
export async function drawnOnce(name, draw) {
  const file = `${name}.json`;
  const folder = await builtOnce(name, sources(), async into =>
    writeFile(join(into, file), JSON.stringify(await draw())),
  );
  return join(folder, file);
}
