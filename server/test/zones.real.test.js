import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { flatten, union } from '@turf/turf';
import CheapRuler from 'cheap-ruler';
import { parse as parseCsv } from 'csv-parse/sync';
import IndexedFacetDistance from 'jsts/org/locationtech/jts/operation/distance/IndexedFacetDistance.js';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { realDataPath } from '@zoneahead/core/test/realData';
import { unpackZones } from '@zoneahead/core/zones/tableFormat';
import { zonesFromFolder } from '../../dev/commands/folderZones.js';
import { run } from '../src/zones/import/command.js';
import { toJsts } from '../src/zones/cleanOutline.js';
import { mapPositions, polygonsIn } from '../src/zones/outlineChecks.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();
const idsIn = folder =>
  readdirSync(realDataPath(folder)).map(name => parse(name).name);

/** The Congestion Charge's two parts overlap, and their seam is no edge. */
function official(id) {
  const feature = JSON.parse(
    readFileSync(realDataPath('zones', `${id}.geojson`)),
  );
  return id === 'london-ccz' ? union(flatten(feature)) : feature;
}

/** The farthest that a corner of either outline lies from the other's edge. */
function widestGapM({ id, centre, polygon }) {
  const { kx, ky } = new CheapRuler(centre.lat, 'meters');
  const [ours, theirs] = [polygon, official(id)].map(outline =>
    mapPositions(polygonsIn(outline), ([lng, lat]) => [
      lng * kx,
      lat * ky,
    ]).flat(),
  );
  function gap(from, to) {
    const edges = new IndexedFacetDistance(
      toJsts({ type: 'MultiLineString', coordinates: to }),
    );
    return from
      .flat()
      .map(coordinates =>
        edges.distance(toJsts({ type: 'Point', coordinates })),
      )
      .reduce((widest, metres) => Math.max(widest, metres));
  }
  return Math.max(gap(ours, theirs), gap(theirs, ours));
}

let download;
let zones;
beforeAll(async () => {
  await run({ args: [realDataPath('zones')], env: server.env, print() {} });
  download = await server
    .anonymous()
    .get('/zones')
    .expect('Content-Encoding', 'gzip');
  zones = unpackZones(download.body);
});

test('the 14 official zones reach a phone in under 200 KB', () => {
  expect(zones.filter(zone => zone.polygon)).toHaveLength(14);
  expect(Number(download.headers['content-length'])).toBeLessThan(200_000);
});

test.each(idsIn('zones'))('the edge of %s is true to 1 m on a phone', id => {
  expect(widestGapM(zones.find(zone => zone.id === id))).toBeLessThan(1);
});

test('every landmark is on the right side of its zone', () => {
  const index = createZoneIndex(zones);
  const landmarks = parseCsv(readFileSync(realDataPath('landmarks.csv')), {
    columns: true,
    cast: true,
  });
  const misplaced = landmarks.filter(
    place => String(index.zonesAt(place).includes(place.zone)) !== place.inside,
  );
  expect(landmarks.length).toBeGreaterThan(0);
  expect(misplaced).toEqual([]);
});

test('files as their publishers give them yield the same edges', async () => {
  const published = (
    await zonesFromFolder(realDataPath('zones-as-published'))
  ).filter(zone => zone.polygon);
  expect(published.map(zone => zone.id)).toEqual(
    expect.arrayContaining([...idsIn('zones-as-published'), 'london-lez']),
  );
  for (const zone of published) expect(widestGapM(zone)).toBeLessThan(1);
});
