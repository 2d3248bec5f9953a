import type { BillFields, StoredBillStatus } from '@folego/core';
import type { PoolClient } from 'pg';
import type { Queryable } from '../database/pool';

/** Above `MAX_UNPAID_BILL_COUNT`, which a merged account or a returned payment can exceed. */
const MAX_LISTED_UNPAID_COUNT = 500;
const MAX_LISTED_PAID_COUNT = 30;
const RECENTLY_PAID_DAYS = 60;

export interface BillRow extends BillFields {
  id: string;
  /** Null once the account is deleted. */
  accountId: string | null;
  /** The day that a monthly bill returns to after a shorter month. */
  dueDay: number;
  /** The monthly due date that a boleto's date replaced, if any. */
  scheduledDate: string | null;
  status: StoredBillStatus;
  /** The values that a payment or a mark replaced, which reopening the bill restores. */
  replacedFields: Partial<BillFields> | null;
  hasSuccessor: boolean;
  isMarkedPaid: boolean;
  paidAt: Date | null;
}

const BILL_COLUMNS = `
  id, account_id AS "accountId", payee, category, amount_cents AS "amountCents",
  due_date AS "dueDate", due_day AS "dueDay", scheduled_date AS "scheduledDate",
  boleto_line AS "boletoLine", recurrence, remind_days_before AS "remindDaysBefore", status,
  replaced_fields AS "replacedFields", has_successor AS "hasSuccessor",
  is_marked_paid AS "isMarkedPaid", paid_at AS "paidAt"`;

type NewBillRow = BillFields & Pick<BillRow, 'id' | 'accountId' | 'dueDay'>;

function listInsertedValues(row: NewBillRow): unknown[] {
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
  ];
}

/** Inserts an open bill. Returns false, and does nothing, if a bill with `row.id` exists. */
export async function insertBill(
  database: Queryable,
  row: NewBillRow
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO bills (
       id, account_id, payee, category, amount_cents, due_date, due_day, boleto_line, recurrence,
       remind_days_before
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING`,
    listInsertedValues(row)
  );
  return rowCount === 1;
}

/** The transaction must hold the lock of `selectBillForUpdate`. */
export async function updateBill(
  client: PoolClient,
  row: BillRow
): Promise<void> {
  await client.query(
    `UPDATE bills
     SET account_id = $2, payee = $3, category = $4, amount_cents = $5, due_date = $6, due_day = $7,
         boleto_line = $8, recurrence = $9, remind_days_before = $10, scheduled_date = $11,
         status = $12, replaced_fields = $13, has_successor = $14, is_marked_paid = $15,
         paid_at = $16
     WHERE id = $1`,
    [
      ...listInsertedValues(row),
      row.scheduledDate,
      row.status,
      row.replacedFields,
      row.hasSuccessor,
      row.isMarkedPaid,
      row.paidAt,
    ]
  );
}

/** Deleting a bill updates its payments. Lock them before the bill, as a ledger write does. */
export async function lockBillPayments(
  client: PoolClient,
  accountId: string,
  billId: string
): Promise<void> {
  await client.query(
    `SELECT FROM withdrawals
     WHERE bill_id = (SELECT id FROM bills WHERE account_id = $1 AND id = $2)
     ORDER BY sequence_number FOR NO KEY UPDATE`,
    [accountId, billId]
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

/** Selects the unpaid bills, earliest first, then the recently paid ones, latest first. */
export async function selectListedBills(
  database: Queryable,
  accountId: string,
  now: Date
): Promise<BillRow[]> {
  const { rows } = await database.query<BillRow>({
    name: 'select-listed-bills',
    text: `
      (SELECT ${BILL_COLUMNS} FROM bills
       WHERE account_id = $1 AND status <> 'paid'
       ORDER BY due_date, id LIMIT ${MAX_LISTED_UNPAID_COUNT})
      UNION ALL
      (SELECT ${BILL_COLUMNS} FROM bills
       WHERE account_id = $1 AND paid_at > $2::timestamptz - interval '${RECENTLY_PAID_DAYS} days'
       ORDER BY paid_at DESC LIMIT ${MAX_LISTED_PAID_COUNT})
      ORDER BY "paidAt" DESC NULLS FIRST, "dueDate", id`,
    values: [accountId, now],
  });
  return rows;
}

export async function countUnpaidBills(
  database: Queryable,
  accountId: string
): Promise<number> {
  const { rows } = await database.query(
    "SELECT count(*) FROM bills WHERE account_id = $1 AND status <> 'paid'",
    [accountId]
  );
  return rows[0].count;
}

/** Selects the payment that makes the bill paying or paid. `bill_is_paid_once` allows one. */
export async function selectCurrentPayment(
  database: Queryable,
  billId: string
): Promise<{ settledAt: Date | null } | undefined> {
  const { rows } = await database.query(
    `SELECT settled_at AS "settledAt" FROM withdrawals
     WHERE bill_id = $1 AND status <> 'failed' AND NOT was_corrected`,
    [billId]
  );
  return rows[0];
}

/** Holds an advisory lock on `key` until commit. To avoid deadlocks, take it after every row lock. */
export async function lockKey(client: PoolClient, key: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    key,
  ]);
}
