import { getOldestUnclosedMonth } from '@folego/core';
import { externalIdSchema, type EmployerOverview } from '@folego/core/provider';
import { SELECT_LATEST_MONTHLY_RUN } from '../balances/snapshotParts';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import { buildPage, LIST_PAGE_SIZE, parseCursor } from '../http/paging';

interface EmployerRow extends Pick<
  EmployerOverview,
  'id' | 'employerName' | 'outstandingCents'
> {
  lastBatchAt: Date | null;
  firstPayrollMonth: string;
  /** Has at most one element. */
  latestRuns: { month: string; isOpen: boolean }[];
}

export async function listEmployers(
  database: Queryable,
  cursor: string | undefined
) {
  const { rows } = await database.query<EmployerRow>(
    `SELECT external_id AS id, name AS "employerName", last_batch_at AS "lastBatchAt",
            first_payroll_month AS "firstPayrollMonth", ${nestRows(SELECT_LATEST_MONTHLY_RUN)} AS "latestRuns",
            (SELECT coalesce(sum(ledger_total_cents), 0)::bigint FROM withdrawals
             WHERE employer_id = employer.id AND ledger_total_cents > 0) AS "outstandingCents"
     FROM employers employer
     WHERE external_id > $1
     ORDER BY external_id LIMIT $2`,
    [parseCursor(cursor, externalIdSchema) ?? '', LIST_PAGE_SIZE + 1]
  );
  return buildPage(rows.map(serializeEmployer), LIST_PAGE_SIZE, ({ id }) => id);
}

function serializeEmployer(row: EmployerRow): EmployerOverview {
  return {
    id: row.id,
    employerName: row.employerName,
    lastReportAt: row.lastBatchAt?.toISOString() ?? null,
    oldestUnclosedMonth: getOldestUnclosedMonth(
      row.latestRuns[0],
      row.firstPayrollMonth
    ),
    outstandingCents: row.outstandingCents,
  };
}
