import { z } from 'zod';
import { agreementSchema } from '../agreement';
import {
  employmentStatusSchema,
  maskedDestinationSchema,
} from '../employmentSummary';
import { cpfSchema, currencySchema, uuidSchema } from '../fields';
import { securityHoldSchema } from '../securityHold';
import { emailSchema, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './auth';
import type { EndpointTable } from './endpoint';
import { profileTypeSchema } from './guidance';

const notificationSettingsSchema = z.object({
  billReminders: z.boolean(),
  paymentUpdates: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const accountSchema = z.object({
  id: uuidSchema,
  cpf: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  profileType: profileTypeSchema,
  notifications: notificationSettingsSchema,
  currency: currencySchema,
  employment: z
    .object({
      id: uuidSchema,
      employeeName: z.string(),
      status: employmentStatusSchema,
      agreement: agreementSchema,
      destinations: z.array(maskedDestinationSchema),
    })
    .nullable()
    .describe('The linked employment'),
  hasLostEmployment: z
    .boolean()
    .describe(
      "employment is null because payroll no longer holds the account's CPF and phone for it"
    ),
  securityHold: securityHoldSchema
    .nullable()
    .describe(
      'While set, saving a password or a boleto line, editing or deleting a bill, and deleting the account are refused'
    ),
  outstandingCents: z
    .int()
    .describe("What is still owed, over all the account's employments"),
  processingCents: z
    .int()
    .describe('Unsettled withdrawals, which are also owed if they are paid'),
});
export type Account = z.infer<typeof accountSchema>;

const matchedEmploymentSchema = z.object({
  id: uuidSchema,
  employerName: z.string(),
  status: employmentStatusSchema,
});
export type MatchedEmployment = z.infer<typeof matchedEmploymentSchema>;

export const accountEndpoints = {
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'Read the account and its linked employment.',
    status: 200,
    response: accountSchema,
  },
  setCredentials: {
    method: 'put',
    path: '/account/credentials',
    summary:
      'Set the e-mail address and password, and revoke the other tokens. Needs an SMS sign-in.',
    body: z.object({
      email: emailSchema,
      password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
    }),
    status: 204,
  },
  registerCpfPixKey: {
    method: 'put',
    path: '/account/cpf-pix-key',
    summary:
      "Use the account's own CPF as the Pix key where payroll supplied none.",
    status: 204,
  },
  setNotificationSettings: {
    method: 'put',
    path: '/account/notifications',
    summary:
      'Choose which alerts the account receives. An omitted setting keeps its value.',
    body: notificationSettingsSchema
      .partial()
      .refine(
        (changes) => Object.keys(changes).length > 0,
        'must have billReminders or paymentUpdates'
      ),
    status: 204,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary:
      'Delete the account. Withdrawals stay with the employment. Needs an SMS sign-in while an employment is active.',
    status: 204,
  },
  matchEmployments: {
    method: 'post',
    path: '/employment/match',
    summary: "List the employments that have the account's CPF and phone.",
    body: z.object({ cpf: cpfSchema }),
    status: 200,
    response: z.object({ employments: z.array(matchedEmploymentSchema) }),
  },
  linkEmployment: {
    method: 'post',
    path: '/employment/link',
    summary:
      'Link a matched employment, replacing the current link, and merge in the account that linked it under another phone.',
    body: z.object({ employmentId: uuidSchema }),
    status: 204,
  },
} as const satisfies EndpointTable;
