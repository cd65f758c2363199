import { Tally } from '../imports/tally.js';
import { cleanStations } from './cleaning/cleanStations.js';
import { feedFault } from './feedFault.js';
import { replaceStations } from './fuel.sql.js';

/**
 * Replaces the stations with `forecourts`, from the API or a CSV file. Each is
 * `{ siteId, tradingName, brandName, addressLines, town, postcode, lat, lng,
 * isClosed, isMotorway, days, offers: [{ grade, price, pricedAt }] }`, with its
 * values as the source wrote them. Gives the number stored.
 */
export async function loadForecourts(
  forecourts,
  { database, tally = new Tally(), onProgress, fewest = 0 },
) {
  const stations = await cleanStations(forecourts, tally);
  if (stations.length < fewest) {
    throw feedFault('TOO_FEW', 'Most of the stations are missing.');
  }
  return replaceStations(database, stations, { tally, onProgress });
}
