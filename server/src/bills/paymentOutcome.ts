import { randomUUID } from 'node:crypto';
import { getNextDueDate, type Boleto } from '@folego/core';
import type { PoolClient } from 'pg';
import {
  insertBill,
  selectBillForUpdate,
  selectCurrentPayment,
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
  const payment = await selectCurrentPayment(client, billId);
  if (outcome === 'paid')
    return recordBillPaid(client, { ...bill, paidAt: payment!.settledAt });
  // When a corrected payment is returned, the bill may since have a mark or another payment.
  if (!payment && !bill.isMarkedPaid) await reopenBill(client, bill);
}

/** Returns `bill` with the line and the amount of `boleto`, until `reopenBill` restores its own. */
export function attachBoleto(bill: BillRow, boleto: Boleto | null): BillRow {
  const { amountCents, boletoLine } = bill;
  return {
    ...bill,
    amountCents: boleto?.amountCents ?? amountCents,
    boletoLine: boleto?.line ?? boletoLine,
    replacedFields: { amountCents, boletoLine },
  };
}

/** Sets the locked `bill`, which has `paidAt`, to paid. A monthly bill creates its successor once. */
export async function recordBillPaid(
  client: PoolClient,
  bill: BillRow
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
    ...bill.replacedFields,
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
