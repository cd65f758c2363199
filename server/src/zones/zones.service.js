import { gzipSync } from 'node:zlib';
import { Dependencies, Injectable } from '@nestjs/common';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { MOST_ZONES } from '@zoneahead/core/schemas/zone';
import { londonDate } from '@zoneahead/core/time/london';
import {
  packZoneTable,
  tableTag,
  unpackZones,
} from '@zoneahead/core/zones/tableFormat';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { reviseTable } from './reviseTable.js';
import {
  lockTable,
  readTable,
  readTableVersion,
  writeRevision,
} from './zones.sql.js';

// A phone stores the table as one value, and Android cannot read one of 2 MB.
const MOST_PACKED_BYTES = 1_500_000;

const packForPhones = table =>
  packZoneTable({
    ...table,
    zones: table.zones
      .filter(zone => !zone.isWithdrawn)
      .map(({ editedFields, ...zone }) => zone),
  });

function requireFitsOnPhones(table) {
  const bytes = Buffer.byteLength(JSON.stringify(packForPhones(table)));
  if (bytes > MOST_PACKED_BYTES || table.zones.length > MOST_ZONES) {
    throw new Refusal(
      413,
      'too-large',
      `Phones hold at most ${MOST_ZONES} zones in ${MOST_PACKED_BYTES / 1e6} MB. Simplify a boundary or remove a zone.`,
    );
  }
}

// Trips are priced on the very outlines that phones get, so the two agree.
function prepare(table) {
  const packed = packForPhones(table);
  const zones = unpackZones(packed);
  const json = JSON.stringify(packed);
  return {
    version: table.version,
    zones,
    index: createZoneIndex(zones),
    download: { tag: tableTag(table), json, gzipped: gzipSync(json) },
  };
}

@Injectable()
@Dependencies(Database, CLOCK)
export class ZonesService {
  constructor(db, clock) {
    Object.assign(this, { db, clock, cached: null });
  }

  /** `{ version, zones, index }`, rebuilt when any instance takes an upload. */
  async current() {
    const version = await readTableVersion(this.db);
    if (this.cached?.version !== version) {
      const prepared = readTable(this.db).then(prepare);
      prepared.catch(() => (this.cached = null));
      this.cached = { version, prepared };
    }
    return this.cached.prepared;
  }

  forEditing() {
    return readTable(this.db);
  }

  upload(upload) {
    const { db, clock } = this;
    return db.transaction(async () => {
      await lockTable(db);
      const table = await readTable(db);
      const changed = reviseTable(table, upload, londonDate(clock.now()));
      let { version } = table;
      if (changed.length) {
        version += 1;
        await writeRevision(db, changed, version, new Date(clock.now()));
        requireFitsOnPhones(await readTable(db));
      }
      return { version, changed: changed.map(zone => zone.id) };
    });
  }
}
