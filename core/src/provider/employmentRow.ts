import { z } from 'zod';
import type { FieldError } from '../api/errors';
import { employmentStatusSchema } from '../employmentSummary';
import {
  centsSchema,
  cpfSchema,
  createTextSchema,
  dateSchema,
  timestampSchema,
} from '../fields';
import { extractDigits } from '../identifiers';
import { externalIdSchema } from './fields';

const MAX_NET_TO_GROSS_RATIO = 1.5;
const MAX_UNKNOWN_FIELD_WARNINGS = 10;

/**
 * A spreadsheet drops a CPF's leading zeros, and may append ".0". Punctuated text must end in both
 * check digits, since a CPF that lost its last digit often passes as another when it is padded.
 */
function restoreLeadingZeros(value: string | number): string {
  const text = String(value)
    .trim()
    .replace(/^(\d+)\.0$/, '$1');
  return /^'?\d+$|-\d{2}$/.test(text)
    ? extractDigits(text).padStart(11, '0')
    : text;
}

export const payrollCpfSchema = z
  .union([z.string().max(200), z.int().min(0)], 'must be text or an integer')
  .transform(restoreLeadingZeros)
  .pipe(cpfSchema);

/** `readContacts` reads these, so that a bad value is a warning and not a refusal. */
function createContactSchema(description: string) {
  return z
    .unknown()
    .optional()
    .describe(`${description}. An unusable value is left out, with a warning`);
}

export const employmentRowSchema = z.looseObject({
  id: externalIdSchema,
  cpf: payrollCpfSchema,
  name: createTextSchema(200),
  phone: createContactSchema('A mobile number with its area code'),
  pixKey: createContactSchema("The employee's Pix key"),
  bankAccount: createContactSchema('{bank, branch, number}, each as text'),
  grossMonthlySalaryCents: centsSchema,
  netMonthlySalaryCents: centsSchema,
  thirteenthBaseCents: centsSchema
    .nullable()
    .default(null)
    .describe("Gross plus payroll's average of variable pay; gross if null"),
  admissionDate: dateSchema,
  status: employmentStatusSchema,
  updatedAt: timestampSchema,
});
export type EmploymentRow = z.infer<
  z.ZodObject<typeof employmentRowSchema.shape>
>;

export function findUnknownFields(row: EmploymentRow): FieldError[] {
  return Object.keys(row)
    .filter((field) => !Object.hasOwn(employmentRowSchema.shape, field))
    .slice(0, MAX_UNKNOWN_FIELD_WARNINGS)
    .map((field) => ({
      field,
      reason: 'is not a known field, and is ignored',
    }));
}

const PAY_FIELDS = [
  'grossMonthlySalaryCents',
  'netMonthlySalaryCents',
  'thirteenthBaseCents',
] as const;

/** Finds the amounts that probably confuse reais and cents. */
export function findImplausiblePay(
  pay: Pick<EmploymentRow, (typeof PAY_FIELDS)[number]>,
  maxMonthlyPayCents: number
): FieldError[] {
  const maxNetCents = pay.grossMonthlySalaryCents * MAX_NET_TO_GROSS_RATIO;
  return PAY_FIELDS.flatMap((field) => {
    const amountCents = pay[field] ?? 0;
    const describe = (limit: string) => ({
      field,
      reason: `${amountCents} exceeds ${limit}; no money moves until it is corrected`,
    });
    if (amountCents > maxMonthlyPayCents)
      return describe(`maxMonthlyPayCents ${maxMonthlyPayCents}`);
    if (field === 'netMonthlySalaryCents' && amountCents > maxNetCents)
      return describe(`${MAX_NET_TO_GROSS_RATIO} times the gross`);
    return [];
  });
}
