import { run } from '../src/parking/import/command.js';
import { importContent, importPath } from './nearbySupport.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

const HERE = { lat: 53.8, lng: -1.55 };
const pointAt = (...coordinates) => ({ type: 'Point', coordinates });
const POINT = pointAt(HERE.lng, HERE.lat);

function square(degrees) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([x, y]) => [
    HERE.lng + x * degrees,
    HERE.lat + y * degrees,
  ]);
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

const feature = (tags, geometry = POINT) => ({
  type: 'Feature',
  properties: { amenity: 'parking', ...tags },
  geometry,
});
const ANOTHER = feature({ osm_id: '999', name: 'Another' });

const geoJson = (...features) =>
  JSON.stringify({ type: 'FeatureCollection', features });
const load = content => importContent(server, run, content);
const stored = () =>
  server.database.rows('SELECT * FROM car_parks ORDER BY place_id');

test("an ogr2ogr file's packed tags are served with the car park", async () => {
  const report = await load(
    geoJson(
      feature(
        {
          osm_way_id: '7',
          name: 'Wharf Road',
          other_tags:
            '"parking"=>"multi-storey","fee"=>"yes","capacity"=>"420","maxheight"=>"2.1 m","opening_hours"=>"Mo-Sa 07:00-19:00"',
        },
        square(0.001),
      ),
    ),
  );
  expect(report).toContain('Imported 1 car park.');
  const { api } = await server.signUp();
  const { body } = await api.post('/parking/search').send(HERE).expect(200);
  expect(body.places).toMatchObject([
    {
      placeId: 'way/7',
      name: 'Wharf Road',
      kind: 'multi-storey',
      isFree: false,
      spaces: 420,
      maxHeightM: 2.1,
      openNow: true,
      distanceM: 0,
    },
  ]);
});

test('reads Overpass nodes, ways and relations that share an id', async () => {
  const tags = { amenity: 'parking' };
  const bounds = { minlat: 54, maxlat: 55, minlon: -3, maxlon: -2 };
  const elements = [
    { type: 'node', id: 1, lat: 52, lon: -1, tags },
    { type: 'relation', id: 1, bounds, tags },
    { type: 'way', id: 1, center: { lat: 53, lon: -2 }, tags },
  ];
  await load(`\ufeff${JSON.stringify({ elements })}`);
  expect(await stored()).toMatchObject([
    { placeId: 'node/1', lat: 52, lng: -1 },
    { placeId: 'relation/1', lat: 54.5, lng: -2.5 },
    { placeId: 'way/1', lat: 53, lng: -2 },
  ]);
});

test.each([
  [{ 'addr:street': 'Mill Lane' }, POINT, { name: 'Mill Lane car park' }],
  [{ operator: 'Town Car Parks' }, POINT, { name: 'Town Car Parks' }],
  [{ parking: 'layby' }, POINT, { name: 'Lay-by' }],
  [{ park_ride: 'bus' }, POINT, { name: 'Park and ride' }],
  [{}, square(0.001), { name: 'Large car park' }],
  [{}, square(0.0001), { name: 'Small car park' }],
  [{ access: 'customers' }, POINT, { isCustomersOnly: true }],
  [
    { fee: '£2 an hour', capacity: 'lots' },
    POINT,
    { isFree: false, spaces: null },
  ],
  [{ fee: 'unknown' }, POINT, { isFree: null }],
  [
    { fee: 'no', 'fee:conditional': 'yes @ (08:00-18:00)' },
    POINT,
    { isFree: null },
  ],
  [{ maxheight: `6'6"` }, POINT, { maxHeightM: 1.98 }],
  [{}, { type: 'Point', coordinates: ['-1.55', '53.8'] }, HERE],
])('describes one tagged %j', async (tags, geometry, expected) => {
  await load(geoJson(feature(tags, geometry)));
  expect(await stored()).toMatchObject([expected]);
});

test('an unnamed car park takes the name of a street close by', async () => {
  await server.database.query(
    `INSERT INTO place_names (key, place_id, kind, name, area, area_keys, lat, lng, fame)
     VALUES ('kirkgate', '1', 'street', 'Kirkgate', '', '', 52.001, -1, 0)`,
  );
  await load(
    geoJson(
      feature({ osm_id: '1' }, pointAt(-1, 52)),
      feature({ osm_id: '2' }, pointAt(-1, 52.004)),
    ),
  );
  expect(await stored()).toMatchObject([
    { name: 'Car park near Kirkgate' },
    { name: 'Car park' },
  ]);
});

test.each([
  [{ access: 'private' }, POINT, 'not open to the public'],
  [{ access: 'permit' }, POINT, 'not open to the public'],
  [{ access: 'private', motorcar: 'yes' }, POINT, 'not open to the public'],
  [{ name: 'Staff Car Park' }, POINT, 'not open to the public'],
  [{ amenity: 'bicycle_parking' }, POINT, 'not tagged amenity=parking'],
  [{}, null, 'no position'],
  [{}, pointAt(null, 53.8), 'no position'],
  [{}, pointAt(430_000, 433_000), 'not a latitude and longitude in the UK'],
])('leaves out one tagged %j at %j', async (tags, geometry, reason) => {
  const report = await load(geoJson(feature(tags, geometry), ANOTHER));
  expect(report).toContain(`Dropped 1: ${reason}`);
  expect(await stored()).toMatchObject([{ name: 'Another' }]);
});

describe('the old car parks stay', () => {
  beforeEach(() => load(geoJson(ANOTHER)));
  const node = {
    type: 'node',
    id: 1,
    lat: 52,
    lon: -1,
    tags: { amenity: 'parking' },
  };

  test.each([
    ['is cut off', geoJson(feature(), feature()).slice(0, -30), /not whole/],
    ['is a web page', '<html>Too many requests</html>', /not whole/],
    ['has no features', geoJson(), /no GeoJSON features/],
    [
      'has nothing public',
      geoJson(feature({ access: 'no' })),
      /nothing to import/,
    ],
    [
      'is a query that timed out',
      JSON.stringify({ elements: [node], remark: 'Query timed out' }),
      /did not finish: Query timed out/,
    ],
  ])('when the file %s', async (_, content, cause) => {
    await expect(load(content)).rejects.toThrow(cause);
    expect(await stored()).toMatchObject([{ name: 'Another' }]);
  });

  test('when there is no such file', async () => {
    await expect(importPath(server, run, 'missing.json')).rejects.toThrow(
      /no such file.*old data is unchanged/s,
    );
  });
});
