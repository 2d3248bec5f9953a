import type { Bill } from '@folego/core';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import { requireLinkedEmployment, type Session } from '../sessions/session';
import { requireValidBoleto } from './boletoValidation';
import { assertBillLimit, assertBillOpen, lockOwnBill } from './guards';
import { attachBoleto, recordBillPaid, reopenBill } from './paymentOutcome';
import { serializeBill } from './serialization';

/** A non-null `requestedLine` replaces the bill's line and amount for as long as the mark lasts. */
export async function markBillPaid(
  { pool, clock }: ServerContext,
  session: Session,
  id: string,
  requestedLine: string | null
): Promise<void> {
  const { today } = requireLinkedEmployment(session);
  const boleto =
    requestedLine === null ? null : requireValidBoleto(requestedLine, today);
  await runInTransaction(pool, async (client) => {
    const bill = await lockOwnBill(client, session, id);
    assertBillOpen(bill, 'BILL_NOT_PAYABLE');
    await recordBillPaid(client, {
      ...attachBoleto(bill, boleto),
      isMarkedPaid: true,
      paidAt: clock.getTime(),
    });
  });
}

export async function markBillUnpaid(
  pool: Pool,
  session: Session,
  id: string
): Promise<Bill> {
  const { today } = requireLinkedEmployment(session);
  return runInTransaction(pool, async (client) => {
    let bill = await lockOwnBill(client, session, id);
    if (bill.isMarkedPaid) {
      bill = await reopenBill(client, bill);
      await assertBillLimit(client, session);
    }
    assertBillOpen(bill, 'BILL_NOT_EDITABLE');
    return serializeBill(bill, today);
  });
}
