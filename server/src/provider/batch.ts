import { isDeepStrictEqual } from 'node:util';
import type { FieldError } from '@folego/core';
import type { BatchResult } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

/** A row with its position in the request. */
export type IndexedRow<Row> = Row & { index: number };

/** Keeps the newest row of each key, and finds the rows whose `updatedAt` cannot order them. */
export function keepNewestRows<Row extends { updatedAt: string }>(
  rows: Row[],
  getKey: (row: Row) => string,
  now: Date
): { newestRows: IndexedRow<Row>[]; errors: FieldError[] } {
  const errors: FieldError[] = [];
  const newestByKey = new Map<
    string,
    { row: Row; index: number; updatedAt: number }
  >();

  rows.forEach((row, index) => {
    const updatedAt = Date.parse(row.updatedAt);
    if (updatedAt > now.getTime() + MAX_CLOCK_SKEW_MS) {
      errors.push({
        index,
        field: 'updatedAt',
        reason: `${row.updatedAt} is over a day in the future`,
      });
    }

    const key = getKey(row);
    const newest = newestByKey.get(key);
    if (!newest || updatedAt > newest.updatedAt) {
      newestByKey.set(key, { row, index, updatedAt });
    } else if (
      updatedAt === newest.updatedAt &&
      !isDeepStrictEqual(row, newest.row)
    ) {
      errors.push({
        index,
        field: 'updatedAt',
        reason: `an earlier row for "${key}" has the same updatedAt and different values`,
      });
    }
  });
  return {
    newestRows: [...newestByKey.values()].map(({ row, index }) => ({
      ...row,
      index,
    })),
    errors,
  };
}

/** Records that the employer has reported, which keeps its data from going stale. */
export async function completeBatch(
  { client, employerId, now }: EmployerTransaction,
  {
    rowCount,
    storedCount,
    warnings,
  }: { rowCount: number; storedCount: number; warnings: FieldError[] }
): Promise<BatchResult> {
  await client.query('UPDATE employers SET last_batch_at = $2 WHERE id = $1', [
    employerId,
    now,
  ]);
  return {
    storedCount,
    ignoredCount: rowCount - storedCount,
    warnings: warnings.toSorted(
      (first, second) => first.index! - second.index!
    ),
  };
}

/** Returns the number of rows stored. `upsertSql` receives the employer's id as $1 and the rows as JSON in $2. */
export async function upsertRows(
  { client, employerId }: EmployerTransaction,
  upsertSql: string,
  rows: object[]
): Promise<number> {
  const { rowCount } = await client.query(upsertSql, [
    employerId,
    JSON.stringify(rows),
  ]);
  return rowCount ?? 0;
}
