import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { builtOnce } from '../../builtOnce.js';
import {
  sampleRoads,
  sampleRoadsFile,
} from '../../samples/roads/sampleRoads.js';
import { engineConfig } from './engineConfig.js';
import { osmFile } from './osmFile.js';

const pathOf = createRequire(import.meta.url).resolve;

export async function sampleOsmFile() {
  const inputs = [
    await sampleRoadsFile(),
    pathOf('./osmFile.js'),
    pathOf('./osmTags.js'),
  ];
  const folder = await builtOnce('osm', inputs, async into =>
    writeFile(join(into, 'roads.osm.pbf'), osmFile(await sampleRoads())),
  );
  return join(folder, 'roads.osm.pbf');
}

/** The folder of Valhalla's tiles for an .osm.pbf file. */
export function routingTiles(roadsFile) {
  const engine = dirname(pathOf('@valhallajs/valhallajs'));
  const inputs = [roadsFile, join(engine, 'package.json')];
  return builtOnce('valhalla', inputs, async into => {
    const config = join(into, 'build.json');
    await writeFile(config, JSON.stringify(engineConfig(into)));
    // The package's own command exits with 0 when the builder aborts.
    const builder = join(
      engine,
      process.platform,
      process.arch,
      'valhalla_build_tiles',
    );
    await promisify(execFile)(builder, ['-c', config, resolve(roadsFile)], {
      cwd: into,
    });
  });
}
