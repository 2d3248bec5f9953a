/** Returns an SQL expression for the rows of `selectSql`, as a JSON array of objects. */
export function nestRows(selectSql: string): string {
  return `to_json(ARRAY(SELECT nested_row FROM (${selectSql}) nested_row))`;
}
