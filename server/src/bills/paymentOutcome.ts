import { randomUUID } from 'node:crypto';
import { getNextDueDate } from '@folego/core';
import type { PoolClient } from 'pg';
import {
  insertBill,
  selectBillForUpdate,
  selectPaymentTime,
  updateBill,
  type BillRow,
} from './repository';

/** Runs in the transaction that has settled or reversed the payment of the bill with id `billId`. */
export async function applyPaymentOutcome(
  client: PoolClient,
  billId: string,
  outcome: 'paid' | 'failed'
): Promise<void> {
  // The constraint fields_match_type prevents the deletion of a bill that is being paid.
  const bill = (await selectBillForUpdate(client, billId))!;
  if (outcome === 'paid') {
    const paidAt = await selectPaymentTime(client, billId);
    await recordBillPaid(client, { ...bill, paidAt });
  } else {
    await reopenBill(client, bill);
  }
}

/** Sets the locked `bill` to paid. A monthly bill creates its successor the first time only. */
export async function recordBillPaid(
  client: PoolClient,
  bill: BillRow & { paidAt: Date }
): Promise<void> {
  const needsSuccessor =
    bill.recurrence === 'monthly' &&
    !bill.hasSuccessor &&
    bill.accountId !== null;
  const hasSuccessor = bill.hasSuccessor || needsSuccessor;
  await updateBill(client, { ...bill, status: 'paid', hasSuccessor });
  if (!needsSuccessor) return;

  await insertBill(client, {
    ...bill,
    id: randomUUID(),
    dueDate: getNextDueDate(bill.scheduledDate ?? bill.dueDate, bill.dueDay),
    boletoLine: null,
  });
}

/** Returns the locked `bill` to what it was before its payment or mark. Its successor stays. */
export async function reopenBill(
  client: PoolClient,
  bill: BillRow
): Promise<BillRow> {
  const openBill: BillRow = {
    ...bill,
    ...bill.replacedFields,
    replacedFields: null,
    status: 'open',
    isMarkedPaid: false,
    paidAt: null,
  };
  await updateBill(client, openBill);
  return openBill;
}
