import type { BillStatus } from '../api/bills';

/** `overdue` is derived on each read and never stored. */
export type StoredBillStatus = Exclude<BillStatus, 'overdue'>;

export function getBillStatus(
  bill: { status: StoredBillStatus; dueDate: string },
  today: string
): BillStatus {
  return bill.status === 'open' && bill.dueDate < today
    ? 'overdue'
    : bill.status;
}
