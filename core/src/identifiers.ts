import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import { parsePhone } from '@brazilian-utils/brazilian-utils/parse-phone';

export { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the 11 digits of the CPF in `text`, or null if its length or check digits are wrong. */
export function normalizeCpf(text: string): string | null {
  const digits = extractDigits(text);
  return isValidCpf(digits) ? digits : null;
}

/** Returns the Brazilian mobile number in `text` in E.164, or null if it is not one. */
export function normalizePhone(text: string): string | null {
  const digits = extractDigits(text).replace(/^(55)?0+/, '$1');
  // Without this check, "+55 98765-4321" (no area code) would be read as area code 55.
  const lacksAreaCode = text.includes('+') && digits.length !== 13;
  if (lacksAreaCode || !isValidMobilePhone(digits)) return null;
  return `+55${parsePhone(digits)}`;
}

/** Formats an E.164 `phone` as "(11) 98765-4321". */
export function formatPhone(phone: string): string {
  return `(${phone.slice(3, 5)}) ${phone.slice(5, -4)}-${phone.slice(-4)}`;
}

export function maskCpf(cpf: string): string {
  return `•••.${cpf.slice(3, 6)}.${cpf.slice(6, 9)}-••`;
}
