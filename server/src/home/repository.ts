import type { Commission, UpcomingBill } from '@folego/core';
import type { BillRow } from '../bills/repository';
import type { Queryable } from '../database/pool';

interface CommissionRow extends Omit<Commission, 'isDue'> {
  /** The latest report of any selected row. */
  lastReportedOn: string;
}

type NextBillRow = Pick<BillRow, keyof UpcomingBill>;

/** Selects the 3 unpaid bills with the earliest due dates, overdue ones included. */
export async function selectNextBills(
  database: Queryable,
  accountId: string
): Promise<NextBillRow[]> {
  const { rows } = await database.query<NextBillRow>({
    name: 'select-next-bills',
    text: `SELECT id, payee, amount_cents AS "amountCents", due_date AS "dueDate", status
           FROM bills WHERE account_id = $1 AND status <> 'paid'
           ORDER BY due_date, id LIMIT 3`,
    values: [accountId],
  });
  return rows;
}

export async function selectCommissions(
  database: Queryable,
  employmentId: string,
  minPayrollMonth: string
): Promise<CommissionRow[]> {
  const { rows } = await database.query<CommissionRow>(
    `SELECT commission.external_id AS id, sale_date AS "saleDate", payroll_month AS "payrollMonth",
            amount_cents AS "amountCents", status,
            timezone(employer.time_zone, max(updated_at) OVER ())::date AS "lastReportedOn"
     FROM commissions commission
     JOIN employers employer ON employer.id = commission.employer_id
     WHERE employment_id = $1 AND payroll_month >= $2
     ORDER BY sale_date DESC, commission.external_id`,
    [employmentId, minPayrollMonth]
  );
  return rows;
}
