import {
  emailSchema,
  extractDigits,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeCpf,
  normalizePhone,
} from '@folego/core';
import type { TFunction } from 'i18next';

const CPF_LENGTH = 11;

/** Returns the message to show beside the field, or undefined if `text` is valid. */
export type FieldValidator = (
  text: string,
  t: TFunction<'auth'>
) => string | undefined;

export const validateCpf: FieldValidator = (text, t) => {
  if (extractDigits(text).length < CPF_LENGTH)
    return t('validation.cpfIncomplete');
  return normalizeCpf(text) ? undefined : t('validation.cpfInvalid');
};

export const validatePhone: FieldValidator = (text, t) =>
  normalizePhone(text) ? undefined : t('validation.phoneInvalid');

export const validateEmail: FieldValidator = (text, t) =>
  emailSchema.safeParse(text).success
    ? undefined
    : t('validation.emailInvalid');

export const validatePassword: FieldValidator = (text, t) => {
  if (text === '') return t('validation.passwordMissing');
  return text.length > MAX_PASSWORD_LENGTH
    ? t('validation.passwordTooLong', { length: MAX_PASSWORD_LENGTH })
    : undefined;
};

export const validateNewPassword: FieldValidator = (text, t) =>
  text.length < MIN_PASSWORD_LENGTH
    ? t('validation.passwordTooShort', { length: MIN_PASSWORD_LENGTH })
    : validatePassword(text, t);
