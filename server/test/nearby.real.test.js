import { readdirSync, readFileSync } from 'node:fs';
import { parse as parseCsv } from 'csv-parse/sync';
import express from 'express';
import fc from 'fast-check';
import { toArea, toOutcode } from 'postcode';
import { metresBetween, pointOffset } from '@zoneahead/core/geometry/distance';
import { realDataPath } from '@zoneahead/core/test/realData';
import { listenOnLoopback } from '../../dev/backend/loopback.js';
import { median } from '../src/fuel/cleaning/values.js';
import { createFuelFinderClient } from '../src/fuel/fuelFinderClient.js';
import { run as importFuel } from '../src/fuel/import/command.js';
import { loadForecourts } from '../src/fuel/loadForecourts.js';
import { withOpenings } from '../src/nearby/openingHours.js';
import { run as importParking } from '../src/parking/import/command.js';
import { ukTowns } from '../src/places/import/ukTowns.js';
import { expectBruteForceMatch, importPath } from './nearbySupport.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();
const filesIn = (folder, ending) =>
  readdirSync(realDataPath(folder)).filter(name => ending.test(name));
const rowsOf = table => server.database.rows(`SELECT * FROM ${table}`);

async function expectSearchesToMatch(subject, rows) {
  const { api } = await server.signUp();
  const offsetM = fc.integer({ min: -3000, max: 3000 });
  const draws = fc.tuple(
    fc.nat(rows.length - 1),
    offsetM,
    offsetM,
    fc.constantFrom(500, 2000, 5000, 25_000),
  );
  let found = 0;
  for (const [row, eastM, northM, radiusM] of fc.sample(fc.noBias(draws), {
    seed: 9,
    numRuns: 200,
  })) {
    const search = { ...pointOffset(rows[row], eastM, northM), radiusM };
    found += await expectBruteForceMatch(api, subject, rows, search);
  }
  expect(found).toBeGreaterThan(100);
}

describe.each(filesIn('fuel', /\.csv$/))('%s', file => {
  const typedRows = () =>
    parseCsv(readFileSync(realDataPath('fuel', file)), { columns: true });
  let stations;
  beforeAll(async () => {
    await importPath(server, importFuel, realDataPath('fuel', file));
    stations = await rowsOf('fuel_stations');
  });

  test('keeps 98% of the stations that list a price', () => {
    const priced = typedRows().filter(row =>
      ['E10', 'E5', 'B7S'].some(grade => row[`forecourts.fuel_price.${grade}`]),
    );
    expect(stations.length / priced.length).toBeGreaterThan(0.98);
  });

  test('has no absurd price', () => {
    const isAbsurd = ({ e10, e5, b7 }) =>
      [e10, e5, b7].some(
        price => price !== null && (price < 1100 || price > 2600),
      ) ||
      (e5 !== null && e10 >= e5 + 50);
    expect(stations.filter(isAbsurd)).toEqual([]);
  });

  test('has no station at sea or in the wrong part of the country', () => {
    const towns = ukTowns();
    const byArea = new Map(stations.map(each => [toArea(each.postcode), []]));
    stations.forEach(each => byArea.get(toArea(each.postcode)).push(each));
    const astray = [...byArea].flatMap(([area, group]) => {
      const isThinlySettled = /^(AB|BT|HS|IV|KW|PA|PH|ZE)$/.test(area);
      const [areaM, townM] = isThinlySettled
        ? [180_000, 75_000]
        : [110_000, 25_000];
      const middle = {
        lat: median(group.map(each => each.lat)),
        lng: median(group.map(each => each.lng)),
      };
      return group.filter(
        station =>
          metresBetween(station, middle) > areaM ||
          towns.every(town => metresBetween(station, town) > townM),
      );
    });
    expect(astray).toEqual([]);
  });

  test('has no station far from its postcode district, unless it is remote', () => {
    const astray = stations.filter(station => {
      const others = stations.filter(other => other !== station);
      const district = `${toOutcode(station.postcode)} `;
      const homeM = Math.min(
        ...others
          .filter(other => other.postcode.startsWith(district))
          .map(other => metresBetween(station, other)),
      );
      if (homeM < 20_000 || homeM === Infinity) return false;
      const nearer = others.filter(o => metresBetween(station, o) < homeM);
      return nearer.length > 30;
    });
    expect(astray).toEqual([]);
  });

  test('mends a position only to somewhere near its town', () => {
    const towns = ukTowns();
    const typedLng = new Map(
      typedRows().map(row => [
        row['forecourts.node_id'],
        Number(row['forecourts.location.longitude']),
      ]),
    );
    const astray = stations
      .filter(({ siteId, lng }) => lng !== typedLng.get(siteId))
      .filter(station => {
        const address = station.address.toLowerCase();
        const metres = towns
          .filter(({ name }) => address.endsWith(`, ${name.toLowerCase()}`))
          .map(town => metresBetween(station, town));
        // Beyond 100 km, the town is a namesake.
        return Math.min(...metres) > 25_000 && Math.min(...metres) < 100_000;
      });
    expect(astray).toEqual([]);
  });

  test('is searched as brute force would at 200 points', () =>
    expectSearchesToMatch('fuel', stations));
});

