const OUTLINE = `id, user_id, vehicle_id, origin, destination, status, distance_m,
  via, tolls, has_ferry, visits, zone_table_version, zone_hits, total_pence,
  prohibited, (extract(epoch FROM depart_at) * 1000)::float8 AS depart_at`;
const WHOLE = `${OUTLINE}, route_polyline, timing`;

const CHANGEABLE = `vehicle_id, depart_at, status, visits, zone_table_version,
  zone_hits, total_pence, prohibited`;

const keyAndChangeable = trip => [
  trip.userId,
  trip.id,
  trip.vehicleId,
  new Date(trip.departAt),
  trip.status,
  JSON.stringify(trip.visits),
  trip.zoneTableVersion,
  JSON.stringify(trip.zoneHits),
  trip.totalPence,
  trip.prohibited,
];

/** Null when the driver already has a trip with this id. */
export const insertTrip = (db, trip) =>
  db.row(
    `INSERT INTO trips (user_id, id, ${CHANGEABLE}, origin, destination,
       route_polyline, timing, distance_m, via, tolls, has_ferry)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
       $16, $17, $18)
     ON CONFLICT DO NOTHING RETURNING ${OUTLINE}`,
    [
      ...keyAndChangeable(trip),
      trip.origin,
      trip.destination,
      trip.routePolyline,
      JSON.stringify(trip.timing),
      trip.distanceM,
      trip.via,
      trip.tolls,
      trip.hasFerry,
    ],
  );

export const updateTrip = (db, trip) =>
  db.row(
    `UPDATE trips SET (${CHANGEABLE}) = ($3, $4, $5, $6, $7, $8, $9, $10)
     WHERE user_id = $1 AND id = $2 RETURNING ${OUTLINE}`,
    keyAndChangeable(trip),
  );

/** The trip, locked until the transaction ends. */
export const lockTrip = (db, userId, id) =>
  db.row(
    `SELECT ${WHOLE} FROM trips WHERE user_id = $1 AND id = $2 FOR UPDATE`,
    [userId, id],
  );

// Each list is a union of index ranges, so a page never reads past its rows.
const LISTS = {
  upcoming: {
    ranges: ["status = 'driving'", "status = 'planned' AND depart_at >= $2"],
    order: 'ASC',
    beyond: '>',
  },
  past: {
    ranges: [
      "status = 'completed'",
      "status = 'cancelled'",
      "status = 'planned' AND depart_at < $2",
    ],
    order: 'DESC',
    beyond: '<',
  },
};

/** Upcoming trips soonest first, or past ones latest first. */
export function listTrips(
  db,
  { userId, list, missedBefore, after, withRoutes, limit },
) {
  const { ranges, order, beyond } = LISTS[list];
  const page = `ORDER BY depart_at ${order}, id ${order} LIMIT $3`;
  const parts = ranges.map(
    range => `(SELECT * FROM trips WHERE user_id = $1 AND ${range}
      AND ($4::timestamptz IS NULL OR (depart_at, id) ${beyond} ($4, $5)) ${page})`,
  );
  return db.rows(
    `SELECT ${withRoutes ? WHOLE : OUTLINE}
     FROM (${parts.join(' UNION ALL ')}) listed ${page}`,
    [
      userId,
      new Date(missedBefore),
      limit,
      after && new Date(after.departAt),
      after?.id,
    ],
  );
}
