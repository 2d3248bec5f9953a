/** Lists the tables in which any value, binary ones included, contains `text`. */
export async function findTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`SELECT * FROM ${tablename}`);
    const values = rows.flatMap(Object.values).map(formatValue);
    if (values.some((value) => value.includes(text)))
      tableNames.push(tablename);
  }
  return tableNames;
}

function formatValue(value) {
  return Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);
}
