import {
  billFieldsSchema,
  DEFAULT_REMIND_DAYS_BEFORE,
  formatDecimal,
  parseBoletoLine,
  parseMoney,
  type BillFields,
  type Boleto,
} from '@folego/core';

export interface BillFormValues extends Omit<
  BillFields,
  'amountCents' | 'boletoLine'
> {
  amountText: string;
  boletoDigits: string;
}

/** Each value is a key of the `fieldErrors` texts. */
export interface BillFormErrors {
  payee?: 'payeeRequired';
  amountText?: 'amountRequired' | 'amountMalformed' | 'amountTooHigh';
  dueDate?: 'dueDateRequired' | 'dueDateOutOfRange';
}

interface ParsedBillForm {
  boleto: Boleto | null;
  hasInvalidBoleto: boolean;
  errors: BillFormErrors;
  /** Null unless the whole form is valid. */
  fields: BillFields | null;
}

export function buildFormValues(fields?: BillFields): BillFormValues {
  return {
    boletoDigits: fields?.boletoLine ?? '',
    payee: fields?.payee ?? '',
    amountText: fields ? formatDecimal(fields.amountCents) : '',
    dueDate: fields?.dueDate ?? '',
    category: fields?.category ?? 'other',
    recurrence: fields?.recurrence ?? 'none',
    remindDaysBefore: fields?.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE,
  };
}

/** What the line encodes takes precedence over the typed amount and date, which are kept. */
export function parseBillForm(
  values: BillFormValues,
  today: string
): ParsedBillForm {
  const boletoResult = parseBoletoLine(values.boletoDigits, today);
  const boleto = boletoResult.valid ? boletoResult : null;
  const hasInvalidBoleto = values.boletoDigits !== '' && !boleto;
  const amountCents =
    boleto?.amountCents ?? parseMoney(values.amountText.trim() || '0');

  const { data, error } = billFieldsSchema.safeParse({
    ...values,
    amountCents,
    dueDate: boleto?.dueDate ?? values.dueDate,
    boletoLine: boleto?.line ?? null,
  });
  const invalidFields = new Set(error?.issues.map(({ path }) => path[0]));
  const errors: BillFormErrors = {};
  if (invalidFields.has('payee')) errors.payee = 'payeeRequired';
  if (invalidFields.has('amountCents'))
    errors.amountText = getAmountError(amountCents);
  if (invalidFields.has('dueDate'))
    errors.dueDate = values.dueDate ? 'dueDateOutOfRange' : 'dueDateRequired';

  const fields = data && !hasInvalidBoleto ? data : null;
  return { boleto, hasInvalidBoleto, errors, fields };
}

function getAmountError(invalidCents: number | null) {
  if (invalidCents === null) return 'amountMalformed';
  return invalidCents === 0 ? 'amountRequired' : 'amountTooHigh';
}
