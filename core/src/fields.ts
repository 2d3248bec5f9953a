import { z } from 'zod';
import { normalizeCpf, normalizePhone } from './identifiers';
import { MAX_AMOUNT_CENTS } from './money';

/** A string schema whose output is `normalize(input)`; a null result fails with `message`. */
export function createNormalizingSchema<Output>(
  normalize: (text: string) => Output | null,
  message: string
) {
  return z
    .string()
    .max(200)
    .transform((text, context) => {
      const value = normalize(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

/** Trimmed, non-empty text that PostgreSQL can store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      (text) => !/[\0\ud800-\udfff]/u.test(text),
      'must not contain NUL or an unpaired surrogate'
    )
    .refine(
      (text) => !text.includes('\ufffd'),
      'contains U+FFFD, which replaces bytes that are not UTF-8'
    );
}

export const cpfSchema = createNormalizingSchema(
  normalizeCpf,
  'must be an 11-digit CPF with valid check digits'
);
export const phoneSchema = createNormalizingSchema(
  normalizePhone,
  'must be a Brazilian mobile number with its area code'
);
export const uuidSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: uuidSchema });
export const dateSchema = z.iso
  .date('must be a calendar date in the form YYYY-MM-DD')
  .regex(/^(19|20)/, 'year must be from 1900 to 2099');
export const monthSchema = z
  .string()
  .regex(
    /^(19|20)\d\d-(0[1-9]|1[0-2])$/,
    'must be a month in the form YYYY-MM'
  );
export const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'must be a timestamp in the form 2027-09-10T08:00:00-03:00',
  })
  .regex(/^(19|20)/, 'year must be from 1900 to 2099')
  // PostgreSQL cannot parse every timestamp that ISO 8601 allows.
  .refine(
    (text) => !/\.\d{10}/.test(text),
    'must have at most 9 decimal places'
  )
  .refine(
    (text) => !/[+-](1[5-9]|2\d):\d\d$/.test(text),
    'offset must be under 15 hours'
  );
export const currencySchema = z.literal('BRL');

/** An amount in a request. Totals in responses can be larger, and use `z.int()`. */
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
