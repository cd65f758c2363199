import { GRADES } from '@zoneahead/core/nearby/fuelPrices';
import { replaceTable } from '../imports/replaceTable.js';
import { findNearest } from '../nearby/nearby.sql.js';

const DETAILS = [
  'site_id',
  'brand',
  'address',
  'postcode',
  'is_motorway',
  'opening_hours',
];
const PRICES = GRADES.map(grade => grade.toLowerCase());
const TIMES = PRICES.map(column => `${column}_at`);

const byGrade = columns =>
  `json_build_object(${GRADES.map((grade, at) => `'${grade}', ${columns[at]}`)})`;

const STATION = [
  ...DETAILS,
  `${byGrade(PRICES)} AS prices`,
  `${byGrade(TIMES)} AS price_times`,
  `greatest(${TIMES}) AS price_updated_at`,
];

export const findStations = (db, search) =>
  findNearest(db, 'fuel_stations', STATION, search);

export const countStations = async db =>
  (await db.row('SELECT count(*)::int FROM fuel_stations')).count;

function toRow({ offers, ...row }) {
  for (const { grade, price, pricedAt } of offers) {
    row[grade.toLowerCase()] = price;
    row[`${grade.toLowerCase()}At`] = new Date(pricedAt);
  }
  return row;
}

export const replaceStations = (db, stations, reporting) =>
  replaceTable(db, {
    ...reporting,
    table: 'fuel_stations',
    columns: [...DETAILS, ...PRICES, ...TIMES, 'lat', 'lng'],
    rows: stations.map(toRow),
  });
