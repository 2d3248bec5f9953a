import { z } from 'zod';
import { monthSchema } from '../fields';

export const payrollKindSchema = z.enum([
  'monthly',
  'thirteenthFirst',
  'thirteenthFinal',
  'termination',
]);
export type PayrollKind = z.infer<typeof payrollKindSchema>;

export const payrollReferenceSchema = z.object({
  kind: payrollKindSchema,
  month: monthSchema.describe(
    'For a 13th run that is not open yet, the month of its legal deadline'
  ),
});
export type PayrollReference = z.infer<typeof payrollReferenceSchema>;

export const deductionSchema = payrollReferenceSchema.extend({
  amountCents: z.int(),
});
export type Deduction = z.infer<typeof deductionSchema>;

/** Adds up the deductions that differ only in their amount. */
export function mergeDeductions<Item extends Deduction>(
  deductions: readonly Item[]
): Item[] {
  const totals = new Map<string, Item>();
  for (const deduction of deductions) {
    const { amountCents, ...fields } = deduction;
    const key = Object.values(fields).sort().join();
    totals.set(key, {
      ...deduction,
      amountCents: amountCents + (totals.get(key)?.amountCents ?? 0),
    });
  }
  return [...totals.values()];
}

export function isThirteenthRun({ kind }: { kind: PayrollKind }): boolean {
  return kind === 'thirteenthFirst' || kind === 'thirteenthFinal';
}
