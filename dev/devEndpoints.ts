import {
  timestampSchema,
  withdrawalSchema,
  type EndpointTable,
} from '@folego/core';
import { z } from 'zod';
import { PAYMENT_MODES } from './standIns/paymentModes';

const clockSchema = z.object({ now: timestampSchema });
const paymentModeSchema = z.object({ mode: z.enum(PAYMENT_MODES) });

const paydayResultSchema = z.object({
  runs: z.array(
    z.object({
      employerName: z.string(),
      kind: z.string(),
      month: z.string(),
      deductedCents: z.int(),
    })
  ),
  today: z.string(),
});
export type PaydayResult = z.infer<typeof paydayResultSchema>;

const returnedPayoutSchema = withdrawalSchema.pick({
  id: true,
  employeeName: true,
  netCents: true,
});
export type ReturnedPayout = z.infer<typeof returnedPayoutSchema>;

export const devEndpoints = {
  getClock: {
    method: 'get',
    path: '/dev/clock',
    summary: 'Read the clock.',
    isPublic: true,
    status: 200,
    response: clockSchema,
  },
  setClock: {
    method: 'put',
    path: '/dev/clock',
    summary: 'Set the clock, which keeps running from there.',
    isPublic: true,
    body: clockSchema,
    status: 204,
  },
  getSmsMessages: {
    method: 'get',
    path: '/dev/sms',
    summary: 'List the SMS messages sent, oldest first.',
    isPublic: true,
    status: 200,
    response: z.object({
      messages: z.array(z.object({ phone: z.string(), text: z.string() })),
    }),
  },
  getPaymentMode: {
    method: 'get',
    path: '/dev/payment-mode',
    summary: 'Read how the payment stand-in answers.',
    isPublic: true,
    status: 200,
    response: paymentModeSchema,
  },
  setPaymentMode: {
    method: 'put',
    path: '/dev/payment-mode',
    summary: 'Choose how the payment stand-in answers.',
    isPublic: true,
    body: paymentModeSchema,
    status: 204,
  },
  getPayments: {
    method: 'get',
    path: '/dev/payments',
    summary: 'List what the stand-in has paid out, net of the fee.',
    isPublic: true,
    status: 200,
    response: z.object({
      payments: z.array(z.object({ id: z.string(), amountCents: z.int() })),
    }),
  },
  returnLastPayout: {
    method: 'post',
    path: '/dev/return-payout',
    summary:
      'Record that the bank returned the latest payment that is still paid.',
    isPublic: true,
    status: 200,
    response: z.object({ payout: returnedPayoutSchema.nullable() }),
  },
  runPayday: {
    method: 'post',
    path: '/dev/payday',
    summary:
      "Close the demo's payrolls, and move to the 10th of the next month.",
    isPublic: true,
    status: 200,
    response: paydayResultSchema,
  },
} as const satisfies EndpointTable;
