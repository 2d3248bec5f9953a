import type { Commission, UpcomingBill } from '@folego/core';
import { SELECT_SNAPSHOTS, type SnapshotRow } from '../balances/repository';
import type { BillRow } from '../bills/repository';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { authenticateAccessToken, type Session } from '../sessions/session';

export interface SessionWithHome extends Session {
  /** Usable only if `employment` is set, which is what checks the CPF and phone. */
  snapshot: SnapshotRow | null;
  /** The 3 unpaid bills with the earliest due dates, overdue ones included. */
  nextBills: Pick<BillRow, keyof UpcomingBill>[];
}

interface CommissionRow extends Omit<Commission, 'isDue'> {
  /** The latest report of any selected row. */
  lastReportedOn: string;
}

export function authenticateWithHome(
  context: ServerContext,
  accessToken: string
): Promise<SessionWithHome> {
  return authenticateAccessToken(context, accessToken, {
    statementName: 'select-session-with-home',
    columns: [
      `(SELECT snapshot
        FROM (${SELECT_SNAPSHOTS} WHERE employment.id = account.linked_employment_id) snapshot) AS snapshot`,
      `ARRAY(SELECT json_build_object('id', id, 'payee', payee, 'amountCents', amount_cents,
                                      'dueDate', due_date, 'status', status)
             FROM bills
             WHERE account_id = account.id AND status <> 'paid'
             ORDER BY due_date, id LIMIT 3) AS "nextBills"`,
    ],
  });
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
