// Barcode: bank [0,3), currency [3], general digit [4], due-date factor [5,9), cents [9,19),
// free field [19,44).
import { countDaysBetween, shiftDate } from '../dates';
import {
  appendCheckDigits,
  computeBankMod11,
  computeMod10,
  hasValidGeneralDigit,
} from './checkDigits';
import type { BoletoResult } from './types';

const BRL_CURRENCY_DIGIT = '9';
/** After this prefix, the amount field holds an institution identifier (ISPB). */
const ISPB_PREFIX = '9880';

const FACTOR_BASE_DATE = '1997-10-07';
const MIN_FACTOR = 1000;
/** The factor wraps from 9999 to 1000. */
const FACTOR_CYCLE_DAYS = 9000;

export function convertBankLineToBarcode(line: string): string {
  const freeField = line.slice(4, 9) + line.slice(10, 20) + line.slice(21, 31);
  return line.slice(0, 4) + line.slice(32) + freeField;
}

export function parseBankBarcode(barcode: string, today: string): BoletoResult {
  const hasIspb = barcode.startsWith(ISPB_PREFIX);
  if (barcode[3] !== BRL_CURRENCY_DIGIT && !hasIspb)
    return { valid: false, reason: 'FORMAT' };
  if (!hasValidGeneralDigit(barcode, 4, computeBankMod11))
    return { valid: false, reason: 'CHECK_DIGIT' };

  const fields = [
    barcode.slice(0, 4) + barcode.slice(19, 24),
    barcode.slice(24, 34),
    barcode.slice(34),
  ];
  return {
    valid: true,
    kind: 'bank',
    line: appendCheckDigits(fields, computeMod10) + barcode.slice(4, 19),
    amountCents: hasIspb ? null : Number(barcode.slice(9, 19)) || null,
    dueDate: decodeDueDate(Number(barcode.slice(5, 9)), today),
  };
}

/** Returns the date of `factor` in the cycle nearest to `today`. */
function decodeDueDate(factor: number, today: string): string | null {
  if (factor < MIN_FACTOR) return null;
  const elapsedDays = countDaysBetween(FACTOR_BASE_DATE, today);
  const cycle = Math.max(
    0,
    Math.round((elapsedDays - factor) / FACTOR_CYCLE_DAYS)
  );
  return shiftDate(FACTOR_BASE_DATE, factor + cycle * FACTOR_CYCLE_DAYS);
}
