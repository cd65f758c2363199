export const MOST_PLACES = 200;

/**
 * `{ places, hasMore }`: the rows of `table` within `radiusM`, nearest first.
 * The box stops the index walk at the radius, so the cost follows the places
 * nearby and not the size of the table.
 */
export async function findNearest(db, table, columns, { lat, lng, radiusM }) {
  const rows = await db.rows(
    `SELECT ${columns}, lat, lng,
       round(point <-> earth_point($1, $2)) AS distance_m
     FROM ${table}
     WHERE point <@ cube_enlarge(earth_point($1, $2), $3, 3)
       AND point <-> earth_point($1, $2) <= $3
     ORDER BY point <-> earth_point($1, $2)
     LIMIT ${MOST_PLACES + 1}`,
    [lat, lng, radiusM],
  );
  return {
    places: rows.slice(0, MOST_PLACES),
    hasMore: rows.length > MOST_PLACES,
  };
}
