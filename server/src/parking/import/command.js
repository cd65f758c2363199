import { createReadStream } from 'node:fs';
import { runImport } from '../../imports/runImport.js';
import { replaceCarParks } from '../parking.sql.js';
import { publicCarParks } from './carParks.js';
import { osmFeatures } from './osmFeatures.js';

async function* carParksIn(file, tally) {
  yield* publicCarParks(osmFeatures(createReadStream(file)), tally);
}

export function run({ args, ...command }) {
  if (args.length !== 1) {
    throw new Error(
      'Name one OpenStreetMap file, as GeoJSON or Overpass JSON.',
    );
  }
  return runImport(command, 'car park', ({ database, ...reporting }) =>
    replaceCarParks(database, carParksIn(args[0], reporting.tally), reporting),
  );
}
