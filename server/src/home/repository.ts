import type { Home, UpcomingBill } from '@folego/core';
import { SELECT_SNAPSHOT, type SnapshotRow } from '../balances/repository';
import type { BillRow } from '../bills/repository';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';
import type { GuidanceState } from '../guidance/repository';

export interface HomeRow
  extends SnapshotRow, GuidanceState, Pick<Home, 'feesThisYear'> {
  nextBills: Pick<BillRow, keyof UpcomingBill>[];
}

/** Overdue bills come first. */
const SELECT_NEXT_BILLS = `
  SELECT id, payee, amount_cents AS "amountCents", due_date AS "dueDate", status
  FROM bills
  WHERE account_id = account.id AND status <> 'paid'
  ORDER BY due_date, id LIMIT 3`;

/** The condition on `last_limit_month` follows from the one on `request_month`, and has an index. */
const SELECT_FEES = `
  SELECT json_build_object('advanceCount', count(*), 'amountCents', coalesce(sum(fee_cents), 0))
  FROM withdrawals
  WHERE employment_id = $2 AND request_month >= january AND last_limit_month >= january
    AND type <> 'billPayment' AND status IN ('paid', 'repaid')`;

export async function selectHome(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<HomeRow> {
  const { rows } = await database.query<HomeRow>({
    name: 'select-home',
    text: `
      SELECT snapshot.*, profile_type AS "profileType", article_reads AS "articleReads",
             ${nestRows(SELECT_NEXT_BILLS)} AS "nextBills", (${SELECT_FEES}) AS "feesThisYear"
      FROM (${SELECT_SNAPSHOT}) snapshot
      LEFT JOIN accounts account ON account.id = snapshot."accountId"
      CROSS JOIN to_char(snapshot.today, 'YYYY-01') january`,
    values: [now, employmentId],
  });
  return rows[0]!;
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
