import { tableTag } from '@zoneahead/core/zones/tableFormat';
import { sampleZoneTable } from '../../dev/samples/zoneTable';
import { syncDue } from '../src/store/lifecycle';
import {
  selectZoneIndex,
  selectZones,
  selectZoneTableVersion,
} from '../src/store/slices/zoneTable';
import { launchApp, settle } from './testRuntime';

const TABLE = sampleZoneTable();
const SOHO = { lat: 51.5136, lng: -0.1365 };

let app;
afterEach(() => {
  app.kill();
  jest.useRealTimers();
});

/** Gives the mock that answers GET /zones. */
async function signInWith(firstAnswer) {
  const answer = jest.fn().mockReturnValue(firstAnswer);
  app = await launchApp({
    serve: request => (request.url === '/zones' ? answer(request) : undefined),
  });
  await app.signIn();
  return answer;
}

function sync() {
  app.dispatch(syncDue());
  return settle();
}

const heldVersion = () => selectZoneTableVersion(app.getState());

test('zones fetched once work after a restart with no signal', async () => {
  await signInWith({ data: TABLE });
  app.kill();
  app = await launchApp({ disk: app.disk });
  expect(selectZoneIndex(app.getState()).zonesAt(SOHO).sort()).toEqual([
    'london-ccz',
    'london-lez',
    'london-ulez',
  ]);
});

test('an unchanged table keeps its index, and a new one replaces it', async () => {
  const answer = await signInWith({ data: TABLE });
  const index = selectZoneIndex(app.getState());
  answer.mockReturnValue({ status: 304 });
  await sync();
  expect(answer.mock.lastCall[0].headers['If-None-Match']).toBe(
    tableTag(TABLE),
  );
  expect(selectZoneIndex(app.getState())).toBe(index);

  answer.mockReturnValue({
    data: { ...TABLE, version: 2, zones: TABLE.zones.slice(0, 1) },
  });
  await sync();
  expect(selectZoneIndex(app.getState()).zonesAt(SOHO)).toEqual(['london-ccz']);
});

test.each([
  ['a Wi-Fi sign-in page', { data: '<html>Welcome</html>' }],
  ['an empty table', { data: { ...TABLE, version: 0, zones: [] } }],
  ['a server fault', { status: 500 }],
])('%s never replaces the zones', async (_, reply) => {
  const answer = await signInWith({ data: TABLE });
  answer.mockReturnValue(reply);
  await sync();
  expect(answer).toHaveBeenCalledTimes(2);
  expect(selectZones(app.getState())).toHaveLength(16);
});

test('a failed download is tried again, less and less often, until it works', async () => {
  jest.useFakeTimers();
  const answer = await signInWith(undefined);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(answer).toHaveBeenCalledTimes(3);
  expect(heldVersion()).toBeNull();

  answer.mockReturnValue({ data: TABLE });
  await jest.advanceTimersByTimeAsync(600_000);
  expect(answer).toHaveBeenCalledTimes(4);
  expect(heldVersion()).toBe(1);
});
