import { ZONE_CATALOGUE } from '../../../data/zoneCatalogue.js';
import { readBoundary } from './readBoundary.js';

async function firstUsable(files, expected) {
  const faults = [];
  for (const { name, read } of files) {
    try {
      const polygon = await readBoundary(await read(), expected);
      return { polygon, origin: name, faults: [] };
    } catch (error) {
      faults.push(`${name}: ${error.message || error.code}`);
    }
  }
  return { polygon: null, faults };
}

/**
 * For each catalogue zone, `{ zone, origin, faults }`. The zone's polygon is
 * null where it has no file, or where `faults` says why each one failed.
 */
export async function gatherBoundaries(filesFor, sources) {
  const readings = new Map();
  return Promise.all(
    ZONE_CATALOGUE.map(async zone => {
      const { areaKm2, credit = null, sameAs } = sources[zone.id] ?? {};
      const files = filesFor(zone.id);
      const reading =
        sameAs && !files.length
          ? readings.get(sameAs)
          : firstUsable(files, { centre: zone.centre, areaKm2 });
      readings.set(zone.id, reading);
      const { polygon, ...outcome } = await reading;
      const boundaryCredit = polygon && credit;
      return { zone: { ...zone, polygon, boundaryCredit }, ...outcome };
    }),
  );
}
