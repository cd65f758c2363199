import { fix } from 'postcode';
import { formatCount } from '@zoneahead/core/format/amounts';
import { feedFault } from '../feedFault.js';
import { addressTownFinder } from './addressTowns.js';
import { toOsmHours } from './hours.js';
import { tidyAddress, tidyBrand } from './names.js';
import { hasPrice, readOffers } from './offers.js';
import { positionJudge } from './positions.js';
import { priceJudge } from './prices.js';
import { readNumber } from './values.js';

// The UK has about 8,300.
const MOST_STATIONS = 100_000;
const SITE_ID = /^[\w-]{1,100}$/;

function readStation(forecourt, townsNamedBy, tally) {
  const { siteId, isClosed, isMotorway } = forecourt;
  if (!SITE_ID.test(siteId ?? ''))
    return tally.drop('row without a station id');
  if (isClosed) return tally.drop('closed station');
  return {
    siteId,
    isMotorway,
    brand: tidyBrand(forecourt),
    address: tidyAddress(forecourt),
    postcode: fix(String(forecourt.postcode ?? '').trim()),
    towns: townsNamedBy(forecourt),
    lat: readNumber(forecourt.lat),
    lng: readNumber(forecourt.lng),
    openingHours: toOsmHours(forecourt.days),
    listsPrices: forecourt.offers.some(hasPrice),
    offers: readOffers(forecourt.offers, tally),
  };
}

function* checkedAgainstEachOther(stations, tally) {
  const judgePrices = priceJudge(stations, tally);
  const judgePosition = positionJudge(stations);
  for (const station of stations) {
    const offers = judgePrices(station.offers);
    if (!offers.length) {
      tally.drop('station with no price');
      continue;
    }
    const position = judgePosition(station);
    if (!position) {
      tally.drop(
        Number.isNaN(station.lat + station.lng)
          ? 'station whose latitude or longitude is not a number'
          : 'station outside the UK or far from its postcode',
      );
      continue;
    }
    if (position.mending) tally.mend(position.mending);
    yield { ...station, offers, lat: position.lat, lng: position.lng };
  }
}

const latestPrice = ({ offers }) => Math.max(...offers.map(o => o.pricedAt));

/** A forecourt that registers again leaves its old prices behind. */
function withoutOldEntries(stations, tally) {
  const bySpot = new Map();
  for (const station of stations) {
    const spot = [
      station.brand,
      station.postcode,
      station.lat.toFixed(4),
      station.lng.toFixed(4),
    ].join();
    const rival = bySpot.get(spot);
    if (rival) tally.drop('older entry for the same forecourt');
    if (!rival || latestPrice(station) > latestPrice(rival)) {
      bySpot.set(spot, station);
    }
  }
  return [...bySpot.values()];
}

/**
 * The stations fit to show. A price or position is judged against all the
 * others, so the few fields that are kept stay in memory until the end.
 */
export async function cleanStations(forecourts, tally) {
  const stations = [];
  const townsNamedBy = await addressTownFinder();
  for await (const forecourt of forecourts) {
    const station = readStation(forecourt, townsNamedBy, tally);
    if (station && stations.push(station) > MOST_STATIONS) {
      throw new Error(`There are over ${formatCount(MOST_STATIONS)} stations.`);
    }
  }
  const sound = [...checkedAgainstEachOther(stations, tally)];
  // Forecourts get one in a hundred wrong. Half means that the source is damaged.
  if (sound.length < stations.filter(each => each.listsPrices).length / 2) {
    throw feedFault(
      'MOSTLY_UNREADABLE',
      ['Most of the stations could not be read.', ...tally.lines()].join('\n'),
    );
  }
  return withoutOldEntries(sound, tally);
}
