import type { ServerContext } from '../context';
import { GATEWAY_TIMEOUT_MS } from '../gateways/gatewayClient';
import type { PaymentOutcome } from '../gateways/paymentGateway';
import { startQueueWorker, type QueueWorker } from '../queue/queueWorker';
import {
  claimDuePayments,
  scheduleRetry,
  type QueuedPayment,
} from './repository';
import { settlePayment } from './settlement';

/** Outlasts a gateway call. After a crash, another worker resumes the payment when it expires. */
const LEASE_SECONDS = GATEWAY_TIMEOUT_MS / 1000 + 5;
const MAX_RETRY_DELAY_SECONDS = 60;

export function startPaymentWorker(context: ServerContext): QueueWorker {
  return startQueueWorker({
    logger: context.logger.child({ worker: 'payments' }),
    pollIntervalMs: 100,
    batchSize: 100,
    claimJobs: (limit) => claimPayments(context, limit),
    processJob: (payment) => attemptPayment(context, payment),
  });
}

export function claimPayments(
  { pool, clock }: ServerContext,
  limit: number
): Promise<QueuedPayment[]> {
  return claimDuePayments(pool, {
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
  const { id, amountCents, employeeCpf, destination, attemptCount } = payment;
  const outcome = await context.paymentGateway
    .submitPayment({ id, amountCents, employeeCpf, destination })
    .catch((error): PaymentOutcome => {
      context.logger.warn(
        { error, withdrawalId: id, attemptCount },
        'Payment outcome is unknown'
      );
      return { status: 'pending' };
    });

  if (outcome.status === 'pending') {
    const delaySeconds = Math.min(
      2 ** (attemptCount - 1),
      MAX_RETRY_DELAY_SECONDS
    );
    await scheduleRetry(context.pool, id, delaySeconds);
  } else {
    await settlePayment(context, payment, outcome);
  }
}
