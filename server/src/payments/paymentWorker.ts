import { getNetPayout } from '@folego/core';
import type { ServerContext } from '../context';
import { GATEWAY_TIMEOUT_MS } from '../gateways/gatewayClient';
import type { PaymentOutcome } from '../gateways/paymentGateway';
import { startQueueWorker, type QueueWorker } from '../queue/queueWorker';
import { getOrderExpiry, OVERDUE_AFTER_MS, RETRY_PERIOD_MS } from './deadlines';
import {
  claimDuePayments,
  removeFromQueue,
  scheduleRetry,
  type PaymentQueue,
  type QueuedPayment,
} from './repository';
import { settlePayment } from './settlement';

/** Outlasts a gateway call. After a crash, another worker resumes the payment when it expires. */
const LEASE_SECONDS = GATEWAY_TIMEOUT_MS / 1000 + 5;
const MAX_RETRY_DELAY_SECONDS = 60;

export function startPaymentWorker(
  context: ServerContext,
  queue: PaymentQueue
): QueueWorker {
  return startQueueWorker({
    name: queue,
    logger: context.logger,
    pollIntervalMs: 100,
    batchSize: 100,
    claimJobs: (limit) => claimPayments(context, queue, limit),
    processJob: (payment) => attemptPayment(context, payment),
  });
}

export function claimPayments(
  { pool, clock }: ServerContext,
  queue: PaymentQueue,
  limit: number
): Promise<QueuedPayment[]> {
  return claimDuePayments(pool, {
    queue,
    limit,
    leaseSeconds: LEASE_SECONDS,
    now: clock.getTime(),
  });
}

/** Submits a claimed payment. An unknown outcome keeps the balance reserved and is retried. */
export async function attemptPayment(
  context: ServerContext,
  payment: QueuedPayment
): Promise<void> {
  const { pool, clock, logger } = context;
  const { id: withdrawalId, attemptCount } = payment;
  const ageMs = clock.getTime().getTime() - payment.createdAt.getTime();
  if (ageMs > RETRY_PERIOD_MS) {
    logger.warn(
      { withdrawalId, attemptCount },
      'Payment is no longer retried and must be resolved'
    );
    return removeFromQueue(pool, withdrawalId);
  }

  const outcome = await submitOrder(context, payment);
  if (outcome.status !== 'pending')
    return settlePayment(context, payment, outcome);

  if (ageMs > OVERDUE_AFTER_MS)
    logger.warn({ withdrawalId, attemptCount }, 'Payment is overdue');
  await scheduleRetry(
    pool,
    withdrawalId,
    Math.min(2 ** (attemptCount - 1), MAX_RETRY_DELAY_SECONDS)
  );
}

async function submitOrder(
  { paymentGateway, logger }: ServerContext,
  payment: QueuedPayment
): Promise<PaymentOutcome> {
  const { id, employeeCpf, destination, attemptCount } = payment;
  try {
    return await paymentGateway.submitPayment({
      id,
      amountCents: getNetPayout(payment.amountCents, payment.feeCents),
      employeeCpf,
      destination,
      expiresAt: getOrderExpiry(payment).toISOString(),
    });
  } catch (error) {
    logger.warn(
      { error, withdrawalId: id, attemptCount },
      'Payment outcome is unknown'
    );
    return { status: 'pending' };
  }
}
