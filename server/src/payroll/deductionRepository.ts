import type { OutstandingReport, RunDeduction } from '@folego/core/provider';
import type { Queryable } from '../database/pool';
import type { EmployerTransaction } from '../employers/employerTransaction';
import type { RunRow } from './runRepository';

export interface Allocation {
  withdrawalId: string;
  deductedCents: number;
  /** The difference from what an earlier close of the same run recorded. */
  changeCents: number;
}

/** Freezes each paid, outstanding withdrawal that the run deducts and no other open run holds. */
export async function freezeDeductions(
  { client, employerId }: EmployerTransaction,
  run: RunRow,
  lastCarriedOverYear: number
): Promise<void> {
  await client.query(
    `INSERT INTO payroll_deductions (run_id, withdrawal_id, frozen_cents)
     SELECT $1, withdrawal.id, withdrawal.outstanding_cents
     FROM employments employment
     JOIN outstanding_withdrawals withdrawal ON withdrawal.employment_id = employment.id
     WHERE employment.employer_id = $2 AND withdrawal.status = 'paid'
       AND ($3 OR employment.id IN (SELECT employment_id FROM payroll_run_members WHERE run_id = $1))
       AND ($4 = 'termination' OR employment.id NOT IN (SELECT employment_id FROM termination_run_members))
       AND CASE
         WHEN $4 = 'termination' THEN true
         WHEN withdrawal.type <> 'thirteenth' THEN $4 = 'monthly' AND payroll_month <= $5::text
         WHEN $4 = 'monthly' THEN left(request_month, 4)::integer <= $6
         ELSE left(request_month, 4) = left($5, 4)
       END
     ON CONFLICT (withdrawal_id) WHERE deducted_cents IS NULL DO NOTHING`,
    [
      run.id,
      employerId,
      run.coversAllEmployments,
      run.kind,
      run.month,
      lastCarriedOverYear,
    ]
  );
}

/** Selects a run's deductions per employment, each with its withdrawals oldest first. */
export async function selectDeductions(
  database: Queryable,
  runId: number
): Promise<RunDeduction[]> {
  const { rows } = await database.query<RunDeduction>(
    `SELECT employment.external_id AS "employmentId", employment.cpf, employment.name,
            sum(deduction.frozen_cents) AS "amountCents",
            sum(deduction.deducted_cents) AS "deductedCents",
            json_agg(json_build_object(
              'id', withdrawal.id, 'type', withdrawal.type,
              'amountCents', deduction.frozen_cents, 'deductedCents', deduction.deducted_cents
            ) ORDER BY withdrawal.sequence_number) AS withdrawals
     FROM payroll_deductions deduction
     JOIN withdrawals withdrawal ON withdrawal.id = deduction.withdrawal_id
     JOIN employments employment ON employment.id = withdrawal.employment_id
     WHERE deduction.run_id = $1
     GROUP BY employment.external_id, employment.id
     ORDER BY employment.external_id`,
    [runId]
  );
  return rows;
}

/** Maps each of `employmentIds` that has a withdrawal in an open run to that run's external id. */
export async function findOpenRunsByEmployment(
  database: Queryable,
  employmentIds: string[]
): Promise<Map<string, string>> {
  const { rows } = await database.query<[string, string]>({
    rowMode: 'array',
    text: `
      SELECT withdrawal.employment_id, run.external_id
      FROM outstanding_withdrawals withdrawal
      JOIN payroll_deductions deduction ON deduction.withdrawal_id = withdrawal.id
      JOIN payroll_runs run ON run.id = deduction.run_id
      WHERE withdrawal.employment_id = ANY($1) AND deduction.deducted_cents IS NULL`,
    values: [employmentIds],
  });
  return new Map(rows);
}

/** Maps each withdrawal of the run that a later run also holds to that run's external id. */
export async function findLaterRunsByWithdrawal(
  database: Queryable,
  runId: number
): Promise<Map<string, string>> {
  const { rows } = await database.query<[string, string]>({
    rowMode: 'array',
    text: `
      SELECT later.withdrawal_id, run.external_id
      FROM payroll_deductions deduction
      JOIN payroll_deductions later USING (withdrawal_id)
      JOIN payroll_runs run ON run.id = later.run_id
      WHERE deduction.run_id = $1 AND later.run_id > $1`,
    values: [runId],
  });
  return new Map(rows);
}

export async function applyAllocations(
  database: Queryable,
  runId: number,
  allocations: Allocation[]
): Promise<void> {
  const withdrawalIds = allocations.map(
    (allocation) => allocation.withdrawalId
  );
  await database.query(
    `UPDATE payroll_deductions SET deducted_cents = input.cents
     FROM unnest($2::uuid[], $3::integer[]) AS input (id, cents)
     WHERE run_id = $1 AND withdrawal_id = input.id`,
    [
      runId,
      withdrawalIds,
      allocations.map((allocation) => allocation.deductedCents),
    ]
  );
  await database.query(
    `UPDATE withdrawals
     SET deducted_cents = deducted_cents + change_cents,
         status = CASE
           WHEN type <> 'billPayment' AND deducted_cents + change_cents = amount_cents THEN 'repaid'
           ELSE 'paid'
         END::withdrawal_status
     FROM unnest($1::uuid[], $2::integer[]) AS input (id, change_cents)
     WHERE withdrawals.id = input.id AND change_cents <> 0`,
    [withdrawalIds, allocations.map((allocation) => allocation.changeCents)]
  );
}

export async function selectOutstandingReport(
  database: Queryable,
  employerId: number
): Promise<OutstandingReport> {
  const { rows } = await database.query<OutstandingReport>(
    `WITH withdrawal AS (
       SELECT withdrawal.*, employment.external_id
       FROM employments employment
       JOIN outstanding_withdrawals withdrawal ON withdrawal.employment_id = employment.id
       WHERE employment.employer_id = $1
     )
     SELECT
       'BRL' AS currency,
       (SELECT coalesce(json_agg(total ORDER BY "employmentId"), '[]')
        FROM (SELECT external_id AS "employmentId", sum(outstanding_cents) AS "amountCents"
              FROM withdrawal WHERE status = 'paid' GROUP BY external_id) total) AS outstanding,
       (SELECT coalesce(json_agg(json_build_object(
                 'id', id, 'employmentId', external_id,
                 'amountCents', outstanding_cents, 'createdAt', created_at
               ) ORDER BY sequence_number), '[]')
        FROM withdrawal WHERE status <> 'paid') AS processing`,
    [employerId]
  );
  return rows[0]!;
}
