import { maskCpf, type MaskedDestination } from '@folego/core';
import {
  isUnsafePixKey,
  isPlaceholderAccount,
  type BankAccount,
  type PixKey,
} from '@folego/core/provider';
import { computeSha256 } from '../hashing';

export type AdvanceDestination =
  | { kind: 'pix'; keyType: PixKey['type']; key: string }
  | ({ kind: 'bankAccount' } & BankAccount);

export type Destination =
  AdvanceDestination | { kind: 'boleto'; line: string; payee: string };

/** Lists where an advance can go: what payroll supplied, or the account's own CPF as a Pix key. */
export function listDestinations(
  employment: { pixKey: PixKey | null; bankAccount: BankAccount | null },
  account: { cpf: string; hasCpfPixKey: boolean }
): AdvanceDestination[] {
  const { pixKey, bankAccount } = employment;
  const destinations: AdvanceDestination[] = [];
  // Version 1.0 stored destinations without these checks.
  if (pixKey && !isUnsafePixKey(pixKey, account.cpf))
    destinations.push({ kind: 'pix', keyType: pixKey.type, key: pixKey.value });
  else if (account.hasCpfPixKey)
    destinations.push({ kind: 'pix', keyType: 'cpf', key: account.cpf });
  if (bankAccount && !isPlaceholderAccount(bankAccount))
    destinations.push({ kind: 'bankAccount', ...bankAccount });
  return destinations;
}

export function maskDestination(
  destination: AdvanceDestination
): MaskedDestination {
  if (destination.kind === 'bankAccount') {
    const { kind, bank, branch, number } = destination;
    return { kind, bank, branch, maskedNumber: maskPrefix(number) };
  }
  const { kind, keyType, key } = destination;
  return { kind, keyType, maskedKey: maskPixKey(keyType, key) };
}

export function maskWithFingerprint(
  destination: AdvanceDestination
): MaskedDestination {
  const maskedValue =
    destination.kind === 'pix' ? destination.key : destination.number;
  return {
    ...maskDestination(destination),
    fingerprint: computeSha256(maskedValue).toString('hex', 0, 2),
  };
}

function maskPixKey(keyType: PixKey['type'], key: string): string {
  if (keyType === 'cpf') return maskCpf(key);
  if (keyType === 'email') return key.replace(/^(.)[^@]*/, '$1•••');
  return maskPrefix(key);
}

function maskPrefix(text: string): string {
  return `••••${text.slice(-4)}`;
}
