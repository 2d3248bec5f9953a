import { z } from 'zod';
import { timestampSchema } from './fields';
import { payrollReferenceSchema } from './payroll/payrollReference';

export const ledgerEntryKindSchema = z.enum([
  'payout',
  'deduction',
  'reversal',
  'repayment',
  'writeOff',
  'refund',
]);
export type LedgerEntryKind = z.infer<typeof ledgerEntryKindSchema>;

export const ledgerEntrySchema = z.object({
  kind: ledgerEntryKindSchema,
  amountCents: z
    .int()
    .describe(
      'Positive for a payout or a refund, else negative. A correction or a void has the opposite sign'
    ),
  createdAt: timestampSchema,
  payroll: payrollReferenceSchema
    .nullable()
    .describe('The run whose close recorded it'),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** A withdrawal in a run. */
export interface FrozenWithdrawal {
  frozenCents: number;
  /** The result of an earlier close of the same run, or 0. */
  deductedCents: number;
  ledgerTotalCents: number;
  writtenOffCents: number;
}

/**
 * Splits what payroll withheld over `withdrawals`, which are ordered oldest first: over what is
 * still outstanding, then over what was written off, and only then as a credit.
 */
export function allocateWithheldCents<Withdrawal extends FrozenWithdrawal>(
  withheldCents: number,
  withdrawals: readonly Withdrawal[]
): { withdrawal: Withdrawal; deductedCents: number }[] {
  const getOutstanding = (withdrawal: FrozenWithdrawal) =>
    withdrawal.ledgerTotalCents + withdrawal.deductedCents;
  const getUnrecovered = (withdrawal: FrozenWithdrawal) =>
    getOutstanding(withdrawal) + withdrawal.writtenOffCents;
  const getFrozen = (withdrawal: FrozenWithdrawal) => withdrawal.frozenCents;

  const allocations = withdrawals.map((withdrawal) => ({
    withdrawal,
    deductedCents: 0,
  }));
  let remainingCents = withheldCents;
  for (const getLimit of [getOutstanding, getUnrecovered, getFrozen]) {
    for (const allocation of allocations) {
      const limitCents = Math.min(
        getLimit(allocation.withdrawal),
        allocation.withdrawal.frozenCents
      );
      const addedCents = Math.min(
        remainingCents,
        Math.max(0, limitCents - allocation.deductedCents)
      );
      allocation.deductedCents += addedCents;
      remainingCents -= addedCents;
    }
  }
  return allocations;
}
