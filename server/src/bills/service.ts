import {
  getBillStatus,
  getDayOfMonth,
  type Bill,
  type BillFields,
} from '@folego/core';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { requireLinkedEmployment, type Session } from '../sessions/session';
import { reconcileWithBoleto } from './boletoValidation';
import { recordBillPaid } from './paymentOutcome';
import {
  deleteBill,
  insertBill,
  selectBillForUpdate,
  selectUnpaidBills,
  updateBill,
  type BillRow,
} from './repository';

export async function listBills(pool: Pool, session: Session) {
  const { today } = requireLinkedEmployment(session);
  const rows = await selectUnpaidBills(pool, session.accountId);
  const bills = rows.map((row) => serializeBill(row, today));
  return { currency: 'BRL' as const, today, bills };
}

export async function createBill(
  pool: Pool,
  session: Session,
  id: string,
  requestedFields: BillFields
): Promise<Bill> {
  const { today } = requireLinkedEmployment(session);
  const fields = reconcileWithBoleto(requestedFields, today);
  return runInTransaction(pool, async (client) => {
    await insertBill(client, {
      ...fields,
      id,
      accountId: session.accountId,
      dueDay: getDayOfMonth(fields.dueDate),
      status: 'open',
    });
    return serializeBill(await lockOwnBill(client, session, id), today);
  });
}

export async function editBill(
  pool: Pool,
  session: Session,
  id: string,
  requestedFields: BillFields
): Promise<Bill> {
  const { today } = requireLinkedEmployment(session);
  const fields = reconcileWithBoleto(requestedFields, today);
  return runInTransaction(pool, async (client) => {
    const bill = await lockOpenBill(client, session, id, 'BILL_NOT_EDITABLE');
    const dueDay =
      fields.dueDate === bill.dueDate
        ? bill.dueDay
        : getDayOfMonth(fields.dueDate);
    const editedBill = { ...bill, ...fields, dueDay };
    await updateBill(client, editedBill);
    return serializeBill(editedBill, today);
  });
}

export async function removeBill(
  pool: Pool,
  session: Session,
  id: string
): Promise<void> {
  requireLinkedEmployment(session);
  await runInTransaction(pool, async (client) => {
    await lockOpenBill(client, session, id, 'BILL_NOT_EDITABLE');
    await deleteBill(client, id);
  });
}

export async function markBillPaid(
  pool: Pool,
  session: Session,
  id: string
): Promise<void> {
  requireLinkedEmployment(session);
  await runInTransaction(pool, async (client) => {
    const bill = await lockOpenBill(client, session, id, 'BILL_NOT_PAYABLE');
    await recordBillPaid(client, bill);
  });
}

/** Locks the account's bill until commit. Throws `refusalCode` if it is paying or paid. */
export async function lockOpenBill(
  client: PoolClient,
  session: Session,
  id: string,
  refusalCode: 'BILL_NOT_EDITABLE' | 'BILL_NOT_PAYABLE'
): Promise<BillRow> {
  const bill = await lockOwnBill(client, session, id);
  if (bill.status !== 'open')
    throw new ApiError(refusalCode, `Bill ${id} has status ${bill.status}`);
  return bill;
}

async function lockOwnBill(
  client: PoolClient,
  session: Session,
  id: string
): Promise<BillRow> {
  const bill = await selectBillForUpdate(client, id);
  if (bill?.accountId !== session.accountId)
    throw new ApiError('NOT_FOUND', `The account has no bill with id ${id}`);
  return bill;
}

function serializeBill(row: BillRow, today: string): Bill {
  return {
    id: row.id,
    payee: row.payee,
    category: row.category,
    currency: 'BRL',
    amountCents: row.amountCents,
    dueDate: row.dueDate,
    boletoLine: row.boletoLine,
    recurrence: row.recurrence,
    remindDaysBefore: row.remindDaysBefore,
    status: getBillStatus(row, today),
  };
}
