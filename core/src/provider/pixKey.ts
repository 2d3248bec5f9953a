import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { extractDigits, normalizePhone } from '../identifiers';

export type PixKey = NonNullable<ReturnType<typeof getPixKeyInfo>>;

const NUMERIC_PATTERN = /^[^a-z@]+$/i;
/** The country code, or an area code that is set apart. */
const EXPLICIT_PHONE_PATTERN =
  /\+|^55\D*(\d\D*){11}$|^\(0?\d{2}\)|^\d{2}[ -]9 ?\d{4}[ -]?\d{4}$/;

/** Returns null if `text` is no key, or one that could be another person's. */
export function parsePixKey(
  text: string,
  employee: { cpf: string; phone: string | null }
): PixKey | null {
  const key = NUMERIC_PATTERN.test(text)
    ? parseNumericKey(text, employee)
    : getPixKeyInfo(text);
  return key && !isUnsafePixKey(key, employee.cpf) ? key : null;
}

export function isRepeatedDigitPhone(phone: string): boolean {
  return /(\d)\1{7}$/.test(phone);
}

export function isUnsafePixKey(key: PixKey, cpf: string): boolean {
  if (key.type === 'phone') return isRepeatedDigitPhone(key.value);
  return key.type === 'cpf' && key.value !== cpf;
}

function parseNumericKey(
  text: string,
  employee: { cpf: string; phone: string | null }
): PixKey | null {
  const digits = extractDigits(text);
  const phone = readExportedPhone(text);
  if (phone && EXPLICIT_PHONE_PATTERN.test(text))
    return { type: 'phone', value: phone };
  if (digits.padStart(14, '0') === employee.cpf.padStart(14, '0'))
    return { type: 'cpf', value: employee.cpf };
  if (phone && phone === employee.phone) return { type: 'phone', value: phone };
  // A CPF padded to 14 digits can have the check digits of a CNPJ.
  if (digits.length === 14 && !digits.startsWith('000'))
    return getPixKeyInfo(digits);
  // A mistyped CPF is often a valid mobile number.
  return null;
}

/** Stricter than `normalizePhone`, since no SMS code confirms a number from payroll. */
export function readExportedPhone(text: string): string | null {
  const isPunctuatedAsCpf = /\d{3}\.\d{3}\.\d{3}/.test(text);
  const phone = isPunctuatedAsCpf ? null : normalizePhone(text);
  // An old 8-digit number followed by ".0" or an extension also has 9 digits.
  return phone && /^\+55\d\d9/.test(phone) && !/[.a-z]\s*\d$/i.test(text)
    ? phone
    : null;
}
