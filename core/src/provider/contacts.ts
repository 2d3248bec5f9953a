import type { FieldError } from '../api/errors';
import { createTextSchema } from '../fields';
import {
  bankAccountSchema,
  isPlaceholderAccount,
  type BankAccount,
} from './bankAccount';
import type { EmploymentRow } from './employmentRow';
import {
  isRepeatedDigitPhone,
  parsePixKey,
  readExportedPhone,
  type PixKey,
} from './pixKey';

export interface Contacts {
  phone: string | null;
  pixKey: PixKey | null;
  bankAccount: BankAccount | null;
}

/** `value` is null if the field is blank or, with a `reason`, unusable. */
interface ParsedField<Value> {
  value: Value | null;
  reason?: string;
}

const contactTextSchema = createTextSchema(200);

/** Reads a row's phone and destinations as a payroll export writes them. */
export function readContacts(row: EmploymentRow): {
  contacts: Contacts;
  warnings: FieldError[];
} {
  const phone = readText(row.phone, readPhone);
  const pixKey = readText(row.pixKey, (text) =>
    readPixKey(text, { cpf: row.cpf, phone: phone.value })
  );
  const bankAccount = readBankAccount(row.bankAccount);
  return {
    contacts: {
      phone: phone.value,
      pixKey: pixKey.value,
      bankAccount: bankAccount.value,
    },
    warnings: Object.entries({ phone, pixKey, bankAccount }).flatMap(
      ([field, { reason }]) => (reason ? { field, reason } : [])
    ),
  };
}

function readText<Value>(
  input: unknown,
  read: (text: string) => ParsedField<Value>
): ParsedField<Value> {
  const isEmptyMask = typeof input === 'string' && /^[\s()._/+-]*$/.test(input);
  if (isBlank(input) || isEmptyMask) return { value: null };

  const text = contactTextSchema.safeParse(
    Number.isSafeInteger(input) ? String(input) : input
  );
  return text.success
    ? read(text.data)
    : { value: null, reason: 'is not UTF-8 text of up to 200 characters' };
}

function readPhone(text: string): ParsedField<string> {
  const phone = readExportedPhone(text);
  if (!phone)
    return {
      value: null,
      reason: 'is not a Brazilian mobile number with its area code',
    };
  if (isRepeatedDigitPhone(phone))
    return { value: null, reason: 'is one digit repeated' };
  return { value: phone };
}

function readPixKey(
  text: string,
  employee: { cpf: string; phone: string | null }
): ParsedField<PixKey> {
  const key = parsePixKey(text, employee);
  if (!key)
    return {
      value: null,
      reason:
        "is not the row's cpf or phone, a mobile number with +55, a CNPJ, an e-mail address or a random key",
    };
  return { value: key };
}

function readBankAccount(input: unknown): ParsedField<BankAccount> {
  if (isBlank(input)) return { value: null };
  if (typeof input === 'object' && Object.values(input!).every(isBlank))
    return { value: null };

  const account = bankAccountSchema.safeParse(input);
  if (!account.success)
    return {
      value: null,
      reason: 'must have bank, branch and number, each as text',
    };
  if (isPlaceholderAccount(account.data))
    return {
      value: null,
      reason: 'has a branch or number with no digit other than 0',
    };
  return { value: account.data };
}

function isBlank(input: unknown): boolean {
  return typeof input === 'string'
    ? input.trim() === ''
    : input === null || input === undefined;
}
