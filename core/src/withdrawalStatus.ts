import { z } from 'zod';

export const withdrawalStatusSchema = z.enum([
  'requested',
  'processing',
  'paid',
  'failed',
  'repaid',
]);
export type WithdrawalStatus = z.infer<typeof withdrawalStatusSchema>;

export function isUnsettled({ status }: { status: WithdrawalStatus }): boolean {
  return status === 'requested' || status === 'processing';
}
