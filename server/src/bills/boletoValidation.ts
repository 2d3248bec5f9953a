import {
  MAX_AMOUNT_CENTS,
  parseBoleto,
  type BillFields,
  type Boleto,
  type BoletoFailureReason,
} from '@folego/core';
import { createFieldError } from '../errors/fieldErrors';

const FAILURE_DESCRIPTIONS: Record<BoletoFailureReason, string> = {
  LENGTH: 'must have 47 digits (bank), 48 (utility) or 44 (barcode)',
  FORMAT: 'is neither a bank nor a utility boleto',
  CHECK_DIGIT: 'has a check digit mismatch',
};

export function requireValidBoleto(boletoLine: string, today: string): Boleto {
  const result = parseBoleto(boletoLine, today);
  if (result.valid && (result.amountCents ?? 0) <= MAX_AMOUNT_CENTS)
    return result;
  const reason = result.valid
    ? `encodes more than ${MAX_AMOUNT_CENTS} cents`
    : FAILURE_DESCRIPTIONS[result.reason];
  throw createFieldError([{ field: 'boletoLine', reason }]);
}

/** Returns `fields` with the normalized line and its due date. Refuses a contradicting amount. */
export function reconcileWithBoleto(
  fields: BillFields,
  today: string
): { fields: BillFields; hasEncodedDate: boolean } {
  if (fields.boletoLine === null) return { fields, hasEncodedDate: false };

  const { line, amountCents, dueDate } = requireValidBoleto(
    fields.boletoLine,
    today
  );
  if (amountCents !== null && amountCents !== fields.amountCents) {
    throw createFieldError([
      {
        field: 'amountCents',
        reason: `is ${fields.amountCents}, but boletoLine encodes ${amountCents}`,
      },
    ]);
  }
  return {
    fields: { ...fields, boletoLine: line, dueDate: dueDate ?? fields.dueDate },
    hasEncodedDate: dueDate !== null,
  };
}
