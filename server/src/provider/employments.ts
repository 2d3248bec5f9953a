import type { FieldError } from '@folego/core';
import type { BatchResult, EmploymentRow } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { storeBatch } from './batch';

export const UPSERT_EMPLOYMENTS = `
  INSERT INTO employments (
    employer_id, external_id, cpf, name, phone, pix_key, bank_account,
    gross_monthly_salary_cents, net_monthly_salary_cents, admission_date, status, updated_at
  )
  SELECT $1, input.* FROM json_to_recordset($2) AS input (
    id text, cpf text, name text, phone text, "pixKey" jsonb, "bankAccount" jsonb,
    "grossMonthlySalaryCents" integer, "netMonthlySalaryCents" integer, "admissionDate" date,
    status employment_status, "updatedAt" timestamptz
  )
  ON CONFLICT (employer_id, external_id) DO UPDATE
  SET cpf = excluded.cpf, name = excluded.name, phone = excluded.phone,
      pix_key = excluded.pix_key, bank_account = excluded.bank_account,
      gross_monthly_salary_cents = excluded.gross_monthly_salary_cents,
      net_monthly_salary_cents = excluded.net_monthly_salary_cents,
      admission_date = excluded.admission_date, status = excluded.status,
      updated_at = excluded.updated_at
  WHERE employments.updated_at <= excluded.updated_at`;

export async function storeEmployments(
  transaction: EmployerTransaction,
  rows: EmploymentRow[]
): Promise<BatchResult> {
  return storeBatch(transaction, {
    rows,
    errors: await findForbiddenChanges(transaction, rows),
    getKey: (row) => row.id,
    upsertSql: UPSERT_EMPLOYMENTS,
  });
}

/** Finds the rows that would move a debt to another person or undo a termination run. */
async function findForbiddenChanges(
  { client, employerId }: EmployerTransaction,
  rows: EmploymentRow[]
): Promise<FieldError[]> {
  const inputs = rows.map(({ id, cpf, status, updatedAt }, index) => ({
    index,
    id,
    cpf,
    status,
    updatedAt,
  }));
  const result = await client.query<FieldError>(
    `WITH change AS (
       SELECT input.index, stored.id, stored.cpf <> input.cpf AS changes_cpf, input.status
       FROM json_to_recordset($2) AS input (
         index integer, id text, cpf text, status employment_status, "updatedAt" timestamptz
       )
       JOIN employments stored ON stored.employer_id = $1 AND stored.external_id = input.id
       WHERE stored.updated_at <= input."updatedAt"
         AND (stored.cpf <> input.cpf OR stored.status <> input.status)
     )
     SELECT index, 'cpf' AS field, 'cannot change once the employment has a withdrawal' AS reason
     FROM change
     WHERE changes_cpf AND EXISTS (SELECT FROM withdrawals WHERE employment_id = change.id)
     UNION ALL
     SELECT index, 'status', 'must stay terminated after a termination run; a rehire needs a new id'
     FROM change
     WHERE status <> 'terminated' AND id IN (SELECT employment_id FROM termination_run_members)
     ORDER BY index`,
    [employerId, JSON.stringify(inputs)]
  );
  return result.rows;
}
