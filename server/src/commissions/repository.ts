import type { Commission } from '@folego/core';
import type { Queryable } from '../database/pool';

interface CommissionRow extends Omit<Commission, 'isDue'> {
  /** The latest report of any selected row. */
  lastReportedOn: string;
}

/** Selects the sales of unclosed payrolls, the pending ones, and the cancelled ones that can explain a debt. */
export async function selectCommissions(
  database: Queryable,
  employmentId: string,
  oldestUnclosedMonth: string
): Promise<CommissionRow[]> {
  const { rows } = await database.query<CommissionRow>({
    name: 'select-commissions',
    text: `
      SELECT commission.external_id AS id, sale_date AS "saleDate", payroll_month AS "payrollMonth",
             amount_cents AS "amountCents", status,
             timezone(employer.time_zone, max(updated_at) OVER ())::date AS "lastReportedOn"
      FROM commissions commission
      JOIN employers employer ON employer.id = commission.employer_id
      WHERE employment_id = $1 AND amount_cents <= employer.max_monthly_pay_cents AND (
        payroll_month >= $2
        OR status = 'pending'
        OR (status = 'cancelled' AND EXISTS (
          SELECT FROM withdrawals
          WHERE employer_id = employer.id AND employment_id = $1 AND ledger_total_cents > 0
            AND type = 'commission' AND request_month <= commission.payroll_month
        ))
      )
      ORDER BY sale_date DESC, commission.external_id`,
    values: [employmentId, oldestUnclosedMonth],
  });
  return rows;
}
