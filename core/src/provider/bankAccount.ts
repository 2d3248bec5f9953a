import { z } from 'zod';
import { createTextSchema } from '../fields';

export const bankAccountSchema = z.object({
  bank: createTextSchema(60),
  branch: createTextSchema(20),
  number: createTextSchema(30),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

/** Payroll exports fill a missing account with "-", "N/A" or zeros. */
export function isPlaceholderAccount({ branch, number }: BankAccount): boolean {
  return !/[1-9]/.test(branch) || !/[1-9]/.test(number);
}
