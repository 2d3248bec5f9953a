import type { DeductionSchedule, FrozenWithdrawal } from '@folego/core';
import type { RunDeduction } from '@folego/core/provider';
import type { Queryable } from '../database/pool';
import type { EmployerScope } from '../employers/employerTransaction';
import type { RunRow } from './runRepository';

export interface OutstandingWithdrawal extends DeductionSchedule {
  id: string;
  employmentId: string;
  outstandingCents: number;
}

export interface RunWithdrawal extends FrozenWithdrawal {
  id: string;
}

/** Selects the outstanding withdrawals of the employments that `run` covers, unless an open run holds them. */
export async function selectUnheldWithdrawals(
  { client, employerId }: EmployerScope,
  run: RunRow
): Promise<OutstandingWithdrawal[]> {
  const conditions = [
    'employer_id = $1 AND ledger_total_cents > 0',
    'NOT EXISTS (SELECT FROM payroll_deductions WHERE withdrawal_id = withdrawal.id AND deducted_cents IS NULL)',
  ];
  const values = [employerId];
  if (run.kind !== 'termination') {
    conditions.push(
      'NOT EXISTS (SELECT FROM termination_run_members WHERE employment_id = withdrawal.employment_id)'
    );
  }
  if (!run.coversAllEmployments) {
    conditions.push(
      'employment_id IN (SELECT employment_id FROM payroll_run_members WHERE run_id = $2)'
    );
    values.push(run.id);
  }

  const { rows } = await client.query<OutstandingWithdrawal>(
    `SELECT id, employment_id AS "employmentId", type, request_month AS "requestMonth",
            paycheck_parts AS "paycheckParts", ledger_total_cents AS "outstandingCents"
     FROM withdrawals withdrawal
     WHERE ${conditions.join(' AND ')}`,
    values
  );
  return rows;
}

export async function insertFrozenDeductions(
  database: Queryable,
  runId: number,
  deductions: { withdrawal: OutstandingWithdrawal; frozenCents: number }[]
): Promise<void> {
  await database.query(
    `INSERT INTO payroll_deductions (run_id, withdrawal_id, employment_id, frozen_cents)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::integer[])`,
    [
      runId,
      deductions.map(({ withdrawal }) => withdrawal.id),
      deductions.map(({ withdrawal }) => withdrawal.employmentId),
      deductions.map(({ frozenCents }) => frozenCents),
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

/** Maps the provider's id of each employment in the run to its withdrawals there, oldest first. */
export async function selectRunWithdrawals(
  database: Queryable,
  runId: number
): Promise<Map<string, RunWithdrawal[]>> {
  const { rows } = await database.query<[string, RunWithdrawal[]]>({
    rowMode: 'array',
    text: `
      SELECT employment.external_id,
             json_agg(json_build_object(
               'id', withdrawal.id, 'frozenCents', frozen_cents, 'deductedCents', coalesce(deducted_cents, 0),
               'ledgerTotalCents', ledger_total_cents, 'writtenOffCents', written_off_cents
             ) ORDER BY withdrawal.sequence_number)
      FROM payroll_deductions deduction
      JOIN withdrawals withdrawal ON withdrawal.id = deduction.withdrawal_id
      JOIN employments employment ON employment.id = deduction.employment_id
      WHERE deduction.run_id = $1
      GROUP BY employment.external_id`,
    values: [runId],
  });
  return new Map(rows);
}

export async function updateDeductedAmounts(
  database: Queryable,
  runId: number,
  deductions: { withdrawal: RunWithdrawal; deductedCents: number }[]
): Promise<void> {
  await database.query(
    `UPDATE payroll_deductions SET deducted_cents = input.cents
     FROM unnest($2::uuid[], $3::integer[]) AS input (id, cents)
     WHERE run_id = $1 AND withdrawal_id = input.id`,
    [
      runId,
      deductions.map(({ withdrawal }) => withdrawal.id),
      deductions.map(({ deductedCents }) => deductedCents),
    ]
  );
}
