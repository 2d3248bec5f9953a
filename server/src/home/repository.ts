import type { Commission, UpcomingBill } from '@folego/core';
import type { Session } from '../auth/session';
import { SELECT_SNAPSHOT, type SnapshotRow } from '../balances/repository';
import type { BillRow } from '../bills/repository';
import type { Queryable } from '../database/pool';

interface HomeRow {
  snapshot: SnapshotRow;
  /** The 3 unpaid bills with the earliest due dates, overdue ones included. */
  nextBills: Pick<BillRow, keyof UpcomingBill>[];
}

interface CommissionRow extends Omit<Commission, 'isDue'> {
  /** The latest report of any selected row. */
  lastReportedOn: string;
}

/** Returns undefined unless the employment has the session's CPF and phone. */
export async function selectHome(
  database: Queryable,
  session: Session,
  employmentId: string,
  now: Date
): Promise<HomeRow | undefined> {
  const { rows } = await database.query<HomeRow>({
    name: 'select-home',
    text: `
      SELECT to_json(snapshot) AS snapshot,
             (SELECT coalesce(json_agg(bill), '[]')
              FROM (SELECT id, payee, amount_cents AS "amountCents", due_date AS "dueDate", status
                    FROM bills
                    WHERE account_id = $5 AND status <> 'paid'
                    ORDER BY due_date, id LIMIT 3) bill) AS "nextBills"
      FROM (${SELECT_SNAPSHOT}) snapshot`,
    values: [session.cpf, session.phone, now, employmentId, session.accountId],
  });
  return rows[0];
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
