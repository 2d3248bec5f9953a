import { countDaysBetween } from '@folego/core';
import {
  attemptPayment,
  claimPayments,
} from '../../server/src/payments/paymentWorker';
import { recordEntries } from './ledgerModel';

const CLAIM_LIMIT = 100;
const MAX_SENDING_DAYS = 7;

/** Runs the payment workers once, then resolves the payments that they no longer send. */
export async function processPayments(simulation) {
  const { server, today } = simulation;
  const withdrawals = simulation
    .listWithdrawals()
    .filter(({ status }) => status === 'processing');
  if (withdrawals.length === 0) return;

  // Retry delays follow PostgreSQL's clock, which the simulation cannot move.
  await server.pool.query(
    'UPDATE withdrawals SET next_attempt_at = now() WHERE next_attempt_at > now()'
  );
  for (const queue of ['advances', 'boletos']) {
    for (const payment of await claimPayments(server, queue, CLAIM_LIMIT)) {
      const { settlementDate, initialMode, finalMode } = withdrawals.find(
        ({ id }) => id === payment.id
      );
      server.paymentGateway.mode =
        today < settlementDate ? initialMode : finalMode;
      await attemptPayment(server, payment);
    }
  }
  for (const withdrawal of withdrawals) {
    if (withdrawal.settlementDate <= today)
      await settleWithdrawal(simulation, withdrawal);
  }
}

async function settleWithdrawal({ employer, today, recordState }, withdrawal) {
  const { date, initialMode, finalMode } = withdrawal;
  const ageDays = countDaysBetween(date, today);
  const hasExpired = ageDays > 0 && initialMode === 'unreachable';
  const status = finalMode === 'accepting' && !hasExpired ? 'paid' : 'failed';

  if (ageDays >= MAX_SENDING_DAYS) {
    await employer.resolveWithdrawal(withdrawal, status);
    recordState(`unanswered payout resolved as ${status}`);
  } else {
    withdrawal.isPaidByGateway = status === 'paid';
    if (ageDays > 0)
      recordState(hasExpired ? 'order expired' : `slow payout ${status}`);
  }
  recordStatus(withdrawal, status, today);
}

export function recordStatus(withdrawal, status, date) {
  const { amountCents } = withdrawal;
  withdrawal.status = status;
  if (status === 'paid')
    recordEntries(withdrawal, date, { kind: 'payout', amountCents });
  if (status === 'returned')
    recordEntries(withdrawal, date, {
      kind: 'reversal',
      amountCents: -amountCents,
    });
}
