import { z } from 'zod';
import {
  centsSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idParamsSchema,
  uuidSchema,
} from '../fields';
import type { EndpointTable } from './endpoint';
import { authorizationVersionSchema, withdrawalSchema } from './withdrawals';

export const MAX_PAYEE_LENGTH = 100;
export const MAX_REMIND_DAYS_BEFORE = 10;
export const DEFAULT_REMIND_DAYS_BEFORE = 3;
export const MAX_UNPAID_BILL_COUNT = 200;

const billStatusSchema = z.enum(['open', 'paying', 'paid', 'overdue']);
export type BillStatus = z.infer<typeof billStatusSchema>;

export const billCategorySchema = z.enum([
  'housing',
  'utilities',
  'phone',
  'education',
  'other',
]);
export type BillCategory = z.infer<typeof billCategorySchema>;

const boletoInputSchema = z
  .string()
  .max(200)
  .describe(
    'A 47- or 48-digit line or a 44-digit barcode; punctuation is ignored'
  );

export const billFieldsSchema = z.object({
  payee: createTextSchema(MAX_PAYEE_LENGTH),
  category: billCategorySchema,
  amountCents: centsSchema
    .min(1)
    .describe('Must equal the amount that boletoLine encodes, if any'),
  dueDate: dateSchema.describe(
    'Replaced by the date that boletoLine encodes, if any'
  ),
  boletoLine: boletoInputSchema.nullable().default(null),
  recurrence: z.enum(['none', 'monthly']),
  remindDaysBefore: z
    .int()
    .min(0)
    .max(MAX_REMIND_DAYS_BEFORE)
    .default(DEFAULT_REMIND_DAYS_BEFORE),
});
export type BillFields = z.infer<typeof billFieldsSchema>;

export const upcomingBillSchema = z.object({
  id: uuidSchema,
  payee: z.string(),
  amountCents: z.int(),
  // Recurrence can pass the last year that dateSchema accepts.
  dueDate: z.iso.date(),
  status: billStatusSchema,
});
export type UpcomingBill = z.infer<typeof upcomingBillSchema>;

const billSchema = billFieldsSchema.extend({
  ...upcomingBillSchema.shape,
  boletoLine: z.string().nullable().describe('47 or 48 digits'),
  currency: currencySchema,
});
export type Bill = z.infer<typeof billSchema>;

const paidBillSchema = billSchema.extend({
  isMarkedPaid: z
    .boolean()
    .describe('True after mark-paid, false after a payment through Fôlego'),
});
export type PaidBill = z.infer<typeof paidBillSchema>;

const billListsSchema = z.object({
  currency: currencySchema,
  today: dateSchema,
  bills: z.array(billSchema).describe('The unpaid bills, earliest first'),
  recentlyPaidBills: z.array(paidBillSchema).describe('Latest first'),
});
export type BillLists = z.infer<typeof billListsSchema>;

const billPaymentRequestSchema = z.object({
  employmentId: uuidSchema,
  expectedAmountCents: centsSchema.describe(
    'The amount that the employee confirmed'
  ),
  boletoLine: boletoInputSchema.nullish(),
  authorizationVersion: authorizationVersionSchema,
});
export type BillPaymentRequest = z.infer<typeof billPaymentRequestSchema>;

export const billEndpoints = {
  getBills: {
    method: 'get',
    path: '/bills',
    summary: 'List the unpaid and the recently paid bills.',
    status: 200,
    response: billListsSchema,
  },
  createBill: {
    method: 'post',
    path: '/bills',
    summary: `Save a bill, up to ${MAX_UNPAID_BILL_COUNT} unpaid ones. A repeated id returns the stored bill unchanged.`,
    body: billFieldsSchema.extend({ id: uuidSchema }),
    status: 201,
    response: billSchema,
  },
  updateBill: {
    method: 'put',
    path: '/bills/:id',
    summary: 'Replace the fields of an open or overdue bill.',
    params: idParamsSchema,
    body: billFieldsSchema,
    status: 200,
    response: billSchema,
  },
  deleteBill: {
    method: 'delete',
    path: '/bills/:id',
    summary: 'Delete an open or overdue bill.',
    params: idParamsSchema,
    status: 204,
  },
  markBillPaid: {
    method: 'post',
    path: '/bills/:id/mark-paid',
    summary: 'Record that a bill was paid elsewhere. No money moves.',
    params: idParamsSchema,
    body: z.object({ boletoLine: boletoInputSchema.nullish() }).optional(),
    status: 204,
  },
  markBillUnpaid: {
    method: 'post',
    path: '/bills/:id/mark-unpaid',
    summary: 'Undo mark-paid. A repeat returns the open bill unchanged.',
    params: idParamsSchema,
    status: 200,
    response: billSchema,
  },
  payBill: {
    method: 'post',
    path: '/bills/:id/pay',
    summary:
      "Pay a bill from the salary balance. The idempotency key becomes the payment's id.",
    requiresIdempotencyKey: true,
    params: idParamsSchema,
    body: billPaymentRequestSchema,
    status: 201,
    response: withdrawalSchema,
  },
} as const satisfies EndpointTable;
