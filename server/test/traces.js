/** By table, in any schema, the rows whose text holds one of `traces`. */
export async function rowsHolding(database, traces) {
  const tables = await database.rows(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'p') AND NOT relispartition AND relnamespace
       NOT IN ('pg_catalog'::regnamespace, 'information_schema'::regnamespace)`,
  );
  const holding = {};
  for (const { name } of tables) {
    const rows = await database.rows(
      `SELECT each_row::text AS text FROM ${name} AS each_row
       WHERE each_row::text LIKE ANY($1) ORDER BY 1`,
      [traces.map(trace => `%${trace}%`)],
    );
    if (rows.length) holding[name] = rows.map(({ text }) => text);
  }
  return holding;
}

/** `users`, and every table that leads to it by foreign keys. */
export async function driverTables(database) {
  const tables = await database.rows(
    `WITH RECURSIVE owned(id) AS (
       SELECT 'users'::regclass::oid
       UNION SELECT conrelid FROM pg_constraint JOIN owned ON confrelid = id
     ) SELECT id::regclass::text AS name FROM owned`,
  );
  return tables.map(({ name }) => name);
}
