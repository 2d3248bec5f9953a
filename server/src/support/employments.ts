import { listBalances } from '@folego/core';
import type { EmploymentDetails } from '@folego/core/provider';
import { loadSummary } from '../balances/snapshot';
import type { Queryable } from '../database/pool';

interface EmploymentRow extends Omit<
  EmploymentDetails,
  'updatedAt' | 'currency' | 'balances' | 'summary'
> {
  updatedAt: Date;
}

export async function loadEmploymentDetails(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<EmploymentDetails> {
  const { rows } = await database.query<EmploymentRow>(
    `SELECT external_id AS id, cpf, name, phone, pix_key ->> 'value' AS "pixKey", bank_account AS "bankAccount",
            gross_monthly_salary_cents AS "grossMonthlySalaryCents",
            net_monthly_salary_cents AS "netMonthlySalaryCents", thirteenth_base_cents AS "thirteenthBaseCents",
            admission_date AS "admissionDate", status, updated_at AS "updatedAt",
            EXISTS (SELECT FROM account_employments WHERE employment_id = $1) AS "hasAccount",
            CASE WHEN blocked_at IS NOT NULL
              THEN json_build_object('reason', block_reason, 'operator', block_operator)
            END AS block
     FROM employments WHERE id = $1`,
    [employmentId]
  );
  const row = rows[0]!;
  const summary = await loadSummary(database, employmentId, now);
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    currency: 'BRL',
    balances: listBalances(summary),
    summary,
  };
}

export async function searchEmployments(database: Queryable, cpf: string) {
  const { rows } = await database.query<{ employerId: string; id: string }>(
    `SELECT employer.external_id AS "employerId", employment.external_id AS id
     FROM employments employment
     JOIN employers employer ON employer.id = employment.employer_id
     WHERE employment.cpf = $1
     ORDER BY employer.external_id, employment.external_id`,
    [cpf]
  );
  return rows;
}
