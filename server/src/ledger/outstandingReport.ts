import type { OutstandingReport } from '@folego/core/provider';
import { nestRows } from '../database/nestedRows';
import type { EmployerScope } from '../employers/employerTransaction';

const EMPLOYER_WITHDRAWALS = `
  withdrawals withdrawal
  JOIN employments employment ON employment.id = employment_id AND withdrawal.employer_id = $1`;

const SELECT_DEBTS = `
  SELECT external_id AS "employmentId", sum(ledger_total_cents) AS "amountCents",
         date_part('day', $2 - min(settled_at)) AS "ageDays", employment.status AS "employmentStatus"
  FROM ${EMPLOYER_WITHDRAWALS}
  WHERE ledger_total_cents > 0
  GROUP BY employment.id ORDER BY external_id`;

const SELECT_CREDITS = `
  SELECT external_id AS "employmentId", -sum(ledger_total_cents) AS "amountCents"
  FROM ${EMPLOYER_WITHDRAWALS}
  WHERE ledger_total_cents < 0
  GROUP BY employment.id ORDER BY external_id`;

const SELECT_PROCESSING = `
  SELECT withdrawal.id, external_id AS "employmentId", amount_cents AS "amountCents", created_at AS "createdAt"
  FROM ${EMPLOYER_WITHDRAWALS}
  WHERE settled_at IS NULL
  ORDER BY sequence_number`;

/** One statement, so that a payment that settles meanwhile is listed exactly once. */
export async function selectOutstandingReport(
  { client, employerId }: EmployerScope,
  now: Date
): Promise<OutstandingReport> {
  const { rows } = await client.query<OutstandingReport>(
    `SELECT 'BRL' AS currency, ${nestRows(SELECT_DEBTS)} AS outstanding,
            ${nestRows(SELECT_CREDITS)} AS credits, ${nestRows(SELECT_PROCESSING)} AS processing`,
    [employerId, now]
  );
  return rows[0]!;
}
