import { employeeEndpoints } from '@folego/core';
import { z } from 'zod';

const withdrawalRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('advance'),
    body: employeeEndpoints.createAdvance.body,
  }),
  z.object({
    kind: z.literal('billPayment'),
    billId: z.string(),
    body: employeeEndpoints.payBill.body,
  }),
]);
export type WithdrawalRequest = z.input<typeof withdrawalRequestSchema>;

export interface WithdrawalReference {
  kind: WithdrawalRequest['kind'];
  id: string;
}

export const storedRequestSchema = z.object({
  /** The idempotency key, which the server makes the withdrawal's id. */
  id: z.string(),
  request: withdrawalRequestSchema,
  /** Both times are milliseconds since the epoch, on the device's clock. */
  confirmedAt: z.number(),
  lastSentAt: z.number(),
  /** `sending` lasts for the first POST only. `unacknowledged` means that the outcome is unknown. */
  state: z.enum(['sending', 'unacknowledged', 'accepted', 'notSent']),
  /** Set when the state is `notSent` because the server refused the request. */
  refusalCode: z.string().optional(),
});
export type StoredRequest = z.input<typeof storedRequestSchema>;

export function getRequestAmount(request: WithdrawalRequest): number {
  return request.kind === 'advance'
    ? request.body.amountCents
    : request.body.expectedAmountCents;
}

export function getWithdrawalReference({
  id,
  request,
}: StoredRequest): WithdrawalReference {
  return { kind: request.kind, id };
}
