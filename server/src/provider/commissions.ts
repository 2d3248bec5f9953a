import type { BatchResult, CommissionRow } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  describeUnknownEmployment,
  findEmployments,
} from '../employers/employmentLookup';
import { storeBatch } from './batch';

export const UPSERT_COMMISSIONS = `
  INSERT INTO commissions (
    employer_id, external_id, employment_id, sale_date, payroll_month, amount_cents, status, updated_at
  )
  SELECT $1, input.id,
         (SELECT id FROM employments WHERE employer_id = $1 AND external_id = "employmentId"),
         "saleDate", "payrollMonth", "amountCents", status, "updatedAt"
  FROM json_to_recordset($2) AS input (
    id text, "employmentId" text, "saleDate" date, "payrollMonth" text, "amountCents" integer,
    status commission_status, "updatedAt" timestamptz
  )
  ON CONFLICT (employer_id, external_id) DO UPDATE
  SET employment_id = excluded.employment_id, sale_date = excluded.sale_date,
      payroll_month = excluded.payroll_month, amount_cents = excluded.amount_cents,
      status = excluded.status, updated_at = excluded.updated_at
  WHERE commissions.updated_at <= excluded.updated_at`;

export async function storeCommissions(
  transaction: EmployerTransaction,
  rows: CommissionRow[]
): Promise<BatchResult> {
  const employments = await findEmployments(
    transaction,
    rows.map((row) => row.employmentId)
  );
  return storeBatch(transaction, {
    rows,
    errors: rows.flatMap(({ employmentId }, index) =>
      employments.has(employmentId)
        ? []
        : describeUnknownEmployment(index, employmentId)
    ),
    getKey: (row) => row.id,
    upsertSql: UPSERT_COMMISSIONS,
  });
}
