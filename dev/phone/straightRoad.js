import { pointOffset } from '@zoneahead/core/geometry/distance';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { sampleZones } from '../samples/zoneTable.js';

const NORTH = 0;
const SOUTH = 180;

/**
 * A road that runs due south into a sample zone, for tests. Its places are
 * given in metres outside the edge, so a negative one is inside.
 */
export function roadInto(zoneId) {
  const zone = sampleZones().find(({ id }) => id === zoneId);
  const index = createZoneIndex([zone]);
  const northOfCentre = metres => pointOffset(zone.centre, 0, metres);
  let edgeM = 0;
  while (index.zonesAt(northOfCentre(edgeM)).length) edgeM += 1;
  const at = metres => northOfCentre(edgeM + metres);

  return {
    at,
    /** One fix a second. */
    drive(from, to, speedMps = 10) {
      const headingDeg = to < from ? SOUTH : NORTH;
      return Array.from(
        { length: Math.abs(to - from) / speedMps + 1 },
        (_, second) => ({
          ...at(from + Math.sign(to - from) * speedMps * second),
          speedMps,
          headingDeg,
        }),
      );
    },
    stand: (metres, seconds) =>
      Array(seconds).fill({ ...at(metres), speedMps: 0 }),
  };
}
