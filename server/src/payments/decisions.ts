// The outcomes that the provider records when the gateway gave none, or the bank changed one.
import { isDeepStrictEqual } from 'node:util';
import { getNetPayout, isUnsettled } from '@folego/core';
import type { Decision, PaymentDecision } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { ApiError } from '../errors/apiError';
import { assertSameBody } from '../errors/idempotency';
import { createLedgerConflict } from '../ledger/adjustments';
import { getOrderExpiry } from './deadlines';
import { lockPayment, type LockedPayment } from './repository';
import { recordPayout, recordRejection, recordReversal } from './settlement';

export async function reversePayment(
  transaction: EmployerTransaction,
  id: string,
  { netCents, reason, operator }: Decision & { netCents: number }
): Promise<void> {
  const payment = await requirePayment(transaction, id);
  const paidOutCents = getNetPayout(payment.amountCents, payment.feeCents);
  if (netCents !== paidOutCents) {
    throw createLedgerConflict(
      'netCents',
      `${netCents} differs from the ${paidOutCents} paid out; record a partial return as a repayment`
    );
  }

  const decision = {
    outcome: 'returned',
    reference: null,
    reason,
    operator,
  } as const;
  if (await isRepeatedDecision(transaction, payment, decision)) return;
  if (getOutcome(payment) !== 'paid')
    throw createLedgerConflict(
      'id',
      `the withdrawal is ${payment.status}, so nothing was paid out`
    );
  await insertDecision(transaction, id, decision);
  await recordReversal(transaction, payment, decision);
}

export async function resolvePayment(
  transaction: EmployerTransaction,
  id: string,
  decision: PaymentDecision & { outcome: 'paid' | 'failed' }
): Promise<void> {
  const payment = await requirePayment(transaction, id);
  if (await isRepeatedDecision(transaction, payment, decision)) return;
  await insertDecision(transaction, id, decision);
  // The gateway has given this outcome meanwhile.
  if (getOutcome(payment) === decision.outcome) return;

  if (decision.outcome === 'paid') {
    await recordPayout(transaction, payment, decision.reference, decision);
  } else {
    assertExpired(payment, transaction.now);
    await recordRejection(transaction, payment);
  }
}

function getOutcome(payment: LockedPayment): PaymentDecision['outcome'] | null {
  if (isUnsettled(payment)) return null;
  if (payment.status !== 'failed') return 'paid';
  return payment.failureCode === 'PAYOUT_RETURNED' ? 'returned' : 'failed';
}

/** Until its order expires, the gateway can still pay it. */
function assertExpired(payment: LockedPayment, now: Date): void {
  if (!isUnsettled(payment))
    throw createLedgerConflict(
      'status',
      'cannot be failed: the withdrawal was paid out; a return is recorded with reverse'
    );
  const expiresAt = getOrderExpiry(payment);
  if (now < expiresAt)
    throw createLedgerConflict(
      'status',
      `cannot be failed before the order expires at ${expiresAt.toISOString()}`
    );
}

async function requirePayment(
  { client, employerId }: EmployerTransaction,
  id: string
): Promise<LockedPayment> {
  const payment = await lockPayment(client, employerId, id);
  if (payment) return payment;
  throw new ApiError('NOT_FOUND', `The employer has no withdrawal ${id}`);
}

/** A decision has no id, so its body identifies it. A repeat must not undo a later decision. */
async function isRepeatedDecision(
  { client }: EmployerTransaction,
  payment: LockedPayment,
  decision: PaymentDecision
): Promise<boolean> {
  const { rows } = await client.query<PaymentDecision>(
    `SELECT outcome, reference, reason, operator FROM payment_decisions
     WHERE withdrawal_id = $1 AND outcome = $2 ORDER BY id DESC`,
    [payment.id, decision.outcome]
  );
  if (rows[0] && getOutcome(payment) === decision.outcome) {
    assertSameBody(
      rows[0],
      decision,
      `The outcome of withdrawal ${payment.id}`
    );
    return true;
  }
  if (rows.some((row) => isDeepStrictEqual(row, decision))) {
    throw createLedgerConflict(
      'reason',
      'repeats a decision that a later one has undone; a new decision needs its own reason'
    );
  }
  return false;
}

async function insertDecision(
  { client, now }: EmployerTransaction,
  id: string,
  decision: PaymentDecision
): Promise<void> {
  await client.query(
    `INSERT INTO payment_decisions (withdrawal_id, outcome, reference, reason, operator, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      id,
      decision.outcome,
      decision.reference,
      decision.reason,
      decision.operator,
      now,
    ]
  );
}
