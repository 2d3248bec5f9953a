import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { extractDigits, normalizeCpf, normalizePhone } from '../identifiers';

export type PixKey = NonNullable<ReturnType<typeof getPixKeyInfo>>;

const NUMERIC_PATTERN = /^[^a-z@]+$/i;
/** A CPF ends in two separate check digits, or has groups of three. A phone ends in a group of four. */
const CPF_PUNCTUATION_PATTERN = /\D\d{2}$|^\d{3}\D+\d{3}\D|^\d{3}\./;

/** Returns the key that `text` denotes, or the reason why paying it could reach another person. */
export function parsePixKey(
  text: string,
  employee: { cpf: string; phone: string | null }
): PixKey | { reason: string } {
  const key = NUMERIC_PATTERN.test(text)
    ? parseNumericKey(text, employee)
    : getPixKeyInfo(text);
  if (!key)
    return {
      reason:
        'is not a CPF, CNPJ, e-mail address, mobile number or random Pix key',
    };
  if ('type' in key && isAnotherPersonsCpf(key, employee.cpf))
    return { reason: "is a CPF other than the row's cpf" };
  return key;
}

export function isAnotherPersonsCpf(key: PixKey, cpf: string): boolean {
  return key.type === 'cpf' && key.value !== cpf;
}

function parseNumericKey(
  text: string,
  employee: { cpf: string; phone: string | null }
): PixKey | { reason: string } | null {
  const digits = extractDigits(text);
  const phone = normalizePhone(text);
  if (/[+(]/.test(text)) return phone ? { type: 'phone', value: phone } : null;
  if (digits.padStart(14, '0') === employee.cpf.padStart(14, '0'))
    return { type: 'cpf', value: employee.cpf };
  // A CPF padded to 14 digits can have the check digits of a CNPJ.
  if (digits.length === 14 && !digits.startsWith('000'))
    return getPixKeyInfo(digits);
  if (CPF_PUNCTUATION_PATTERN.test(text) || !phone) {
    const cpf = normalizeCpf(digits);
    return cpf ? { type: 'cpf', value: cpf } : null;
  }

  // A mistyped CPF is often a valid mobile number.
  const couldBeCpf = /^\D*0*\d{11}\D*$/.test(text);
  return couldBeCpf && phone !== employee.phone
    ? {
        reason:
          "has 11 digits that are neither the row's cpf nor its phone; write another mobile number with +55",
      }
    : { type: 'phone', value: phone };
}
