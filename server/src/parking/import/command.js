import { openFile } from '../../imports/openFile.js';
import { runImport } from '../../imports/runImport.js';
import { findStreets, replaceCarParks } from '../parking.sql.js';
import { publicCarParks } from './carParks.js';
import { streetFinder } from './nearestStreet.js';
import { osmFeatures } from './osmFeatures.js';

async function* carParksIn(file, { database, tally }) {
  const streetNear = streetFinder(await findStreets(database));
  const features = osmFeatures(await openFile(file));
  yield* publicCarParks(features, { tally, streetNear });
}

export function run({ args, ...command }) {
  if (args.length !== 1) {
    throw new Error(
      'Name one OpenStreetMap file, as GeoJSON or Overpass JSON.',
    );
  }
  return runImport(command, 'car park', tools =>
    replaceCarParks(tools.database, carParksIn(args[0], tools), tools),
  );
}
