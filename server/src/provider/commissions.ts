import {
  getLastCommissionMonth,
  getOldestUnclosedMonth,
  type FieldError,
} from '@folego/core';
import type { BatchResult, CommissionRow } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  describeUnknownEmployment,
  findEmployments,
} from '../employers/employmentLookup';
import { assertNoFieldErrors } from '../errors/fieldErrors';
import { findLatestMonthlyRun } from '../payroll/runRepository';
import {
  completeBatch,
  keepNewestRows,
  upsertRows,
  type IndexedRow,
} from './batch';

/** With an equal `updatedAt` the row may be a repeat of an earlier one, so it cannot undo a cancellation. */
export const UPSERT_COMMISSIONS = `
  INSERT INTO commissions AS stored (
    employer_id, external_id, employment_id, sale_date, payroll_month, amount_cents, status, is_late, updated_at
  )
  SELECT $1, input.id,
         (SELECT id FROM employments WHERE employer_id = $1 AND external_id = "employmentId"),
         "saleDate", "payrollMonth", "amountCents", status, "isLate" IS TRUE, "updatedAt"
  FROM json_to_recordset($2) AS input (
    id text, "employmentId" text, "saleDate" date, "payrollMonth" text, "amountCents" integer,
    status commission_status, "isLate" boolean, "updatedAt" timestamptz
  )
  ON CONFLICT (employer_id, external_id) DO UPDATE
  SET employment_id = excluded.employment_id, sale_date = excluded.sale_date,
      payroll_month = excluded.payroll_month, amount_cents = excluded.amount_cents,
      status = excluded.status, updated_at = excluded.updated_at,
      is_late = excluded.is_late OR (stored.is_late AND stored.payroll_month = excluded.payroll_month)
  WHERE (stored.updated_at, stored.status = 'cancelled') <= (excluded.updated_at, excluded.status = 'cancelled')`;

export async function storeCommissions(
  transaction: EmployerTransaction,
  rows: CommissionRow[]
): Promise<BatchResult> {
  const { newestRows, errors } = keepNewestRows(
    rows,
    (row) => row.id,
    transaction.now
  );
  assertNoFieldErrors([
    ...(await validateCommissions(transaction, rows)),
    ...errors,
  ]);

  const lateWarnings = await findLateSales(transaction, newestRows);
  const lateIndexes = new Set(lateWarnings.map(({ index }) => index));
  const storedCount = await upsertRows(
    transaction,
    UPSERT_COMMISSIONS,
    newestRows.map((row) => ({ ...row, isLate: lateIndexes.has(row.index) }))
  );
  const warnings = [
    ...lateWarnings,
    ...findSalesOfDistantPayrolls(transaction, newestRows),
  ];
  return completeBatch(transaction, {
    rowCount: rows.length,
    storedCount,
    warnings,
  });
}

async function validateCommissions(
  transaction: EmployerTransaction,
  rows: CommissionRow[]
): Promise<FieldError[]> {
  const { maxMonthlyPayCents } = transaction;
  const employments = await findEmployments(
    transaction,
    rows.map((row) => row.employmentId)
  );
  return rows.flatMap(({ employmentId, amountCents, status }, index) => {
    if (!employments.has(employmentId))
      return describeUnknownEmployment(index, employmentId);
    // A stored sale above the maximum must remain cancellable.
    if (amountCents <= maxMonthlyPayCents || status === 'cancelled') return [];
    return {
      index,
      field: 'amountCents',
      reason: `${amountCents} exceeds maxMonthlyPayCents ${maxMonthlyPayCents}`,
    };
  });
}

/** Finds the rows that newly confirm a sale for a payroll that can no longer pay it. */
async function findLateSales(
  transaction: EmployerTransaction,
  rows: IndexedRow<CommissionRow>[]
): Promise<FieldError[]> {
  const { client, employerId, firstPayrollMonth } = transaction;
  const oldestUnclosedMonth = getOldestUnclosedMonth(
    await findLatestMonthlyRun(transaction),
    firstPayrollMonth
  );
  const candidates = rows.filter(
    ({ status, payrollMonth }) =>
      status === 'confirmed' && payrollMonth < oldestUnclosedMonth
  );
  const result = await client.query<{ index: number; payrollMonth: string }>(
    `SELECT index, "payrollMonth"
     FROM json_to_recordset($2) AS input (index integer, id text, "payrollMonth" text, "updatedAt" timestamptz)
     WHERE NOT EXISTS (
       SELECT FROM commissions
       WHERE employer_id = $1 AND external_id = input.id
         AND (updated_at > "updatedAt" OR (status = 'confirmed' AND payroll_month = "payrollMonth"))
     )`,
    [employerId, JSON.stringify(candidates)]
  );
  return result.rows.map(({ index, payrollMonth }) => ({
    index,
    field: 'payrollMonth',
    reason: `${payrollMonth} is closed; unless it paid this sale, move the sale to ${oldestUnclosedMonth} or later`,
  }));
}

function findSalesOfDistantPayrolls(
  { today }: EmployerTransaction,
  rows: IndexedRow<CommissionRow>[]
): FieldError[] {
  const lastMonth = getLastCommissionMonth(today);
  return rows
    .filter(
      ({ status, payrollMonth }) =>
        status !== 'cancelled' && payrollMonth > lastMonth
    )
    .map(({ index, payrollMonth }) => ({
      index,
      field: 'payrollMonth',
      reason: `${payrollMonth} is after ${lastMonth}, so the sale does not count yet; check its year`,
    }));
}
