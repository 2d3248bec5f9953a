import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { dateSchema, uuidSchema } from './fields';

export const billStatusSchema = z.enum(['open', 'paying', 'paid', 'overdue']);
export type BillStatus = z.infer<typeof billStatusSchema>;

export const upcomingBillSchema = z.object({
  id: uuidSchema,
  payee: z.string(),
  amountCents: z.int(),
  dueDate: dateSchema,
  status: billStatusSchema,
});
export type UpcomingBill = z.infer<typeof upcomingBillSchema>;

export const billEndpoints = {} as const satisfies EndpointTable;
