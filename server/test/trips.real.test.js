import { readFile } from 'node:fs/promises';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { realDataPath } from '@zoneahead/core/test/realData';
import { readJsonLines } from '../../dev/commands/jsonLines.js';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';
import { startValhalla } from '../../dev/standIns/valhalla/startValhalla.js';
import { run as importPlaces } from '../src/places/import/command.js';
import { readRoute } from '../src/routing/readRoute.js';
import { run as importZones } from '../src/zones/import/command.js';
import { useTestServer } from './testServer.js';
import { ACROSS_LONDON, tripAlong } from './tripJourneys.js';

const roadsFile = realDataPath('roads/london-central-twoway.osm.pbf');
const server = useTestServer({
  standIns: { valhalla: tools => startValhalla({ ...tools, roadsFile }) },
});

const command = path => ({ ...server, args: [realDataPath(path)], print() {} });
const chargeFor = (zoneId, trip) =>
  trip.zoneHits.find(hit => hit.zoneId === zoneId)?.chargePence ?? 0;

let api;
const save = async trip =>
  (await api.post('/trips').send(trip).expect(201)).body;

beforeAll(async () => {
  await importZones(command('zones'));
  ({ api } = await server.signUp());
});

test('every trip across the Congestion Charge zone gets a way round', async () => {
  const trips = await readJsonLines(
    realDataPath('roads/cross-zone-trips.jsonl'),
  );
  const owed = [];
  for (const { origin, destination } of trips) {
    const { body } = await api
      .post('/trips/plan')
      .send({
        origin: { ...origin, label: 'Start' },
        destination: { ...destination, label: 'Finish' },
        departAt: ACROSS_LONDON.departAt,
        vehicle: OLD_DIESEL,
      })
      .expect(200);
    owed.push(
      [body.direct, body.avoiding ?? body.direct].map(route =>
        chargeFor('london-ccz', route),
      ),
    );
  }
  expect(owed).toEqual(Array(50).fill([1800, 0]));
});

test('no route along the Inner Ring Road owes the Congestion Charge', async () => {
  const replies = await readJsonLines(
    realDataPath('roads/ring-road-routes.jsonl.gz'),
  );
  const owed = [];
  for (const { response } of replies) {
    const route = readRoute(response.trip);
    const trip = await save(tripAlong(decodeRoute(route.routePolyline), route));
    owed.push(chargeFor('london-ccz', trip));
  }
  expect(owed).toEqual(Array(100).fill(0));
});

test("a run along Bristol's charged spur owes its charge", async () => {
  const { geometry } = JSON.parse(
    await readFile(realDataPath('roads/bristol-spur.geojson')),
  );
  const trip = await save(
    tripAlong(geometry.coordinates.map(([lng, lat]) => ({ lat, lng }))),
  );
  expect(chargeFor('bristol-caz', trip)).toBe(900);
});

test('places from OS Open Names can be found', async () => {
  await importPlaces(command('places/os-open-names-sample.csv'));
  const first = async text =>
    (await api.post('/places/search').send({ text })).body.places[0];
  expect(await first('kw172ue')).toMatchObject({
    name: 'KW17 2UE',
    lat: expect.closeTo(59, 1),
  });
  expect(await first('old finstown rd orkney')).toMatchObject({
    kind: 'street',
  });
  expect(await first("Taobh a' Chaolais")).toMatchObject({
    name: 'East Kilbride',
    area: 'Na h-Eileanan an Iar',
  });
});
