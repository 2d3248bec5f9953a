import { isDeepStrictEqual } from 'node:util';
import { employmentStatusSchema, type FieldError } from '@folego/core';
import {
  findImplausiblePay,
  findUnknownFields,
  readContacts,
  type BatchResult,
  type Contacts,
  type EmploymentRow,
} from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  applyContactChanges,
  type ContactChange,
} from '../employments/contactChanges';
import { assertNoFieldErrors } from '../errors/fieldErrors';
import { completeBatch, keepNewestRows, upsertRows } from './batch';
import {
  findDuplicateEmployments,
  findForbiddenChanges,
} from './employmentConflicts';
import {
  selectStoredEmployments,
  UPSERT_EMPLOYMENTS,
  type CleanEmployment,
  type StoredVersion,
} from './employmentRepository';
import {
  clearStoredPhones,
  findSharedPhones,
  removeSharedPhones,
} from './sharedPhones';

/** A refusal delays the dismissals in a batch, so only what cannot be stored safely is refused. */
export async function storeEmployments(
  transaction: EmployerTransaction,
  requestRows: EmploymentRow[]
): Promise<BatchResult> {
  const results = requestRows.map((row, index) =>
    cleanRow(row, index, transaction.maxMonthlyPayCents)
  );
  const { newestRows, errors } = keepNewestRows(
    results.map(({ row }) => row),
    (row) => row.id,
    transaction.now
  );
  const storedById = await selectStoredEmployments(
    transaction,
    newestRows.map(({ id }) => id)
  );
  const currentRows = newestRows.filter((row) =>
    isCurrent(row, storedById.get(row.id))
  );
  assertNoFieldErrors([
    ...(await findForbiddenChanges(transaction, currentRows, storedById)),
    ...(await findDuplicateEmployments(transaction, currentRows, storedById)),
    ...errors,
  ]);

  const sharedPhones = await findSharedPhones(transaction, currentRows);
  const { rows, warnings: phoneWarnings } = removeSharedPhones(
    currentRows,
    sharedPhones
  );
  const clearings = await clearStoredPhones(transaction, sharedPhones);
  const storedCount = await upsertRows(transaction, UPSERT_EMPLOYMENTS, rows);
  const rowChanges = rows.flatMap(
    (row) => findContactChange(row, storedById.get(row.id)) ?? []
  );
  // A row's own change replaces the clearing of its stored phone.
  const changeById = new Map(
    [...clearings, ...rowChanges].map((change) => [change.employmentId, change])
  );
  await applyContactChanges(transaction, [...changeById.values()]);

  const warnings = [
    ...results.flatMap((result) => result.warnings),
    ...phoneWarnings,
  ];
  return completeBatch(transaction, {
    rowCount: requestRows.length,
    storedCount,
    warnings,
  });
}

function cleanRow(
  input: EmploymentRow,
  index: number,
  maxMonthlyPayCents: number
): { row: CleanEmployment; warnings: FieldError[] } {
  const { contacts, warnings } = readContacts(input);
  const isBaseTooLow =
    (input.thirteenthBaseCents ?? Infinity) < input.grossMonthlySalaryCents;
  if (isBaseTooLow)
    warnings.push({
      field: 'thirteenthBaseCents',
      reason: 'is below the gross, which is used instead',
    });
  return {
    row: {
      id: input.id,
      cpf: input.cpf,
      name: input.name,
      grossMonthlySalaryCents: input.grossMonthlySalaryCents,
      netMonthlySalaryCents: input.netMonthlySalaryCents,
      thirteenthBaseCents: isBaseTooLow ? null : input.thirteenthBaseCents,
      admissionDate: input.admissionDate,
      status: input.status,
      // PostgreSQL would round the digits that a Date drops.
      updatedAt: new Date(input.updatedAt).toISOString(),
      ...contacts,
    },
    warnings: [
      ...warnings,
      ...findImplausiblePay(input, maxMonthlyPayCents),
      ...findUnknownFields(input),
    ].map((warning) => ({ index, ...warning })),
  };
}

/** With an equal `updatedAt` the row may be a repeat of an earlier one, so it cannot lift a restriction. */
function isCurrent(
  row: CleanEmployment,
  stored: StoredVersion | undefined
): boolean {
  if (!stored) return true;
  const differenceMs = Date.parse(row.updatedAt) - stored.updatedAt.getTime();
  if (differenceMs !== 0) return differenceMs > 0;
  const statuses = employmentStatusSchema.options;
  return statuses.indexOf(row.status) >= statuses.indexOf(stored.status);
}

function findContactChange(
  row: CleanEmployment,
  stored: StoredVersion | undefined
): ContactChange | null {
  if (!stored) return null;
  const hasDestinationChanged = !isDeepStrictEqual(
    listDestinationFields(row),
    listDestinationFields(stored)
  );
  if (row.phone === stored.phone && !hasDestinationChanged) return null;
  return {
    employmentId: stored.employmentId,
    previousPhone: stored.phone,
    phone: row.phone,
    hasDestinationChanged,
  };
}

function listDestinationFields({ pixKey, bankAccount }: Contacts) {
  return [
    pixKey?.value,
    bankAccount?.bank,
    bankAccount?.branch,
    bankAccount?.number,
  ];
}
