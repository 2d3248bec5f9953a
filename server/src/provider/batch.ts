import { isDeepStrictEqual } from 'node:util';
import type { FieldError } from '@folego/core';
import type { BatchResult } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { assertNoFieldErrors } from '../errors/fieldErrors';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

interface Batch<Row> {
  rows: Row[];
  /** The result of the checks that are specific to this kind of row. */
  errors: FieldError[];
  getKey(row: Row): string;
  /** Receives the employer's id as $1 and the rows as JSON in $2. */
  upsertSql: string;
}

/** Upserts the newest row of each key, or refuses the whole batch if any row is invalid. */
export async function storeBatch<Row extends { updatedAt: string }>(
  { client, employerId, now }: EmployerTransaction,
  batch: Batch<Row>
): Promise<BatchResult> {
  const errors = [...batch.errors];
  const newestRowByKey = new Map<string, Row>();

  batch.rows.forEach((row, index) => {
    const updatedAt = Date.parse(row.updatedAt);
    if (updatedAt > now.getTime() + MAX_CLOCK_SKEW_MS) {
      errors.push({
        index,
        field: 'updatedAt',
        reason: `${row.updatedAt} is over a day in the future`,
      });
    }

    const key = batch.getKey(row);
    const newestRow = newestRowByKey.get(key);
    if (!newestRow || updatedAt > Date.parse(newestRow.updatedAt)) {
      newestRowByKey.set(key, row);
    } else if (
      updatedAt === Date.parse(newestRow.updatedAt) &&
      !isDeepStrictEqual(row, newestRow)
    ) {
      errors.push({
        index,
        field: 'updatedAt',
        reason: `an earlier row for "${key}" has the same updatedAt and different values`,
      });
    }
  });
  assertNoFieldErrors(errors);

  const { rowCount } = await client.query(batch.upsertSql, [
    employerId,
    JSON.stringify([...newestRowByKey.values()]),
  ]);
  const storedCount = rowCount ?? 0;
  return { storedCount, ignoredCount: batch.rows.length - storedCount };
}
