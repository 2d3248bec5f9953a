import { z } from 'zod';
import { withdrawalTypeSchema } from '../agreement';
import {
  createTextSchema,
  currencySchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import { upcomingBillSchema } from './bills';
import type { EndpointTable } from './endpoint';

const baseAlertSchema = z.object({
  id: z.string().describe('The same in every response that lists the alert'),
  triggerAt: timestampSchema,
});

const withdrawalAlertSchema = baseAlertSchema.extend({
  withdrawalId: uuidSchema,
  type: withdrawalTypeSchema,
});

const outcomeAlertSchema = withdrawalAlertSchema.extend({
  kind: z.literal('withdrawalOutcome'),
  outcome: z.enum(['paid', 'failed']),
  isCorrection: z
    .boolean()
    .describe(
      'It replaces the opposite outcome: the bank returned the payment, or a failed one was paid'
    ),
  netCents: z.int(),
});

const alertSchema = z.discriminatedUnion('kind', [
  baseAlertSchema.extend({
    kind: z.literal('billReminder'),
    billId: uuidSchema,
    payee: z.string(),
    amountCents: z.int(),
    dueDate: upcomingBillSchema.shape.dueDate,
    daysUntilDue: z.int().describe('Counted from the day of triggerAt'),
    isBeingPaid: z.boolean().describe('A payment of the bill is processing'),
  }),
  outcomeAlertSchema,
]);
export type Alert = z.infer<typeof alertSchema>;

const creditAlertSchema = withdrawalAlertSchema.extend({
  kind: z.literal('credit'),
  creditCents: z.int(),
});
export type CreditAlert = z.infer<typeof creditAlertSchema>;

const alertScheduleSchema = z.object({
  currency: currencySchema,
  serverTime: timestampSchema,
  alerts: z.array(alertSchema),
  corrections: z
    .array(
      z.discriminatedUnion('kind', [outcomeAlertSchema, creditAlertSchema])
    )
    .default([])
    .describe(
      'The outcomes with isCorrection and the credits, whatever the notification settings'
    ),
});
export type AlertSchedule = z.infer<typeof alertScheduleSchema>;

export const alertEndpoints = {
  setPushToken: {
    method: 'put',
    path: '/push-token',
    summary: 'Register the device and the time zone of its reminders.',
    body: z.object({
      token: createTextSchema(4096),
      // PostgreSQL would read an offset such as "GMT-3" with the opposite sign.
      timeZone: z
        .string()
        .max(64)
        .regex(/^[a-z]+(\/[\w+-]+)*$/i, 'must be an IANA time zone name'),
    }),
    status: 204,
  },
  getAlerts: {
    method: 'get',
    path: '/alerts',
    summary:
      'List the alerts that trigger from 24 hours ago onward, earliest first.',
    query: z.object({
      since: timestampSchema
        .optional()
        .describe(
          'serverTime of the previous response. Lists from then onward if that is earlier'
        ),
    }),
    status: 200,
    response: alertScheduleSchema,
  },
} as const satisfies EndpointTable;
