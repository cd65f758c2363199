import { area } from '@turf/area';
import { countOf } from '@zoneahead/core/format/amounts';
import { BOUNDARY_SOURCES } from '../../../data/boundarySources.js';
import { ZONE_IDS } from '../../../data/zoneCatalogue.js';
import { readSettings } from '../../settings.js';
import { createAdminClient } from './adminClient.js';
import { filesFromPublishers, filesInFolder } from './boundaryFiles.js';
import { gatherBoundaries } from './gatherBoundaries.js';

/** Leaving the boundary's fields out keeps the one that is stored. */
function toUpload({ zone }) {
  const { polygon, isSample, boundaryCredit, ...rules } = zone;
  return polygon ? zone : rules;
}

function describeFallback(stored) {
  if (!stored.polygon) return 'Not covered';
  return stored.isSample ? 'Kept its sample outline' : 'Kept its last boundary';
}

function describeReading({ zone, origin, faults }, stored) {
  const boundary = zone.polygon
    ? `${(area(zone.polygon) / 1e6).toFixed(2)} km² from ${origin}`
    : `${describeFallback(stored)} (${faults.join('; ') || 'no file'})`;
  const corrections = stored.editedFields.length
    ? `. Kept the editor's ${stored.editedFields.join(', ')}`
    : '';
  return `${zone.id.padEnd(16)}${boundary}${corrections}`;
}

export async function run({
  args: [folder, ...extra],
  env,
  print,
  sources = BOUNDARY_SOURCES,
}) {
  if (extra.length) throw new Error('Name one folder.');
  const admin = createAdminClient(
    readSettings(env, ['PUBLIC_URL', 'ADMIN_TOKEN']),
  );
  const { filesFor, strays } = folder
    ? await filesInFolder(folder, ZONE_IDS)
    : filesFromPublishers(sources);
  const { version } = await admin.fetchTable();
  const readings = await gatherBoundaries(filesFor, sources);
  const { changed } = await admin.upload({
    version,
    zones: readings.map(toUpload),
    isImport: true,
  });

  const table = await admin.fetchTable();
  for (const reading of readings) {
    const stored = table.zones.find(({ id }) => id === reading.zone.id);
    print(describeReading(reading, stored));
  }
  if (strays.length) {
    print(
      `Not read, since a file must be ZONE-ID.geojson or ZONE-ID.zip: ${strays.join(', ')}`,
    );
  }
  print(
    `${countOf(changed.length, 'zone')} changed. The table is at version ${table.version}.`,
  );
  const failed = readings.filter(({ faults }) => faults.length);
  if (failed.length) {
    throw new Error(
      `No usable boundary came for ${failed.map(({ zone }) => zone.id).join(', ')}.`,
    );
  }
}