test("the client reads Fuel Finder's own station and price replies", async () => {
  const reply = name =>
    JSON.parse(
      readFileSync(realDataPath('fuel', `fuelfinder-api-${name}.json`)),
    );
  const [site] = reply('pfs-real-1station');
  const prices = {
    ...reply('prices-doc-examples')[200][0],
    node_id: site.node_id,
  };
  const oneBatchOf = record => (request, response) =>
    response.json({
      data: request.query['batch-number'] === '1' ? [record] : [],
    });
  const feed = await listenOnLoopback(
    express()
      .post('/api/v1/oauth/generate_access_token', (request, response) =>
        response.json({ data: { access_token: 'any', expires_in: 3600 } }),
      )
      .get('/api/v1/pfs', oneBatchOf(site))
      .get('/api/v1/pfs/fuel-prices', oneBatchOf(prices)),
  );
  const client = createFuelFinderClient(
    { fuelFinderUrl: feed.url },
    server.clock,
  );
  await loadForecourts(client.forecourts(), server).finally(feed.stop);
  expect(await rowsOf('fuel_stations')).toMatchObject([
    {
      lat: site.location.latitude,
      e10: 1329,
      b7: 1419,
      openingHours: '00:00-24:00',
    },
  ]);
});

describe.each(filesIn('parking', /json$/))('%s', file => {
  let carParks;
  beforeAll(async () => {
    await importPath(server, importParking, realDataPath('parking', file));
    carParks = await rowsOf('car_parks');
  });

  test('keeps most public car parks and no private one', () => {
    const { features, elements } = JSON.parse(
      readFileSync(realDataPath('parking', file)),
    );
    const entries = features ?? elements;
    const privateIds = entries
      .map(entry => JSON.stringify(entry))
      .filter(text => /"access\W+private\b/.test(text))
      .map(text => /id\W+(\d+)/.exec(text)[1]);
    expect(privateIds.length).toBeGreaterThan(0);
    expect(
      carParks.filter(({ placeId }) =>
        privateIds.includes(placeId.split('/')[1]),
      ),
    ).toEqual([]);
    expect(carParks.length).toBeGreaterThan(
      0.8 * (entries.length - privateIds.length),
    );
  });

  test('gives each a label, and can read all their hours', () => {
    const isUnread = carPark =>
      carPark.openingHours &&
      withOpenings(carPark, server.clock.now()).openNow === null;
    expect(
      carParks.filter(each => !/\w/.test(each.name) || isUnread(each)),
    ).toEqual([]);
  });

  test('is searched as brute force would at 200 points', () =>
    expectSearchesToMatch('parking', carParks));
});
