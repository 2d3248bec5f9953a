import {
  getDayOfMonth,
  type Bill,
  type BillFields,
  type BillLists,
} from '@folego/core';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { assertNoSecurityHold } from '../sessions/securityHold';
import {
  requireLinkedEmployment,
  requireSmsSignIn,
  type Session,
} from '../sessions/session';
import { reconcileWithBoleto } from './boletoValidation';
import { assertBillLimit, assertBillOpen, lockOwnBill } from './guards';
import {
  deleteBill,
  insertBill,
  lockBillPayments,
  selectListedBills,
  updateBill,
  type BillRow,
} from './repository';
import { serializeBill } from './serialization';

export async function listBills(
  { pool, clock }: ServerContext,
  session: Session
): Promise<BillLists> {
  const { today } = requireLinkedEmployment(session);
  const rows = await selectListedBills(
    pool,
    session.accountId,
    clock.getTime()
  );
  const unpaidRows = rows.filter(({ status }) => status !== 'paid');
  const paidRows = rows.filter(({ status }) => status === 'paid');
  return {
    currency: 'BRL',
    today,
    bills: unpaidRows.map((row) => serializeBill(row, today)),
    recentlyPaidBills: paidRows.map((row) => ({
      ...serializeBill(row, today),
      isMarkedPaid: row.isMarkedPaid,
    })),
  };
}

export async function createBill(
  { pool, clock }: ServerContext,
  session: Session,
  id: string,
  requestedFields: BillFields
): Promise<Bill> {
  const { today } = requireLinkedEmployment(session);
  const { fields } = reconcileWithBoleto(requestedFields, today);
  return runInTransaction(pool, async (client) => {
    const isNew = await insertBill(client, {
      ...fields,
      id,
      accountId: session.accountId,
      dueDay: getDayOfMonth(fields.dueDate),
    });
    if (isNew) {
      authorizeLineChange(session, null, fields.boletoLine);
      if (fields.boletoLine !== null)
        await assertNoSecurityHold(client, session.accountId, clock.getTime());
      await assertBillLimit(client, session);
    }
    return serializeBill(await lockOwnBill(client, session, id), today);
  });
}

export async function editBill(
  { pool, clock }: ServerContext,
  session: Session,
  id: string,
  requestedFields: BillFields
): Promise<Bill> {
  const { today } = requireLinkedEmployment(session);
  await assertNoSecurityHold(pool, session.accountId, clock.getTime());
  const { fields, hasEncodedDate } = reconcileWithBoleto(
    requestedFields,
    today
  );
  return runInTransaction(pool, async (client) => {
    const bill = await lockOwnBill(client, session, id);
    assertBillOpen(bill, 'BILL_NOT_EDITABLE');
    authorizeLineChange(session, bill.boletoLine, fields.boletoLine);
    const schedule = getEditedSchedule(bill, fields.dueDate, hasEncodedDate);
    const editedBill = { ...bill, ...fields, ...schedule };
    await updateBill(client, editedBill);
    return serializeBill(editedBill, today);
  });
}

export async function removeBill(
  { pool, clock }: ServerContext,
  session: Session,
  id: string
): Promise<void> {
  requireLinkedEmployment(session);
  await assertNoSecurityHold(pool, session.accountId, clock.getTime());
  await runInTransaction(pool, async (client) => {
    await lockBillPayments(client, session.accountId, id);
    assertBillOpen(await lockOwnBill(client, session, id), 'BILL_NOT_EDITABLE');
    await deleteBill(client, id);
  });
}

/** The owner would later pay a line that was saved with a stolen password. */
function authorizeLineChange(
  session: Session,
  storedLine: string | null,
  newLine: string | null
): void {
  if (newLine !== null && newLine !== storedLine) requireSmsSignIn(session);
}

/** A typed date moves the later months too. A boleto's date applies to this bill only. */
function getEditedSchedule(
  bill: BillRow,
  newDueDate: string,
  isEncodedDate: boolean
): Pick<BillRow, 'dueDay' | 'scheduledDate'> {
  const { dueDate, dueDay, scheduledDate, recurrence } = bill;
  if (newDueDate === dueDate) return { dueDay, scheduledDate };
  if (newDueDate === scheduledDate) return { dueDay, scheduledDate: null };
  if (isEncodedDate && recurrence === 'monthly')
    return { dueDay, scheduledDate: scheduledDate ?? dueDate };
  return { dueDay: getDayOfMonth(newDueDate), scheduledDate: null };
}
