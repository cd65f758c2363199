import { packZoneTable, unpackZones } from '@zoneahead/core/zones/tableFormat';
import { ZONE_CATALOGUE } from '../../server/data/zoneCatalogue.js';
import { sampleOutlines } from './outlines/index.js';

const FIRST_VERSION = { version: 1, updatedAt: '2027-01-04T09:00:00.000Z' };

/** The real catalogue on sketched outlines, as an import would upload it. */
export function sampleUpload() {
  const outlines = sampleOutlines();
  return ZONE_CATALOGUE.map(zone => ({
    ...zone,
    polygon: outlines[zone.id],
    isSample: true,
  }));
}

/** The body of GET /zones. */
export const sampleZoneTable = () =>
  packZoneTable({
    ...FIRST_VERSION,
    zones: sampleUpload().map(zone => ({ ...zone, ...FIRST_VERSION })),
  });

export const sampleZones = () => unpackZones(sampleZoneTable());
