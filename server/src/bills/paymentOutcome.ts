import { randomUUID } from 'node:crypto';
import { getNextDueDate } from '@folego/core';
import type { PoolClient } from 'pg';
import {
  insertBill,
  selectBillForUpdate,
  updateBill,
  type BillRow,
} from './repository';

/** Runs in the transaction that settles the payment of the bill with id `billId`. */
export async function applyPaymentOutcome(
  client: PoolClient,
  billId: string,
  outcome: 'paid' | 'failed'
): Promise<void> {
  // The constraint fields_match_type prevents the deletion of a bill that is being paid.
  const bill = (await selectBillForUpdate(client, billId))!;
  if (outcome === 'paid') await recordBillPaid(client, bill);
  else await updateBill(client, { ...bill, status: 'open' });
}

/** Sets the locked `bill` to paid, and creates its successor if it is monthly. */
export async function recordBillPaid(
  client: PoolClient,
  bill: BillRow
): Promise<void> {
  await updateBill(client, { ...bill, status: 'paid' });
  if (bill.recurrence !== 'monthly' || bill.accountId === null) return;

  await insertBill(client, {
    ...bill,
    id: randomUUID(),
    dueDate: getNextDueDate(bill.dueDate, bill.dueDay),
    boletoLine: null,
    status: 'open',
  });
}
