import { HOUR_MS } from '@zoneahead/core/time/units';
import {
  FuelService,
  REFRESH_JOB,
} from '../../server/src/fuel/fuel.service.js';
import { Jobs } from '../../server/src/platform/jobs.js';

const IS_SAMPLE = "site_id LIKE 'sample-%'";

/** Through the real client, from the Fuel Finder stand-in. */
export const seedFuel = ({ app }) => app.get(FuelService).refresh();

/** Moves the sample prices' times together, so that the newest is `now`. */
const bringPricesTo = (database, now) =>
  database.query(
    `UPDATE fuel_stations
     SET e10_at = e10_at + gap, e5_at = e5_at + gap, b7_at = b7_at + gap
     FROM (SELECT $1 - max(e10_at) AS gap FROM fuel_stations WHERE ${IS_SAMPLE}) AS newest
     WHERE ${IS_SAMPLE} AND gap NOT BETWEEN '-10 minutes' AND '3 hours'`,
    [new Date(now)],
  );

/**
 * Makes the sample prices follow the clock, and runs the refresh job unless
 * real prices have been imported. Gives a function that stops it.
 */
export function keepSamplePricesFresh({ app, database, clock }) {
  let work = Promise.resolve();
  const inTurn = step => () => (work = work.then(step).catch(console.error));
  const followClock = inTurn(() => bringPricesTo(database, clock.now()));
  const refresh = inTurn(async () => {
    if (
      await database.row(`SELECT FROM fuel_stations WHERE ${IS_SAMPLE} LIMIT 1`)
    ) {
      await app.get(Jobs).send(REFRESH_JOB);
    }
  });

  followClock();
  const stopFollowing = clock.onSet(followClock);
  const timer = setInterval(refresh, HOUR_MS);
  return () => {
    stopFollowing();
    clearInterval(timer);
    return work;
  };
}
