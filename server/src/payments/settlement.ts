// The three changes of a payment's outcome, each with its effect on the ledger, the bill and the employee.
import { randomInt } from 'node:crypto';
import { isUnsettled, REQUEST_WINDOW_MS } from '@folego/core';
import type { Decision } from '@folego/core/provider';
import { applyPaymentOutcome } from '../bills/paymentOutcome';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import type { PaymentOutcome } from '../gateways/paymentGateway';
import { appendEntries, type LedgerTransaction } from '../ledger/appendEntries';
import { announceOutcome } from './outcomeSms';
import {
  lockPayment,
  markFailed,
  markPaid,
  type LockedPayment,
  type QueuedPayment,
} from './repository';

/** Crockford's base 32, which omits letters that resemble digits. */
const AUTH_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Records the gateway's final answer, unless another worker or the provider has settled the payment. */
export function settlePayment(
  { pool, clock }: ServerContext,
  { id, employerId }: QueuedPayment,
  outcome: Exclude<PaymentOutcome, { status: 'pending' }>
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const transaction = { client, clock, employerId };
    const payment = (await lockPayment(client, employerId, id))!;
    if (outcome.status === 'rejected') {
      if (isUnsettled(payment)) await recordRejection(transaction, payment);
    } else if (
      isUnsettled(payment) ||
      payment.failureCode === 'PROVIDER_REJECTED'
    ) {
      // The money has moved, even if the provider resolved the payment as failed during the call.
      await recordPayout(transaction, payment, outcome.reference);
    }
  });
}

/** `payment` is unsettled, or has failed by mistake. A correction leaves its bill, which may have been paid again. */
export async function recordPayout(
  transaction: LedgerTransaction,
  payment: LockedPayment,
  reference: string | null,
  decision?: Decision
): Promise<void> {
  const { client, clock } = transaction;
  const { id, amountCents, billId } = payment;
  const isCorrection = payment.status === 'failed';
  const settledAt = clock.getTime();

  await markPaid(client, id, {
    reference,
    authCode: generateAuthCode(),
    settledAt,
  });
  await appendEntries(transaction, { decision }, [
    { withdrawalId: id, kind: 'payout', amountCents },
  ]);
  if (isCorrection) return announceOutcome(client, payment, 'corrected');
  if (billId) await applyPaymentOutcome(client, billId, 'paid');
  if (hasAppStoppedPolling(payment, settledAt))
    await announceOutcome(client, payment, 'paid');
}

/** `payment` is unsettled. */
export async function recordRejection(
  { client, clock }: LedgerTransaction,
  payment: LockedPayment
): Promise<void> {
  const now = clock.getTime();
  await markFailed(client, payment.id, 'PROVIDER_REJECTED', now);
  if (payment.billId)
    await applyPaymentOutcome(client, payment.billId, 'failed');
  if (hasAppStoppedPolling(payment, now))
    await announceOutcome(client, payment, 'rejected');
}

/** `payment` is paid or repaid. */
export async function recordReversal(
  transaction: LedgerTransaction,
  payment: LockedPayment,
  decision: Decision
): Promise<void> {
  const { client, clock } = transaction;
  const { id, amountCents, billId } = payment;

  await markFailed(client, id, 'PAYOUT_RETURNED', clock.getTime());
  if (billId) await applyPaymentOutcome(client, billId, 'failed');
  await announceOutcome(client, payment, 'returned');
  await appendEntries(transaction, { decision }, [
    { withdrawalId: id, kind: 'reversal', amountCents: -amountCents },
  ]);
}

function hasAppStoppedPolling(
  { createdAt }: LockedPayment,
  now: Date
): boolean {
  return now.getTime() - createdAt.getTime() > REQUEST_WINDOW_MS;
}

/** Returns a code such as "7K2M-9QXD-4TBW". */
function generateAuthCode(): string {
  return 'XXXX-XXXX-XXXX'.replace(/X/g, () =>
    AUTH_CODE_ALPHABET.charAt(randomInt(AUTH_CODE_ALPHABET.length))
  );
}
