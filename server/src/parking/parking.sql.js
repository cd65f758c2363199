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

export const replaceCarParks = (db, rows, reporting) =>
  replaceTable(db, {
    ...reporting,
    table: 'car_parks',
    columns: [...DETAILS, 'lat', 'lng'],
    rows,
  });
