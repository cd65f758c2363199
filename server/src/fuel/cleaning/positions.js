// Forecourts type their own coordinates. Each pair is checked against where the
// other stations of its postcode area (LS) and district (LS12) say they are,
// and then against the towns in its address.
import Flatbush from 'flatbush';
import { toArea, toOutcode } from 'postcode';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';
import { toKm } from '../../nearby/flatKm.js';
import { groupBy } from '../../platform/groupBy.js';

// Counting to the sixth neighbour stops a few wrong stations backing each other.
const NEIGHBOURS = 6;
const FEWEST_IN_AN_AREA = NEIGHBOURS + 1;
const NEXT_DOOR_KM = 4;
const DISTRICT_REACH_KM = 12;
const WIDEST_DISTRICT_KM = 80;
const CLEARLY_FURTHER = 3;
const NEAR_HOME_KM = 11;

/** Gives the distance in km from a point to the nth nearest, `self` apart. */
function distanceFinder(stations) {
  const index = new Flatbush(stations.length);
  stations.forEach(station => index.add(...toKm(station)));
  index.finish();
  return (point, self, nth) => {
    const [x, y] = toKm(point);
    const found = index.neighbors(
      x,
      y,
      nth,
      Infinity,
      at => stations[at] !== self,
    );
    if (!found.length) return Infinity;
    const [farX, farY] = toKm(stations[found.at(-1)]);
    return Math.hypot(farX - x, farY - y);
  };
}

function findersBy(stations, keyOf, fewest) {
  const groups = groupBy(stations, station => keyOf(station.postcode));
  const finders = new Map(
    [...groups]
      .filter(([key, group]) => key && group.length >= fewest)
      .map(([key, group]) => [key, distanceFinder(group)]),
  );
  return (point, station, nth) =>
    finders.get(keyOf(station.postcode))?.(point, station, nth) ?? Infinity;
}

/** What may have been meant, the likeliest first. */
const readingsOf = ({ lat, lng }) =>
  [
    { lat, lng },
    { lat, lng: -lng, mending: 'longitude with the wrong sign' },
    { lat: lng, lng: lat, mending: 'latitude and longitude swapped' },
    { lat: lng, lng: -lat, mending: 'latitude and longitude swapped' },
  ].filter(isInUkBounds);

/** 55°50.86' typed as 55.5086. Gives NaN where it would be 60 minutes or more. */
function fromMinutes(typed) {
  const fraction = (typed % 1) / 0.6;
  return Math.abs(fraction) < 1
    ? Number((Math.trunc(typed) + fraction).toFixed(6))
    : NaN;
}

const inMinutes = ({ lat, lng }) => ({
  lat: fromMinutes(lat),
  lng: fromMinutes(lng),
  mending: 'position in degrees and minutes',
});

const toOwnTown = (point, { towns }) =>
  Math.min(...towns.map(town => metresBetween(point, town) / 1000));

const fitsClearlyBetter = (reading, other) =>
  reading.areaKm <= other.areaKm &&
  reading.districtKm <= other.districtKm &&
  (CLEARLY_FURTHER * reading.areaKm < other.areaKm ||
    CLEARLY_FURTHER * Math.max(reading.districtKm, NEXT_DOOR_KM) <
      other.districtKm);

/** Gives a function from a station to `{ lat, lng, mending }`, or to null. */
export function positionJudge(stations) {
  const placed = stations.filter(each => each.postcode && isInUkBounds(each));
  const toAny = findersBy(placed, () => 'UK', 1);
  const toOwnArea = findersBy(placed, toArea, FEWEST_IN_AN_AREA);
  const toOwnDistrict = findersBy(placed, toOutcode, 1);
  const toSettledDistrict = findersBy(placed, toOutcode, 3);

  function isAstray(reading, station) {
    const districtKm = toOwnDistrict(reading, station, 1);
    if (Math.min(reading.areaKm, districtKm) <= DISTRICT_REACH_KM) return false;
    // Of two that disagree either may be right, so a district needs three.
    const settledKm = toSettledDistrict(reading, station, 1);
    const homeKm = Math.max(
      reading.areaKm,
      settledKm < Infinity ? settledKm : 0,
    );
    // An island is far from its own area too, but no nearer to any other.
    const isAmongStrangers =
      homeKm > CLEARLY_FURTHER * toAny(reading, station, NEIGHBOURS);
    const isOutAtSea =
      Number.isFinite(districtKm) &&
      districtKm > WIDEST_DISTRICT_KM &&
      toAny(reading, station, 1) > WIDEST_DISTRICT_KM / 2;
    return isAmongStrangers || isOutAtSea;
  }

  const toHome = (reading, station) =>
    Math.min(toOwnTown(reading, station), toOwnDistrict(reading, station, 1));

  /** Its town and its district both put it elsewhere, and it is not remote. */
  function isDisowned(reading, station) {
    const homeKm = toHome(reading, station);
    const neighboursKm = toAny(reading, station, NEIGHBOURS);
    const isInAnotherArea = toOwnArea(reading, station, 1) > neighboursKm;
    return (
      station.towns.some(
        town => toOwnDistrict(town, station, 1) < NEAR_HOME_KM,
      ) &&
      (homeKm > CLEARLY_FURTHER * neighboursKm ||
        (isInAnotherArea && homeKm > 2 * NEAR_HOME_KM))
    );
  }

  function checkedAgainstHome(best, mirrored, station) {
    const homeKm = toHome(best, station);
    if (homeKm < NEAR_HOME_KM) return best;
    // Only a pair already found to be mistyped is tried as minutes.
    const better = [mirrored, best.mending && inMinutes(best)].find(
      other =>
        other &&
        isInUkBounds(other) &&
        toHome(other, station) < Math.min(NEAR_HOME_KM, homeKm / 2),
    );
    return better ?? (isDisowned(best, station) ? null : best);
  }

  return station => {
    const [given, mirrored] = readingsOf(station).map(reading => ({
      ...reading,
      areaKm: toOwnArea(reading, station, NEIGHBOURS),
      districtKm: toOwnDistrict(reading, station, 2),
    }));
    if (!given) return null;
    if (given.areaKm === Infinity) return given;
    const best =
      mirrored && fitsClearlyBetter(mirrored, given) ? mirrored : given;
    return isAstray(best, station)
      ? null
      : checkedAgainstHome(best, mirrored, station);
  };
}
