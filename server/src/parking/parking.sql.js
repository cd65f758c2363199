import { replaceTable } from '../imports/replaceTable.js';
import { findNearest } from '../nearby/nearby.sql.js';

const DETAILS = [
  'place_id',
  'name',
  'kind',
  'is_customers_only',
  'is_free',
  'spaces',
  'max_height_m',
  'opening_hours',
];

export const findCarParks = (db, search) =>
  findNearest(db, 'car_parks', DETAILS, search);

/** As three lists, which hold a million streets in far less memory than rows. */
export const findStreets = db =>
  db.row(
    `SELECT json_agg(name) AS names, json_agg(lat) AS lats, json_agg(lng) AS lngs
     FROM place_names WHERE kind = 'street'`,
  );

export const replaceCarParks = (db, rows, reporting) =>
  replaceTable(db, {
    ...reporting,
    table: 'car_parks',
    columns: [...DETAILS, 'lat', 'lng'],
    rows,
  });
