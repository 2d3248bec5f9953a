// Synthetic: the check digits are valid, and bank 999 and company 9999 are placeholders.
import { countDaysBetween, parseBoleto } from '@folego/core';
import {
  computeBankMod11,
  computeMod10,
} from '../../core/src/boleto/checkDigits';

export interface BoletoTemplate {
  payee: string;
  kind: 'bank' | 'utility';
  amountCents: number;
}

export const BOLETO_TEMPLATES: BoletoTemplate[] = [
  { payee: 'Água', kind: 'utility', amountCents: 6840 },
  { payee: 'Curso', kind: 'bank', amountCents: 18000 },
  { payee: 'Condomínio', kind: 'bank', amountCents: 72000 },
];

const DAYS_UNTIL_DUE = 10;
/** The due-date factor restarted at 1000 on this date. */
const FACTOR_1000_DATE = '2025-02-22';

/** A line with an amount is paid once per database, so each `serialNumber` gives another line. */
export function buildBoleto(
  { kind, amountCents }: BoletoTemplate,
  today: string,
  serialNumber: number
): { line: string; barcode: string } {
  const barcode =
    kind === 'bank'
      ? buildBankBarcode(amountCents, today, serialNumber)
      : buildUtilityBarcode(amountCents, serialNumber);
  const boleto = parseBoleto(barcode, today);
  if (!boleto.valid)
    throw new Error(`Barcode ${barcode} is invalid: ${boleto.reason}`);
  return { line: boleto.line, barcode };
}

function buildBankBarcode(
  amountCents: number,
  today: string,
  serialNumber: number
): string {
  const elapsedDays =
    countDaysBetween(FACTOR_1000_DATE, today) + DAYS_UNTIL_DUE;
  const factor = 1000 + (Math.max(0, elapsedDays) % 9000);
  const prefix = '9999';
  const suffix =
    factor + padDigits(amountCents, 10) + padDigits(serialNumber, 25);
  return prefix + computeBankMod11(prefix + suffix) + suffix;
}

function buildUtilityBarcode(
  amountCents: number,
  serialNumber: number
): string {
  const prefix = '826';
  const suffix = `${padDigits(amountCents, 11)}9999${padDigits(serialNumber, 25)}`;
  return prefix + computeMod10(prefix + suffix) + suffix;
}

function padDigits(value: number, length: number): string {
  return String(value).padStart(length, '0');
}
