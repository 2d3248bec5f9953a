import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../server/src/context';
import type {
  PaymentGateway,
  PaymentOrder,
  PaymentOutcome,
} from '../../server/src/gateways/paymentGateway';
import type { PaymentMode } from './paymentModes';

/** Longer than the 2 minutes for which the app polls. */
const SLOW_PAYMENT_MS = 150_000;

export interface PaymentGatewayStandIn extends PaymentGateway {
  mode: PaymentMode;
  /** The orders that were paid, oldest first. */
  payments: PaymentOrder[];
}

/**
 * An idempotent gateway: an id keeps its first final outcome, whatever the mode becomes. It
 * rejects an order that it first receives after `expiresAt`.
 */
export function createPaymentGatewayStandIn(
  latencyMs: number,
  clock: Clock
): PaymentGatewayStandIn {
  const outcomes = new Map<string, PaymentOutcome>();
  const firstSubmissionTimes = new Map<string, number>();

  const gateway: PaymentGatewayStandIn = {
    mode: 'accepting',
    payments: [],
    async submitPayment(order) {
      const { mode } = gateway;
      if (mode === 'unreachable')
        throw new Error('The payment mode is "unreachable"');
      await sleep(latencyMs);
      return outcomes.get(order.id) ?? decideOutcome(order, mode);
    },
  };

  function decideOutcome(
    order: PaymentOrder,
    mode: PaymentMode
  ): PaymentOutcome {
    const isExpired = clock.getTime() >= new Date(order.expiresAt);
    if (isExpired && !firstSubmissionTimes.has(order.id)) {
      outcomes.set(order.id, { status: 'rejected' });
      return { status: 'rejected' };
    }

    const firstSubmissionTime =
      firstSubmissionTimes.get(order.id) ?? Date.now();
    firstSubmissionTimes.set(order.id, firstSubmissionTime);
    if (mode === 'slow' && Date.now() < firstSubmissionTime + SLOW_PAYMENT_MS) {
      return { status: 'pending' };
    }

    const outcome: PaymentOutcome =
      mode === 'refusing'
        ? { status: 'rejected' }
        : { status: 'paid', reference: `stand-in-${order.id}` };
    outcomes.set(order.id, outcome);
    if (outcome.status === 'paid') gateway.payments.push(order);
    return outcome;
  }

  return gateway;
}
