import { Tally } from '../imports/tally.js';
import { cleanStations } from './cleaning/cleanStations.js';
import { replaceStations } from './fuel.sql.js';

/**
 * Replaces the stations with `forecourts`, from the API or a CSV file. Each is
 * `{ siteId, tradingName, brandName, addressLines, town, postcode, lat, lng,
 * isClosed, isMotorway, days, offers: [{ grade, price, pricedAt }] }`, with its
 * values as the source wrote them. Gives the number stored.
 */
export async function loadForecourts(
  forecourts,
  { database, tally = new Tally(), onProgress },
) {
  const stations = await cleanStations(forecourts, tally);
  return replaceStations(database, stations, { tally, onProgress });
}
