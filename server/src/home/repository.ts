import {
  buildMonth,
  getYear,
  type EmploymentSummary,
  type Home,
  type UpcomingBill,
} from '@folego/core';
import type { BillRow } from '../bills/repository';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import type { GuidanceState } from '../guidance/repository';

export interface HomeDetails extends GuidanceState, Pick<Home, 'feesThisYear'> {
  nextBills: Pick<BillRow, keyof UpcomingBill>[];
}

/** Overdue bills come first. */
const SELECT_NEXT_BILLS = `
  SELECT id, payee, amount_cents AS "amountCents", due_date AS "dueDate", status
  FROM bills
  WHERE account_id = $1 AND status <> 'paid'
  ORDER BY due_date, id LIMIT 3`;

/** The condition on `last_limit_month` follows from the one on `request_month`, and has an index. */
const SELECT_FEES = `
  SELECT json_build_object('advanceCount', count(*), 'amountCents', coalesce(sum(fee_cents), 0))
  FROM withdrawals
  WHERE employment_id = $2 AND request_month >= $3 AND last_limit_month >= $3
    AND type <> 'billPayment' AND status IN ('paid', 'repaid')`;

/** Selects what Home shows beside the balances, or undefined if the account has been deleted. */
export async function selectHomeDetails(
  database: Queryable,
  accountId: string,
  { employment, today }: EmploymentSummary
): Promise<HomeDetails | undefined> {
  const { rows } = await database.query<HomeDetails>({
    name: 'select-home-details',
    text: `
      SELECT profile_type AS "profileType", article_reads AS "articleReads",
             ${nestRows(SELECT_NEXT_BILLS)} AS "nextBills", (${SELECT_FEES}) AS "feesThisYear"
      FROM accounts WHERE id = $1`,
    values: [accountId, employment.id, buildMonth(getYear(today), 1)],
  });
  return rows[0];
}

/** A later termination run freezes what the first one left, so only the largest frozen amount counts. */
export async function selectSeverance(
  database: Queryable,
  employmentId: string
): Promise<Home['severance']> {
  const { rows } = await database.query<NonNullable<Home['severance']>>(
    `SELECT sum(frozen_cents)::bigint AS "owedCents", sum(deducted_cents)::bigint AS "deductedCents"
     FROM (
       SELECT max(frozen_cents) AS frozen_cents, sum(deducted_cents) AS deducted_cents
       FROM payroll_run_members
       JOIN payroll_deductions USING (run_id, employment_id)
       JOIN payroll_runs run ON run.id = run_id
       WHERE employment_id = $1 AND run.kind = 'termination' AND run.closed_at IS NOT NULL
       GROUP BY withdrawal_id
     ) withdrawal
     HAVING count(*) > 0`,
    [employmentId]
  );
  return rows[0] ?? null;
}
