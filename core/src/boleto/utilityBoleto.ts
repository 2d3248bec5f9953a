// Barcode: 8, segment [1], value identifier [2], general digit [3], value [4,15),
// issuer and free field [15,44).
import {
  appendCheckDigits,
  computeMod10,
  computeUtilityMod11,
  hasValidGeneralDigit,
  type CheckDigitFunction,
} from './checkDigits';
import type { BoletoResult } from './types';

export const UTILITY_PREFIX = '8';

interface ValueFormat {
  computeCheckDigit: CheckDigitFunction;
  /** False when the value is a reference quantity. */
  isCents: boolean;
}

const FORMAT_BY_IDENTIFIER: Record<string, ValueFormat> = {
  6: { computeCheckDigit: computeMod10, isCents: true },
  7: { computeCheckDigit: computeMod10, isCents: false },
  8: { computeCheckDigit: computeUtilityMod11, isCents: true },
  9: { computeCheckDigit: computeUtilityMod11, isCents: false },
};

export function convertUtilityLineToBarcode(line: string): string {
  return line.replace(/(\d{11})\d/g, '$1');
}

export function parseUtilityBarcode(barcode: string): BoletoResult {
  const format = FORMAT_BY_IDENTIFIER[barcode.charAt(2)];
  if (!barcode.startsWith(UTILITY_PREFIX) || !format)
    return { valid: false, reason: 'FORMAT' };
  if (!hasValidGeneralDigit(barcode, 3, format.computeCheckDigit))
    return { valid: false, reason: 'CHECK_DIGIT' };

  const blocks = [0, 11, 22, 33].map((start) =>
    barcode.slice(start, start + 11)
  );
  return {
    valid: true,
    kind: 'utility',
    line: appendCheckDigits(blocks, format.computeCheckDigit),
    amountCents: format.isCents ? Number(barcode.slice(4, 15)) || null : null,
    // The free field can hold a date, but nothing marks its presence.
    dueDate: null,
  };
}
