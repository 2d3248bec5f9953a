import { getBillStatus, type UpcomingBill } from '@folego/core';
import type { Queryable } from '../database/pool';
import type { BillRow } from './repository';

/** Lists the 3 unpaid bills with the earliest due dates, overdue ones included. */
export async function listUpcomingBills(
  database: Queryable,
  accountId: string,
  today: string
): Promise<UpcomingBill[]> {
  const { rows } = await database.query<Pick<BillRow, keyof UpcomingBill>>({
    name: 'select-upcoming-bills',
    text: `
      SELECT id, payee, amount_cents AS "amountCents", due_date AS "dueDate", status
      FROM bills
      WHERE account_id = $1 AND status <> 'paid'
      ORDER BY due_date, id LIMIT 3`,
    values: [accountId],
  });
  return rows.map((row) => ({ ...row, status: getBillStatus(row, today) }));
}
