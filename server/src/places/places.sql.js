// More than there are High Streets, so that no whole name is cut short.
const MOST_ROWS_A_PROBE = 5000;
const WHOLE_NAME_BONUS = 2;
const LEAST_AREA_LIKENESS = 0.4;

const PLACE = 'place_id AS id, kind, name, area, lat, lng';

// A point is lost for each tenfold step in kilometres from ($1, $2), if given.
const REMOTENESS = `coalesce(log(5 + 111 *
  (point(lng * 0.6, lat) <-> point($2::float8 * 0.6, $1::float8))), 0)`;

const rowsForProbe = test => `(
  SELECT * FROM place_names
  WHERE kind ${test} ('street', 'postcode') AND key BETWEEN first_key AND last_key
  ORDER BY key LIMIT ${MOST_ROWS_A_PROBE})`;

/** The best places that any probe finds, each with its `score`. */
export const findByProbes = (db, probes, { near, limit, isLoose = false }) =>
  db.rows(
    `SELECT * FROM (
       SELECT DISTINCT ON (place_id) ${PLACE},
         fit + fame - ${REMOTENESS}
           + ${WHOLE_NAME_BONUS} * (key = first_key)::int AS score
       FROM unnest($4::text[], $5::text[], $6::text[], $7::real[])
           AS probe (first_key, last_key, typed_area, fit),
         LATERAL (${rowsForProbe('IN')} UNION ALL ${rowsForProbe('NOT IN')}) found
       WHERE area_keys LIKE '% ' || replace(typed_area, ' ', '%') || '%'
         OR ($8 AND word_similarity(replace(typed_area, ' ', ''), area_keys)
           >= ${LEAST_AREA_LIKENESS})
       ORDER BY place_id, score DESC
     ) matches ORDER BY score DESC, name, id LIMIT $3`,
    [
      near?.lat,
      near?.lng,
      limit,
      probes.map(({ key }) => key),
      probes.map(({ key, isPrefix }) => (isPrefix ? `${key}~` : key)),
      probes.map(({ area }) => area),
      probes.map(({ fit }) => fit),
      isLoose,
    ],
  );

/** Towns whose name only resembles `key`, such as "edinbrough". */
export const findSimilarTowns = (db, key, { near, limit }) =>
  db.rows(
    `SELECT ${PLACE}, fame * similarity(key, $4) - ${REMOTENESS} AS score
     FROM place_names
     WHERE kind = 'town' AND key % $4 AND abs(length(key) - length($4)) <= 3
     ORDER BY score DESC, name, id LIMIT $3`,
    [near?.lat, near?.lng, limit, key],
  );

// The planner cannot tell how few rows a probe finds, and would spend far
// longer compiling the query than running it.
export const skipQueryCompiler = db => db.query('SET LOCAL jit = off');

export const findNearestSettlement = (db, { lat, lng }) =>
  db.row(
    `SELECT name, lat, lng FROM place_names WHERE kind IN ('town', 'district')
     ORDER BY point(lng * 0.6, lat) <-> point($2::float8 * 0.6, $1) LIMIT 1`,
    [lat, lng],
  );
