import { HOUR_MS } from '@zoneahead/core/time/units';
import { sampleForecourts } from '../../dev/samples/nearby/forecourts.js';
import { TUESDAY_10AM } from '../../dev/shiftableClock.js';
import { startFuelFinder } from '../../dev/standIns/fuelFinder/startFuelFinder.js';
import { FuelService, REFRESH_JOB } from '../src/fuel/fuel.service.js';
import { countStations } from '../src/fuel/fuel.sql.js';
import { createFuelFinderClient } from '../src/fuel/fuelFinderClient.js';
import { useTestServer } from './testServer.js';

// Two full batches and part of a third.
const FORECOURTS = sampleForecourts().slice(0, 1100);

let onLogged;
const firstRefresh = new Promise(resolve => (onLogged = resolve));
const server = useTestServer({
  standIns: {
    fuelFinder: ({ clock }) =>
      startFuelFinder({ clock, forecourts: FORECOURTS }),
  },
  env: { FUEL_REFRESH: 'on', LOG_LEVEL: 'info' },
  logTo: {
    write: line => /fuel.prices/.test(line) && onLogged(JSON.parse(line)),
  },
});

const feed = () => server.standIns.fuelFinder;
const refresh = () => server.app.get(FuelService).refresh();
const firstStation = () =>
  server.database.row('SELECT * FROM fuel_stations WHERE site_id = $1', [
    FORECOURTS[0].id,
  ]);

function reportPrices(pence) {
  feed().state.forecourts = FORECOURTS.with(0, { ...FORECOURTS[0], pence });
}

beforeEach(async () => {
  await firstRefresh;
  feed().moods.set('normal');
  Object.assign(feed().state, { forecourts: FORECOURTS, throttle: 0 });
});

test('the job loads every batch at start, then each quarter of an hour', async () => {
  expect(await firstRefresh).toMatchObject({ stored: 1100 });
  expect(
    await server.database.rows(
      'SELECT cron FROM pgboss.schedule WHERE name = $1',
      [REFRESH_JOB],
    ),
  ).toEqual([{ cron: '*/15 * * * *' }]);
});

test('reads prices as text, codes in any case, and skips other grades', async () => {
  reportPrices({
    E10: '0133.9000',
    E5: null,
    B7_Standard: 141.9,
    B7_PREMIUM: 160.9,
  });
  await refresh();
  expect(await firstStation()).toMatchObject({ e10: 1339, e5: null, b7: 1419 });
});

test('keeps its token until it expires or is refused', async () => {
  const { tokens } = feed().state;
  tokens.clear();
  await refresh();
  await refresh();
  expect(tokens.size).toBe(1);
  server.clock.set(TUESDAY_10AM + 2 * HOUR_MS);
  await refresh();
  expect(tokens.size).toBe(2);
});

test('waits when told to slow down, but not for ever', async () => {
  reportPrices({ E10: 130.7 });
  feed().state.throttle = 2;
  await refresh();
  expect((await firstStation()).e10).toBe(1307);
  feed().state.throttle = Infinity;
  await expect(refresh()).rejects.toMatchObject({ status: 429 });
});

test.each([
  ['is down', () => feed().moods.set('down'), /503/],
  ['answers with a web page', () => feed().moods.set('wrong'), /sent no/],
  ['has no first batch', () => (feed().state.forecourts = []), /404/],
  [
    'ends early',
    () => (feed().state.forecourts = FORECOURTS.slice(0, 500)),
    /missing/,
  ],
])('keeps the old prices when the feed %s', async (_, spoil, cause) => {
  spoil();
  await expect(refresh()).rejects.toThrow(cause);
  expect(await countStations(server.database)).toBe(1100);
});

test('a wrong secret is refused', async () => {
  const settings = { ...server.settings, fuelFinderClientSecret: 'mistyped' };
  const client = createFuelFinderClient(settings, server.clock);
  await expect(client.forecourts().next()).rejects.toMatchObject({
    status: 401,
  });
});
