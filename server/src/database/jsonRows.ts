import type { QueryConfig } from 'pg';
import type { Queryable } from './pool';

/**
 * Runs a SELECT and receives its rows as one JSON value. For the wide rows of the busiest routes,
 * one `JSON.parse` costs less than pg's parsing of each column.
 */
export async function selectJsonRows<Row>(
  database: Queryable,
  { name, text, values }: QueryConfig
): Promise<Row[]> {
  const { rows } = await database.query<{ jsonRows: Row[] | null }>({
    name,
    text: `SELECT json_agg(result) AS "jsonRows" FROM (${text}) result`,
    values,
  });
  return rows[0]?.jsonRows ?? [];
}
