import {
  employeeEndpoints,
  REQUEST_WINDOW_MS,
  type WithdrawalType,
} from '@folego/core';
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

export const trackedRequestSchema = z.object({
  /** The idempotency key, which the server makes the withdrawal's id. */
  id: z.string(),
  request: withdrawalRequestSchema,
  /** Both times are milliseconds since the epoch, on the device's clock. */
  confirmedAt: z.number(),
  lastSentAt: z.number(),
  /** docs/requests.md has the transitions. */
  state: z.enum([
    'sending',
    'unacknowledged',
    'accepted',
    'notSent',
    'paid',
    'failed',
    'returned',
  ]),
  /** Set when the server refused the last POST. */
  refusalCode: z.string().optional(),
  /** Set when the employee has seen the outcome that `state` holds. */
  isSeen: z.boolean().optional(),
});
export type TrackedRequest = z.input<typeof trackedRequestSchema>;

export function isPendingRequest({ state }: TrackedRequest): boolean {
  return ['sending', 'unacknowledged', 'accepted'].includes(state);
}

export function isUnacknowledgedRequest({ state }: TrackedRequest): boolean {
  return state === 'sending' || state === 'unacknowledged';
}

export function isInRequestWindow(confirmedAt: number): boolean {
  // A negative interval means that the clock was set back, so the real one is unknown.
  const elapsedMs = Date.now() - confirmedAt;
  return elapsedMs >= 0 && elapsedMs < REQUEST_WINDOW_MS;
}

export function getRequestAmount(request: WithdrawalRequest): number {
  return request.kind === 'advance'
    ? request.body.amountCents
    : request.body.expectedAmountCents;
}

export function getRequestKind(
  type: WithdrawalType
): WithdrawalRequest['kind'] {
  return type === 'billPayment' ? type : 'advance';
}

export function getWithdrawalReference({
  id,
  request,
}: TrackedRequest): WithdrawalReference {
  return { kind: request.kind, id };
}
