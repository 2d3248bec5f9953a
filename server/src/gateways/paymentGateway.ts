import { bankReferenceSchema } from '@folego/core/provider';
import { z } from 'zod';
import type { Destination } from '../destinations/destinations';
import { postToGateway, type GatewaySettings } from './gatewayClient';

export interface PaymentOrder {
  /** The gateway's idempotency key: it pays an id at most once, and never changes a final outcome. */
  id: string;
  /** Net of the fee. */
  amountCents: number;
  employeeCpf: string;
  destination: Destination;
  /** From then on, the gateway rejects the order unless it has started it. */
  expiresAt: string;
}

const paymentOutcomeSchema = z.discriminatedUnion('status', [
  // The money has moved, whatever `reference` holds.
  z.object({
    status: z.literal('paid'),
    reference: bankReferenceSchema.nullable().catch(null),
  }),
  z.object({ status: z.literal('rejected') }),
  z.object({ status: z.literal('pending') }),
]);
export type PaymentOutcome = z.infer<typeof paymentOutcomeSchema>;

export interface PaymentGateway {
  /** A rejected promise means that the outcome is unknown. */
  submitPayment(order: PaymentOrder): Promise<PaymentOutcome>;
}

export function createHttpPaymentGateway(
  settings: GatewaySettings
): PaymentGateway {
  return {
    async submitPayment(order) {
      const headers = { 'Idempotency-Key': order.id };
      const text = await postToGateway(
        settings,
        { ...order, currency: 'BRL' },
        headers
      );
      return paymentOutcomeSchema.parse(JSON.parse(text));
    },
  };
}
