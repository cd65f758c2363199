export const readTableVersion = async db =>
  (await db.row('SELECT version FROM zone_table')).version;

/** Holds other uploads back until the transaction ends. */
export const lockTable = db => db.query('SELECT FROM zone_table FOR UPDATE');

/** One statement, so that the version and the zones come from one snapshot. */
export async function readTable(db) {
  const rows = await db.rows(
    `SELECT t.version AS table_version, t.updated_at AS table_updated_at,
            z.details, z.edited_fields, z.version, z.updated_at
     FROM zone_table t LEFT JOIN zones z ON true
     ORDER BY z.position`,
  );
  return {
    version: rows[0].tableVersion,
    updatedAt: rows[0].tableUpdatedAt.toISOString(),
    zones: rows
      .filter(row => row.details)
      .map(({ details, editedFields, version, updatedAt }) => ({
        ...details,
        editedFields,
        version,
        updatedAt: updatedAt.toISOString(),
      })),
  };
}

export async function writeRevision(db, changed, version, at) {
  for (const { editedFields, ...details } of changed) {
    await db.query(
      `INSERT INTO zones (id, details, edited_fields, version, updated_at)
       VALUES ($1, $2, $3, 1, $4)
       ON CONFLICT (id) DO UPDATE SET details = $2, edited_fields = $3,
         version = zones.version + 1, updated_at = $4`,
      [details.id, JSON.stringify(details), editedFields, at],
    );
  }
  await db.query('UPDATE zone_table SET version = $1, updated_at = $2', [
    version,
    at,
  ]);
}
