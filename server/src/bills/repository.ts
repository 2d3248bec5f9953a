import type { BillFields, StoredBillStatus } from '@folego/core';
import type { PoolClient } from 'pg';
import type { Queryable } from '../database/pool';

export interface BillRow extends BillFields {
  id: string;
  /** Null once the account is deleted. */
  accountId: string | null;
  /** The day that a monthly bill returns to after a shorter month. */
  dueDay: number;
  status: StoredBillStatus;
}

const BILL_COLUMNS = `
  id, account_id AS "accountId", payee, category, amount_cents AS "amountCents",
  due_date AS "dueDate", due_day AS "dueDay", boleto_line AS "boletoLine", recurrence,
  remind_days_before AS "remindDaysBefore", status`;

function listColumnValues(row: BillRow): unknown[] {
  return [
    row.id,
    row.accountId,
    row.payee,
    row.category,
    row.amountCents,
    row.dueDate,
    row.dueDay,
    row.boletoLine,
    row.recurrence,
    row.remindDaysBefore,
    row.status,
  ];
}

/** Does nothing if a bill with `row.id` exists. */
export async function insertBill(
  database: Queryable,
  row: BillRow
): Promise<void> {
  await database.query(
    `INSERT INTO bills (
       id, account_id, payee, category, amount_cents, due_date, due_day, boleto_line, recurrence,
       remind_days_before, status
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO NOTHING`,
    listColumnValues(row)
  );
}

/** The transaction must hold the lock of `selectBillForUpdate`. */
export async function updateBill(
  client: PoolClient,
  row: BillRow
): Promise<void> {
  await client.query(
    `UPDATE bills
     SET account_id = $2, payee = $3, category = $4, amount_cents = $5, due_date = $6, due_day = $7,
         boleto_line = $8, recurrence = $9, remind_days_before = $10, status = $11
     WHERE id = $1`,
    listColumnValues(row)
  );
}

export async function deleteBill(
  client: PoolClient,
  id: string
): Promise<void> {
  await client.query('DELETE FROM bills WHERE id = $1', [id]);
}

export async function selectBillForUpdate(
  client: PoolClient,
  id: string
): Promise<BillRow | undefined> {
  const { rows } = await client.query<BillRow>(
    `SELECT ${BILL_COLUMNS} FROM bills WHERE id = $1 FOR UPDATE`,
    [id]
  );
  return rows[0];
}

export async function selectUnpaidBills(
  database: Queryable,
  accountId: string
): Promise<BillRow[]> {
  const { rows } = await database.query<BillRow>({
    name: 'select-unpaid-bills',
    text: `
      SELECT ${BILL_COLUMNS} FROM bills
      WHERE account_id = $1 AND status <> 'paid'
      ORDER BY due_date, id`,
    values: [accountId],
  });
  return rows;
}

/** Returns true if the boleto has a payment that has not failed, or the account marked it as paid. */
export async function isBoletoPaid(
  database: Queryable,
  keys: { accountId: string; line: string; singleUseBoletoKey: string }
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM withdrawals WHERE single_use_boleto_key = $1 AND status <> 'failed'
     UNION ALL
     SELECT FROM bills WHERE account_id = $2 AND boleto_line = $3 AND status = 'paid'`,
    [keys.singleUseBoletoKey, keys.accountId, keys.line]
  );
  return rows.length > 0;
}
