import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distance } from '@turf/turf';
import { MOST_PLACES } from '../src/nearby/nearby.sql.js';

/** Runs an import command on the file at `path`, and gives what it printed. */
export async function importPath({ env, clock }, run, path) {
  const lines = [];
  await run({ args: [path], env, clock, print: line => lines.push(line) });
  return lines.join('\n');
}

export async function importContent(server, run, content) {
  const folder = await mkdtemp(join(tmpdir(), 'nearby-'));
  try {
    await writeFile(join(folder, 'data'), content);
    return await importPath(server, run, join(folder, 'data'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Checks one search against the great-circle distance to each of `rows`. */
export async function expectBruteForceMatch(api, subject, rows, search) {
  const spotOf = ({ lat, lng }) => [lng, lat];
  const inRange = rows
    .map(row => [distance(spotOf(search), spotOf(row)) * 1000, ...spotOf(row)])
    .filter(([metres]) => metres <= search.radiusM)
    .sort(([a], [b]) => a - b);
  const { body } = await api
    .post(`/${subject}/search`)
    .send(search)
    .expect(200);

  expect(body.hasMore).toBe(inRange.length > MOST_PLACES);
  expect(body.places.map(spotOf)).toEqual(
    inRange.slice(0, MOST_PLACES).map(([, ...spot]) => spot),
  );
  const errorsM = body.places.map((place, rank) =>
    Math.abs(place.distanceM - inRange[rank][0]),
  );
  expect(Math.max(0, ...errorsM)).toBeLessThan(1);
  return body.places.length;
}
