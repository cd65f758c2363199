import { importPlaces } from '../src/places/import/importPlaces.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();
const CAMDEN = { lat: 51.54, lng: -0.14 };

const PLACES = [
  ['street', 'High Street', ['Oxford', 'Oxfordshire', 'OX1'], 51.752, -1.252],
  ['street', 'High Street', ['Exeter', 'Devon', 'EX4'], 50.724, -3.53],
  ['street', 'High Street', ['Milton Keynes'], 52.05, -0.85],
  ['street', 'Oxford Street', ['London', 'City of Westminster'], 51.515, -0.14],
  ['street', 'The Mall', ['London'], 51.504, -0.135],
  ['station', "London King's Cross", ['London', 'Camden'], 51.531, -0.124],
  ['postcode', 'SW1A 1AA', ['London'], 51.501, -0.141],
  ['postcode', 'SW1A 2AA', ['London'], 51.503, -0.128],
].map(([kind, name, areas, lat, lng], id) => ({
  id: `p${id}`,
  kind,
  name,
  areas,
  lat,
  lng,
}));

let api;
beforeAll(async () => {
  await importPlaces({ database: server.database, places: PLACES });
  ({ api } = await server.signUp());
});

const search = async (text, near) =>
  (await api.post('/places/search').send({ text, near }).expect(200)).body
    .places;

test.each([
  ['birm', 'Birmingham'],
  ['  MILTON   keynes ', 'Milton Keynes'],
  ['stoke on trent', 'Stoke-on-Trent'],
  ['saint albans', 'St Albans'],
  ['St. Albans', 'St Albans'],
  ['hull', 'Kingston upon Hull'],
  ['belfast', 'Belfast'],
  ['newcastle', 'Newcastle upon Tyne'],
  ['central london', 'London'],
  ['Manchester city center', 'Manchester'],
  ['kings cross', "London King's Cross station"],
  ['King’s Cross Station', "London King's Cross station"],
  ['kingscross', "London King's Cross station"],
  ['sw1a1aa', 'SW1A 1AA, London'],
  ['SW1A 2', 'SW1A 2AA, London'],
  ['10 Downing Street, London SW1A 2AA', 'SW1A 2AA, London'],
  ['high street oxford', 'High Street, Oxford'],
  ['Oxford High St', 'High Street, Oxford'],
  ['12 High St, Exe', 'High Street, Exeter'],
  ['high street milton keynes', 'High Street, Milton Keynes'],
  ['high street ex4', 'High Street, Exeter'],
  ['oxford street westminster', 'Oxford Street, London'],
  ['mall london', 'The Mall, London'],
  ['lodnon', 'London'],
  ['manchster', 'Manchester'],
  ['edinbrough', 'Edinburgh'],
  ['hihg street exeter', 'High Street, Exeter'],
  ['high street oxfrod', 'High Street, Oxford'],
])('"%s" finds %s first', async (text, label) => {
  expect((await search(text))[0]?.label).toBe(label);
});

test.each([
  ['22 Acacia Avenue, Reading', 'Reading'],
  ['High Street, Belfast BT1 2AA', 'Belfast'],
  ['Tesco Milton Keynes', 'Milton Keynes'],
  ['Leeds station', 'Leeds'],
  ['lodnon', 'London'],
])('"%s" offers %s, marked as a guess', async (text, label) => {
  expect((await search(text))[0]).toMatchObject({ label, isGuess: true });
  expect((await search(label))[0]).toMatchObject({ label, isGuess: false });
});

test('towns that share a name are told apart', async () => {
  const newports = (await search('newport')).filter(p => p.name === 'Newport');
  expect(newports.length).toBeGreaterThan(4);
  expect(new Set(newports.map(p => p.area)).size).toBe(newports.length);
});

test('of streets that share a name, the nearest comes first', async () => {
  const [first] = await search('high street', { lat: 50.7, lng: -3.5 });
  expect(first).toMatchObject({ area: 'Exeter, Devon, EX4', lat: 50.724 });
});

test('a short name is not stretched to fit another town', async () => {
  expect(await search('paris')).toEqual([]);
});

test('a mistyped postcode is not swapped for another', async () => {
  expect(await search('SW1A 1AB')).toEqual([]);
});

test.each([
  '%%',
  '__',
  "'; DROP TABLE place_names; --",
  '東京',
  'zq '.repeat(33),
])('%j is only text, and finds nothing', async text => {
  expect(await search(text, CAMDEN)).toEqual([]);
});

test('an overlong search is refused, and a stranger is turned away', async () => {
  await api
    .post('/places/search')
    .send({ text: 'a'.repeat(101) })
    .expect(400);
  await server
    .anonymous()
    .post('/places/search')
    .send({ text: 'leeds' })
    .expect(401);
});

test('a point is named after its neighbourhood, if it has one', async () => {
  const nameAt = async point =>
    (await api.post('/places/nearest').send(point).expect(200)).body.name;
  expect(await nameAt(CAMDEN)).toBe('Camden Town');
  expect(await nameAt({ lat: 55.5, lng: 1.5 })).toBeNull();
});
