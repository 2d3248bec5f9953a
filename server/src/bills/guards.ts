import { MAX_UNPAID_BILL_COUNT } from '@folego/core';
import type { PoolClient } from 'pg';
import { ApiError } from '../errors/apiError';
import type { Session } from '../sessions/session';
import {
  countUnpaidBills,
  lockKey,
  selectBillForUpdate,
  type BillRow,
} from './repository';

/** Locks the account's bill until commit. */
export async function lockOwnBill(
  client: PoolClient,
  session: Session,
  id: string
): Promise<BillRow> {
  const bill = await selectBillForUpdate(client, id);
  if (bill?.accountId !== session.accountId)
    throw new ApiError('NOT_FOUND', `The account has no bill with id ${id}`);
  return bill;
}

export function assertBillOpen(
  { id, status }: BillRow,
  refusalCode: 'BILL_NOT_EDITABLE' | 'BILL_NOT_PAYABLE'
): void {
  if (status !== 'open')
    throw new ApiError(refusalCode, `Bill ${id} has status ${status}`);
}

/** Call after the transaction has added an unpaid bill. */
export async function assertBillLimit(
  client: PoolClient,
  { accountId }: Session
): Promise<void> {
  await lockKey(client, `billCount:${accountId}`);
  if ((await countUnpaidBills(client, accountId)) > MAX_UNPAID_BILL_COUNT) {
    throw new ApiError(
      'BILL_LIMIT_REACHED',
      `An account can have at most ${MAX_UNPAID_BILL_COUNT} unpaid bills`
    );
  }
}
