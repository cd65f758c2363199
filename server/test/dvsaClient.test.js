import { HOUR_MS } from '@zoneahead/core/time/units';
import { listenOnLoopback } from '../../dev/backend/loopback.js';
import {
  createShiftableClock,
  TUESDAY_10AM,
} from '../../dev/shiftableClock.js';
import { startDvsa } from '../../dev/standIns/dvsa/startDvsa.js';
import { readSettings } from '../src/settings.js';
import { createDvsaClient } from '../src/vehicles/dvsa/dvsaClient.js';
import { readMotRecord } from '../src/vehicles/dvsa/motRecord.js';

let clock, dvsa;
beforeEach(async () => {
  clock = createShiftableClock(TUESDAY_10AM);
  dvsa = await startDvsa({ clock });
});
afterEach(() => dvsa.stop());

function connect(overrides, timeoutMs) {
  const env = { ...dvsa.env, ...overrides };
  const settings = readSettings(env, [...Object.keys(env), 'DVSA_SCOPE']);
  return createDvsaClient(settings, clock, timeoutMs);
}

test('both shapes of reply are read', async () => {
  expect(await connect().lookUp('AB12CDE')).toMatchObject({
    make: 'Ford',
    fuelType: 'petrol',
    firstUsedDate: '2012-03-21',
    motExpiry: '2027-06-04',
  });
  expect(await connect().lookUp('NEW1')).toMatchObject({
    make: 'Kia',
    model: 'EV3',
    firstUsedDate: '2026-06-26',
    motExpiry: null,
    firstMotDue: '2029-06-25',
    tests: [],
  });
});

test('calls share one token until it runs out or is refused', async () => {
  const client = connect();
  const lookUpThree = () =>
    Promise.all(['AB12CDE', 'NEW1', 'ZZ99ZZZ'].map(client.lookUp));
  await lookUpThree();
  await lookUpThree();
  expect(dvsa.gate.tokensGranted()).toBe(1);
  clock.advance(HOUR_MS);
  await lookUpThree();
  expect(dvsa.gate.tokensGranted()).toBe(2);
  dvsa.gate.expireTokens();
  await lookUpThree();
  expect(dvsa.gate.tokensGranted()).toBe(3);
});

test('a wrong key fails without asking for a second token', async () => {
  const client = connect({ DVSA_API_KEY: 'wrong' });
  await expect(client.lookUp('AB12CDE')).rejects.toMatchObject({ status: 403 });
  expect(dvsa.gate.tokensGranted()).toBe(1);
});

test('only the 404 for an unknown vehicle means not found', async () => {
  expect(await connect().lookUp('ZZ99ZZZ')).toBeNull();
  const moved = await listenOnLoopback((request, response) =>
    response.writeHead(404).end('{"errorCode":"MOTH-NF-02"}'),
  );
  const lookup = connect({ DVSA_API_URL: moved.url }).lookUp('AB12CDE');
  await expect(lookup.finally(moved.stop)).rejects.toMatchObject({
    status: 404,
  });
});

test.each(['down', 'slow', 'wrong'])(
  'a service that is %s fails, at sign-in or after it',
  async mood => {
    const signedIn = connect({}, mood === 'slow' ? 2000 : undefined);
    await signedIn.lookUp('NEW1').catch(() => {});
    dvsa.moods.set(mood);
    await expect(signedIn.lookUp('AB12CDE')).rejects.toThrow();
    await expect(connect({}, 200).lookUp('AB12CDE')).rejects.toThrow();
  },
);

const read = reply => readMotRecord({ hasOutstandingRecall: 'No', ...reply });

test.each([
  ['DIESEL', 'diesel', null],
  ['Electric', 'electric', null],
  ['Hybrid Electric (Clean)', 'hybrid', 'petrol'],
  ['Electric Diesel', 'hybrid', 'diesel'],
  ['Gas Diesel', 'other', null],
  [null, null, null],
])('the fuel %j is %s', (name, fuelType, hybridFuel) => {
  expect(read({ fuelType: name })).toMatchObject({ fuelType, hybridFuel });
});

test('sparse tests from Northern Ireland and for lorries are read', () => {
  const { motExpiry, tests } = read({
    motTests: [
      {
        completedDate: null,
        testResult: 'FAILED',
        expiryDate: '2029-01-01',
        odometerValue: '0',
        odometerResultType: 'NO_ODOMETER',
        defects: [
          { text: null },
          { text: 'Brakes', type: 'FAIL', dangerous: true },
        ],
      },
      {
        completedDate: '2026-03-02T10:00:00.000Z',
        testResult: 'PASSED',
        expiryDate: '2027-03-01',
        odometerValue: '80211',
        odometerUnit: 'KM',
        odometerResultType: 'READ',
      },
    ],
  });
  expect(motExpiry).toBe('2027-03-01');
  expect(tests).toMatchObject([
    {
      completedDate: null,
      odometerValue: null,
      defects: [{ text: 'Brakes', type: 'DANGEROUS' }],
    },
    { odometerValue: 80211, odometerUnit: 'KM', defects: [] },
  ]);
});

test('a reply with text that cannot be stored is refused', () => {
  expect(() => read({ make: 'FO\0RD' })).toThrow('unreadable character');
});
