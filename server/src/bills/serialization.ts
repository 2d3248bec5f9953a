import { getBillStatus, type Bill } from '@folego/core';
import type { BillRow } from './repository';

export function serializeBill(row: BillRow, today: string): Bill {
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
