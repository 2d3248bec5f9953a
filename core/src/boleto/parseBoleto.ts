import { extractDigits } from '../identifiers';
import { convertBankLineToBarcode, parseBankBarcode } from './bankBoleto';
import type { Boleto, BoletoKind, BoletoResult } from './types';
import {
  convertUtilityLineToBarcode,
  parseUtilityBarcode,
  UTILITY_PREFIX,
} from './utilityBoleto';

export const BOLETO_LINE_LENGTHS: Record<BoletoKind, number> = {
  bank: 47,
  utility: 48,
};
const BARCODE_LENGTH = 44;
/** Some card bills print "000" in place of the 14 zeros of the factor and the amount. */
const CARD_LINE_PATTERN = /^\d{33}000$/;

export function getBoletoKind(digits: string): BoletoKind {
  return digits.startsWith(UTILITY_PREFIX) ? 'utility' : 'bank';
}

/** A line with neither an amount nor a due date, such as a card bill's, is the same every month. */
export function isReusableBoleto({ amountCents, dueDate }: Boleto): boolean {
  return amountCents === null && dueDate === null;
}

/**
 * Decodes a line or a barcode, ignoring every character of `input` except 0-9.
 * `today` selects the cycle of a bank line's due date.
 */
export function parseBoleto(input: string, today: string): BoletoResult {
  const digits = extractDigits(input);
  if (digits.length !== BARCODE_LENGTH) return parseBoletoLine(digits, today);
  return getBoletoKind(digits) === 'utility'
    ? parseUtilityBarcode(digits)
    : parseBankBarcode(digits, today);
}

/** For typed `digits`. It refuses a barcode, which a line's first 44 digits can be by chance. */
export function parseBoletoLine(digits: string, today: string): BoletoResult {
  if (CARD_LINE_PATTERN.test(digits))
    return parseBankLine(digits.padEnd(BOLETO_LINE_LENGTHS.bank, '0'), today);

  switch (digits.length) {
    case BOLETO_LINE_LENGTHS.bank:
      return parseBankLine(digits, today);
    case BOLETO_LINE_LENGTHS.utility:
      return parseUtilityLine(digits);
    default:
      return { valid: false, reason: 'LENGTH' };
  }
}

function parseBankLine(line: string, today: string): BoletoResult {
  const barcode = convertBankLineToBarcode(line);
  const result = verifyBlockDigits(line, parseBankBarcode(barcode, today));
  const isTruncatedUtilityLine =
    !result.valid && getBoletoKind(line) === 'utility';
  return isTruncatedUtilityLine ? { valid: false, reason: 'LENGTH' } : result;
}

function parseUtilityLine(line: string): BoletoResult {
  const barcode = convertUtilityLineToBarcode(line);
  return verifyBlockDigits(line, parseUtilityBarcode(barcode));
}

/** `result.line` was rebuilt from the barcode, so it differs from `line` only in a check digit. */
function verifyBlockDigits(line: string, result: BoletoResult): BoletoResult {
  return result.valid && result.line !== line
    ? { valid: false, reason: 'CHECK_DIGIT' }
    : result;
}
