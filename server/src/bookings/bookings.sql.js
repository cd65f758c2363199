import { replaceTable } from '../imports/replaceTable.js';
import { findNearest } from '../nearby/nearby.sql.js';

const DETAILS = ['id', 'name', 'address', 'booking_url_template'];

export const findPartners = (db, search) =>
  findNearest(db, 'partners', DETAILS, search);

export const replacePartners = (db, rows) =>
  replaceTable(db, {
    table: 'partners',
    columns: [...DETAILS, 'lat', 'lng'],
    rows,
  });

/** Null unless the vehicle is, or was, this driver's. */
export const insertBookingReferral = (
  db,
  { userId, vehicleId, partnerId, now },
) =>
  db.row(
    `INSERT INTO booking_referrals (user_id, vehicle_id, partner_id, created_at)
     SELECT user_id, id, $3, $4 FROM vehicles WHERE user_id = $1 AND id = $2
     RETURNING id, user_id, vehicle_id, partner_id, created_at`,
    [userId, vehicleId, partnerId, now],
  );
