import { packZoneTable, unpackZones } from '@zoneahead/core/zones/tableFormat';
import { BOUNDARY_SOURCES } from '../../server/data/boundarySources.js';
import { ZONE_IDS } from '../../server/data/zoneCatalogue.js';
import { filesInFolder } from '../../server/src/zones/import/boundaryFiles.js';
import { gatherBoundaries } from '../../server/src/zones/import/gatherBoundaries.js';

/** The Zones that a phone would hold after an import of `folder`. */
export async function zonesFromFolder(folder) {
  const { filesFor } = await filesInFolder(folder, ZONE_IDS);
  const readings = await gatherBoundaries(filesFor, BOUNDARY_SOURCES);
  const faults = readings.flatMap(reading => reading.faults);
  if (faults.length) throw new Error(faults.join('\n'));
  return unpackZones(
    packZoneTable({ zones: readings.map(({ zone }) => zone) }),
  );
}
