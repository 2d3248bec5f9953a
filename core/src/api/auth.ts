import { z } from 'zod';
import { cpfSchema, createNormalizingSchema, phoneSchema } from '../fields';
import { extractDigits } from '../identifiers';
import type { EndpointTable } from './endpoint';

export const SMS_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

const smsCodeSchema = createNormalizingSchema((text) => {
  const digits = extractDigits(text);
  return digits.length === SMS_CODE_LENGTH ? digits : null;
}, `must have ${SMS_CODE_LENGTH} digits`);

const identitySchema = z.object({ cpf: cpfSchema, phone: phoneSchema });
const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionEndReasonSchema = z.enum([
  'accountDeleted',
  'signedInElsewhere',
  'passwordChanged',
  'phoneChanged',
  'blocked',
]);
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;

export const authEndpoints = {
  requestSmsCode: {
    method: 'post',
    path: '/auth/sms/request',
    summary: 'Send a 6-digit sign-in code by SMS.',
    isPublic: true,
    body: identitySchema,
    status: 202,
  },
  verifySmsCode: {
    method: 'post',
    path: '/auth/sms/verify',
    summary:
      "Exchange an SMS code for tokens, and end the account's other sessions.",
    isPublic: true,
    body: identitySchema.extend({ code: smsCodeSchema }),
    status: 200,
    response: tokensSchema,
  },
  stepUpSession: {
    method: 'post',
    path: '/auth/sms/step-up',
    summary:
      "Give the session the rights of an SMS sign-in, and end the account's other sessions. Safe to repeat.",
    body: z.object({ code: smsCodeSchema }),
    status: 204,
  },
  signInWithPassword: {
    method: 'post',
    path: '/auth/login',
    summary:
      'Exchange an e-mail address and password for tokens. If several accounts have saved them, the answer is SMS_VERIFICATION_REQUIRED.',
    isPublic: true,
    body: z.object({
      email: emailSchema,
      password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    }),
    status: 200,
    response: tokensSchema,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token. Safe to repeat.',
    isPublic: true,
    body: refreshRequestSchema,
    status: 200,
    response: tokensSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a refresh token and its access token.',
    isPublic: true,
    body: refreshRequestSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
